import { analyzeText } from "./analysis/analyzeText";
import { deduplicateBy } from "./analysis/collections";
import { listFacts } from "./facts/listFacts";
import { checkAdditions } from "./rules/additions";
import { checkBounds } from "./rules/bounds";
import { checkContrasts } from "./rules/contrasts";
import { checkDates } from "./rules/dates";
import { checkHedges } from "./rules/hedges";
import { checkNames } from "./rules/names";
import { checkNegation } from "./rules/negation";
import { checkNegativePrefixes } from "./rules/negativePrefixes";
import { checkNumbers } from "./rules/numbers";
import { checkOutcomes } from "./rules/outcomes";
import { checkQuotations } from "./rules/quotations";
import { checkReassurance } from "./rules/reassurance";
import { checkRoles } from "./rules/roles";
import type { Rule } from "./rules/rule";
import { checkSubjects } from "./rules/subjects";
import { checkSwaps } from "./rules/swaps";
import { checkUnits } from "./rules/units";
import type { Fact, FactCheckResult } from "./types";

const RULES: Record<string, Rule> = {
  numbers: checkNumbers,
  units: checkUnits,
  bounds: checkBounds,
  names: checkNames,
  dates: checkDates,
  quotations: checkQuotations,
  swaps: checkSwaps,
  roles: checkRoles,
  subjects: checkSubjects,
  outcomes: checkOutcomes,
  negation: checkNegation,
  negativePrefixes: checkNegativePrefixes,
  hedges: checkHedges,
  contrasts: checkContrasts,
  reassurance: checkReassurance,
  additions: checkAdditions,
};

/** Lists the distinct numbers, names, dates and quotations of `text` in reading order. */
export function extractFacts(text: string): Fact[] {
  return listFacts(analyzeText(text));
}

/** Compares a headline or passage with its rewrite. docs/fact-check.md describes the rules. */
export function checkFacts(original: string, rewrite: string): FactCheckResult {
  const analyzedOriginal = analyzeText(original);
  const analyzedRewrite = analyzeText(rewrite);
  const violations = Object.entries(RULES).flatMap(([rule, check]) =>
    check(analyzedOriginal, analyzedRewrite).map((finding) => ({ rule, ...finding })),
  );
  return {
    isPreserved: violations.length === 0,
    violations: deduplicateBy(violations, ({ rule, change, text }) => `${rule} ${change} ${text}`),
    facts: listFacts(analyzedOriginal),
  };
}
