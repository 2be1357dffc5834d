import type { Article } from "../article";
import { collapseWhitespace } from "../text";

const ENTRY_SEPARATOR = /[,;，、،\r\n]/;
const SURROUNDING_QUOTES = /^["'“”‘’]+|["'“”‘’]+$/g;
const WORD_CHARACTER = /[\p{L}\p{M}\p{N}]/u;
/** Thai, Lao, Myanmar, Khmer, kana and Han, which put no space between words. */
const UNSPACED_CHARACTER = /[\u0e00-\u0eff\u1000-\u109f\u1780-\u17ff\u3040-\u30ff\u3400-\u9fff]/;

/** Splits typed `input` at commas into distinct lower-case words and phrases. */
export function parseMutedWords(input: string): string[] {
  const entries = input
    .split(ENTRY_SEPARATOR)
    .map((entry) => collapseWhitespace(entry.trim().replace(SURROUNDING_QUOTES, "")).toLowerCase())
    .filter((entry) => normalizeText(entry) !== "");
  return [...new Set(entries)];
}

/** Removes each article whose title, summary or body contains one of `mutedWords` as a whole. */
export function removeMutedStories(
  articles: readonly Article[],
  mutedWords: readonly string[],
): Article[] {
  const terms = mutedWords.map(normalizeText).filter((term) => term !== "");
  if (terms.length === 0) return [...articles];
  return articles.filter(({ title, summary, bodyText }) => {
    const texts = [title, summary, bodyText ?? ""].map(normalizeText);
    return !texts.some((text) => terms.some((term) => containsWholeTerm(text, term)));
  });
}

/** Folds case, accents, apostrophes and hyphens. Upper case, because it also folds "ß" and "ς". */
function normalizeText(text: string): string {
  return collapseWhitespace(
    text
      .toUpperCase()
      .normalize("NFD")
      .replace(/[\u0300-\u036f]/g, "")
      .replace(/[‘’]/g, "'")
      .replace(/[-\u2010-\u2015]/g, " "),
  );
}

function containsWholeTerm(text: string, term: string): boolean {
  for (let index = text.indexOf(term); index !== -1; index = text.indexOf(term, index + 1)) {
    if (!isInsideWord(text, index) && !isInsideWord(text, index + term.length)) return true;
  }
  return false;
}

/** Replaces `\b`, which knows only ASCII letters and finds no boundary after "C++". */
function isInsideWord(text: string, index: number): boolean {
  return [text.charAt(index - 1), text.charAt(index)].every(
    (character) => WORD_CHARACTER.test(character) && !UNSPACED_CHARACTER.test(character),
  );
}
