import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the negation rule", () => {
  it.each([
    [
      "The mayor didn't answer the letter.",
      "The mayor answered the letter.",
      "missing",
      "didn't answer",
    ],
    ["The water is safe to drink.", "The water is not safe to drink.", "added", "not safe"],
    ["They found no evidence of fraud.", "They found evidence of fraud.", "missing", "no evidence"],
    ["He has not resigned.", "He has resigned.", "missing", "not resigned"],
    [
      "Crews did not halt the leak at the plant on time.",
      "Crews fixed the leak at the plant on time.",
      "missing",
      "not halt the leak",
    ],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "negation",
      change,
      text,
    });
  });

  it.each([
    ["The mayor failed to answer the letter.", "The mayor did not answer the letter."],
    ["No injuries were reported.", "Injuries were not reported."],
    ["It is not only cheap but fast.", "It is cheap and fast."],
    ["They have no power at home.", "They are without power at home."],
    [
      "The letter was not answered by the city mayor.",
      "The letter to the city mayor went unanswered.",
    ],
    [
      "The new charge is a fine and differs from a tax on drivers.",
      "The new charge is a fine, not a tax on drivers.",
    ],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
