import { describe, expect, it } from "vitest";
import { checkFacts } from "../checkFacts";

describe("the names rule", () => {
  it.each([
    ["They met Mara Okafor.", "They met an engineer.", "missing", "Mara Okafor"],
    ["They met an engineer.", "They met Mara Okafor.", "added", "Mara Okafor"],
    ["Mara Okafor leads the work.", "Lena Okafor leads the work.", "missing", "Mara Okafor"],
    ["Okafor said it was over.", "She said it was over.", "missing", "Okafor"],
    ["Storm Hits Spain", "Storm hits the coast", "missing", "Spain"],
    ["Storm Hits Port Ellis", "Storm reaches Port Adams", "added", "Port Adams"],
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
    ["Monster Storm Slams Port Ellis", "Storm reaches Port Ellis"],
    ["Travel CHAOS as strike CRIPPLES London!", "Strike disrupts travel in London"],
    ["Furious Okafor blasts plan", "Okafor criticises plan"],
    ["They met Gov. Okafor.", "They met Governor Okafor."],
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
