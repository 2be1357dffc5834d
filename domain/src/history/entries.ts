import { findMoodPreset, MOOD_NAMES, type MoodPreset } from "../mood";
import { mentionsSelfHarm } from "../support/mentionsSelfHarm";
import { collapseWhitespace } from "../text";
import type { CheckIn, CheckInMood, MoodEntry, Reflection, ReflectionAnswer } from "./records";

/** The check-in form's fields, as typed. */
export interface CheckInDraft {
  preset: MoodPreset | null;
  text: string;
  intensity: number | null;
}

/** Returns null while no mood is given. A typed preset name counts as that preset. */
export function parseCheckInDraft(draft: CheckInDraft): CheckInMood | null {
  const { intensity } = draft;
  const preset = draft.preset ?? findMoodPreset(draft.text);
  if (preset !== null) return { preset, customText: null, intensity };
  const customText = collapseWhitespace(draft.text);
  return customText === "" ? null : { preset: null, customText, intensity };
}

/** The reflection form's fields, as typed. */
export interface ReflectionDraft {
  preset: MoodPreset | null;
  text: string;
}

/** Returns null while no mood is chosen. */
export function parseReflectionDraft({ preset, text }: ReflectionDraft): ReflectionAnswer | null {
  return preset === null ? null : { preset, note: text.trim() || null };
}

export interface DisplayMood {
  name: string;
  preset: MoodPreset | null;
}

/** Returns the mood that may be shown and sent. Custom text that mentions self-harm becomes Low. */
export function getDisplayMood(mood: {
  preset: MoodPreset | null;
  customText?: string | null;
}): DisplayMood {
  if (mood.customText && !mentionsSelfHarm(mood.customText)) {
    return { name: mood.customText, preset: null };
  }
  const preset = mood.preset ?? "low";
  return { name: MOOD_NAMES[preset], preset };
}

/** Returns the words that the reader typed, or an empty string. */
export function getEntryText(entry: MoodEntry): string {
  return (entry.source === "checkin" ? entry.customText : entry.note) ?? "";
}

export function isSupportNeeded(entry: MoodEntry): boolean {
  return mentionsSelfHarm(getEntryText(entry));
}

/**
 * `entries` are newest first. A check-in dated after `now` came from a wrong clock, and would
 * otherwise stay active whatever the reader saved next.
 */
export function findActiveCheckIn(entries: readonly MoodEntry[], now: Date): CheckIn | null {
  const nowText = now.toISOString();
  return (
    entries.find(
      (entry): entry is CheckIn => entry.source === "checkin" && entry.createdAt <= nowText,
    ) ?? null
  );
}

export function findReflections(entries: readonly MoodEntry[], checkInId: string): Reflection[] {
  return entries.filter(
    (entry): entry is Reflection => entry.source === "reflection" && entry.checkInId === checkInId,
  );
}
