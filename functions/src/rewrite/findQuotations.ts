export interface Quotation {
  startIndex: number;
  endIndex: number;
  spansParagraphs: boolean;
}

const OPENING_MARK = String.raw`(?:[“«]|(?<![^\s([:—])"(?=\S))`;
const CLOSING_MARK = String.raw`(?:[”»]|(?<=\S)")`;
const OPENING_SINGLE_MARK = String.raw`(?<![^\s([])['‘]`;
/** Adjacent punctuation tells a closing mark from an apostrophe, as in "the miners' union". */
const CLOSING_SINGLE_MARK = String.raw`(?:(?<=[.,!?])['’]|['’](?=[.,!?]))`;

const DOUBLE_QUOTED = `${OPENING_MARK}[^"“”«»]*${CLOSING_MARK}`;
const SINGLE_QUOTED = String.raw`${OPENING_SINGLE_MARK}(?:(?!${OPENING_SINGLE_MARK})[^\n])*?${CLOSING_SINGLE_MARK}`;
/** News style leaves a quotation open at the end of a paragraph and reopens it in the next. */
const CONTINUED = String.raw`${OPENING_MARK}[^"“”«»\n]*(?=\n${OPENING_MARK})`;

const QUOTATION = new RegExp([DOUBLE_QUOTED, CONTINUED, SINGLE_QUOTED].join("|"), "g");

/** `text` has exactly one "\n" between paragraphs. A mark without a partner is ignored. */
export function findQuotations(text: string): Quotation[] {
  return [...text.matchAll(QUOTATION)].map((match) => ({
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    spansParagraphs: match[0].includes("\n"),
  }));
}
