import type { Passage } from "./api/rewrite";

/** Joins one side of aligned passages into text with a blank line between paragraphs. */
export function joinPassages(passages: readonly Passage[], side: "original" | "rewrite"): string {
  return passages
    .map((passage) => (passage.startsParagraph ? "\n\n" : " ") + passage[side])
    .join("")
    .trim();
}
