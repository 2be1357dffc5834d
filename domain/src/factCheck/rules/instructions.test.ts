import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the instructions rule", () => {
  it.each([
    [
      "Residents were ordered to leave.",
      "Residents were invited to leave.",
      "changed",
      "ordered to leave",
    ],
    ["People must boil tap water.", "People should boil tap water.", "changed", "must boil"],
    [
      "Police urged drivers to avoid the road.",
      "Police said drivers may wish to avoid the road.",
      "changed",
      "urged drivers to avoid",
    ],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "instructions",
      change,
      text,
    });
  });

  it.each([
    ["Residents were ordered to leave.", "Residents must leave."],
    ["Police warned drivers to avoid the road.", "Police advised drivers to avoid the road."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
