import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the units rule", () => {
  it.each([
    ["Winds hit 78 mph.", "Winds hit 78 km/h.", "changed", "78 mph"],
    ["It cost $40.", "It cost £40.", "changed", "$40"],
    ["Rents rose 5%.", "Rents rose 5 percentage points.", "changed", "5%"],
    ["It costs $9 a month.", "It costs $9 a year.", "changed", "$9 a month"],
    ["It opens at 6am.", "It opens at 6 p.m.", "changed", "6am"],
    ["It cost 5 million.", "It cost $5 million.", "added", "$5 million"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "units",
      change,
      text,
    });
  });

  it.each([
    ["Rents rose 5%.", "Rents rose 5 per cent."],
    ["It cost $40.", "It cost 40 dollars."],
    ["A 24-year-old nurse spoke.", "A nurse, 24, spoke."],
    ["It opens at 6am.", "It opens at 6 a.m."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
