import { collapseWhitespace, countWords, joinPassages } from "@softspoken/domain";
import { array, assert, constantFrom, property } from "fast-check";
import { describe, expect, it } from "vitest";
import { splitPassages } from "./splitPassages";

/** Returns `count` sentences of ten words. */
function buildSentences(count: number): string {
  return Array<string>(count).fill("The river rose again and the crews kept on working.").join(" ");
}

function getWordCounts(text: string): number[] {
  return splitPassages(text).map((passage) => countWords(passage.original));
}

function getVerbatimFlags(...paragraphs: string[]): boolean[] {
  return splitPassages(paragraphs.join("\n\n")).map((passage) => passage.isVerbatim);
}

it("returns no passage for blank text", () => {
  expect(splitPassages(" \n\n")).toEqual([]);
});

it("makes each short paragraph one passage", () => {
  expect(splitPassages("One. Two.\r\n\r\n Three.\nFour.")).toMatchObject([
    { original: "One. Two.", startsParagraph: true },
    { original: "Three.", startsParagraph: true },
    { original: "Four.", startsParagraph: true },
  ]);
});

it("splits a long paragraph between sentences", () => {
  expect(splitPassages(buildSentences(15))).toMatchObject([
    { original: buildSentences(12), startsParagraph: true },
    { original: buildSentences(3), startsParagraph: false },
  ]);
});

it("splits text without punctuation between words", () => {
  expect(getWordCounts("word ".repeat(250))).toEqual([120, 120, 10]);
});

it("returns originals that make up the text", () => {
  const fragments = constantFrom(
    buildSentences(5),
    "word",
    "Dr.",
    '"',
    "“",
    "”",
    "'",
    ".",
    " ",
    "\u00a0",
    "\n",
  );
  assert(
    property(array(fragments, { maxLength: 60, size: "max" }), (parts) => {
      const text = parts.join("");
      const passages = splitPassages(text).map((passage) => ({
        ...passage,
        rewrite: "",
        isFallback: false,
      }));
      expect(collapseWhitespace(joinPassages(passages, "original"))).toBe(collapseWhitespace(text));
    }),
    { seed: 1 },
  );
});

describe("a quotation", () => {
  it.each(['""', "“”", "«»", "''", "‘’"])("within %s is never split", ([opening, closing]) => {
    const quotation = `${opening}The miners' homes aren’t safe. ${buildSentences(14)}${closing}`;
    const passages = splitPassages(
      `${buildSentences(11)} She said: ${quotation} ${buildSentences(2)}`,
    );
    expect(passages.filter(({ original }) => original.includes(quotation))).toHaveLength(1);
  });

  it("is not opened by a mark without a partner", () => {
    expect(getWordCounts(`"${buildSentences(24)}`)).toEqual([120, 120]);
  });

  it("is verbatim only when it is the whole paragraph", () => {
    expect(getVerbatimFlags('"We left."', '"We left," she said. "It was late."')).toEqual([
      true,
      false,
    ]);
  });

  it("is verbatim in each paragraph that it spans", () => {
    const flags = getVerbatimFlags(
      "It rained.",
      "She wrote: “We left.",
      "It was late.",
      "We ran.”",
      "It dried.",
    );
    expect(flags).toEqual([false, true, true, true, false]);
  });

  it("is not split when its paragraph leaves it open for the next", () => {
    const text = `She said: "${buildSentences(14)}\n\n"We ran," she added.`;
    expect(getWordCounts(text)).toEqual([142, 4]);
  });

  it("is verbatim when it is too long to copy before the deadline", () => {
    expect(getVerbatimFlags(`She said: "${buildSentences(40)}"`)).toEqual([true]);
  });
});
