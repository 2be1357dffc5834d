import { groupBy } from "@softspoken/domain";
import { DETERMINERS } from "./wordLists";

/** A word with an optional contraction, or punctuation that ends a clause. */
const TOKEN_PATTERN = /[a-z][a-z0-9]*(?:'[a-z]+)?|[,;:](?!\d)|[?!—–]|\.\s/g;
const WORD_START_PATTERN = /^[a-z]/;
/** "Dies at 91" reports a long life, and must not score as "dies at the scene" does. */
const OLD_AGE_DEATH_PATTERN = /\b(?:dies|died|dead),? (?:at age|at|aged) (?:[7-9]|10)\d\b/g;
/** Other numbers are dropped, but in "kills 12" and "12 dead" the number is the victims. */
const VICTIM_COUNT_PATTERN =
  /(\bkill(?:s|ed|ing)? (?:at least |more than |over )?)\d[\d,]*\b|\b\d[\d,]*(?= (?:killed|dead|died?)\b)/g;

export const CLAUSE_BOUNDARY = ",";
export const OBITUARY_TERM = "obituary";

function normalizeToken(token: string): string {
  if (!WORD_START_PATTERN.test(token)) return CLAUSE_BOUNDARY;
  if (token.endsWith("n't")) return "not";
  const apostropheIndex = token.indexOf("'");
  return apostropheIndex === -1 ? token : token.slice(0, apostropheIndex);
}

/**
 * Returns lowercase words without accents, and CLAUSE_BOUNDARY for punctuation. Determiners are
 * dropped so that "loses her life" and "loses his life" are the same phrase.
 */
export function splitWords(text: string): string[] {
  const normalizedText = text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .replaceAll("’", "'")
    .toLowerCase()
    .replace(OLD_AGE_DEATH_PATTERN, OBITUARY_TERM)
    .replace(VICTIM_COUNT_PATTERN, "$1people");
  return (normalizedText.match(TOKEN_PATTERN) ?? [])
    .map(normalizeToken)
    .filter((word) => !DETERMINERS.has(word));
}

/** Indexes phrases ("heart_attack") by their first word, longest phrase first. */
export function indexPhrases(terms: string[]): Map<string, string[][]> {
  const phrases = terms
    .filter((term) => term.includes("_"))
    .map((term) => term.split("_"))
    .sort((a, b) => b.length - a.length);
  return groupBy(phrases, ([firstWord = ""]) => firstWord);
}

/** Replaces each run of `words` that forms a known phrase with one underscore-joined token. */
export function mergePhrases(
  words: string[],
  phrasesByFirstWord: Map<string, string[][]>,
): string[] {
  const tokens: string[] = [];
  for (let index = 0; index < words.length;) {
    const word = words[index] ?? "";
    const phrase = phrasesByFirstWord
      .get(word)
      ?.find((candidate) => candidate.every((part, offset) => part === words[index + offset]));
    tokens.push(phrase?.join("_") ?? word);
    index += phrase?.length ?? 1;
  }
  return tokens;
}
