import { describe, expect, it } from "vitest";
import { resolveTimeZone } from "./resolveTimeZone";

describe("resolveTimeZone", () => {
  it.each([
    ["Europe/Berlin", "Europe/Berlin"],
    ["GMT+1", "Etc/GMT-1"],
    ["GMT-08:00", "Etc/GMT+8"],
    ["GMT+0100", "Etc/GMT-1"],
    ["UTC+14", "Etc/GMT-14"],
    ["+02:00", "Etc/GMT-2"],
    ["GMT+05:45", "Etc/GMT-6"],
    ["Etc/GMT+3", "Etc/GMT+3"],
  ])("resolves %s to %s", (reportedZone, expectedZone) => {
    expect(resolveTimeZone(reportedZone)).toBe(expectedZone);
  });

  it.each([undefined, "", "Mars/Olympus", "GMT+99", "GMT+0"])(
    "resolves %j to UTC",
    (reportedZone) => {
      expect(resolveTimeZone(reportedZone)).toBe("UTC");
    },
  );
});
