import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the certainty rule", () => {
  it.each([["The study suggests a link.", "The study proves a link.", "added", "proves"]])(
    "rejects %j rewritten as %j",
    (original, rewrite, change, text) => {
      expect(checkFacts(original, rewrite).violations).toContainEqual({
        rule: "certainty",
        change,
        text,
      });
    },
  );

  it.each([
    ["The study confirms a link.", "The study proves a link."],
    ["The task was hard.", "The task proved hard."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
