import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the outcomes rule", () => {
  it.each([
    ["40 killed in floods", "40 affected in floods", "missing", "killed"],
    ["The 40 victims were killed.", "The 40 victims were affected.", "missing", "killed"],
    [
      "Floods killed 40 people. Cattle died too.",
      "Floods affected 40 people. Cattle died too.",
      "missing",
      "40 people",
    ],
    ["Deadly storm hits coast", "Storm reaches coast", "missing", "Deadly"],
    ["A man was arrested.", "A man spoke to officers.", "missing", "arrested"],
    ["A man was accused.", "A man was convicted.", "added", "convicted"],
    ["Six people are missing.", "Six people are away.", "missing", "are missing"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "outcomes",
      change,
      text,
    });
  });

  it.each([
    ["40 killed in floods", "40 people lose their lives in floods"],
    ["Two people were injured.", "Two people were hurt."],
    ["Senators killed the tax bill.", "Senators voted down the tax bill."],
    ["The race ended in a dead heat.", "The race ended in a tie."],
    ["A driver died in the 2019 crash.", "A driver died. The crash was the 2019 one."],
    ["He was sentenced to life in prison.", "He was given life in prison."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
