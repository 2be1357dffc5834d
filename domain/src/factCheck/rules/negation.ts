import type { AnalyzedText } from "../analysis/analyzeText";
import {
  findDroppedQualifiers,
  findQualifiers,
  indexQualifiers,
} from "../analysis/findDroppedQualifiers";
import { NEGATION } from "../vocabulary/qualifiers";
import { compareBothWays, type Finding } from "./rule";

const NEGATION_INDEX = indexQualifiers(NEGATION);

/** A statement that both texts make is negated in both or in neither. */
export function checkNegation(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(
    findQualifiers(original, NEGATION_INDEX),
    findQualifiers(rewrite, NEGATION_INDEX),
    findDroppedQualifiers,
  );
}
