import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../analysis/collections";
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

/** An allegation or a possibility does not become a fact. */
export function checkHedges(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const dropped = HEDGE_INDEXES.flatMap((index) => {
    const before = findQualifiers(original, index);
    const after = findQualifiers(rewrite, index);
    return hasReplacement(before, after)
      ? findDroppedQualifiers(before, after)
      : before.markers.map((marker) => getSourceText(original, marker));
  });
  return toFindings("missing", dropped);
}
