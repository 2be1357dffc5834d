import { MOOD_NAMES } from "@softspoken/domain";
import { describe, expect, test } from "vitest";
import { rewriteByRules } from "./rewriteByRules";

const MOODS = Object.values(MOOD_NAMES);

function rewritePassage(text: string, mood = "Anxious"): string {
  return rewriteByRules(text, mood, "passage");
}

test("each mood produces a different rewrite", () => {
  const text =
    "Ferocious winds wreaked havoc on the port, but crews are scrambling to reopen the quay.";
  expect(new Set(MOODS.map((mood) => rewritePassage(text, mood))).size).toBe(MOODS.length);
});

test("harm to people is never reported in the upbeat style", () => {
  const text = "The storm sparked chaos in the town, and two people died.";
  expect(rewritePassage(text, "Upbeat")).toBe(rewritePassage(text, "Neutral"));
});

test("calm text gets plainer words", () => {
  expect(rewritePassage("Work will commence prior to the festival.", "Tired")).toBe(
    "Work will start before the festival.",
  );
});

test("paragraph breaks are kept", () => {
  expect(rewritePassage("Rents plummeted.\n\nSales soared.")).toBe(
    "Rents fell.\n\nSales increased.",
  );
});

test("a replacement is not repeated within a passage", () => {
  expect(rewritePassage("A monster storm slammed the town. Ferocious winds followed.")).toBe(
    "A powerful storm reached the town. Strong winds followed.",
  );
});

describe("headlines", () => {
  test.each([
    ["BREAKING: Monster storm slams into Redby!", "Strong storm reaches Redby"],
    ["Storm slams Redby", "Storm reaches Redby"],
    ["Soaring energy costs spark inquiry", "Rising energy costs lead to inquiry"],
    ["Redby plans a crackdown on litter", "Redby plans a campaign against litter"],
    ["Horror as bridge collapses in Redby", "Bridge collapses in Redby"],
    ["Fury as Redby closes its pool", "Objections as Redby closes its pool"],
    ["Shares Plummet After Massive Attack Tour Ends", "Shares Fall After Massive Attack Tour Ends"],
    ["Bus fares SKYROCKET by 20%", "Bus fares rise by 20%"],
  ])("%s becomes %s", (headline, expected) => {
    expect(rewriteByRules(headline, "Anxious", "headline")).toBe(expected);
  });
});

describe("grammar", () => {
  test.each([
    ["past tense", "Exports plummeted.", "Exports fell."],
    ["participle", "Exports have plummeted.", "Exports have fallen."],
    ["gerund", "Exports are plummeting.", "Exports are falling."],
    ["third person", "The pound plummets.", "The pound falls."],
    ["article after a removal", "It was a terrifying ordeal.", "It was an ordeal."],
    ["article after a replacement", "It was a shock decision.", "It was an unexpected decision."],
    ["article before a number", "It was a stunning 8-0 win.", "It was an 8-0 win."],
    ["article before an amount", "It cost a colossal £7 billion.", "It cost £7 billion."],
    ["verb after a noun", "The company plummeted.", "The company fell."],
    ["capital after a removal", "Embattled coach Ann Roy left.", "Coach Ann Roy left."],
  ])("%s", (_name, text, expected) => {
    expect(rewritePassage(text)).toBe(expected);
  });
});

describe("sentence structure", () => {
  const sentence = "The road has reopened, and the buses are running again.";

  test("Tired splits independent clauses", () => {
    expect(rewritePassage(sentence, "Tired")).toBe(
      "The road has reopened. The buses are running again.",
    );
  });

  test("no split leaves a sentence that begins with a numeral", () => {
    const text = "The road has reopened, and 85 buses are running again.";
    expect(rewritePassage(text, "Tired")).toBe(text);
  });

  test("Focused drops the conjunction", () => {
    expect(rewritePassage(sentence, "Focused")).toBe(
      "The road has reopened; the buses are running again.",
    );
  });

  test("Anxious names the source first", () => {
    expect(rewritePassage("The river is high, officials said.")).toBe(
      "Officials said that the river is high.",
    );
  });

  test("Neutral names the source last", () => {
    expect(rewritePassage("According to police, the road is shut.", "Neutral")).toBe(
      "The road is shut, according to police.",
    );
  });
});

describe("text that no mood changes", () => {
  test.each([
    ["a curly quotation", "“Prices skyrocketed!” she wrote."],
    ["a straight quotation", 'She wrote: "Prices skyrocketed, and we were furious."'],
    ["a single-quoted phrase", "She called it a 'massive fiasco' yesterday."],
    ["an unclosed quotation", "“Prices skyrocketed. It sparked chaos."],
    ["the end of a quotation", "Prices skyrocketed,” she wrote."],
    ["names", "Massive Attack played at the Inferno Club for Yahoo! staff."],
    ["an acronym", "The WHO met NATO."],
    ["a URL", "See https://example.com/prices/skyrocket today."],
    ["a literal verb", "He slammed the door."],
    ["a literal verb after weather", "The wind slammed the door."],
    ["a literal fall", "The plane plummeted into the sea."],
    ["a predicative adjective", "The noise was terrifying."],
    ["hedges and negation", "He allegedly did not pay approximately £40."],
    ["an allegation's scope", "Police allege he took the car, and he sold the parts abroad."],
    ["a list", "She has visited Rome, Paris, and the towns her father painted."],
    ["another language", "東京で地震がありました。"],
    ["empty text", ""],
  ])("%s", (_name, text) => {
    expect(MOODS.map((mood) => rewritePassage(text, mood))).toEqual(MOODS.map(() => text));
  });
});
