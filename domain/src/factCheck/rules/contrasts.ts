import { getNeighbors, getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { appendToGroup, groupBy } from "../analysis/collections";
import { indexPhrases, matchPhrase, type PhraseIndex, type PhraseMatch } from "../analysis/phrases";
import { CATEGORIES } from "../vocabulary/categories";
import { OPPOSITES } from "../vocabulary/opposites";
import { toFindings, type Finding } from "./rule";

/** Mutually exclusive meanings, each labelled with its index. */
type Contrast = PhraseIndex<number>;

/** One occurrence of a phrase of a contrast. */
interface Term {
  match: PhraseMatch<number>;
  meaning: number;
  /** The stems of the nearby words. */
  context: string[];
  /** The stems of the tokens directly before and after. */
  adjacent: [string, string];
  /** True for a content word that the other text does not use at all. */
  isUnique: boolean;
}

const CONTEXT_RADIUS = 5;
const MIN_SIMILARITY = 2;
/** How much more similar a different meaning must be than the same meaning. */
const SAME_MEANING_BONUS = 1.5;
/** Standing between the same two tokens outweighs the same meaning in another slot. */
const SAME_SLOT_BONUS = 2;
/** Bounds the work for a contrast that a long text uses many times. */
const MAX_CANDIDATE_COUNT = 30;

const CONTRASTS_BY_STEM = groupBy(
  [...OPPOSITES, ...CATEGORIES].flatMap((meanings) => {
    const contrast = indexPhrases(meanings.split("|").entries());
    return [...contrast.keys()].map((stem) => ({ stem, contrast }));
  }),
  ({ stem }) => stem,
);

function findMatches({ tokens }: AnalyzedText): Map<Contrast, PhraseMatch<number>[]> {
  const matchesByContrast = new Map<Contrast, PhraseMatch<number>[]>();
  for (const { stem, index } of tokens) {
    for (const { contrast } of CONTRASTS_BY_STEM.get(stem) ?? []) {
      const match = matchPhrase(tokens, index, contrast);
      if (match) appendToGroup(matchesByContrast, contrast, match);
    }
  }
  return matchesByContrast;
}

function createTerm(match: PhraseMatch<number>, text: AnalyzedText, other: AnalyzedText): Term {
  const neighbors = getNeighbors(text, match, CONTEXT_RADIUS, "sentenceIndex");
  const getStem = (index: number): string =>
    neighbors.find((word) => word.index === index)?.stem ?? "";
  const token = text.tokens[match.startIndex];
  return {
    match,
    meaning: match.label,
    context: neighbors
      .filter((word) => word.isContentWord || word.type === "number")
      .map((word) => word.stem),
    adjacent: [getStem(match.startIndex - 1), getStem(match.endIndex)],
    isUnique: token !== undefined && token.isContentWord && !other.tokensByStem.has(token.stem),
  };
}

function countSharedAdjacent(term: Term, other: Term): number {
  return term.adjacent.filter((stem, side) => stem === other.adjacent[side]).length;
}

function getSimilarity(term: Term, other: Term): number {
  const sharedWordCount = term.context.filter((stem) => other.context.includes(stem)).length;
  const bonus = term.meaning === other.meaning ? SAME_MEANING_BONUS : 0;
  const adjacentCount = countSharedAdjacent(term, other);
  return sharedWordCount + adjacentCount + bonus + (adjacentCount === 2 ? SAME_SLOT_BONUS : 0);
}

function findCounterpart(term: Term, candidates: readonly Term[]): Term | undefined {
  const similarities = candidates.map((candidate) => getSimilarity(term, candidate));
  const highest = similarities.reduce((a, b) => Math.max(a, b), MIN_SIMILARITY);
  return candidates[similarities.indexOf(highest)];
}

/**
 * A word that the other text still uses may only have moved, and a preposition turns with its
 * clause ("A after B" is "B before A"). These count only when replaced in the same slot.
 */
function isReplacement(term: Term, counterpart: Term): boolean {
  if (term.meaning === counterpart.meaning) return false;
  return (term.isUnique && counterpart.isUnique) || countSharedAdjacent(term, counterpart) === 2;
}

/** Leaves out the terms that `others` has with the same meaning in the same context. */
function excludeUnchanged(terms: readonly Term[], others: readonly Term[]): Term[] {
  const getKey = ({ meaning, adjacent, context }: Term): string =>
    [meaning, ...adjacent, ...context].join();
  const otherKeys = new Set(others.map(getKey));
  return terms.filter((term) => !otherKeys.has(getKey(term)));
}

function findReplaced(originalTerms: readonly Term[], rewriteTerms: readonly Term[]): Term[] {
  const before = excludeUnchanged(originalTerms, rewriteTerms);
  const after = excludeUnchanged(rewriteTerms, originalTerms);
  if (Math.min(before.length, after.length) > MAX_CANDIDATE_COUNT) return [];
  // Each of the two terms must be the other's closest match.
  return before.filter((term) => {
    const counterpart = findCounterpart(term, after);
    if (!counterpart || !isReplacement(term, counterpart)) return false;
    return findCounterpart(counterpart, before) === term;
  });
}

/** No word gives way to its opposite or to another member of its category: "rose" to "fell". */
export function checkContrasts(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const rewriteMatches = findMatches(rewrite);
  const replaced = [...findMatches(original)].flatMap(([contrast, before]) => {
    const after = rewriteMatches.get(contrast) ?? [];
    const getMeanings = (matches: PhraseMatch<number>[]): string =>
      matches.map(({ label }) => label).join();
    if (after.length === 0 || getMeanings(before) === getMeanings(after)) return [];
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
