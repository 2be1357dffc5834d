import type { AnalyzedText } from "../analysis/analyzeText";
import type { Violation } from "../types";

export type Finding = Omit<Violation, "rule">;

export type Rule = (original: AnalyzedText, rewrite: AnalyzedText) => Finding[];

/** Reports what `findUnmatched` finds in the original as missing, and in the rewrite as added. */
export function compareBothWays<Side>(
  original: Side,
  rewrite: Side,
  findUnmatched: (source: Side, target: Side) => string[],
): Finding[] {
  return [
    ...toFindings("missing", findUnmatched(original, rewrite)),
    ...toFindings("added", findUnmatched(rewrite, original)),
  ];
}

export function toFindings(change: Finding["change"], texts: readonly string[]): Finding[] {
  return texts.map((text) => ({ change, text }));
}
