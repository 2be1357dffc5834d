import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { splitSentences } from "./sentences";
import { collapseWhitespace } from "./text";

describe("splitSentences", () => {
  it.each([
    ["terminators", ["It rained.", "Did it stop?", "Yes!", "40 homes flooded"]],
    ["titles", ["Dr. Delacorte met Sen. Ruiz in St. Louis.", "They agreed."]],
    ["initials", ["J. R. Smith told the U.S. Senate at 9 a.m. Monday.", "It listened."]],
    ["decimals and dates", ["Prices rose 3.5% on Jan. 4.", "Wages rose $1.20."]],
    ["'no' as an abbreviation and a word", ["She went to No. 10.", "He said no.", "She left."]],
    ["straight quotations", ['She said: "We lost. We will rebuild."', "Work starts soon."]],
    ["curly quotations", ["“Is it over? Who knows?” he asked.", "“No.”", "Nobody moved."]],
    ["an unclosed quotation", ["“We lost.", "We will rebuild."]],
    ["an inch mark", ['A 12" pipe burst.', 'A 6" pipe held.']],
    ["parentheses", ["It closed.", "(Dr. Lee objected.)", "It reopened."]],
    ["a spaced ellipsis", ["It was . . . unclear.", "Nobody knew."]],
  ])("handles %s", (_name, sentences) => {
    expect(splitSentences(sentences.join(" "))).toEqual(sentences);
  });

  it("returns no sentence for blank text", () => {
    expect(splitSentences(" \n ")).toEqual([]);
  });

  it("restores the whitespace-collapsed text when joined with spaces", () => {
    const unit = fc.constantFrom("Dr.", "A", "b", "3", ".", "?", '"', "“", "”", " ", "\n", "😀");
    const property = fc.property(fc.string({ unit, size: "medium" }), (text) => {
      expect(splitSentences(text).join(" ")).toBe(collapseWhitespace(text));
    });
    fc.assert(property, { seed: 1 });
  });
});
