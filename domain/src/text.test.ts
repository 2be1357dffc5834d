import { describe, expect, it } from "vitest";
import { countCharacters, countWords, limitEditedText } from "./text";

it.each(["👨‍👩‍👧", "🇳🇿", "👍🏽", "e\u0301"])("counts %s as one character", (text) => {
  expect(countCharacters(text)).toBe(1);
});

describe("countWords", () => {
  it("separates words at any Unicode whitespace", () => {
    expect(countWords(" one\u00a0two\r\n\tcafé\u3000שלום ")).toBe(4);
  });

  it("stops at maxCount", () => {
    expect(countWords("one two three", 2)).toBe(2);
  });
});

describe("limitEditedText", () => {
  it("keeps an edit within the limit", () => {
    expect(limitEditedText("cal", "calm", 4)).toBe("calm");
  });

  it("ignores a character typed at the end of full text", () => {
    expect(limitEditedText("calm", "calmm", 4)).toBe("calm");
  });

  it("keeps the end of full text when a character is typed in the middle", () => {
    expect(limitEditedText("calm", "caXlm", 4)).toBe("calm");
  });

  it("shortens a paste in the middle", () => {
    expect(limitEditedText("ab", "a12345b", 4)).toBe("a12b");
  });

  it("does not split an emoji", () => {
    expect(limitEditedText("", "👨‍👩‍👧👨‍👩‍👧👨‍👩‍👧", 2)).toBe("👨‍👩‍👧👨‍👩‍👧");
  });
});
