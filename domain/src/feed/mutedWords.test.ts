import { describe, expect, it } from "vitest";
import { parseMutedWords, removeMutedStories } from "./mutedWords";
import { createStory } from "./test/createStory";

describe("parseMutedWords", () => {
  it.each([
    ["war, Election ,flood", ["war", "election", "flood"]],
    ["  cost   of living ", ["cost of living"]],
    ["War, war, WAR", ["war"]],
    ["C++, covid-19", ["c++", "covid-19"]],
    ["“interest rates”, 'strike'", ["interest rates", "strike"]],
    ["war\nflood; fire", ["war", "flood", "fire"]],
    ["地震、戦争", ["地震", "戦争"]],
    [" , - ,", []],
  ])("parses %j", (input, expected) => {
    expect(parseMutedWords(input)).toEqual(expected);
  });
});

describe("removeMutedStories", () => {
  it.each([
    ["war", "WAR ends"],
    ["war", "Award marks the end of the war."],
    ["war", "Anti-war march"],
    ["mayor", "The mayor’s plan"],
    ["cost of living", "Cost-of-living help"],
    ["c++", "Why C++ endures"],
    ["covid-19", "COVID\u201119 cases fall"],
    ["o'neill", "O’Neill resigns"],
    ["beyonce", "Beyoncé on tour"],
    ["straße", "STRASSE gesperrt"],
    ["istanbul", "İstanbul’da seçim"],
    ["война", "Война окончена"],
    ["πόλεμος", "Ο ΠΟΛΕΜΟΣ τελείωσε"],
    ["地震", "東京で地震が発生"],
  ])("with %j muted removes %j", (word, title) => {
    expect(removeMutedStories([createStory({ title })], [word])).toEqual([]);
  });

  it.each([
    ["war", "Warm weather wins award"],
    ["c++", "Vitamin C works"],
    ["covid-19", "Covid-190 is a typo"],
    ["caf", "Café opens"],
    ["мир", "Мировой рекорд"],
    ["कम", "कमी हुई"],
    ["u.s.", "Uses of salt"],
    [" ", "Harbour reopens"],
  ])("with %j muted keeps %j", (word, title) => {
    expect(removeMutedStories([createStory({ title })], [word])).toHaveLength(1);
  });

  it.each(["summary", "bodyText"])("matches a word in %s", (field) => {
    const story = createStory({ [field]: "It closed during the flood." });

    expect(removeMutedStories([story], ["flood"])).toEqual([]);
  });
});
