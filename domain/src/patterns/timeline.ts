import type { MoodPreset } from "../mood";
import { MOOD_SCORES } from "./moodScale";
import type { DaySummary } from "./summarizePeriod";

export interface MoodMarker {
  /** In days from the start of the period, so 0.5 is the middle of the first day. */
  position: number;
  /** The mean score of the moods that the marker stands for. */
  score: number;
  minScore: number;
  maxScore: number;
  /** The mood among them that is closest to `score`; the latest when several are. */
  preset: MoodPreset;
}

/**
 * Returns one list of markers for each run of consecutive days with a preset mood, so that no line
 * crosses a day without one. A day's moods are averaged into at most `maxMarkersPerDay` markers.
 */
export function buildTimeline(
  days: readonly DaySummary[],
  maxMarkersPerDay: number,
): MoodMarker[][] {
  const runs: MoodMarker[][] = [[]];
  days.forEach(({ presets }, dayIndex) => {
    if (presets.length === 0) runs.push([]);
    const markerCount = Math.min(maxMarkersPerDay, presets.length);
    const groupSize = presets.length / markerCount;
    for (let index = 0; index < markerCount; index++) {
      const group = presets.slice(Math.ceil(index * groupSize), Math.ceil((index + 1) * groupSize));
      runs.at(-1)?.push(createMarker(group, dayIndex + (index + 0.5) / markerCount));
    }
  });
  return runs.filter((markers) => markers.length > 0);
}

function createMarker(presets: readonly MoodPreset[], position: number): MoodMarker {
  const scores = presets.map((preset) => MOOD_SCORES[preset]);
  const score = scores.reduce((sum, value) => sum + value, 0) / scores.length;
  const getDistance = (preset: MoodPreset): number => Math.abs(MOOD_SCORES[preset] - score);
  return {
    position,
    score,
    minScore: Math.min(...scores),
    maxScore: Math.max(...scores),
    preset: presets.reduce((best, next) => (getDistance(next) <= getDistance(best) ? next : best)),
  };
}
