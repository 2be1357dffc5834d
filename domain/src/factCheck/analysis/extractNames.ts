import { FUNCTION_WORDS, MINOR_WORDS } from "../vocabulary/grammar";
import {
  AGENTIVE_VERBS,
  BARE_SUBJECTS,
  CAPITALIZED_COMMON_WORDS,
  DESCRIPTORS,
  DESCRIPTOR_SUFFIX,
  PLACES,
  PRONOUNCEABLE_ACRONYMS,
  SHORT_EMPHASIS_WORDS,
  TITLES,
} from "../vocabulary/names";
import { findPhrases, indexPhrases } from "./phrases";
import { isAttached, type TokenizedText, type Token, type TokenRange } from "./tokenize";

export interface Name extends TokenRange {
  /** The words that are certainly part of the name. */
  words: Token[];
  /** A first word of a sentence that is a name only by the word after it: "Ana Silva", "Ana said". */
  inferredWord?: Token;
}

const PLACE_INDEX = indexPhrases(PLACES.map((aliases) => [aliases, aliases] as const));
const MIN_TITLE_CASE_WORD_COUNT = 2;

/** Maps the index of each token within a known place to an identifier of that place. */
export function findPlaces(text: TokenizedText): Map<number, string> {
  const { tokens } = text;
  const places = new Map<number, string>();
  for (const { label, startIndex, endIndex } of findPhrases(text, PLACE_INDEX)) {
    const words = tokens.slice(startIndex, endIndex);
    // Lowercase "us", "turkey" and "polish" are not places.
    if (words.every((word) => word.isCapitalized && word.text !== "Us")) {
      for (const word of words) places.set(word.index, label);
    }
  }
  return places;
}

function isTitleCase(sentence: readonly Token[]): boolean {
  // A lowercase content word settles most sentences at once.
  if (
    sentence.some(
      ({ isContentWord, hasCapital, gap }) => isContentWord && !hasCapital && gap === " ",
    )
  )
    return false;
  // The second part of "Break-in" or "3bn" stays lowercase in Title Case.
  const words = sentence.filter(
    ({ type, key, gap, index }) =>
      type === "word" && !MINOR_WORDS.has(key) && (index === 0 || /\s/.test(gap)),
  );
  return words.length >= MIN_TITLE_CASE_WORD_COUNT && words.every((word) => word.hasCapital);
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
  return token.gap !== " " && /[:"“‘«(—–|•*[]| ['-]|[^\p{P}\s\p{L}]/u.test(token.gap);
}

function isDescriptor(token: Token): boolean {
  return DESCRIPTORS.has(token.key) || DESCRIPTOR_SUFFIX.test(token.key);
}

/** Whether `token` is the subject in "Delacorte said". A headline also drops the article of a noun. */
function isNamedSubject(tokens: readonly Token[], token: Token, isHeadline: boolean): boolean {
  if (isHeadline || token.key.endsWith("s") || BARE_SUBJECTS.has(token.key)) return false;
  const [next, afterNext] = tokens.slice(token.index + 1, token.index + 3);
  const verb = /^(?:has|had|also|later|then)$/.test(next?.key ?? "") ? afterNext : next;
  return verb?.sentenceIndex === token.sentenceIndex && AGENTIVE_VERBS.has(verb.key);
}

/** Returns the tokens whose spelling or position shows that they are names. */
function findCertainWords(
  tokens: readonly Token[],
  candidates: readonly Token[],
  titleCaseSentences: readonly boolean[],
): Token[] {
  return candidates.filter((token) => {
    if (token.isUppercase) return isAcronym(token);
    if (/[a-z][A-Z]/.test(token.text)) return true;
    return (
      token.isContentWord &&
      !titleCaseSentences[token.sentenceIndex] &&
      !isInitial(token, tokens[token.index - 1])
    );
  });
}

/** Whether `token` continues the name that ends with the token before it. */
function continuesName(token: Token | undefined): boolean {
  return token?.gap === " & " || isAttached(token);
}

/**
 * Finds names by capitalisation. The first word of a sentence, and a word of a Title Case headline,
 * counts only with further evidence: it is a known place, it is a name elsewhere in the text, or
 * a name or an agentive verb follows it.
 */
export function extractNames(
  { tokens, sentences }: TokenizedText,
  places: ReadonlyMap<number, string>,
  excludedIndexes: ReadonlySet<number>,
  isHeadline: boolean,
): Name[] {
  const titleCaseSentences = sentences.map(isTitleCase);
  const candidates = tokens.filter(
    ({ index, key, hasCapital }) =>
      hasCapital &&
      key.length > 1 &&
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
    if (!token.isContentWord || token.isUppercase || isDescriptor(token)) return false;
    if (titleCaseSentences[token.sentenceIndex]) return false;
    return isFollowedByName(token.index) || isNamedSubject(tokens, token, isHeadline);
  }

  const names: Name[] = [];
  for (const token of candidates) {
    const isName = nameIndexes.has(token.index);
    if (!isName && !startsName(token)) continue;
    const previous = names[names.length - 1];
    const range = { startIndex: token.index, endIndex: token.index + 1 };
    if (!isName) {
      // Before a full name, the first word is as likely a role: "Architect Matt Mooney".
      const precedesFullName = isFollowedByName(token.index) && isFollowedByName(token.index + 1);
      names.push({ ...range, words: [], inferredWord: precedesFullName ? undefined : token });
    } else if (previous?.endIndex === token.index && continuesName(token)) {
      previous.words.push(token);
      previous.endIndex++;
    } else {
      names.push({ ...range, words: [token] });
    }
  }
  return names;
}
