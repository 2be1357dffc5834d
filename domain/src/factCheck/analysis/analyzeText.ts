import { collapseWhitespace } from "../../text";
import { groupBy } from "../../collections";
import { extractDates, type DateMention } from "./extractDates";
import { extractNames, findPlaces, type Name } from "./extractNames";
import { extractOutcomes } from "./extractOutcomes";
import { extractQuantities, type Quantity } from "./extractQuantities";
import { extractQuotations, type Quotation } from "./extractQuotations";
import type { PhraseMatch } from "./phrases";
import {
  tokenize,
  type LexemeCache,
  type Token,
  type TokenizedText,
  type TokenRange,
} from "./tokenize";

/** Everything that the rules read from one text, computed once. */
export interface AnalyzedText extends TokenizedText {
  source: string;
  quantities: Quantity[];
  quantitiesByKey: ReadonlyMap<string, Quantity[]>;
  dates: DateMention[];
  /** The indexes of the tokens within quantities and dates. */
  valueIndexes: ReadonlySet<number>;
  /** A place identifier by token index. */
  places: ReadonlyMap<number, string>;
  names: Name[];
  outcomes: PhraseMatch<string>[];
  quotations: Quotation[];
}

export function getTokens(tokens: readonly Token[], range: TokenRange): Token[] {
  return tokens.slice(range.startIndex, range.endIndex);
}

export function analyzeText(source: string, lexemeCache: LexemeCache): AnalyzedText {
  const tokenized = tokenize(source, lexemeCache);
  const { tokens, sentences, tokensByStem } = tokenized;
  const quantities = extractQuantities(tokenized);
  const dates = extractDates(tokenized);
  const places = findPlaces(tokenized);
  const valueIndexes = new Set<number>();
  for (const { startIndex, endIndex } of [...quantities, ...dates]) {
    for (let index = startIndex; index < endIndex; index++) valueIndexes.add(index);
  }
  const isHeadline = !/\.["”’']?(?:\s|$)/.test(source);
  const names = extractNames(tokenized, places, valueIndexes, isHeadline);
  return {
    source,
    tokens,
    sentences,
    tokensByStem,
    quantities,
    quantitiesByKey: groupBy(quantities, (quantity) => quantity.key),
    dates,
    valueIndexes,
    places,
    names,
    outcomes: extractOutcomes(tokenized, names),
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
  const neighbors: Token[] = [];
  for (let index = Math.max(0, range.startIndex - radius); index < range.startIndex; index++) {
    const token = tokens[index];
    if (token && token[scope] === tokens[range.startIndex]?.[scope]) neighbors.push(token);
  }
  for (let index = range.endIndex; index < range.endIndex + radius; index++) {
    const token = tokens[index];
    if (token && token[scope] === tokens[range.endIndex - 1]?.[scope]) neighbors.push(token);
  }
  return neighbors;
}
