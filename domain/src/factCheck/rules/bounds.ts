import { getNeighbors, getTokens, type AnalyzedText } from "../analysis/analyzeText";
import { describeQuantity } from "../analysis/describeQuantity";
import type { Quantity } from "../analysis/extractQuantities";
import type { Token } from "../analysis/tokenize";
import { SPAN_PREPOSITIONS } from "../vocabulary/grammar";
import type { Bound } from "../vocabulary/numbers";
import { compareBothWays, type Finding } from "./rule";

const COMPATIBLE_BOUNDS: Record<Bound, Bound[]> = {
  minimum: ["minimum"],
  maximum: ["maximum", "nearly"],
  nearly: ["nearly", "approximate", "maximum"],
  approximate: ["approximate", "nearly"],
  exact: ["exact"],
};

const BOUND_WORD_RADIUS = 3;
/** Shorter words, such as "up" and "to", do not identify a bound. */
const MIN_BOUND_WORD_LENGTH = 4;

/**
 * Whether the words before a number without a recognised bound express `boundWords` all the same:
 * "a maximum value of 5" for "a maximum of 5", and "during 45 flights" for "over 45 flights".
 */
function isImplied(boundWords: readonly Token[], text: AnalyzedText, quantity: Quantity): boolean {
  const { startIndex } = quantity;
  const word = boundWords.find(({ key }) => key.length >= MIN_BOUND_WORD_LENGTH)?.key;
  if (word === "over") return SPAN_PREPOSITIONS.has(text.tokens[startIndex - 1]?.key ?? "");
  return getNeighbors(text, quantity, BOUND_WORD_RADIUS, "clauseIndex").some(
    ({ key, index }) => key === word && index < startIndex,
  );
}

function findUnmatchedBounds(source: AnalyzedText, target: AnalyzedText): string[] {
  return source.quantities
    .filter(({ key, bound }) => {
      const counterparts = target.quantitiesByKey.get(key);
      if (!bound || !counterparts) return false;
      const compatible = COMPATIBLE_BOUNDS[bound.label];
      if (counterparts.some((other) => other.bound && compatible.includes(other.bound.label)))
        return false;
      if (counterparts.some((other) => other.bound)) return true;
      if (bound.isAmbiguous || bound.label === "exact") return false;
      const boundWords = getTokens(source.tokens, bound);
      return !counterparts.some((other) => isImplied(boundWords, target, other));
    })
    .map((quantity) => describeQuantity(source, quantity));
}

/** A number keeps its bound: "at least 40" is neither "40" nor "up to 40". */
export function checkBounds(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedBounds);
}
