import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the roles rule", () => {
  it.each([
    ["Iran accused Iraq of spying.", "Iraq accused Iran of spying.", "changed", "Iraq accused"],
    [
      "Iran accused Iraq of spying.",
      "Iran was accused by Iraq of spying.",
      "changed",
      "accused by Iraq",
    ],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "roles",
      change,
      text,
    });
  });

  it.each([
    ["Iran accused Iraq of spying.", "Iraq was accused by Iran of spying."],
    ["It began when Ruiz met Cole.", "It began when Cole met Ruiz."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
