import { getNeighbors, getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../analysis/collections";
import { indexPhrases, matchPhrase, type PhraseMatch } from "../analysis/phrases";
import { CONTRASTS } from "../vocabulary/contrasts";
import { toFindings, type Finding } from "./rule";

/** A phrase of one contrast, labelled with the index of its meaning. */
interface Term extends PhraseMatch<number> {
  /** The stems of the nearby words, and the adjacent tokens with their side. */
  context: string[];
}

const CONTEXT_RADIUS = 3;
const MIN_SHARED_FEATURE_COUNT = 3;
/** How many more features a different meaning must share than the same meaning does. */
const SAME_MEANING_BONUS = 0.5;
/** Bounds the work for a contrast that a long text uses many times. */
const MAX_CANDIDATE_COUNT = 30;

const CONTRAST_INDEXES = CONTRASTS.map((meanings) => indexPhrases(meanings.entries()));
const CONTRASTS_BY_STEM = groupBy(
  CONTRAST_INDEXES.flatMap((index) => [...index.keys()].map((stem) => ({ stem, index }))),
  ({ stem }) => stem,
);

function getContext(text: AnalyzedText, match: PhraseMatch<number>): string[] {
  const neighbors = getNeighbors(text, match, CONTEXT_RADIUS, "sentenceIndex");
  return neighbors.flatMap(({ index, stem, isContentWord, type }) => [
    ...(isContentWord || type === "number" ? [stem] : []),
    ...(index === match.startIndex - 1 ? [`${stem} _`] : []),
    ...(index === match.endIndex ? [`_ ${stem}`] : []),
  ]);
}

function findTermsByContrast(text: AnalyzedText): Map<unknown, Term[]> {
  const terms = text.tokens.flatMap((token) =>
    (CONTRASTS_BY_STEM.get(token.stem) ?? []).flatMap(({ index }) => {
      const match = matchPhrase(text.tokens, token.index, index);
      return match ? [{ ...match, contrast: index, context: getContext(text, match) }] : [];
    }),
  );
  return groupBy(terms, (term) => term.contrast);
}

function countShared(term: Term, other: Term): number {
  return term.context.filter((feature) => other.context.includes(feature)).length;
}

/** Returns the term with the most similar context.  */
function findCounterpart(term: Term, candidates: readonly Term[]): Term | undefined {
  let best: Term | undefined;
  let bestScore = 0;
  for (const candidate of candidates) {
    const score =
      countShared(term, candidate) + (candidate.label === term.label ? SAME_MEANING_BONUS : 0);
    if (score > bestScore) [best, bestScore] = [candidate, score];
  }
  return bestScore >= MIN_SHARED_FEATURE_COUNT ? best : undefined;
}

/** Leaves out the terms that `others` has with the same meaning in the same context. */
function excludeUnchanged(terms: readonly Term[], others: readonly Term[]): Term[] {
  const otherKeys = new Set(others.map(({ label, context }) => `${label} ${context.join()}`));
  return terms.filter(({ label, context }) => !otherKeys.has(`${label} ${context.join()}`));
}

/** No word gives way to its opposite or to another member of its category: "rose" to "fell". */
export function checkContrasts(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const rewriteTerms = findTermsByContrast(rewrite);
  const replaced = [...findTermsByContrast(original)].flatMap(([contrast, originalTerms]) => {
    const before = excludeUnchanged(originalTerms, rewriteTerms.get(contrast) ?? []);
    const after = excludeUnchanged(rewriteTerms.get(contrast) ?? [], originalTerms);
    if (Math.min(before.length, after.length) > MAX_CANDIDATE_COUNT) return [];
    return before.filter((term) => {
      const counterpart = findCounterpart(term, after);
      if (!counterpart || counterpart.label === term.label) return false;
      return findCounterpart(counterpart, before) === term;
    });
  });
  return toFindings(
    "changed",
    replaced.map((term) => getSourceText(original, term)),
  );
}
