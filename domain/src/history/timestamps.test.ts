import { afterEach, expect, it, vi } from "vitest";
import { createTimestamp, getLocalDateTime, getLocalDay } from "./timestamps";

afterEach(() => vi.unstubAllEnvs());

function createTimestampIn(timeZone: string, time: string) {
  vi.stubEnv("TZ", timeZone);
  return createTimestamp(new Date(time));
}

it.each([
  ["2026-06-11T03:59:59.999Z", "2026-06-10"],
  ["2026-06-11T04:00:00.000Z", "2026-06-11"],
])("changes day at local midnight: %s is %s in New York", (time, day) => {
  expect(getLocalDay(createTimestampIn("America/New_York", time))).toBe(day);
});

it.each([
  ["2026-10-25T00:30:00.000Z", 60],
  ["2026-10-25T01:30:00.000Z", 0],
])("records the offset in force as daylight saving ends: %s has %i", (time, offset) => {
  expect(createTimestampIn("Europe/London", time).utcOffsetMinutes).toBe(offset);
});

it("keeps a record's day and time after travel", () => {
  const timestamp = createTimestampIn("Asia/Kathmandu", "2026-06-10T19:00:00.000Z");

  vi.stubEnv("TZ", "America/Los_Angeles");

  expect(getLocalDateTime(timestamp)).toBe("2026-06-11T00:45:00");
});
