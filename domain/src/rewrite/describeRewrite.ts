import type { Passage } from "../api/rewrite";
import { hasSameWords, type CheckedRewrite } from "./checkRewrite";

export type TextChange = Pick<Passage, "original" | "rewrite">;

export interface RewrittenParagraph {
  text: string;
  /** How much of the paragraph keeps its original wording because no rewrite passed the check. */
  fallback: "none" | "part" | "all";
}

/** Lists the headline and the passages whose wording differs from the original. */
export function listChanges(rewrite: CheckedRewrite): TextChange[] {
  return [{ original: rewrite.originalTitle, rewrite: rewrite.title }, ...rewrite.passages].filter(
    (change) => !hasSameWords(change.original, change.rewrite),
  );
}

export function groupParagraphs(passages: readonly Passage[]): RewrittenParagraph[] {
  const groups: Passage[][] = [];
  for (const passage of passages) {
    const lastGroup = groups.at(-1);
    if (lastGroup && !passage.startsParagraph) lastGroup.push(passage);
    else groups.push([passage]);
  }
  return groups.map((group) => ({
    text: group.map((passage) => passage.rewrite).join(" "),
    fallback: getFallbackExtent(group),
  }));
}

function getFallbackExtent(passages: Passage[]): RewrittenParagraph["fallback"] {
  if (passages.every((passage) => passage.isFallback)) return "all";
  return passages.some((passage) => passage.isFallback) ? "part" : "none";
}
