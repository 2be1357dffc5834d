import { analyzeText } from "./analysis/analyzeText";
import { deduplicateBy } from "../collections";
import type { LexemeCache } from "./analysis/tokenize";
import { listFacts } from "./facts/listFacts";
import { checkAdditions } from "./rules/additions";
import { checkBounds } from "./rules/bounds";
import { checkCertainty } from "./rules/certainty";
import { checkContrasts } from "./rules/contrasts";
import { checkDates } from "./rules/dates";
import { checkDirections } from "./rules/directions";
import { checkHedges } from "./rules/hedges";
import { checkInstructions } from "./rules/instructions";
import { checkNames } from "./rules/names";
import { checkNegation } from "./rules/negation";
import { checkNegativePrefixes } from "./rules/negativePrefixes";
import { checkNumbers } from "./rules/numbers";
import { checkOutcomes } from "./rules/outcomes";
import { checkQuotations } from "./rules/quotations";
import { checkReassurance } from "./rules/reassurance";
import { checkRoles } from "./rules/roles";
import type { Rule } from "./rules/rule";
import { checkSpecifics } from "./rules/specifics";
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
  certainty: checkCertainty,
  instructions: checkInstructions,
  directions: checkDirections,
  contrasts: checkContrasts,
  reassurance: checkReassurance,
  additions: checkAdditions,
  specifics: checkSpecifics,
};

/** Lists the distinct numbers, names, dates and quotations of `text` in reading order. */
export function extractFacts(text: string): Fact[] {
  return listFacts(analyzeText(text, new Map()));
}

/** Compares a headline or passage with its rewrite. docs/fact-check.md describes the rules. */
export function checkFacts(original: string, rewrite: string): FactCheckResult {
  const lexemeCache: LexemeCache = new Map();
  const analyzedOriginal = analyzeText(original, lexemeCache);
  const analyzedRewrite = analyzeText(rewrite, lexemeCache);
  const violations = Object.entries(RULES).flatMap(([rule, check]) =>
    check(analyzedOriginal, analyzedRewrite).map((finding) => ({ rule, ...finding })),
  );
  return {
    isPreserved: violations.length === 0,
    violations: deduplicateBy(violations, ({ rule, change, text }) => `${rule} ${change} ${text}`),
    facts: listFacts(analyzedOriginal),
  };
}
