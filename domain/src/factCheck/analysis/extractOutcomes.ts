import { DETERMINERS } from "../vocabulary/grammar";
import { FIGURATIVE_VICTIMS, OUTCOMES, OUTCOME_IDIOMS } from "../vocabulary/outcomes";
import type { Name } from "./extractNames";
import { findPhrases, indexPhrases, type PhraseMatch } from "./phrases";
import { isAttached, type TokenizedText, type Token } from "./tokenize";

const DEFINITE_INDEX = indexPhrases([
  ["idiom", OUTCOME_IDIOMS],
  ...Object.entries(OUTCOMES).map(([name, { definite }]) => [name, definite] as const),
]);
const MAX_OBJECT_LENGTH = 4;

/** Returns the last word of the object after a verb: "bill" in "killed the tax bill on Monday". */
function findObjectHead(tokens: readonly Token[], verbIndex: number): Token | undefined {
  let head: Token | undefined;
  for (const token of tokens.slice(verbIndex + 1, verbIndex + 1 + MAX_OBJECT_LENGTH)) {
    const isDeterminer = !head && DETERMINERS.has(token.key);
    if (!isAttached(token) || !(token.isContentWord || isDeterminer)) break;
    if (!isDeterminer) head = token;
  }
  return head;
}

/** Whether the victim is a thing, as in "killed the bill" and "the plan is dead". */
function isFigurative(tokens: readonly Token[], index: number): boolean {
  const token = tokens[index];
  if (token?.key.startsWith("kill"))
    return FIGURATIVE_VICTIMS.has(findObjectHead(tokens, index)?.key ?? "");
  const followsCopula = /^(?:is|are|was|were)$/.test(tokens[index - 1]?.key ?? "");
  return (
    token?.key === "dead" && followsCopula && FIGURATIVE_VICTIMS.has(tokens[index - 2]?.key ?? "")
  );
}

/** Finds the definite statements of an outcome, labelled with their key in `OUTCOMES`. */
export function extractOutcomes(
  text: TokenizedText,
  names: readonly Name[],
): PhraseMatch<string>[] {
  const { tokens } = text;
  const nameIndexes = new Set<number>();
  for (const { words } of names) for (const { index } of words) nameIndexes.add(index);
  return findPhrases(text, DEFINITE_INDEX).filter(
    ({ label, startIndex }) =>
      label !== "idiom" && !nameIndexes.has(startIndex) && !isFigurative(tokens, startIndex),
  );
}
