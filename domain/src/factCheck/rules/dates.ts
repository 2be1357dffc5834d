import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { compareBothWays, type Finding } from "./rule";

function findUnmatchedDates(source: AnalyzedText, target: AnalyzedText): string[] {
  const targetLabels = new Set(target.dates.map((date) => date.label));
  return (
    source.dates
      .filter(({ label, isOptional }) => !isOptional && !targetLabels.has(label))
      // "May" can lose the context that marked it as a month: "in May" becomes "the May vote".
      .filter(
        ({ label }) => !target.tokensByStem.get(label)?.some(({ text }) => /^[A-Z]/.test(text)),
      )
      .map((date) => getSourceText(source, date))
  );
}

/** Weekdays, months and relative dates such as "next year" are neither dropped nor added. */
export function checkDates(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedDates);
}
