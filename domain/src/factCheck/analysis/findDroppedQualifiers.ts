import type { QualifierVocabulary } from "../vocabulary/qualifiers";
import { getNeighbors, getSourceText, type AnalyzedText } from "./analyzeText";
import { findPhrases, indexPhrases, type PhraseIndex, type PhraseMatch } from "./phrases";
import { isAttached, type Token } from "./tokenize";

type Role = keyof QualifierVocabulary;

/** A text with the qualifiers of one vocabulary, such as its negations. */
export interface QualifiedText {
  text: AnalyzedText;
  markers: PhraseMatch<Role>[];
  equivalents: PhraseMatch<Role>[];
  /** The first token index of every marker, equivalent and idiom. */
  qualifierIndexes: ReadonlySet<number>;
}

/** "Unanswered", "unverifiable" and "powerless" can replace a negation or a hedge. */
const NEGATIVE_ADJECTIVE = /^un(?!der|it)\w+(?:ed|ble|ing)$|...less$/;
const CONTEXT_RADIUS = 6;
const QUALIFIER_RADIUS = 9;
const SCOPE_LENGTH = 6;
const MAX_SUBJECT_LENGTH = 4;
const MIN_SHARED_WORD_COUNT = 2;
/** Bounds the work for a word that a long text repeats many times. */
const MAX_CANDIDATE_COUNT = 20;

export function indexQualifiers(vocabulary: QualifierVocabulary): PhraseIndex<Role> {
  const roles: Role[] = ["idioms", "markers", "equivalents"];
  return indexPhrases(roles.map((role) => [role, vocabulary[role]] as const));
}

/**
 * Recognises "No. 10", "May" as a month or surname outside a Title Case headline, the contrast in
 * "a fine, not a tax", and the ability in "so that visitors could use it".
 */
function isHomonym(tokens: readonly Token[], index: number): boolean {
  const [token, next] = [tokens[index], tokens[index + 1]];
  if (token?.text === "No") return next?.type === "number";
  if (token?.text === "May") return !(isAttached(next) && next.isCapitalized);
  if (token?.key === "not") return token.gap === ", ";
  if (token?.key !== "could") return false;
  return tokens
    .slice(Math.max(0, index - MAX_SUBJECT_LENGTH), index)
    .some(({ key }) => key === "so");
}

export function findQualifiers(text: AnalyzedText, index: PhraseIndex<Role>): QualifiedText {
  const qualifiers = findPhrases(text, index).filter(
    ({ startIndex }) => !isHomonym(text.tokens, startIndex),
  );
  return {
    text,
    qualifierIndexes: new Set(qualifiers.map(({ startIndex }) => startIndex)),
    markers: qualifiers.filter(({ label }) => label === "markers"),
    equivalents: qualifiers.filter(({ label }) => label === "equivalents"),
  };
}

function getContext(text: AnalyzedText, { index }: Token): string[] {
  const range = { startIndex: index, endIndex: index + 1 };
  return getNeighbors(text, range, CONTEXT_RADIUS, "sentenceIndex")
    .filter((token) => token.isContentWord || token.type === "number")
    .map((token) => token.stem);
}

/**
 * Returns the first content word that a marker applies to and that `target` also uses:
 * "answer" in "did not answer the letter", or "letter" when the verb was reworded.
 */
function findHead(
  { tokens }: AnalyzedText,
  { endIndex }: PhraseMatch<Role>,
  target: AnalyzedText,
): Token | undefined {
  const clauseIndex = tokens[endIndex - 1]?.clauseIndex;
  return tokens
    .slice(endIndex, endIndex + SCOPE_LENGTH)
    .find(
      (token) =>
        token.isContentWord &&
        token.clauseIndex === clauseIndex &&
        target.tokensByStem.has(token.stem),
    );
}

/** Returns the occurrences of `head` in `target` whose context is most like its own. */
function findCounterparts(source: AnalyzedText, head: Token, target: AnalyzedText): Token[] {
  const candidates = target.tokensByStem.get(head.stem) ?? [];
  if (candidates.length > MAX_CANDIDATE_COUNT) return [];

  const context = new Set(getContext(source, head));
  const scores = candidates.map(
    (token) => getContext(target, token).filter((stem) => context.has(stem)).length,
  );
  // A statement as short as "He has not resigned" has no context to share.
  const bestScore = Math.max(Math.min(MIN_SHARED_WORD_COUNT, context.size), ...scores);
  return candidates.filter((_, index) => scores[index] === bestScore);
}

/** Returns the stems of the qualifiers within reach of `token`, in its sentence. */
function getNearbyQualifiers({ text, qualifierIndexes }: QualifiedText, token: Token): string[] {
  const range = { startIndex: token.index, endIndex: token.index + 1 };
  return [token, ...getNeighbors(text, range, QUALIFIER_RADIUS, "sentenceIndex")]
    .filter(({ index, key }) => qualifierIndexes.has(index) || NEGATIVE_ADJECTIVE.test(key))
    .map(({ stem }) => stem);
}

/** Returns the qualified statements of `source` that `target` repeats without a qualifier. */
export function findDroppedQualifiers(source: QualifiedText, target: QualifiedText): string[] {
  // With as many markers in `target`, the statement was reworded around its marker.
  if (target.markers.length >= source.markers.length) return [];
  return source.markers.flatMap((marker) => {
    const head = findHead(source.text, marker, target.text);
    if (!head) return [];
    // Another qualifier that already stood beside the marker does not replace it.
    const otherStems = new Set(getNearbyQualifiers(source, head));
    otherStems.delete(source.text.tokens[marker.startIndex]?.stem ?? "");
    const counterparts = findCounterparts(source.text, head, target.text);
    const isKept = counterparts.some((token) =>
      getNearbyQualifiers(target, token).some((stem) => !otherStems.has(stem)),
    );
    if (counterparts.length === 0 || isKept) return [];
    return [
      getSourceText(source.text, { startIndex: marker.startIndex, endIndex: head.index + 1 }),
    ];
  });
}
