import { subMinutes } from "date-fns/subMinutes";
import { expect, it } from "vitest";
import { describeAge, formatAge } from "./formatAge";

const NOW = new Date("2027-01-11T09:00:00Z");

it.each([
  [-5, "Just now", "just now"],
  [1, "1m", "1 minute ago"],
  [59, "59m", "59 minutes ago"],
  [60, "1h", "1 hour ago"],
  [1439, "23h", "23 hours ago"],
  [2880, "2d", "2 days ago"],
])("writes an age of %i minutes as %j and speaks it as %j", (minutes, written, spoken) => {
  const time = subMinutes(NOW, minutes).toISOString();

  expect([formatAge(time, NOW), describeAge(time, NOW)]).toEqual([written, spoken]);
});
