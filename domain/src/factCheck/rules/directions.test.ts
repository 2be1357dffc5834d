import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the directions rule", () => {
  it.each([
    ["Orders are down by 30.", "The airline's total will rise by 30.", "changed", "down"],
    ["The count was 14% greater.", "Numbers are down 14%.", "changed", "greater"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "directions",
      change,
      text,
    });
  });

  it.each([
    ["The count was 14% greater.", "Numbers are up 14%."],
    ["It fell to 20 from 30.", "It is 20, down from 30."],
    ["Up to 30 jobs will go.", "The firm will cut up to 30 jobs."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
