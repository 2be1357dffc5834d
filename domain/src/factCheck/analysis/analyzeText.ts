import { collapseWhitespace } from "../../text";
import { groupBy } from "./collections";
import { extractDates, type DateMention } from "./extractDates";
import { extractNames, findPlaces, type Name } from "./extractNames";
import { extractQuantities, type Quantity } from "./extractQuantities";
import { extractQuotations, type Quotation } from "./extractQuotations";
import { groupBySentence, tokenize, type Token, type TokenRange } from "./tokenize";

/** Everything that the rules read from one text, computed once. */
export interface AnalyzedText {
  source: string;
  tokens: Token[];
  sentences: Token[][];
  tokensByStem: ReadonlyMap<string, Token[]>;
  quantities: Quantity[];
  quantitiesByKey: ReadonlyMap<string, Quantity[]>;
  dates: DateMention[];
  /** A place identifier by token index. */
  places: ReadonlyMap<number, string>;
  names: Name[];
  quotations: Quotation[];
}

export function getTokens(tokens: readonly Token[], range: TokenRange): Token[] {
  return tokens.slice(range.startIndex, range.endIndex);
}

export function analyzeText(source: string): AnalyzedText {
  const tokens = tokenize(source);
  const quantities = extractQuantities(tokens);
  const dates = extractDates(tokens);
  const places = findPlaces(tokens);
  const nonNameIndexes = new Set(
    [...quantities, ...dates].flatMap((range) =>
      getTokens(tokens, range).map(({ index }) => index),
    ),
  );
  const isHeadline = !/\.["”’']?(?:\s|$)/.test(source);
  return {
    source,
    tokens,
    sentences: groupBySentence(tokens),
    tokensByStem: groupBy(tokens, (token) => token.stem),
    quantities,
    quantitiesByKey: groupBy(quantities, (quantity) => quantity.key),
    dates,
    places,
    names: extractNames(tokens, places, nonNameIndexes, isHeadline),
    quotations: extractQuotations(source, tokens),
  };
}

/** Returns the words of `range` as the text writes them. */
export function getSourceText({ source, tokens }: AnalyzedText, range: TokenRange): string {
  const startOffset = tokens[range.startIndex]?.startOffset;
  return collapseWhitespace(source.slice(startOffset, tokens[range.endIndex - 1]?.endOffset));
}

/** Returns up to `radius` tokens on each side of `range` that share its clause or sentence. */
export function getNeighbors(
  { tokens }: AnalyzedText,
  range: TokenRange,
  radius: number,
  scope: "clauseIndex" | "sentenceIndex",
): Token[] {
  const before = tokens.slice(Math.max(0, range.startIndex - radius), range.startIndex);
  const after = tokens.slice(range.endIndex, range.endIndex + radius);
  return [
    ...before.filter((token) => token[scope] === tokens[range.startIndex]?.[scope]),
    ...after.filter((token) => token[scope] === tokens[range.endIndex - 1]?.[scope]),
  ];
}

export function getContentStems(tokens: readonly Token[]): string[] {
  return tokens.filter((token) => token.isContentWord).map((token) => token.stem);
}
