import { getSourceText, getTokens, type AnalyzedText } from "./analysis/analyzeText";
import { deduplicateBy } from "./analysis/collections";
import { getQuantityPhrase, isYear } from "./analysis/describeQuantity";
import type { DateMention } from "./analysis/extractDates";
import type { Quantity } from "./analysis/extractQuantities";
import { isAttached, type Token, type TokenRange } from "./analysis/tokenize";
import type { Fact } from "./types";
import { MONTHS } from "./vocabulary/dates";
import { INSTITUTIONS, NAME_PARTICLES } from "./vocabulary/names";
import { CLOCK_UNITS } from "./vocabulary/numbers";

interface FactRange extends TokenRange {
  kind: Fact["kind"];
}

const DAY = /^\d\d?(?:st|nd|rd|th)?$/;

/** Extends a month over its day and year: "15 November" or "Nov. 15, 2019". */
function getDatePhrase(text: AnalyzedText, date: DateMention, numbers: NumberIndex): TokenRange {
  let { startIndex, endIndex } = date;
  if (!(date.label in MONTHS)) return date;
  const before = numbers.byEndIndex.get(startIndex);
  const after = numbers.byStartIndex.get(endIndex);
  if (before && DAY.test(getSourceText(text, before)) && isAttached(text.tokens[startIndex])) {
    startIndex = before.startIndex;
  } else if (
    after &&
    DAY.test(getSourceText(text, after)) &&
    /^\.? $/.test(text.tokens[endIndex]?.gap ?? "")
  ) {
    endIndex = after.endIndex;
  }
  const year = numbers.byStartIndex.get(endIndex);
  const hasYear =
    year && isYear(year, text.tokens) && /^,? $/.test(text.tokens[endIndex]?.gap ?? "");
  return { startIndex, endIndex: hasYear ? year.endIndex : endIndex };
}

interface NumberIndex {
  byStartIndex: ReadonlyMap<number, Quantity>;
  byEndIndex: ReadonlyMap<number, Quantity>;
}

function findDateRanges(text: AnalyzedText): FactRange[] {
  const numbers = {
    byStartIndex: new Map(text.quantities.map((quantity) => [quantity.startIndex, quantity])),
    byEndIndex: new Map(text.quantities.map((quantity) => [quantity.endIndex, quantity])),
  };
  return text.dates.map((date) => ({ ...getDatePhrase(text, date, numbers), kind: "date" }));
}

function findNumberRanges(text: AnalyzedText): FactRange[] {
  return text.quantities
    .filter((quantity) => !quantity.isOptional)
    .map((quantity) => {
      const isDate = isYear(quantity, text.tokens) || (quantity.unit ?? "") in CLOCK_UNITS;
      return { ...getQuantityPhrase(text, quantity), kind: isDate ? "date" : "number" };
    });
}

/** Joins "Bank" and "England" into "Bank of England", and "Dianna" and "Anderson" over "E.". */
function linksNames(tokens: readonly Token[], first: TokenRange, second: TokenRange): boolean {
  const link = tokens[first.endIndex];
  if (second.startIndex !== first.endIndex + 1 || !isAttached(link)) return false;
  const isInstitution =
    link.text === "of" && INSTITUTIONS.has(tokens[first.endIndex - 1]?.key ?? "");
  return isInstitution || NAME_PARTICLES.has(link.text) || /^\p{Lu}$/u.test(link.text);
}

function findNameRanges({ tokens, names }: AnalyzedText): FactRange[] {
  const ranges: FactRange[] = [];
  for (const name of names) {
    const previous = ranges[ranges.length - 1];
    if (previous && linksNames(tokens, previous, name)) previous.endIndex = name.endIndex;
    else ranges.push({ kind: "name", startIndex: name.startIndex, endIndex: name.endIndex });
  }
  // "Okafor" is no new detail beside "Mara Okafor".
  const wordsOfFullNames = new Set(
    ranges
      .filter(({ startIndex, endIndex }) => endIndex - startIndex > 1)
      .flatMap((range) => getTokens(tokens, range).map((token) => token.key)),
  );
  return ranges.filter(
    ({ startIndex, endIndex }) =>
      endIndex - startIndex > 1 || !wordsOfFullNames.has(tokens[startIndex]?.key ?? ""),
  );
}

/** Leaves out each range that earlier ones cover, such as the name within "COVID-19". */
function excludeNested(ranges: readonly FactRange[]): FactRange[] {
  const usedIndexes = new Set<number>();
  return ranges.filter(({ startIndex, endIndex }) => {
    const indexes = Array.from(
      { length: endIndex - startIndex },
      (_, offset) => startIndex + offset,
    );
    if (indexes.every((index) => usedIndexes.has(index))) return false;
    for (const index of indexes) usedIndexes.add(index);
    return true;
  });
}

/** Lists the distinct facts of `text` in reading order, each as a phrase that stands alone. */
export function listFacts(text: AnalyzedText): Fact[] {
  const dates = findDateRanges(text);
  const dateIndexes = new Set(
    dates.flatMap((date) => getTokens(text.tokens, date).map(({ index }) => index)),
  );
  const numbers = findNumberRanges(text).filter(({ startIndex }) => !dateIndexes.has(startIndex));
  const phrases = excludeNested([...dates, ...numbers, ...findNameRanges(text)]).map((range) => ({
    ...range,
    text: getSourceText(text, range),
  }));
  const quotes = text.quotations.map((quotation) => ({ ...quotation, kind: "quote" as const }));
  const facts = [...phrases, ...quotes].sort((a, b) => a.startIndex - b.startIndex);
  return deduplicateBy(facts, (fact) => fact.text.toLowerCase()).map(({ kind, text }) => ({
    kind,
    text,
  }));
}
