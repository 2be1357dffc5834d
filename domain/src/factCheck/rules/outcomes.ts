import { getNeighbors, getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../../collections";
import { describeQuantity } from "../analysis/describeQuantity";
import { isYear, type Quantity } from "../analysis/extractQuantities";
import { findPhrases, indexPhrases, type PhraseMatch } from "../analysis/phrases";
import { isAttached, type Token } from "../analysis/tokenize";
import { OUTCOMES } from "../vocabulary/outcomes";
import { toFindings, type Finding } from "./rule";

type Certainty = "definite" | "possible";

const EXPRESSION_INDEXES = new Map(
  Object.entries(OUTCOMES).map(([outcome, { definite, possible, implied }]) => [
    outcome,
    indexPhrases<Certainty>([
      ["definite", implied === undefined ? definite : `${definite}, ${implied}`],
      ["possible", possible],
    ]),
  ]),
);
const COUNT_CONTEXT_RADIUS = 5;

function findExpressions(text: AnalyzedText, outcome: string): PhraseMatch<Certainty>[] {
  const index = EXPRESSION_INDEXES.get(outcome);
  return index ? findPhrases(text, index) : [];
}

/**
 * Returns the words of `rewrite` that can stand for `outcome`. An ambiguous word counts only when
 * it is new, because "victims" does not replace "killed" in "the victims were killed".
 */
function findReplacements(original: AnalyzedText, rewrite: AnalyzedText, outcome: string): Token[] {
  const existingStems = new Set(
    findExpressions(original, outcome)
      .filter(({ label }) => label === "possible")
      .map(({ startIndex }) => original.tokens[startIndex]?.stem),
  );
  return findExpressions(rewrite, outcome).flatMap(({ label, startIndex }) => {
    const token = rewrite.tokens[startIndex];
    return token && (label === "definite" || !existingStems.has(token.stem)) ? [token] : [];
  });
}

/** Returns the counts, such as "40" in "40 killed", that the rewrite gives another predicate. */
function findDetachedCounts(
  original: AnalyzedText,
  rewrite: AnalyzedText,
  statements: readonly PhraseMatch<string>[],
  replacements: readonly Token[],
): Quantity[] {
  const nearbyIndexes = new Set(
    statements
      .flatMap((range) => getNeighbors(original, range, COUNT_CONTEXT_RADIUS, "clauseIndex"))
      .map((token) => token.index),
  );
  const sentenceIndexes = new Set(replacements.map((token) => token.sentenceIndex));

  function countsOutcome(quantity: Quantity): boolean {
    if (quantity.isOptional || quantity.unit !== undefined) return false;
    // A year, and the modifier in "a two-car crash", count no people.
    const isModifier = original.tokens[quantity.endIndex]?.gap === "-";
    if (isModifier || isYear(quantity, original.tokens)) return false;
    return nearbyIndexes.has(quantity.startIndex);
  }
  // A count that ends its clause, as in "some reports say 200", leaves the outcome implied.
  function isDetached({ endIndex }: Quantity): boolean {
    const next = rewrite.tokens[endIndex];
    return isAttached(next) && !sentenceIndexes.has(next.sentenceIndex);
  }

  return original.quantities
    .filter(countsOutcome)
    .filter(({ key }) => rewrite.quantitiesByKey.get(key)?.every(isDetached));
}

function findSoftened(original: AnalyzedText, rewrite: AnalyzedText): string[] {
  const statementsByOutcome = groupBy(original.outcomes, (statement) => statement.label);
  return [...statementsByOutcome].flatMap(([outcome, statements]) => {
    const replacements = findReplacements(original, rewrite, outcome);
    if (replacements.length === 0) return statements.map((range) => getSourceText(original, range));
    const counts = findDetachedCounts(original, rewrite, statements, replacements);
    return counts.map((count) => describeQuantity(original, count));
  });
}

function findInvented(original: AnalyzedText, rewrite: AnalyzedText): string[] {
  return [...groupBy(rewrite.outcomes, (statement) => statement.label)]
    .filter(([outcome]) => findExpressions(original, outcome).length === 0)
    .flatMap(([, statements]) => statements.map((range) => getSourceText(rewrite, range)));
}

/** What happened to people is neither softened nor invented: "40 killed" is not "40 affected". */
export function checkOutcomes(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return [
    ...toFindings("missing", findSoftened(original, rewrite)),
    ...toFindings("added", findInvented(original, rewrite)),
  ];
}
