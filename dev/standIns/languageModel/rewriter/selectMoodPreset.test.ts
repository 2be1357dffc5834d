import { expect, test } from "vitest";
import { selectMoodPreset } from "./selectMoodPreset";

test.each([
  ["Upbeat", "upbeat"],
  ["scattered", "tired"],
  ["A bit SAD today", "low"],
  ["😴", "tired"],
  ["excited but nervous", "anxious"],
  ["not very happy", "anxious"],
  ["like a Tuesday", "anxious"],
])("%s selects %s", (mood, expected) => {
  expect(selectMoodPreset(mood)).toBe(expected);
});
