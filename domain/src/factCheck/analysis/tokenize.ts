import {
  ABBREVIATIONS,
  CLAUSE_CONJUNCTIONS,
  FUNCTION_WORDS,
  NEGATED_AUXILIARIES,
} from "../vocabulary/grammar";
import { groupBy } from "../../collections";
import { stemWord } from "./stemWord";

/** What the spelling of a token shows, wherever it stands. */
interface Lexeme {
  /** As written, without a possessive or contracted ending. */
  text: string;
  /** `text` in lowercase without accents or dots, so "U.S." and "US" are equal. */
  key: string;
  stem: string;
  type: "word" | "number" | "symbol";
  /** False for numbers, symbols and function words. */
  isContentWord: boolean;
  hasCapital: boolean;
  isCapitalized: boolean;
  /** True for "NASA", "U.S." and "MPs", but not for a single letter. */
  isUppercase: boolean;
}

export interface Token extends Lexeme {
  /** The whitespace and punctuation between the previous token and this one. */
  gap: string;
  index: number;
  startOffset: number;
  endOffset: number;
  sentenceIndex: number;
  clauseIndex: number;
}

/** Lexemes by spelling. Most words repeat within a text and its rewrite, and stemming is slow. */
export type LexemeCache = Map<string, Lexeme[]>;

export interface TokenizedText {
  tokens: Token[];
  sentences: Token[][];
  tokensByStem: ReadonlyMap<string, Token[]>;
}

/** The tokens from `startIndex` up to, but not including, `endIndex`. */
export interface TokenRange {
  startIndex: number;
  endIndex: number;
}

/** Matches what `WORD` would for most words, without its slow Unicode classes. */
const ASCII_WORD = /[A-Za-z]+(?=[ ,])/u;
const NUMBER = /((?:(?<![^\s(])[-−])?(?:(?<![^\s($£€])\.)?\p{N}+(?:[.,:]\p{N}+)*)/u;
const DOTTED_ACRONYM = /(?:\p{L}\.){1,6}\p{L}(?![\p{L}\p{M}])\.?/u;
const WORD = /\p{L}[\p{L}\p{M}]*(?:['’]\p{L}+){0,3}/u;
const SYMBOL = /([\p{Sc}%°+~])/u;
const TOKEN = new RegExp(
  [ASCII_WORD, NUMBER, DOTTED_ACRONYM, WORD, SYMBOL].map((pattern) => pattern.source).join("|"),
  "gu",
);
const CLITIC = /['’](?:s|re|ve|ll|d|m)$/i;
const NEGATED_WORD = /n['’]t$|^cannot$/i;

function normalizeWord(word: string): string {
  const lowercase = word.toLowerCase();
  if (/^[a-z]+$/.test(lowercase)) return lowercase;
  return lowercase.normalize("NFD").replace(/[\u0300-\u036f.'’]/g, "");
}

function createLexeme(text: string, key: string, type: Token["type"]): Lexeme {
  const isContentWord = type === "word" && key.length > 1 && !FUNCTION_WORDS.has(key);
  const hasCapital = text !== key && text !== text.toLowerCase();
  return {
    text,
    key,
    stem: stemWord(key),
    type,
    isContentWord,
    hasCapital,
    isCapitalized: hasCapital && /^\p{Lu}/u.test(text),
    isUppercase: hasCapital && key.length > 1 && /^[\p{Lu}.]+s?$/u.test(text),
  };
}

/** Returns two lexemes for a negative contraction, so "didn't" equals "did not". */
function readLexemes(match: RegExpExecArray): Lexeme[] {
  const [written, number, symbol] = match;
  if (number ?? symbol) return [createLexeme(written, written, number ? "number" : "symbol")];
  if (written !== "cannot" && /^[a-z]+$/.test(written))
    return [createLexeme(written, written, "word")];
  const text = written.replace(CLITIC, "");
  const key = normalizeWord(text);
  if (!NEGATED_WORD.test(text)) return [createLexeme(text, key, "word")];
  const auxiliary = NEGATED_AUXILIARIES.get(key) ?? key.slice(0, -2);
  return [createLexeme(text, auxiliary, "word"), createLexeme("not", "not", "word")];
}

function startsSentence(previous: Token, gap: string, lexeme: Lexeme): boolean {
  if (gap === " ") {
    return lexeme.isCapitalized && previous.text.endsWith(".") && FUNCTION_WORDS.has(lexeme.key);
  }
  if (gap.includes("\n")) return true;
  if (!/\s/.test(gap) || /^\p{Ll}+$/u.test(lexeme.text)) return false;
  const isAbbreviation =
    previous.isCapitalized && (previous.text.length === 1 || ABBREVIATIONS.has(previous.key));
  return isAbbreviation ? /[!?]/.test(gap) : /[.!?…]/.test(gap);
}

function startsClause(gap: string, lexeme: Lexeme): boolean {
  const isConjunction = !lexeme.isContentWord && CLAUSE_CONJUNCTIONS.has(lexeme.key);
  return isConjunction || (gap !== " " && /[,;:()—–]| - /.test(gap));
}

function groupBySentence(tokens: readonly Token[]): Token[][] {
  const sentences: Token[][] = [];
  for (const token of tokens) (sentences[token.sentenceIndex] ??= []).push(token);
  return sentences;
}

export function tokenize(source: string, lexemeCache: LexemeCache): TokenizedText {
  const tokens: Token[] = [];
  let sentenceIndex = 0;
  let clauseIndex = 0;
  for (let match = TOKEN.exec(source); match; match = TOKEN.exec(source)) {
    let lexemes = lexemeCache.get(match[0]);
    if (!lexemes) {
      lexemes = readLexemes(match);
      lexemeCache.set(match[0], lexemes);
    }
    for (const lexeme of lexemes) {
      const previous = tokens[tokens.length - 1];
      // A clitic stays in the gap, where it separates "Musk's SpaceX" into two names.
      const gap = source.slice(previous?.endOffset ?? 0, match.index);
      const isNewSentence = previous !== undefined && startsSentence(previous, gap, lexeme);
      if (isNewSentence) sentenceIndex++;
      if (isNewSentence || startsClause(gap, lexeme)) clauseIndex++;
      tokens.push({
        text: lexeme.text,
        key: lexeme.key,
        stem: lexeme.stem,
        type: lexeme.type,
        isContentWord: lexeme.isContentWord,
        hasCapital: lexeme.hasCapital,
        isCapitalized: lexeme.isCapitalized,
        isUppercase: lexeme.isUppercase,
        gap,
        index: tokens.length,
        startOffset: match.index,
        endOffset: match.index + (lexemes[0]?.text.length ?? 0),
        sentenceIndex,
        clauseIndex,
      });
    }
  }
  return {
    tokens,
    sentences: groupBySentence(tokens),
    tokensByStem: groupBy(tokens, (token) => token.stem),
  };
}

/** Whether only a space or a hyphen separates `token` from the token before it. */
export function isAttached(token: Token | undefined): token is Token {
  return token !== undefined && (token.gap === " " || /^[^\S\n]*$|^[-‑/]$/.test(token.gap));
}
