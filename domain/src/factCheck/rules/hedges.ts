import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import {
  findDroppedQualifiers,
  findQualifiers,
  indexQualifiers,
} from "../analysis/findDroppedQualifiers";
import { ALLEGATION, UNCERTAINTY } from "../vocabulary/qualifiers";
import { toFindings, type Finding } from "./rule";

const HEDGE_INDEXES = [ALLEGATION, UNCERTAINTY].map(indexQualifiers);

/** An allegation or a possibility does not become a fact. */
export function checkHedges(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const dropped = HEDGE_INDEXES.flatMap((index) => {
    const before = findQualifiers(original, index);
    const after = findQualifiers(rewrite, index);
    return after.qualifierIndexes.size === 0
      ? before.markers.map((marker) => getSourceText(original, marker))
      : findDroppedQualifiers(before, after);
  });
  return toFindings("missing", dropped);
}
