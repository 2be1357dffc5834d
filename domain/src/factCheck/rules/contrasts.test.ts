import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the contrasts rule", () => {
  it.each([
    ["Food prices soared in the city.", "Food prices fell in the city.", "changed", "soared"],
    ["Rents rose and wages fell.", "Rents fell and wages rose.", "changed", "rose"],
    ["The council approved the plan.", "The council rejected the plan.", "changed", "approved"],
    ["Her brother raised the alarm.", "Her father raised the alarm.", "changed", "brother"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "contrasts",
      change,
      text,
    });
  });

  it.each([
    ["Food prices soared in the city.", "Food prices rose in the city."],
    ["Rents rose and wages fell.", "Wages dropped and rents climbed."],
    ["It is the worst storm in years.", "It is the strongest storm in years."],
    ["Flapping evolved after gliding did.", "Gliding came before flapping evolved."],
    ["The strike won't end this week.", "The strike will continue this week."],
    ["Leeds beat Hull City at home on Monday.", "Hull City lost to Leeds on Monday."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
