import type { AnalyzedText } from "../analysis/analyzeText";
import { describeQuantity } from "../analysis/describeQuantity";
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

function findUnmatchedBounds(source: AnalyzedText, target: AnalyzedText): string[] {
  return [...source.quantitiesByKey].flatMap(([key, quantities]) => {
    const counterparts = target.quantitiesByKey.get(key);
    if (!counterparts) return [];
    const targetBounds = new Set(counterparts.flatMap(({ bound }) => bound?.label ?? []));
    // "During 45 flights" shows that "over 45 flights" states no minimum.
    const isSpan = counterparts.some(({ startIndex }) =>
      SPAN_PREPOSITIONS.has(target.tokens[startIndex - 1]?.key ?? ""),
    );
    return quantities
      .filter(({ bound }) => {
        if (!bound) return false;
        if (COMPATIBLE_BOUNDS[bound.label].some((label) => targetBounds.has(label))) return false;
        const isPreposition = isSpan && source.tokens[bound.startIndex]?.key === "over";
        const canBeOmitted = bound.isAmbiguous || isPreposition || bound.label === "exact";
        return targetBounds.size > 0 || !canBeOmitted;
      })
      .map((quantity) => describeQuantity(source, quantity));
  });
}

/** A number keeps its bound: "at least 40" is neither "40" nor "up to 40". */
export function checkBounds(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedBounds);
}
