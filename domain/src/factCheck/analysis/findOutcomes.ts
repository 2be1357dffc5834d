import { OUTCOMES, OUTCOME_IDIOMS } from "../vocabulary/outcomes";
import type { AnalyzedText } from "./analyzeText";
import { findPhrases, indexPhrases, type PhraseMatch } from "./phrases";

const DEFINITE_INDEX = indexPhrases([
  ["idiom", OUTCOME_IDIOMS],
  ...Object.entries(OUTCOMES).map(([name, { definite }]) => [name, definite] as const),
]);

/** Finds the definite statements of an outcome, labelled with their key in `OUTCOMES`. */
export function findOutcomes({ tokens }: AnalyzedText): PhraseMatch<string>[] {
  return findPhrases(tokens, DEFINITE_INDEX).filter((match) => match.label !== "idiom");
}
