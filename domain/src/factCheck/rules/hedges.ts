import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../../collections";
import {
  findDroppedQualifiers,
  findQualifiers,
  indexQualifiers,
  type QualifiedText,
} from "../analysis/findDroppedQualifiers";
import type { TokenRange } from "../analysis/tokenize";
import { ALLEGATION, UNCERTAINTY } from "../vocabulary/qualifiers";
import { toFindings, type Finding } from "./rule";

const HEDGE_INDEXES = [ALLEGATION, UNCERTAINTY].map(indexQualifiers);

function groupByStem(
  { tokens }: AnalyzedText,
  hedges: readonly TokenRange[],
): Map<unknown, TokenRange[]> {
  return groupBy(hedges, ({ startIndex }) => tokens[startIndex]?.stem);
}

/** Whether the rewrite has any hedge besides the equivalents that the original already had. */
function hasReplacement(before: QualifiedText, after: QualifiedText): boolean {
  if (after.markers.length > 0) return true;
  const existing = groupByStem(before.text, before.equivalents);
  return [...groupByStem(after.text, after.equivalents)].some(
    ([stem, hedges]) => hedges.length > (existing.get(stem)?.length ?? 0),
  );
}

function findDroppedHedges(before: QualifiedText, after: QualifiedText): string[] {
  if (hasReplacement(before, after)) return findDroppedQualifiers(before, after);
  return before.markers.map((marker) => getSourceText(before.text, marker));
}

/** An allegation or a possibility does not become a fact, nor a fact a possibility. */
export function checkHedges(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return HEDGE_INDEXES.flatMap((index) => {
    const before = findQualifiers(original, index);
    const after = findQualifiers(rewrite, index);
    return [
      ...toFindings("missing", findDroppedHedges(before, after)),
      ...toFindings("added", findDroppedQualifiers(after, before)),
    ];
  });
}
