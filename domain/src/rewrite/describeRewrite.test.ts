import { describe, expect, it } from "vitest";
import type { Passage } from "../api/rewrite";
import { groupParagraphs, listChanges } from "./describeRewrite";

function createPassage(overrides: Partial<Passage>): Passage {
  return { original: "A.", rewrite: "A.", startsParagraph: true, isFallback: false, ...overrides };
}

describe("listChanges", () => {
  const rewrite = { originalTitle: "Chaos", isTitleFallback: false, facts: [] };

  it("lists a changed headline, then only the changed passages", () => {
    const passages = [createPassage({}), createPassage({ rewrite: "B." })];
    expect(listChanges({ ...rewrite, title: "Delays", passages })).toMatchObject([
      { original: "Chaos", rewrite: "Delays" },
      { original: "A.", rewrite: "B." },
    ]);
  });

  it("does not count whitespace as a change", () => {
    expect(listChanges({ ...rewrite, title: " Chaos ", passages: [] })).toEqual([]);
  });
});

describe("groupParagraphs", () => {
  it("joins the passages of one paragraph", () => {
    const paragraphs = groupParagraphs([
      createPassage({ rewrite: "One." }),
      createPassage({ rewrite: "Two.", startsParagraph: false }),
      createPassage({ rewrite: "Three." }),
    ]);
    expect(paragraphs.map((paragraph) => paragraph.text)).toEqual(["One. Two.", "Three."]);
  });

  it("reports whether all, part or none of a paragraph is a fallback", () => {
    const paragraphs = groupParagraphs([
      createPassage({ isFallback: true }),
      createPassage({}),
      createPassage({ isFallback: true, startsParagraph: false }),
      createPassage({}),
    ]);
    expect(paragraphs.map((paragraph) => paragraph.fallback)).toEqual(["all", "part", "none"]);
  });
});
