import type { MoodPreset } from "../mood";

export const MAX_MOOD_SCORE = 2;

/** Used only for the timeline and the findings. A custom mood has no score. */
export const MOOD_SCORES: Record<MoodPreset, number> = {
  anxious: -2,
  low: -2,
  tired: -1,
  neutral: 0,
  curious: 1,
  focused: 1,
  upbeat: 2,
};
