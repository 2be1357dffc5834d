import { afterEach, expect, it, vi } from "vitest";
import type { History } from "../history/exportFile";
import { createCheckIn, createReadEvent, createReflection } from "../history/test/fixtures";
import { summarizePeriod } from "./summarizePeriod";

afterEach(() => vi.unstubAllEnvs());

function summarizeThreeDays(history: Partial<History>, today = "2026-06-10") {
  return summarizePeriod({ entries: [], reads: [], ...history }, today, 3);
}

it("averages intensity per day and leaves other days null", () => {
  const reads = [0, 5].map((storyIntensity) => createReadEvent({ storyIntensity }));

  expect(summarizeThreeDays({ reads }).days.map((day) => day.averageIntensity)).toEqual([
    null,
    null,
    2.5,
  ]);
});

it("averages the period over its own stories", () => {
  const reads = [
    createReadEvent({ storyIntensity: 1 }),
    createReadEvent({ storyIntensity: 2 }),
    createReadEvent({ storyIntensity: 9, createdAt: "2026-06-08T00:00:00.000Z" }),
    createReadEvent({ storyIntensity: 10, createdAt: "2026-06-07T23:59:59.999Z" }),
  ];

  expect(summarizeThreeDays({ reads }).averageIntensity).toBe(4);
});

it("lists a day's presets oldest first and counts custom moods apart", () => {
  const entries = [
    createReflection({ preset: "upbeat" }),
    createCheckIn({ preset: null, customText: "meh" }),
    createCheckIn({ preset: "low" }),
  ];

  expect(summarizeThreeDays({ entries }).days[2]).toMatchObject({
    presets: ["low", "upbeat"],
    customMoodCount: 1,
  });
});

it("compares a reflection with a check-in from just before the period", () => {
  const entries = [
    createReflection({ createdAt: "2026-06-08T00:10:00.000Z" }),
    createCheckIn({ createdAt: "2026-06-07T23:50:00.000Z" }),
  ];

  expect(summarizeThreeDays({ entries }).comparedReflectionCount).toBe(1);
});

it.each([
  ["Europe/London", "2026-03-30", ["2026-03-28", "2026-03-29", "2026-03-30"]],
  ["Europe/London", "2026-10-26", ["2026-10-24", "2026-10-25", "2026-10-26"]],
  ["America/Santiago", "2026-09-07", ["2026-09-05", "2026-09-06", "2026-09-07"]],
])("lists each day once across a clock change in %s before %s", (timeZone, today, expected) => {
  vi.stubEnv("TZ", timeZone);

  expect(summarizeThreeDays({}, today).days.map(({ day }) => day)).toEqual(expected);
});

it("keeps the newest entry in view after a flight west across the date line", () => {
  const entries = [createCheckIn({ createdAt: "2026-06-10T20:00:00.000Z", utcOffsetMinutes: 720 })];

  expect(summarizeThreeDays({ entries }).days[2]).toMatchObject({
    day: "2026-06-11",
    presets: ["neutral"],
  });
});
