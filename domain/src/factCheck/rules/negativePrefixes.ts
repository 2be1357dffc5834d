import type { AnalyzedText } from "../analysis/analyzeText";
import { stemWord } from "../analysis/stemWord";
import type { Token } from "../analysis/tokenize";
import { compareBothWays, type Finding } from "./rule";

const PREFIXED_WORD = /^(?:un|non|dis|in|im|il|ir)(\p{L}{4,30})$/u;

/** Returns `stem` between the keys of the tokens around `token`. */
function getSlot({ tokens }: AnalyzedText, token: Token, stem: string): string {
  return `${tokens[token.index - 1]?.key} ${stem} ${tokens[token.index + 1]?.key}`;
}

function findUnmatchedPrefixes(source: AnalyzedText, target: AnalyzedText): string[] {
  return source.tokens
    .filter((token) => {
      if (target.tokensByStem.has(token.stem)) return false;
      const base = PREFIXED_WORD.exec(token.key)?.[1];
      if (base === undefined) return false;
      const stem = stemWord(base);
      const slot = getSlot(source, token, stem);
      return target.tokensByStem.get(stem)?.some((other) => getSlot(target, other, stem) === slot);
    })
    .map((token) => token.text);
}

/** A word neither gains nor loses a negative prefix: "was unarmed" is not "was armed". */
export function checkNegativePrefixes(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedPrefixes);
}
