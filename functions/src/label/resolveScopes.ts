import type { TermScores, Vocabulary } from "./modelTypes";
import { CLAUSE_BOUNDARY, mergePhrases, splitWords } from "./tokenize";
import {
  ABSENCE_TERMS,
  CLAUSE_OPENERS,
  FATAL_EVENT_TERMS,
  FUNCTION_WORDS,
  NEGATORS,
  OBJECT_REDUCERS,
  RECOVERY_TERMS,
  REMAINS_TERMS,
  SUBJECT_REDUCERS,
} from "./wordLists";

/** The number of content words that a negator or a reducer reaches. */
const NEGATION_WINDOW = 2;
const REDUCTION_WINDOW = 3;
/** A reducer applies to a term only if the term's |newsValence| is at least this. */
const MIN_REDUCIBLE_VALENCE = 0.25;

export interface ScopedTerm {
  token: string;
  scores: TermScores;
  scope: "plain" | "negated" | "reduced" | "reducer";
}

function splitClauses(tokens: string[]): string[][] {
  const clauses: string[][] = [[]];
  for (const token of tokens) {
    if (token === CLAUSE_BOUNDARY || CLAUSE_OPENERS.has(token)) clauses.push([]);
    else if (!FUNCTION_WORDS.has(token)) clauses.at(-1)?.push(token);
  }
  return clauses;
}

function applyNegators(terms: ScopedTerm[]): void {
  terms.forEach(({ token }, index) => {
    if (!NEGATORS.has(token)) return;
    for (const term of terms.slice(index + 1, index + 1 + NEGATION_WINDOW)) term.scope = "negated";
  });
}

function findReducedTerms(terms: ScopedTerm[], reducer: string, index: number): ScopedTerm[] {
  if (RECOVERY_TERMS.has(reducer) && !terms.some(({ token }) => REMAINS_TERMS.has(token))) {
    return terms.slice(0, index).filter(({ token }) => ABSENCE_TERMS.has(token));
  }
  const subjectTerms = SUBJECT_REDUCERS.has(reducer)
    ? terms.slice(Math.max(0, index - REDUCTION_WINDOW), index)
    : [];
  const objectTerms = OBJECT_REDUCERS.has(reducer)
    ? terms.slice(index + 1, index + 1 + REDUCTION_WINDOW)
    : [];
  return [...subjectTerms, ...objectTerms].filter(
    ({ scores, scope }) => scope === "plain" && scores.newsValence <= -MIN_REDUCIBLE_VALENCE,
  );
}

function applyReducers(terms: ScopedTerm[]): void {
  if (terms.some(({ token }) => FATAL_EVENT_TERMS.has(token))) return;
  terms.forEach((term, index) => {
    if (term.scope === "negated") return;
    for (const reducedTerm of findReducedTerms(terms, term.token, index)) {
      reducedTerm.scope = "reduced";
      term.scope = "reducer";
    }
  });
}

/** Returns the known content words and phrases of `text`, each with the scope that it is in. */
export function resolveScopes(text: string, vocabulary: Vocabulary): ScopedTerm[] {
  const tokens = mergePhrases(splitWords(text), vocabulary.phrasesByFirstWord);
  const scopedTerms: ScopedTerm[] = [];
  for (const clause of splitClauses(tokens)) {
    const terms: ScopedTerm[] = [];
    for (const token of clause) {
      const scores = vocabulary.getScores(token);
      if (scores) terms.push({ token, scores, scope: "plain" });
    }
    applyNegators(terms);
    applyReducers(terms);
    scopedTerms.push(...terms);
  }
  return scopedTerms;
}
