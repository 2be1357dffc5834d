import { getNeighbors, getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../analysis/collections";
import { describeQuantity } from "../analysis/describeQuantity";
import { findOutcomes } from "../analysis/findOutcomes";
import { findPhrases, indexPhrases } from "../analysis/phrases";
import { OUTCOMES } from "../vocabulary/outcomes";
import { compareBothWays, type Finding } from "./rule";

const EXPRESSION_INDEXES = new Map(
  Object.entries(OUTCOMES).map(([name, { definite, possible }]) => [
    name,
    indexPhrases([[name, `${definite}, ${possible}`]]),
  ]),
);
const COUNT_CONTEXT_RADIUS = 6;

/** Returns the indexes of the sentences that may express `outcome`. */
function findExpressingSentences(
  { tokens }: AnalyzedText,
  outcome: string,
): Set<number | undefined> {
  const index = EXPRESSION_INDEXES.get(outcome);
  const matches = index ? findPhrases(tokens, index) : [];
  return new Set(matches.map(({ startIndex }) => tokens[startIndex]?.sentenceIndex));
}

/** Returns the counts, such as "40" in "40 killed", that `target` states without their outcome. */
function findDetachedCounts(
  source: AnalyzedText,
  target: AnalyzedText,
  outcomeIndexes: ReadonlySet<number>,
  targetSentences: ReadonlySet<number | undefined>,
): string[] {
  return [...source.quantitiesByKey].flatMap(([key, quantities]) => {
    const count = quantities.find(
      (quantity) =>
        !quantity.isOptional &&
        quantity.unit === undefined &&
        getNeighbors(source, quantity, COUNT_CONTEXT_RADIUS, "clauseIndex").some(({ index }) =>
          outcomeIndexes.has(index),
        ),
    );
    const isDetached = target.quantitiesByKey
      .get(key)
      ?.every(({ startIndex }) => !targetSentences.has(target.tokens[startIndex]?.sentenceIndex));
    return count && isDetached ? [describeQuantity(source, count)] : [];
  });
}

function findUnmatchedOutcomes(source: AnalyzedText, target: AnalyzedText): string[] {
  return [...groupBy(findOutcomes(source), (match) => match.label)].flatMap(
    ([outcome, matches]) => {
      const targetSentences = findExpressingSentences(target, outcome);
      if (targetSentences.size === 0) return matches.map((match) => getSourceText(source, match));
      const outcomeIndexes = new Set(matches.map((match) => match.startIndex));
      return findDetachedCounts(source, target, outcomeIndexes, targetSentences);
    },
  );
}

/** What happened to people is neither softened nor invented: "40 killed" is not "40 affected". */
export function checkOutcomes(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedOutcomes);
}
