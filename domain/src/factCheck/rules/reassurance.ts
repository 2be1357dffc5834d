import type { AnalyzedText } from "../analysis/analyzeText";
import { findUnsupportedClaims, indexClaims } from "../analysis/findUnsupportedClaims";
import { REASSURANCES } from "../vocabulary/claims";
import { toFindings, type Finding } from "./rule";

const TOPICS = Object.values(REASSURANCES).map(indexClaims);

/** The rewrite offers no comfort that the original does not: "there is no need to worry". */
export function checkReassurance(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return toFindings(
    "added",
    TOPICS.flatMap((topic) => findUnsupportedClaims(original, rewrite, topic)),
  );
}
