import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { splitSpeechPassages } from "./speechPassages";

describe("splitSpeechPassages", () => {
  it("ends a headline with a period", () => {
    expect(splitSpeechPassages("Bridge reopens\n\nCars are back.", 500)).toEqual([
      "Bridge reopens.\n\nCars are back.",
    ]);
  });

  it.each([
    ["Read it at https://example.org/a?b=1&c=2. Then vote.", "Read it at. Then vote."],
    ["The report (HTTP://example.org/report) is out.", "The report is out."],
    ["See www.example.org, or call.", "See, or call."],
    ["It is out.\n\nhttps://example.org/", "It is out."],
    ["Shares in Example.com rose.", "Shares in Example.com rose."],
  ])("speaks %j as %j", (text, expected) => {
    expect(splitSpeechPassages(text, 500)).toEqual([expected]);
  });

  it("returns no passage for text without words", () => {
    expect(splitSpeechPassages("https://example.org\n\n* * *", 500)).toEqual([]);
  });

  it("splits a long paragraph between sentences", () => {
    expect(splitSpeechPassages("It rained. It froze. Dr. Lee fell twice.", 25)).toEqual([
      "It rained. It froze.",
      "Dr. Lee fell twice.",
    ]);
  });

  it("splits a long sentence after a comma", () => {
    expect(splitSpeechPassages("When it rained, the old river rose.", 25)).toEqual([
      "When it rained,",
      "the old river rose.",
    ]);
  });

  it("keeps every letter and digit in order, in passages within maxLength", () => {
    const unit = fc.constantFrom("Word", "b", "7", "語", "𠮷", ".", ",", "。", '"', " ", "\n");
    const getLetters = (text: string) => text.match(/[\p{L}\p{N}]/gu);
    const property = fc.property(fc.string({ unit, size: "large" }), (text) => {
      const passages = splitSpeechPassages(text, 20);
      expect(getLetters(passages.join(" "))).toEqual(getLetters(text));
      expect(passages.filter((passage) => passage.length > 20)).toEqual([]);
    });
    fc.assert(property, { seed: 1 });
  });
});
