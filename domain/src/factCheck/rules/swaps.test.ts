import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the swaps rule", () => {
  it.each([
    ["3 died and 12 were injured.", "12 were killed and 3 were hurt.", "changed", "3"],
    ["It moved from Monday to Friday.", "It moved from Friday to Monday.", "changed", "Friday"],
    ["Ruiz, 38, met Cole, 29.", "Ruiz, 29, met Cole, 38.", "changed", "29"],
    [
      "It left Spain first, then reached Italy.",
      "It left Italy first, then reached Spain.",
      "changed",
      "Italy",
    ],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "swaps",
      change,
      text,
    });
  });

  it.each([
    ["3 people died and 12 were injured.", "12 people were injured and 3 died."],
    ["It affects Spain and Italy.", "It affects Italy and Spain."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
