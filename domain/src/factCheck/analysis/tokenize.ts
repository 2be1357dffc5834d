import {
  ABBREVIATIONS,
  CLAUSE_CONJUNCTIONS,
  FUNCTION_WORDS,
  NEGATED_AUXILIARIES,
} from "../vocabulary/grammar";
import { stemWord } from "./stemWord";

export interface Token {
  /** As written, without a possessive or contracted ending. */
  text: string;
  /** `text` in lowercase without accents or dots, so "U.S." and "US" are equal. */
  key: string;
  stem: string;
  type: "word" | "number" | "symbol";
  /** The whitespace and punctuation between the previous token and this one. */
  gap: string;
  index: number;
  startOffset: number;
  endOffset: number;
  sentenceIndex: number;
  clauseIndex: number;
  /** False for numbers, symbols and function words. */
  isContentWord: boolean;
}

/** The tokens from `startIndex` up to, but not including, `endIndex`. */
export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

const NUMBER = /((?:(?<![^\s(])[-−])?(?:(?<![^\s($£€])\.)?\p{N}+(?:[.,:]\p{N}+)*)/u;
const DOTTED_ACRONYM = /(?:\p{L}\.){1,6}\p{L}(?![\p{L}\p{M}])\.?/u;
const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+){0,3}/u;
const SYMBOL = /([\p{Sc}%°+~])/u;
const TOKEN = new RegExp(
  [NUMBER, DOTTED_ACRONYM, WORD, SYMBOL].map((pattern) => pattern.source).join("|"),
  "gu",
);
const CLITIC = /['’](?:s|re|ve|ll|d|m)$/i;
const NEGATED_WORD = /n['’]t$|^cannot$/i;

function normalizeWord(word: string): string {
  const lowercase = word.toLowerCase();
  if (/^[a-z]+$/.test(lowercase)) return lowercase;
  return lowercase.normalize("NFD").replace(/[\u0300-\u036f.'’]/g, "");
}

/** Returns two keys for a negative contraction, so "didn't" equals "did not". */
function getWordKeys(word: string): string[] {
  const key = normalizeWord(word);
  if (!NEGATED_WORD.test(word)) return [key];
  return [NEGATED_AUXILIARIES.get(key) ?? key.slice(0, -2), "not"];
}

export function isCapitalized(token: Token): boolean {
  return /^\p{Lu}/u.test(token.text);
}

function startsSentence(previous: Token, gap: string, text: string): boolean {
  if (gap.includes("\n")) return true;
  if (!/\s/.test(gap) || /^\p{Ll}+$/u.test(text)) return false;
  if (previous.text.endsWith(".")) {
    return /^\p{Lu}/u.test(text) && FUNCTION_WORDS.has(text.toLowerCase());
  }
  const isAbbreviation =
    isCapitalized(previous) && (previous.text.length === 1 || ABBREVIATIONS.has(previous.key));
  return isAbbreviation ? /[!?]/.test(gap) : /[.!?…]/.test(gap);
}

export function tokenize(source: string): Token[] {
  const tokens: Token[] = [];
  let sentenceIndex = 0;
  let clauseIndex = 0;
  let previousEndOffset = 0;
  for (const match of source.matchAll(TOKEN)) {
    const type = match[1] ? "number" : match[2] ? "symbol" : "word";
    const text = match[0].replace(CLITIC, "");
    const gap = source.slice(previousEndOffset, match.index);
    const previous = tokens[tokens.length - 1];
    const keys = type === "word" ? getWordKeys(text) : [text];
    const isNewSentence = previous !== undefined && startsSentence(previous, gap, text);
    if (isNewSentence) sentenceIndex++;
    if (isNewSentence || /[,;:()—–]| - /.test(gap) || CLAUSE_CONJUNCTIONS.has(text)) clauseIndex++;
    keys.forEach((key, keyIndex) => {
      tokens.push({
        text: keyIndex === 0 ? text : key,
        key,
        stem: stemWord(key),
        type,
        gap: keyIndex === 0 ? gap : "",
        index: tokens.length,
        startOffset: match.index,
        endOffset: match.index + text.length,
        sentenceIndex,
        clauseIndex,
        isContentWord: type === "word" && key.length > 1 && !FUNCTION_WORDS.has(key),
      });
    });
    // A clitic stays in the next gap, where it separates "Musk's SpaceX" into two names.
    previousEndOffset = match.index + text.length;
  }
  return tokens;
}

/** Whether only a space or a hyphen separates `token` from the token before it. */
export function isAttached(token: Token | undefined): token is Token {
  return token !== undefined && /^[^\S\n]*$|^[-‑/]$/.test(token.gap);
}

export function groupBySentence(tokens: readonly Token[]): Token[][] {
  const sentences: Token[][] = [];
  for (const token of tokens) (sentences[token.sentenceIndex] ??= []).push(token);
  return sentences;
}
