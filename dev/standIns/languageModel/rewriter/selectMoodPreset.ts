import { findMoodPreset, MOOD_PRESETS, type MoodPreset } from "@softspoken/domain";
import moodKeywords from "./vocabulary/moodKeywords.json";

const CALM_PRESET: MoodPreset = "anxious";
const NEGATED_KEYWORD = /(?:\b(?:not|never|no longer)|n['’]t) (?:(?:feeling|very|so|too) )*\S+/g;

/**
 * Maps a preset name or custom words to a preset. MOOD_PRESETS lists the vulnerable moods first,
 * so "excited but nervous" selects the calm style.
 */
export function selectMoodPreset(mood: string): MoodPreset {
  const affirmedText = mood.toLowerCase().replace(NEGATED_KEYWORD, "");
  const hasKeyword = (preset: MoodPreset): boolean =>
    new RegExp(`(?<!\\p{L})(?:${moodKeywords[preset]})`, "u").test(affirmedText);
  return findMoodPreset(mood) ?? MOOD_PRESETS.find(hasKeyword) ?? CALM_PRESET;
}
