import { expect, it } from "vitest";
import type { MoodPreset } from "../mood";
import { buildTimeline } from "./timeline";

function createDays(...presetsByDay: MoodPreset[][]) {
  return presetsByDay.map((presets) => ({
    day: "",
    presets,
    customMoodCount: 0,
    averageIntensity: null,
  }));
}

it("breaks the line at a day without a mood", () => {
  const runs = buildTimeline(createDays(["low"], ["tired"], [], ["upbeat"]), 2);

  expect(runs.map((markers) => markers.map(({ position }) => position))).toEqual([
    [0.5, 1.5],
    [3.5],
  ]);
});

it("gives each of two moods in a day its own marker", () => {
  expect(buildTimeline(createDays(["low", "upbeat"]), 2).flat()).toMatchObject([
    { position: 0.25, preset: "low", score: -2 },
    { position: 0.75, preset: "upbeat", score: 2 },
  ]);
});

it("averages ten moods in a day into an earlier and a later marker", () => {
  const presets = [...Array<MoodPreset>(5).fill("tired"), ...Array<MoodPreset>(5).fill("curious")];

  expect(buildTimeline(createDays(presets), 2).flat()).toMatchObject([{ score: -1 }, { score: 1 }]);
});

it("describes an averaged marker by its range and its closest mood", () => {
  expect(buildTimeline(createDays(["anxious", "neutral", "upbeat"]), 1).flat()).toEqual([
    { position: 0.5, score: 0, minScore: -2, maxScore: 2, preset: "neutral" },
  ]);
});
