import type { Token, TokenRange } from "./tokenize";

export interface Quotation extends TokenRange {
  /** The quoted words as written, without the quotation marks. */
  text: string;
}

type Offsets = [startOffset: number, endOffset: number];

const MARK = /['‘’]{2}|["“”«»'‘’\n]/g;
/** Wire copy also writes a double mark as two single ones. */
const DOUBLE_MARK = /^(?:["“”«»\n]|..)$/;
const WORD_CHARACTER = /[\p{L}\p{N}]/u;
const BEFORE_OPENING_MARK = /^[\s([—–:-]?$/;

/**
 * Finds the outermost quotations. An open double quotation ends with its paragraph, as in speech
 * that continues in the next one. An open single mark is an apostrophe, as in "the '90s".
 */
function findQuotedOffsets(source: string): Offsets[] {
  const spans: Offsets[] = [];
  let doubleStart: number | undefined;
  let singleStart: number | undefined;
  for (const { 0: mark, index } of `${source}\n`.matchAll(MARK)) {
    const [before, after] = [source[index - 1] ?? "", source[index + mark.length] ?? ""];
    const canOpen = BEFORE_OPENING_MARK.test(before) && /\S/.test(after);
    if (DOUBLE_MARK.test(mark)) {
      if (doubleStart !== undefined) {
        spans.push([doubleStart, index]);
        doubleStart = undefined;
      } else if (/[“«]/.test(mark) || (canOpen && /^["'‘]/.test(mark))) {
        doubleStart = index + mark.length;
      }
      singleStart = undefined;
    } else if (doubleStart === undefined) {
      if (canOpen && mark !== "’" && !/^\d\ds/.test(source.slice(index + 1, index + 4))) {
        singleStart = index + 1;
      } else if (singleStart !== undefined && !WORD_CHARACTER.test(after)) {
        spans.push([singleStart, index]);
        singleStart = undefined;
      }
    }
  }
  return spans;
}

export function extractQuotations(source: string, tokens: readonly Token[]): Quotation[] {
  let index = 0;
  function advanceTo(offset: number): number {
    while ((tokens[index]?.startOffset ?? Infinity) < offset) index++;
    return index;
  }
  return findQuotedOffsets(source)
    .map(([startOffset, endOffset]) => ({
      text: source.slice(startOffset, endOffset).trim().replace(/[,.]$/, ""),
      startIndex: advanceTo(startOffset),
      endIndex: advanceTo(endOffset),
    }))
    .filter(({ startIndex, endIndex }) => endIndex > startIndex);
}
