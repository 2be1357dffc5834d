import { expect, test } from "vitest";
import { parseFeedDate } from "./parseFeedDate";

test.each([
  "Fri, 04 Sep 2026 14:30:00 GMT",
  "Fri, 04 Sept 2026 14:30:00 +0000",
  "Friday, 4 September 2026 14:30 UT",
  "Fri,04 Sep 26 10:30:00 EDT",
  "04 SEP 2026 15:30:00 BST",
  "Fri, 04 Sep 2026 20:00:00 +05:30",
  "Fri, 04 Sep 2026 20:00:00 GMT+5:30",
  "Sat, 05 Sep 2026 00:30:00 AEST",
  "Fri Sep 04 2026 16:30:00 GMT+0200 (Central European Summer Time)",
  "Sept. 4th, 2026 at 2:30 p.m.",
  "September 4, 2026 9:30 AM EST",
  "Fri, 2026/09/04 - 14:30",
  "2026-09-04T14:30:00.000Z",
  "2026-09-04T07:30:00-07:00",
  "2026-09-04 14:30:00",
])("parses %s", (text) => {
  expect(parseFeedDate(text)?.toISOString()).toBe("2026-09-04T14:30:00.000Z");
});

test("reads a date without a time as midnight UTC", () => {
  expect(parseFeedDate("2026-09-04")?.toISOString()).toBe("2026-09-04T00:00:00.000Z");
});

test.each([
  "",
  "yesterday",
  "Issue 12",
  "04/09/2026",
  "31 Feb 2026 10:00 GMT",
  "Thu, 01 Jan 1970 00:00:00 GMT",
  "0001-01-01T00:00:00Z",
])("finds no date in %j", (text) => {
  expect(parseFeedDate(text)).toBeNull();
});
