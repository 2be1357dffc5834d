import { getNeighbors, getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { extractContrasts, type ContrastMatch } from "../analysis/extractContrasts";
import type { Token } from "../analysis/tokenize";
import { NEGATORS } from "../vocabulary/grammar";
import { toFindings, type Finding } from "./rule";

/** One occurrence of a phrase of a contrast. */
interface Term {
  match: ContrastMatch;
  /** The stems of the nearby words with their side, because "A beat B" is "B lost to A". */
  context: string[];
  /** True for a content word that the other text does not use at all. */
  isUnique: boolean;
  isNegated: boolean;
}

const CONTEXT_RADIUS = 5;
const NEGATION_RADIUS = 3;
const MIN_SIMILARITY = 3;
/** How much more similar a different meaning must be than the same meaning. */
const SAME_MEANING_BONUS = 1.5;
/** Standing between the same two tokens outweighs the same meaning in another slot. */
const SAME_SLOT_BONUS = 2;
/** Bounds the work for a contrast that a long text uses many times. */
const MAX_CANDIDATE_COUNT = 30;

function isNegated(tokens: readonly Token[], index: number): boolean {
  return tokens
    .slice(Math.max(0, index - NEGATION_RADIUS), index)
    .some(
      ({ key, clauseIndex }) => NEGATORS.has(key) && clauseIndex === tokens[index]?.clauseIndex,
    );
}

function createTerm(match: ContrastMatch, text: AnalyzedText, other: AnalyzedText): Term {
  const token = text.tokens[match.startIndex];
  return {
    match,
    context: getNeighbors(text, match, CONTEXT_RADIUS, "sentenceIndex")
      .filter(({ isContentWord, type }) => isContentWord || type === "number")
      .map(({ stem, index }) => (index < match.startIndex ? `${stem} _` : `_ ${stem}`)),
    isUnique: token !== undefined && token.isContentWord && !other.tokensByStem.has(token.stem),
    isNegated: isNegated(text.tokens, match.startIndex),
  };
}

function countSharedAdjacent(match: ContrastMatch, other: ContrastMatch): number {
  return (
    Number(match.previousStem === other.previousStem) + Number(match.nextStem === other.nextStem)
  );
}

function getSimilarity(term: Term, other: Term): number {
  const adjacentCount = countSharedAdjacent(term.match, other.match);
  let similarity = adjacentCount + (adjacentCount === 2 ? SAME_SLOT_BONUS : 0);
  for (const stem of term.context) if (other.context.includes(stem)) similarity++;
  return similarity + (term.match.meaning === other.match.meaning ? SAME_MEANING_BONUS : 0);
}

function findCounterpart(term: Term, candidates: readonly Term[]): Term | undefined {
  const similarities = candidates.map((candidate) => getSimilarity(term, candidate));
  const highest = similarities.reduce((a, b) => Math.max(a, b), MIN_SIMILARITY);
  return candidates[similarities.indexOf(highest)];
}

/**
 * A word that the other text still uses may only have moved, and a preposition turns with its
 * clause ("A after B" is "B before A"). These count only when replaced in the same slot.
 * A negated opposite is a paraphrase: "will not end" and "will continue".
 */
function isReplacement(term: Term, other: Term): boolean {
  if (term.match.meaning === other.match.meaning || term.isNegated !== other.isNegated)
    return false;
  return countSharedAdjacent(term.match, other.match) === 2 || (term.isUnique && other.isUnique);
}

/** Leaves out the matches that `others` has with the same meaning between the same tokens. */
function excludeUnchanged(
  matches: readonly ContrastMatch[],
  others: readonly ContrastMatch[],
): ContrastMatch[] {
  return matches.filter(
    (match) =>
      !others.some(
        (other) => other.meaning === match.meaning && countSharedAdjacent(match, other) === 2,
      ),
  );
}

/** Returns the terms of `before` that form a mutually closest pair with an opposite in `after`. */
function findReplaced(before: readonly Term[], after: readonly Term[]): Term[] {
  return before.filter((term) => {
    const counterpart = findCounterpart(term, after);
    if (!counterpart || !isReplacement(term, counterpart)) return false;
    return findCounterpart(counterpart, before) === term;
  });
}

/** No word gives way to its opposite or to another member of its category: "rose" to "fell". */
export function checkContrasts(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const rewriteContrasts = extractContrasts(rewrite.tokens);
  const replaced = [...extractContrasts(original.tokens)].flatMap(([contrast, originalMatches]) => {
    const rewriteMatches = rewriteContrasts.get(contrast) ?? [];
    if (Math.min(originalMatches.length, rewriteMatches.length) > MAX_CANDIDATE_COUNT) return [];
    const before = excludeUnchanged(originalMatches, rewriteMatches);
    const after = excludeUnchanged(rewriteMatches, originalMatches);
    if (!before.some(({ meaning }) => after.some((other) => other.meaning !== meaning))) return [];
    return findReplaced(
      before.map((match) => createTerm(match, original, rewrite)),
      after.map((match) => createTerm(match, rewrite, original)),
    );
  });
  return toFindings(
    "changed",
    replaced.map(({ match }) => getSourceText(original, match)),
  );
}
