import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the additions rule", () => {
  it.each([
    [
      "The river flooded.",
      "The river flooded. Volunteers brought hot meals.",
      "added",
      "Volunteers brought hot meals",
    ],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "additions",
      change,
      text,
    });
  });

  it.each([
    ["The river flooded.", "What caused the recent trouble? The river flooded."],
    ["Bloodbath rocks trading floor", "Shares fall sharply"],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
