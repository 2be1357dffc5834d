import type { AnalyzedText } from "../analysis/analyzeText";
import type { Token } from "../analysis/tokenize";
import { compareBothWays, type Finding } from "./rule";

const PREFIXED_STEM = /^(?:un|non|dis|in|im|il|ir)([a-z]{3,30})$/;

/** Returns the keys of the tokens around `token`. */
function getSlot({ tokens }: AnalyzedText, token: Token): string {
  return `${tokens[token.index - 1]?.key} ${tokens[token.index + 1]?.key}`;
}

function findUnmatchedPrefixes(source: AnalyzedText, target: AnalyzedText): string[] {
  const unmatched: string[] = [];
  for (const stem of source.tokensByStem.keys()) {
    const base = PREFIXED_STEM.exec(stem)?.[1];
    if (base === undefined || target.tokensByStem.has(stem)) continue;
    const slots = new Set(target.tokensByStem.get(base)?.map((token) => getSlot(target, token)));
    for (const token of source.tokensByStem.get(stem) ?? []) {
      if (token.isContentWord && slots.has(getSlot(source, token))) unmatched.push(token.text);
    }
  }
  return unmatched;
}

/** A word neither gains nor loses a negative prefix: "was unarmed" is not "was armed". */
export function checkNegativePrefixes(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedPrefixes);
}
