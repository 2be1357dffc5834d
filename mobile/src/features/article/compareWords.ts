import { collapseWhitespace, type TextChange } from "@softspoken/domain";
import { diffArrays } from "diff";

interface WordRun {
  change: "kept" | "removed" | "added";
  text: string;
}

/** Compares whole words with their punctuation, so "4,200" or an emoji is never split. */
export function compareWords({ original, rewrite }: TextChange): WordRun[] {
  return diffArrays(splitWords(original), splitWords(rewrite)).map(({ added, removed, value }) => {
    const text = value.join(" ");
    if (added) return { change: "added", text };
    return { change: removed ? "removed" : "kept", text };
  });
}

function splitWords(text: string): string[] {
  return collapseWhitespace(text).split(" ");
}
