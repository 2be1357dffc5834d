import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the bounds rule", () => {
  it.each([
    ["At least 40 homes flooded.", "40 homes flooded.", "missing", "At least 40 homes"],
    ["At least 40 homes flooded.", "Up to 40 homes flooded.", "added", "Up to 40 homes"],
    ["More than 40 came.", "No more than 40 came.", "missing", "More than 40"],
    ["Over 100 homes flooded.", "100 homes flooded.", "missing", "Over 100 homes"],
    ["40 homes flooded.", "About 40 homes flooded.", "added", "About 40 homes"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "bounds",
      change,
      text,
    });
  });

  it.each([
    ["More than 40 homes flooded.", "Over 40 homes flooded."],
    ["At least 40 came.", "40 or more came."],
    ["It rained over three days.", "It rained for three days."],
    ["It came in the run-up to the 2020 vote.", "It came ahead of the 2020 vote."],
    ["It was tested during 45 flights.", "It was tested over 45 flights."],
    ["Vans pollute more than the two-door cars.", "Vans pollute more than two-door cars."],
    ["He ran 5 clubs and left.", "He ran 5 clubs and, under pressure, left."],
    ["It has a maximum value of $40.", "It is worth a maximum of $40."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
