import { getTokens, type AnalyzedText } from "../analysis/analyzeText";
import type { Token } from "../analysis/tokenize";
import { compareBothWays, type Finding } from "./rule";

function getWordPairs(tokens: readonly Token[]): string[] {
  return tokens.slice(1).map((token, index) => `${tokens[index]?.key} ${token.key}`);
}

function findUnmatchedQuotations(source: AnalyzedText, target: AnalyzedText): string[] {
  if (source.quotations.length === 0) return [];
  // Joining the quoted words lets an attribution interrupt them: "We will," she said, "rebuild."
  const quotedTokens = target.quotations.flatMap((range) => getTokens(target.tokens, range));
  const targetPairs = new Set([...getWordPairs(target.tokens), ...getWordPairs(quotedTokens)]);
  return source.quotations
    .filter((quotation) => {
      const tokens = getTokens(source.tokens, quotation);
      const hasAllWords = tokens.every((token) => target.tokensByStem.has(token.stem));
      const hasSameOrder = getWordPairs(tokens).every(
        (pair, index) =>
          targetPairs.has(pair) ||
          tokens[index]?.sentenceIndex !== tokens[index + 1]?.sentenceIndex,
      );
      return !hasAllWords || !hasSameOrder;
    })
    .map((quotation) => quotation.text);
}

/** Quoted words stay word for word, apart from case and punctuation, and none are invented. */
export function checkQuotations(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedQuotations);
}
