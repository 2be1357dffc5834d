import type { ClaimVocabulary } from "../vocabulary/claims";
import { getSourceText, type AnalyzedText } from "./analyzeText";
import { findPhrases, indexPhrases, type PhraseIndex } from "./phrases";

interface ClaimIndexes {
  claimIndex: PhraseIndex<string>;
  supportIndex: PhraseIndex<string>;
}

export function indexClaims({ claims, support }: ClaimVocabulary): ClaimIndexes {
  return {
    claimIndex: indexPhrases([["claim", claims]]),
    supportIndex: indexPhrases([["support", `${claims}, ${support}`]]),
  };
}

/** Returns the claims of `rewrite` when `original` has neither such a claim nor its support. */
export function findUnsupportedClaims(
  original: AnalyzedText,
  rewrite: AnalyzedText,
  { claimIndex, supportIndex }: ClaimIndexes,
): string[] {
  const claims = findPhrases(rewrite, claimIndex);
  if (claims.length === 0 || findPhrases(original, supportIndex).length > 0) return [];
  return claims.map((claim) => getSourceText(rewrite, claim));
}
