import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the specifics rule", () => {
  it.each([
    ["He left in a car.", "He left in a stolen car.", "added", "stolen"],
    ["It closed on Monday.", "It closed on Monday evening.", "added", "evening"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "specifics",
      change,
      text,
    });
  });

  it.each([
    ["He left in a car that was red.", "He left in a red car."],
    ["It closed after dark.", "It closed at night."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
