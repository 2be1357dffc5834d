import { describe, expect, it } from "vitest";
import type { Passage, RewriteContent } from "../api/rewrite";
import { checkRewrite } from "./checkRewrite";

const FIRST = "A monster storm cut power to 4,200 homes, said Mara Okafor.";
const SECOND = "Crews will visit the 4,200 homes, according to Okafor.";
const SOURCE = { title: "Monster storm closes 3 schools", text: `${FIRST}\n\n${SECOND}` };

function createPassage(original: string, rewrite = original): Passage {
  return { original, rewrite, startsParagraph: true, isFallback: false };
}

function createContent(overrides: Partial<RewriteContent> = {}): RewriteContent {
  return {
    title: "Storm closes 3 schools",
    isTitleFallback: false,
    passages: [createPassage(FIRST, FIRST.replace("monster ", "")), createPassage(SECOND)],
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
    expect(facts).toEqual(["4,200 homes", "Mara Okafor", "3 schools"]);
  });

  it("ignores differences of whitespace in the source", () => {
    const source = { title: ` ${SOURCE.title}\n`, text: `${FIRST}\r\n  ${SECOND} ` };
    expect(checkRewrite(source, createContent())).not.toBeNull();
  });

  it("accepts a story that has only a headline", () => {
    const rewrite = checkRewrite({ ...SOURCE, text: "" }, createContent({ passages: [] }));
    expect(rewrite?.title).toBe("Storm closes 3 schools");
  });

  it.each<[string, Partial<RewriteContent>]>([
    ["a changed number in the headline", { title: "Storm closes 2 schools" }],
    [
      "a changed number in a passage",
      { passages: [createPassage(FIRST, FIRST.replace("4,200", "420")), createPassage(SECOND)] },
    ],
    ["a missing passage", { passages: [createPassage(FIRST)] }],
    ["reordered passages", { passages: [createPassage(SECOND), createPassage(FIRST)] }],
    [
      "originals that differ from the source",
      { passages: [createPassage(FIRST.replace("4,200", "420")), createPassage(SECOND)] },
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
