import { describe, expect, it } from "vitest";
import type { Passage, RewriteContent } from "../api/rewrite";
import { checkRewrite } from "./checkRewrite";

const FIRST = "A terrifying flood reached 1,900 homes, said Ines Varga.";
const SECOND = "Inspectors will visit the 1,900 homes, according to Varga.";
const SOURCE = { title: "Terrifying flood closes 3 schools", text: `${FIRST}\n\n${SECOND}` };

function createPassage(original: string, rewrite = original): Passage {
  return { original, rewrite, startsParagraph: true, isFallback: false };
}

function createContent(overrides: Partial<RewriteContent> = {}): RewriteContent {
  return {
    title: "Flood closes 3 schools",
    isTitleFallback: false,
    passages: [createPassage(FIRST, FIRST.replace("terrifying ", "")), createPassage(SECOND)],
    ...overrides,
  };
}

describe("checkRewrite", () => {
  it("accepts a faithful rewrite and records the original headline", () => {
    expect(checkRewrite(SOURCE, createContent())).toMatchObject({
      ...createContent(),
      originalTitle: SOURCE.title,
    });
  });

  it("lists each fact of the passages and the headline once", () => {
    const facts = checkRewrite(SOURCE, createContent())?.facts.map((fact) => fact.text);
    expect(facts).toEqual(["1,900 homes", "Ines Varga", "3 schools"]);
  });

  it("ignores differences of whitespace in the source", () => {
    const source = { title: ` ${SOURCE.title}\n`, text: `${FIRST}\r\n  ${SECOND} ` };
    expect(checkRewrite(source, createContent())).not.toBeNull();
  });

  it("accepts a story that has only a headline", () => {
    const rewrite = checkRewrite({ ...SOURCE, text: "" }, createContent({ passages: [] }));
    expect(rewrite?.title).toBe("Flood closes 3 schools");
  });

  it.each<[string, Partial<RewriteContent>]>([
    ["a changed number in the headline", { title: "Flood closes 2 schools" }],
    [
      "a changed number in a passage",
      { passages: [createPassage(FIRST, FIRST.replace("1,900", "190")), createPassage(SECOND)] },
    ],
    ["a missing passage", { passages: [createPassage(FIRST)] }],
    ["reordered passages", { passages: [createPassage(SECOND), createPassage(FIRST)] }],
    [
      "originals that differ from the source",
      { passages: [createPassage(FIRST.replace("1,900", "190")), createPassage(SECOND)] },
    ],
  ])("rejects %s", (_description, overrides) => {
    expect(checkRewrite(SOURCE, createContent(overrides))).toBeNull();
  });

  it("rejects an empty rewrite of a passage without facts", () => {
    const text = "The wind was loud.";
    const content = createContent({ passages: [createPassage(text, " ")] });
    expect(checkRewrite({ ...SOURCE, text }, content)).toBeNull();
  });
});
