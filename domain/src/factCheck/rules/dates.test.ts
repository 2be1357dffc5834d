import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the dates rule", () => {
  it.each([
    ["It opens on Sunday.", "It opens on Monday.", "missing", "Sunday"],
    ["It opens in May.", "It opens soon.", "missing", "May"],
    ["It opens next year.", "It opens next month.", "missing", "next year"],
    ["It opened.", "It opened yesterday.", "added", "yesterday"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "dates",
      change,
      text,
    });
  });

  it.each([
    ["It opened on Nov. 15.", "It opened on 15 November."],
    ["The vote was in May.", "The May vote took place."],
    ["Protesters march on parliament.", "Protesters walk to parliament."],
    ["Sales beat last year.", "Sales beat the previous year."],
    ["Today, the disease is rare.", "The disease is rare now."],
    ["It is her best game this season.", "It is her best game of the season."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
