import { COUNTED_WORDS, PLURAL_WORDS } from "../vocabulary/numbers";
import { getSourceText, type AnalyzedText } from "./analyzeText";
import { isYear, type Quantity } from "./extractQuantities";
import { isAttached, type Token, type TokenRange } from "./tokenize";

const MAX_JOINED_TOKEN_COUNT = 6;
const MAX_NOUN_PHRASE_LENGTH = 4;

/** Whether `token` forms one written word with the token before it, as in "G7" or "4-1". */
function isJoined(token: Token | undefined): boolean {
  return token !== undefined && token.index > 0 && /^[-–/]?$/.test(token.gap);
}

/** Counts the words that say what is counted: 2 in "12 fire engines arrived", 1 in "40 killed". */
function countNounWords(tokens: readonly Token[], startIndex: number): number {
  for (const token of tokens.slice(startIndex, startIndex + MAX_NOUN_PHRASE_LENGTH)) {
    const wordCount = token.index - startIndex + 1;
    if (!isAttached(token)) return 0;
    if (PLURAL_WORDS.has(token.key) || COUNTED_WORDS.has(token.key)) return wordCount;
    if (token.isContentWord && /[^su]s$/.test(token.key)) return wordCount;
    if (!token.isContentWord && !(token.key === "of" && wordCount === 1)) return 0;
  }
  return 0;
}

function extendOverJoinedTokens(tokens: readonly Token[], range: TokenRange): TokenRange {
  let { startIndex, endIndex } = range;
  const minStartIndex = startIndex - MAX_JOINED_TOKEN_COUNT;
  const maxEndIndex = endIndex + MAX_JOINED_TOKEN_COUNT;
  while (startIndex > minStartIndex && isJoined(tokens[startIndex])) startIndex--;
  while (endIndex < maxEndIndex && isJoined(tokens[endIndex])) endIndex++;
  return { startIndex, endIndex };
}

/** Extends `quantity` to the phrase that a reader would recognise: "at least 4,200 homes". */
export function getQuantityPhrase({ tokens }: AnalyzedText, quantity: Quantity): TokenRange {
  let { startIndex, endIndex } = extendOverJoinedTokens(tokens, quantity);
  const isWholeWord = startIndex === quantity.startIndex && endIndex === quantity.endIndex;
  if (isWholeWord && quantity.ratePeriod) {
    endIndex += tokens[endIndex]?.isContentWord ? 1 : 2;
  } else if (isWholeWord && quantity.number.form === "ordinal") {
    if (tokens[endIndex]?.isContentWord && isAttached(tokens[endIndex])) endIndex++;
  } else if (isWholeWord && quantity.unit === undefined && !isYear(quantity, tokens)) {
    endIndex += countNounWords(tokens, endIndex);
  }
  if (/^(?:aged|half)$/.test(tokens[startIndex - 1]?.key ?? "") && isAttached(tokens[startIndex]))
    startIndex--;
  const { bound } = quantity;
  if (!bound || bound.isAmbiguous) return { startIndex, endIndex };
  return {
    startIndex: Math.min(startIndex, bound.startIndex),
    endIndex: Math.max(endIndex, bound.endIndex),
  };
}

export function describeQuantity(text: AnalyzedText, quantity: Quantity): string {
  return getSourceText(text, getQuantityPhrase(text, quantity));
}
