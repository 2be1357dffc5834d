import { getSourceText, type AnalyzedText } from "./analyzeText";
import type { Quantity } from "./extractQuantities";
import { isAttached, isCapitalized, type Token, type TokenRange } from "./tokenize";

const MAX_JOINED_TOKEN_COUNT = 6;
const MAX_NOUN_PHRASE_LENGTH = 3;

/** Whether `token` forms one written word with the token before it, as in "G7" or "4-1". */
function isJoined(token: Token | undefined): boolean {
  return token !== undefined && token.index > 0 && /^[-–/]?$/.test(token.gap);
}

function isPlural({ key }: Token): boolean {
  return /[^su]s$|^(?:people|men|women|children|staff|police)$/.test(key);
}

/** Counts the words that say what is counted: 2 in "12 fire engines arrived", 1 in "40 killed". */
function countNounWords(tokens: readonly Token[], startIndex: number): number {
  const words: Token[] = [];
  for (const token of tokens.slice(startIndex, startIndex + MAX_NOUN_PHRASE_LENGTH)) {
    if (!isAttached(token) || !token.isContentWord) break;
    words.push(token);
    if (isPlural(token)) return words.length;
  }
  return words[0] && !isCapitalized(words[0]) && !isJoined(tokens[startIndex + 1]) ? 1 : 0;
}

export function isYear({ number, unit, scale }: Quantity, tokens: readonly Token[]): boolean {
  const text = tokens[number.endIndex - 1]?.text ?? "";
  return unit === undefined && scale === 1 && /^(?:1[5-9]|20)\d\d$/.test(text);
}

/** Extends `quantity` to the phrase that a reader would recognise: "at least 4,200 homes". */
export function getQuantityPhrase({ tokens }: AnalyzedText, quantity: Quantity): TokenRange {
  let { startIndex, endIndex } = quantity;
  const minStartIndex = startIndex - MAX_JOINED_TOKEN_COUNT;
  const maxEndIndex = endIndex + MAX_JOINED_TOKEN_COUNT;
  while (startIndex > minStartIndex && isJoined(tokens[startIndex])) startIndex--;
  while (endIndex < maxEndIndex && isJoined(tokens[endIndex])) endIndex++;
  const isBareCount =
    quantity.unit === undefined &&
    startIndex === quantity.startIndex &&
    endIndex === quantity.endIndex &&
    !isYear(quantity, tokens);
  if (isBareCount) {
    const hasOf = quantity.number.form === "vague" && tokens[endIndex]?.key === "of";
    const nounIndex = endIndex + (hasOf ? 1 : 0);
    const nounWordCount = countNounWords(tokens, nounIndex);
    if (nounWordCount > 0) endIndex = nounIndex + nounWordCount;
  }
  if (quantity.ratePeriod && endIndex === quantity.endIndex) {
    endIndex += tokens[endIndex]?.isContentWord ? 1 : 2;
  }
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
