import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { isYear, type Quantity } from "../analysis/extractQuantities";
import type { TokenRange } from "../analysis/tokenize";
import { MONTHS } from "../vocabulary/dates";

const DAY = /^\d\d?(?:st|nd|rd|th)?$/;
const DATE_PART_SEPARATOR = /^[.,]? $/;

/** Returns each date with the day and year beside its month: "15 November", "Nov. 15, 2019". */
export function findDatePhrases(text: AnalyzedText): TokenRange[] {
  const { tokens, quantities } = text;
  const byStartIndex = new Map(quantities.map((quantity) => [quantity.startIndex, quantity]));
  const byEndIndex = new Map(quantities.map((quantity) => [quantity.endIndex, quantity]));

  function isDay(quantity: Quantity | undefined): quantity is Quantity {
    return quantity !== undefined && DAY.test(getSourceText(text, quantity));
  }
  function getFollowingNumber(index: number): Quantity | undefined {
    const continuesSentence = tokens[index]?.sentenceIndex === tokens[index - 1]?.sentenceIndex;
    const isAdjacent = continuesSentence && DATE_PART_SEPARATOR.test(tokens[index]?.gap ?? "");
    return isAdjacent ? byStartIndex.get(index) : undefined;
  }

  return text.dates
    .filter((date) => !date.isOptional)
    .map(({ label, startIndex, endIndex }) => {
      if (!(label in MONTHS)) return { startIndex, endIndex };
      const before = tokens[startIndex]?.gap === " " ? byEndIndex.get(startIndex) : undefined;
      const after = tokens[endIndex]?.gap === ", " ? undefined : getFollowingNumber(endIndex);
      const dayEndIndex = !isDay(before) && isDay(after) ? after.endIndex : endIndex;
      const year = getFollowingNumber(dayEndIndex);
      return {
        startIndex: isDay(before) ? before.startIndex : startIndex,
        endIndex: year && isYear(year, tokens) ? year.endIndex : dayEndIndex,
      };
    });
}
