import { summarizePeriod } from "@softspoken/domain";
import { format } from "date-fns";
import { expect, it } from "vitest";
import { createCheckIn, createReadEvent } from "../history/test/historyFixture";
import {
  describeEntryTime,
  describeFinding,
  describeIntensityChart,
  describeMoodChart,
} from "./descriptions";

it.each([
  ["science", "better", "You felt better after 5 of 6 Science stories."],
  ["highIntensity", "worse", "You felt worse after 5 of 6 stories with an intensity of 7 or more."],
  ["all", "same", "You felt about the same after 5 of 6 stories."],
] as const)("words a finding about %s", (group, change, expected) => {
  expect(describeFinding({ group, change, count: 5, sampleSize: 6 })).toBe(expected);
});

it.each([
  ["2026-06-10", "Today, 17:00"],
  ["2026-06-11", "Yesterday, 17:00"],
  ["2026-06-12", "10 Jun, 17:00"],
  ["2027-01-01", "10 Jun 2026, 17:00"],
])("on %s, dates an entry from Tokyo as %s", (today, expected) => {
  const entry = createCheckIn({ utcOffsetMinutes: 540 });

  expect(describeEntryTime(entry, today, (date) => format(date, "HH:mm"))).toBe(expected);
});

it("speaks the moods by frequency", () => {
  const entries = (["low", "upbeat", "upbeat"] as const).map((preset) => createCheckIn({ preset }));
  const { days } = summarizePeriod({ entries, reads: [] }, "2026-06-10", 7);

  expect(describeMoodChart(days)).toBe("Your mood over 7 days: Upbeat 2 times, Low 1 time.");
});

it("speaks the average, highest and lowest intensity", () => {
  const reads = [
    createReadEvent({ storyIntensity: 2 }),
    createReadEvent({ storyIntensity: 7, createdAt: "2026-06-08T08:00:00.000Z" }),
  ];

  expect(describeIntensityChart(summarizePeriod({ entries: [], reads }, "2026-06-10", 7))).toBe(
    "Intensity of what you read over 7 days: average 4.5 out of 10. Highest on Monday 8 June, 7.0. Lowest on Wednesday 10 June, 2.0.",
  );
});
