import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the reassurance rule", () => {
  it.each([
    [
      "Panic as the river floods.",
      "The river flooded, but there is no need to worry.",
      "added",
      "no need to",
    ],
    ["The fire is out of control.", "The fire is under control.", "added", "under control"],
    ["The crew is in danger.", "The crew is safe.", "added", "is safe"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "reassurance",
      change,
      text,
    });
  });

  it.each([
    ["The crew landed safely.", "The crew landed and is safe."],
    ["The fire has been contained.", "The fire is under control."],
    ["There is no shame in asking.", "Asking is nothing to be ashamed of."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
