import { CATEGORIES } from "../vocabulary/categories";
import { OPPOSITES } from "../vocabulary/opposites";
import { appendToGroup, groupBy } from "../../collections";
import { createLazy } from "./createLazy";
import { indexPhrases, matchPhrase } from "./phrases";
import type { Token, TokenRange } from "./tokenize";

/** A phrase of a contrast, which is an entry of `OPPOSITES` or `CATEGORIES`. */
export interface ContrastMatch extends TokenRange {
  /** The index of the phrase's meaning among the mutually exclusive meanings of the contrast. */
  meaning: number;
  /** The stem of the adjacent token, or "" at the edge of a sentence. */
  previousStem: string;
  nextStem: string;
}

const getContrastsByStem = createLazy(() =>
  groupBy(
    [...OPPOSITES, ...CATEGORIES].flatMap((meanings, contrast) => {
      const phraseIndex = indexPhrases(meanings.split("|").entries());
      return [...phraseIndex().keys()].map((stem) => ({ stem, contrast, phraseIndex }));
    }),
    ({ stem }) => stem,
  ),
);

function getStemInSentence(token: Token | undefined, sentenceIndex: number): string {
  return token?.sentenceIndex === sentenceIndex ? token.stem : "";
}

/** Groups the phrases of every contrast by an identifier of that contrast. */
export function extractContrasts(tokens: readonly Token[]): Map<number, ContrastMatch[]> {
  const contrastsByStem = getContrastsByStem();
  const matchesByContrast = new Map<number, ContrastMatch[]>();
  for (const { stem, index, sentenceIndex } of tokens) {
    const contrasts = contrastsByStem.get(stem);
    if (!contrasts) continue;
    for (const { contrast, phraseIndex } of contrasts) {
      const match = matchPhrase(tokens, index, phraseIndex);
      if (!match) continue;
      appendToGroup(matchesByContrast, contrast, {
        meaning: match.label,
        startIndex: index,
        endIndex: match.endIndex,
        previousStem: getStemInSentence(tokens[index - 1], sentenceIndex),
        nextStem: getStemInSentence(tokens[match.endIndex], sentenceIndex),
      });
    }
  }
  return matchesByContrast;
}
