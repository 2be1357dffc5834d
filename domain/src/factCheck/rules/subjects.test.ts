import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the subjects rule", () => {
  it.each([
    ["Young nurses were sent home early.", "They were sent home early.", "missing", "Young nurses"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "subjects",
      change,
      text,
    });
  });

  it.each([["Nurses were sent home early.", "They were sent home early, the nurses said."]])(
    "accepts %j rewritten as %j",
    (original, rewrite) => {
      expect(checkFacts(original, rewrite).violations).toEqual([]);
    },
  );
});
