import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the numbers rule", () => {
  it.each([
    ["It hit 4,200 homes.", "It hit many homes.", "missing", "4,200 homes"],
    ["It hit 12 homes.", "It hit twelve homes.", "missing", "12 homes"],
    ["It hit homes.", "It hit 30 homes.", "added", "30 homes"],
    ["It cost $3bn.", "It cost $3m.", "missing", "$3bn"],
    ["It fell to -5C.", "It fell to 5C.", "missing", "-5C"],
    ["Hundreds of homes flooded.", "Some homes flooded.", "missing", "Hundreds of homes"],
    ["He faces one count.", "He faces two counts.", "added", "two counts"],
    ["Add 5 eggs, 5 figs and 7 nuts.", "Add 5 eggs, 7 figs and 7 nuts.", "changed", "5 figs"],
    ["Half of the homes flooded.", "Some of the homes flooded.", "missing", "Half"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "numbers",
      change,
      text,
    });
  });

  it.each([
    ["It hit twelve homes.", "It hit 12 homes."],
    ["Two hundred and five people came.", "205 people came."],
    ["Twenty-one people came.", "21 people came."],
    ["It cost $3bn.", "It cost $3 billion."],
    ["It hit 4,200 homes.", "It hit 4200 homes."],
    ["It costs $5 to $10 million.", "It costs $5 million to $10 million."],
    ["Two drivers stopped.", "Both drivers stopped."],
    ["It is one of the worst storms.", "It is among the worst storms."],
    ["Lawyers and nurses met.", "The two groups, lawyers and nurses, met."],
    [
      "Add 5 eggs to 7 cups. Beat the 5 eggs.",
      "Take 7 cups. Add 5 eggs to the 7 cups and beat them.",
    ],
    ["It drew 250 thousand fans.", "It drew 250,000 fans."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
