import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the names rule", () => {
  it.each([
    ["They met Ines Delacorte.", "They met an engineer.", "missing", "Ines Delacorte"],
    ["They met an engineer.", "They met Ines Delacorte.", "added", "Ines Delacorte"],
    [
      "Ines Delacorte leads the work.",
      "Lena Delacorte leads the work.",
      "missing",
      "Ines Delacorte",
    ],
    ["Delacorte said it was over.", "She said it was over.", "missing", "Delacorte"],
    ["Storm Hits Spain", "Storm hits the coast", "missing", "Spain"],
    ["Storm Hits Port Varne", "Storm reaches Port Adams", "added", "Port Adams"],
    ["The FBI is involved.", "The agency is involved.", "missing", "FBI"],
    ["The US told us.", "They told us.", "missing", "US"],
  ])("rejects %j rewritten as %j", (original, rewrite, change, text) => {
    expect(checkFacts(original, rewrite).violations).toContainEqual({
      rule: "names",
      change,
      text,
    });
  });

  it.each([
    ["Chaos erupted at the port.", "There was disruption at the port."],
    ["Monster Storm Slams Port Varne", "Storm reaches Port Varne"],
    ["Travel CHAOS as strike CRIPPLES London!", "Strike disrupts travel in London"],
    ["Furious Delacorte blasts plan", "Delacorte criticises plan"],
    ["They met Gov. Delacorte.", "They met Governor Delacorte."],
    ["The Ukrainian army moved.", "Ukraine's army moved."],
    ["The U.S. agreed.", "The United States agreed."],
    ["The World Health Organization agreed.", "The WHO agreed."],
    ["They met Zoë Brandt.", "They met Zoe Brandt."],
    ["It hit South Dakotans hard.", "It hit people in South Dakota hard."],
    ["They lost the congressional vote.", "They lost the vote in Congress."],
    ["He wrote it on Twitter.", "He tweeted it."],
  ])("accepts %j rewritten as %j", (original, rewrite) => {
    expect(checkFacts(original, rewrite).violations).toEqual([]);
  });
});
