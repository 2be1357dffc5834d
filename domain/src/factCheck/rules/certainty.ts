import type { AnalyzedText } from "../analysis/analyzeText";
import { findUnsupportedClaims, indexClaims } from "../analysis/findUnsupportedClaims";
import { CERTAINTY } from "../vocabulary/claims";
import { toFindings, type Finding } from "./rule";

const CERTAINTY_INDEXES = indexClaims(CERTAINTY);

/** The rewrite claims no proof that the original does not: "suggests" is not "has proven". */
export function checkCertainty(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return toFindings("added", findUnsupportedClaims(original, rewrite, CERTAINTY_INDEXES));
}
