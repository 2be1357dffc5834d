import {
  AMBIGUOUS_MONTHS,
  MONTHS,
  MONTH_PREFIXES,
  RELATIVE_DATES,
  WEEKDAYS,
} from "../vocabulary/dates";
import { findPhrases, indexPhrases, type PhraseMatch } from "./phrases";
import { isCapitalized, type Token } from "./tokenize";

/** A weekday, month or relative date. Days, years and times are quantities. */
export type DateMention = PhraseMatch<string>;

const DATE_INDEX = indexPhrases(Object.entries({ ...WEEKDAYS, ...MONTHS, ...RELATIVE_DATES }));

function isDate(tokens: readonly Token[], { startIndex }: DateMention): boolean {
  const token = tokens[startIndex];
  if (!token || !AMBIGUOUS_MONTHS.has(token.key)) return true;
  const previous = tokens[startIndex - 1];
  const hasDateContext =
    previous?.type === "number" ||
    tokens[startIndex + 1]?.type === "number" ||
    MONTH_PREFIXES.has(previous?.key ?? "");
  return isCapitalized(token) && hasDateContext;
}

export function extractDates(tokens: readonly Token[]): DateMention[] {
  return findPhrases(tokens, DATE_INDEX).filter((match) => isDate(tokens, match));
}
