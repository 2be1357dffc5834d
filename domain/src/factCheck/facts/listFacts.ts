import { getSourceText, getTokens, type AnalyzedText } from "../analysis/analyzeText";
import { deduplicateBy } from "../../collections";
import { getQuantityPhrase } from "../analysis/describeQuantity";
import { isYear, type Quantity } from "../analysis/extractQuantities";
import type { Token, TokenRange } from "../analysis/tokenize";
import type { Fact } from "../types";
import { CLOCK_UNITS } from "../vocabulary/numbers";
import { findDatePhrases } from "./findDatePhrases";
import { findNamePhrases } from "./findNamePhrases";

type LocatedFact = Fact & TokenRange;

const CLOCK_TIME = /^\d\d?:\d\d$/;

function locateFact(text: AnalyzedText, kind: Fact["kind"], range: TokenRange): LocatedFact {
  const { startIndex, endIndex } = range;
  return { kind, text: getSourceText(text, range), startIndex, endIndex };
}

function getQuantityKind({ tokens }: AnalyzedText, quantity: Quantity): Fact["kind"] {
  const { unit = "", number, scale, startIndex } = quantity;
  if (isYear(quantity, tokens) || unit in CLOCK_UNITS || CLOCK_TIME.test(number.literal)) {
    return "date";
  }
  const previous = tokens[startIndex - 1];
  const followsCapitals =
    /^-?$/.test(tokens[startIndex]?.gap ?? "") && /\p{Lu}/u.test(previous?.text ?? "");
  // "COVID-19" and "G7" are names, but "USD9 million" is an amount.
  return followsCapitals && unit === "" && scale === 1 ? "name" : "number";
}

function findQuantityFacts(text: AnalyzedText): LocatedFact[] {
  return text.quantities
    .filter((quantity) => !quantity.isOptional)
    .map((quantity) =>
      locateFact(text, getQuantityKind(text, quantity), getQuantityPhrase(text, quantity)),
    );
}

function findUrlTokens(tokens: readonly Token[]): Set<Token> {
  const urlTokens = new Set<Token>();
  let isInUrl = false;
  for (const token of tokens) {
    isInUrl = token.gap === "://" || (isInUrl && !/\s/.test(token.gap));
    if (isInUrl) urlTokens.add(token);
  }
  return urlTokens;
}

/** Leaves out each fact within a URL or an earlier fact, such as a name within a quotation. */
function excludeCovered({ tokens }: AnalyzedText, facts: readonly LocatedFact[]): LocatedFact[] {
  const coveredTokens = findUrlTokens(tokens);
  return facts.filter((fact) => {
    const factTokens = getTokens(tokens, fact);
    const isCovered = factTokens.every((token) => coveredTokens.has(token));
    for (const token of factTokens) coveredTokens.add(token);
    return !isCovered;
  });
}

/** Lists the distinct facts of `text` in reading order, each as a phrase that stands alone. */
export function listFacts(text: AnalyzedText): Fact[] {
  const dates = findDatePhrases(text).map((range) => locateFact(text, "date", range));
  const dateTokens = new Set(dates.flatMap((date) => getTokens(text.tokens, date)));
  const facts: LocatedFact[] = [
    ...text.quotations.map((quotation) => ({ ...quotation, kind: "quote" as const })),
    ...dates,
    // The day in "On May 5 workers met" counts no workers.
    ...findQuantityFacts(text).filter((fact) =>
      getTokens(text.tokens, fact).every((token) => !dateTokens.has(token)),
    ),
    ...findNamePhrases(text).map((range) => locateFact(text, "name", range)),
  ];
  // Of two facts that start together, the longer comes first and covers the shorter.
  facts.sort((a, b) => a.startIndex - b.startIndex || b.endIndex - a.endIndex);
  return deduplicateBy(excludeCovered(text, facts), (fact) => fact.text.toLowerCase()).map(
    (fact) => ({ kind: fact.kind, text: fact.text }),
  );
}
