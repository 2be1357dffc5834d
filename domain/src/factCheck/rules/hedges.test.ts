import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the hedges rule", () => {
  it.each([
    ["He allegedly stole the van.", "He stole the van.", "missing", "allegedly"],
    [
      "Police say the suspect allegedly stole it.",
      "Police say the suspect took it.",
      "missing",
      "allegedly",
    ],
    ["The plant could close.", "The plant will close.", "missing", "could"],
    ["The plant will close soon.", "The plant may close soon.", "added", "may close"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "hedges",
      change,
      text,
    });
  });

  it.each([
    ["He allegedly stole the van.", "He is accused of stealing the van."],
    ["The plant could close.", "The plant might close."],
    ["Theresa May spoke first.", "The first speaker was Theresa May."],
    ["It was lit for visitors to see the art.", "It was lit so visitors could see the art."],
    ["The drug was deemed a threat to health.", "The drug was thought to be a threat to health."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
