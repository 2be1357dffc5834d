import { FUNCTION_WORDS, MINOR_WORDS } from "../vocabulary/grammar";
import {
  CAPITALIZED_COMMON_WORDS,
  DESCRIPTORS,
  DESCRIPTOR_SUFFIX,
  PLACES,
  PRONOUNCEABLE_ACRONYMS,
  SHORT_EMPHASIS_WORDS,
  TITLES,
} from "../vocabulary/names";
import { findPhrases, indexPhrases } from "./phrases";
import {
  groupBySentence,
  isAttached,
  isCapitalized,
  type Token,
  type TokenRange,
} from "./tokenize";

export interface Name extends TokenRange {
  /** The words that a rewrite must keep. */
  words: Token[];
}

const PLACE_INDEX = indexPhrases(PLACES.map((aliases) => [aliases, aliases] as const));
const MIN_TITLE_CASE_WORD_COUNT = 2;

/** Maps the index of each token within a known place to an identifier of that place. */
export function findPlaces(tokens: readonly Token[]): Map<number, string> {
  const places = new Map<number, string>();
  for (const { label, startIndex, endIndex } of findPhrases(tokens, PLACE_INDEX)) {
    const words = tokens.slice(startIndex, endIndex);
    // Lowercase "us", "turkey" and "polish" are not places.
    if (words.every((word) => isCapitalized(word) && word.text !== "Us")) {
      for (const word of words) places.set(word.index, label);
    }
  }
  return places;
}

export function isUppercase(token: Token): boolean {
  return token.key.length > 1 && /^[\p{Lu}.]+s?$/u.test(token.text);
}

function isTitleCase(sentence: readonly Token[]): boolean {
  // The second part of "Break-in" or "3bn" stays lowercase in Title Case.
  const words = sentence.filter(
    ({ type, key, gap, index }) =>
      type === "word" && !MINOR_WORDS.has(key) && (index === 0 || /\s/.test(gap)),
  );
  return (
    words.length >= MIN_TITLE_CASE_WORD_COUNT && words.every((word) => /\p{Lu}/u.test(word.text))
  );
}

function isAcronym(token: Token): boolean {
  if (PRONOUNCEABLE_ACRONYMS.has(token.key) || token.text.includes(".")) return true;
  if (FUNCTION_WORDS.has(token.key) || SHORT_EMPHASIS_WORDS.has(token.key)) return false;
  return token.key.length <= 3 || !/[aeiouy]/.test(token.key) || token.gap.endsWith("(");
}

/** Whether the position of `token` would capitalise any word, as at the start of a sentence. */
function isInitial(token: Token, previous: Token | undefined): boolean {
  if (previous?.sentenceIndex !== token.sentenceIndex) return true;
  // The dot of "U.S." may also end a sentence: "in the U.S. Officials said".
  if (previous.text.endsWith(".") && (token.key.endsWith("s") || isDescriptor(token))) return true;
  return /[:"“‘«(—–|•*[]| ['-]|[^\p{P}\s\p{L}]/u.test(token.gap);
}

function isDescriptor(token: Token): boolean {
  return DESCRIPTORS.has(token.key) || DESCRIPTOR_SUFFIX.test(token.key);
}

/** Returns the tokens whose spelling or position shows that they are names. */
function findCertainWords(
  tokens: readonly Token[],
  candidates: readonly Token[],
  titleCaseSentences: readonly boolean[],
): Token[] {
  return candidates.filter((token) => {
    if (isUppercase(token)) return isAcronym(token);
    if (/\p{Ll}\p{Lu}/u.test(token.text)) return true;
    return (
      token.isContentWord &&
      !titleCaseSentences[token.sentenceIndex] &&
      !isInitial(token, tokens[token.index - 1])
    );
  });
}

/** Whether `token` continues the name that ends with the token before it. */
function continuesName(token: Token | undefined): token is Token {
  return isAttached(token) || token?.gap === " & ";
}

/**
 * Finds names by capitalisation. The first word of a sentence, and a word of a Title Case headline,
 * counts only with further evidence: it is a known place, or a name elsewhere in the text.
 */
export function extractNames(
  tokens: readonly Token[],
  places: ReadonlyMap<number, string>,
  excludedIndexes: ReadonlySet<number>,
): Name[] {
  const titleCaseSentences = groupBySentence(tokens).map(isTitleCase);
  const candidates = tokens.filter(
    ({ index, key, text }) =>
      key.length > 1 &&
      /\p{Lu}/u.test(text) &&
      !excludedIndexes.has(index) &&
      !TITLES.has(key) &&
      !CAPITALIZED_COMMON_WORDS.has(key),
  );
  const certainTexts = new Set(
    findCertainWords(tokens, candidates, titleCaseSentences).map((token) => token.text),
  );
  const nameIndexes = new Set(
    candidates
      .filter((token) => certainTexts.has(token.text) || places.has(token.index))
      .map((token) => token.index),
  );

  function isFollowedByName(index: number): boolean {
    return nameIndexes.has(index + 1) && continuesName(tokens[index + 1]);
  }
  function startsName(token: Token): boolean {
    if (!token.isContentWord || isUppercase(token) || isDescriptor(token)) return false;
    return !titleCaseSentences[token.sentenceIndex] && isFollowedByName(token.index);
  }

  const names: Name[] = [];
  for (const token of candidates) {
    const isName = nameIndexes.has(token.index);
    if (!isName && !startsName(token)) continue;
    // Before a full name, the first word is as likely a role: "Architect Matt Mooney".
    const words = isName || !isFollowedByName(token.index + 1) ? [token] : [];
    const previous = names[names.length - 1];
    if (previous?.endIndex === token.index && continuesName(token)) {
      previous.words.push(...words);
      previous.endIndex++;
    } else {
      names.push({ words, startIndex: token.index, endIndex: token.index + 1 });
    }
  }
  return names;
}
