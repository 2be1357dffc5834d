import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the negativePrefixes rule", () => {
  it.each([
    ["The man was unarmed at the time.", "The man was armed at the time.", "missing", "unarmed"],
    ["The plan is popular here.", "The plan is unpopular here.", "added", "unpopular"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "negativePrefixes",
      change,
      text,
    });
  });

  it.each([["The plan is unpopular here.", "The plan is disliked here."]])(
    "accepts %j rewritten as %j",
    (original, rewrite) => {
      expect(checkFacts(original, rewrite).violations).toEqual([]);
    },
  );
});
