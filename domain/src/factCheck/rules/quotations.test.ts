import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the quotations rule", () => {
  it.each([
    [
      "“It is a brutal act,” he said.",
      "“It is a sad act,” he said.",
      "missing",
      "It is a brutal act",
    ],
    ['"We will fight on," he said.', "He promised to continue.", "missing", "We will fight on"],
    ["He promised to continue.", '"We will continue," he said.', "added", "We will continue"],
    ["Mayor slams 'reckless' plan", "Mayor criticises 'risky' plan", "missing", "reckless"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "quotations",
      change,
      text,
    });
  });

  it.each([
    ["“We’re ready,” he said.", 'He said: "We\'re ready."'],
    ['"We will rebuild it," he said.', '"We will," he said, "rebuild it."'],
    ["“It was wrong,’’ the furious mayor said.", "“It was wrong,” the mayor said."],
    ["The '90s were the players' glory days.", "The '90s were the players' best days."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
