import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { findPhrases, indexPhrases } from "../analysis/phrases";
import { REASSURANCES } from "../vocabulary/reassurance";
import { toFindings, type Finding } from "./rule";

const TOPICS = Object.entries(REASSURANCES).map(([topic, { claims, support }]) => ({
  claimIndex: indexPhrases([[topic, claims]]),
  supportIndex: indexPhrases([[topic, `${claims}, ${support}`]]),
}));

/** The rewrite offers no comfort that the original does not: "there is no need to worry". */
export function checkReassurance(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const invented = TOPICS.flatMap(({ claimIndex, supportIndex }) => {
    const claims = findPhrases(rewrite, claimIndex);
    return claims.length > 0 && findPhrases(original, supportIndex).length === 0 ? claims : [];
  });
  return toFindings(
    "added",
    invented.map((claim) => getSourceText(rewrite, claim)),
  );
}
