import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { startQuotaDay } from "./quotaDay";

const HOUR_MS = 3_600_000;

describe("startQuotaDay", () => {
  it.each([
    ["UTC", "2027-12-31T23:59:59Z", "2027-12-31", "2028-01-01T00:00:00Z"],
    ["Asia/Kathmandu", "2027-01-11T18:15:00Z", "2027-01-12", "2027-01-12T18:15:00Z"],
    ["Pacific/Pago_Pago", "2027-01-11T05:00:00Z", "2027-01-10", "2027-01-11T11:00:00Z"],
  ])("ends a first day in %s at local midnight", (timeZone, now, dayKey, resetsAt) => {
    expect(startQuotaDay(null, new Date(now), timeZone)).toEqual({
      dayKey,
      resetsAt: new Date(resetsAt),
    });
  });

  it.each([
    ["23-hour day", "Europe/London", "2027-03-27T12:00:00Z", "2027-03-28T23:00:00Z"],
    ["25-hour day", "Europe/London", "2027-10-30T12:00:00Z", "2027-11-01T00:00:00Z"],
    [
      "day whose midnight is skipped",
      "America/Havana",
      "2027-03-12T12:00:00Z",
      "2027-03-14T05:00:00Z",
    ],
    ["day that begins at 01:00", "America/Havana", "2027-03-13T12:00:00Z", "2027-03-15T04:00:00Z"],
  ])("ends a %s when the local date changes", (_name, timeZone, dayBefore, resetsAt) => {
    const previousDay = startQuotaDay(null, new Date(dayBefore), timeZone);
    const day = startQuotaDay(previousDay, previousDay.resetsAt, timeZone);
    expect(day.resetsAt).toEqual(new Date(resetsAt));
  });

  it("advances dayKey for a reader who has moved west", () => {
    const previousDay = startQuotaDay(null, new Date("2027-01-11T12:00:00Z"), "Europe/London");
    expect(startQuotaDay(previousDay, previousDay.resetsAt, "America/New_York")).toEqual({
      dayKey: "2027-01-12",
      resetsAt: new Date("2027-01-13T05:00:00Z"),
    });
  });

  it("uses the current date after days without a request", () => {
    const previousDay = startQuotaDay(null, new Date("2027-01-11T12:00:00Z"), "UTC");
    expect(startQuotaDay(previousDay, new Date("2027-02-01T23:30:00Z"), "UTC")).toEqual({
      dayKey: "2027-02-01",
      resetsAt: new Date("2027-02-02T00:00:00Z"),
    });
  });

  it("never repeats a date or shortens a day below 23 hours, for any sequence of zones", () => {
    const timeZones = fc.array(fc.constantFrom(...Intl.supportedValuesOf("timeZone")));
    const property = fc.property(timeZones, (sequence) => {
      let previousDay = startQuotaDay(null, new Date("2027-03-10T12:00:00Z"), "Etc/GMT+12");
      for (const timeZone of sequence) {
        const day = startQuotaDay(previousDay, previousDay.resetsAt, timeZone);
        const lengthMs = day.resetsAt.getTime() - previousDay.resetsAt.getTime();
        expect(Date.parse(day.dayKey)).toBeGreaterThan(Date.parse(previousDay.dayKey));
        expect(lengthMs).toBeGreaterThanOrEqual(23 * HOUR_MS);
        previousDay = day;
      }
    });
    fc.assert(property, { seed: 1 });
  });
});
