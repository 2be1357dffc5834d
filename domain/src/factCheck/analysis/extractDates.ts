import {
  AMBIGUOUS_MONTHS,
  MONTHS,
  MONTH_PREFIXES,
  RELATIVE_DATES,
  RELATIVE_DATE_PARAPHRASES,
  WEEKDAYS,
} from "../vocabulary/dates";
import { findPhrases, indexPhrases, type PhraseMatch } from "./phrases";
import { type TokenizedText, type Token } from "./tokenize";

/** A weekday, month or relative date. Days, years and times are quantities. */
export interface DateMention extends PhraseMatch<string> {
  /** True for a paraphrase such as "the year before", which a rewrite need not keep. */
  isOptional: boolean;
}

const DATE_INDEX = indexPhrases([...Object.entries({ ...WEEKDAYS, ...MONTHS }), ...RELATIVE_DATES]);
const PARAPHRASE_INDEX = indexPhrases(RELATIVE_DATE_PARAPHRASES);

function isDate(tokens: readonly Token[], { startIndex }: PhraseMatch<string>): boolean {
  const token = tokens[startIndex];
  if (!token || !AMBIGUOUS_MONTHS.has(token.key)) return true;
  const previous = tokens[startIndex - 1];
  const hasDateContext =
    previous?.type === "number" ||
    tokens[startIndex + 1]?.type === "number" ||
    MONTH_PREFIXES.has(previous?.key ?? "");
  return token.isCapitalized && hasDateContext;
}

export function extractDates(text: TokenizedText): DateMention[] {
  const { tokens } = text;
  const dates = findPhrases(text, DATE_INDEX).filter((match) => isDate(tokens, match));
  return [
    ...dates.map((match) => ({ ...match, isOptional: false })),
    ...findPhrases(text, PARAPHRASE_INDEX).map((match) => ({ ...match, isOptional: true })),
  ];
}
