import {
  collapseWhitespace,
  countWords,
  splitParagraphs,
  splitSentences,
} from "@softspoken/domain";
import { findQuotations, type Quotation } from "./findQuotations";

export interface SourcePassage {
  original: string;
  startsParagraph: boolean;
  /** True for quoted text that is delivered as written, without a model call. */
  isVerbatim: boolean;
}

interface Segment {
  text: string;
  startIndex: number;
  startsParagraph: boolean;
}

/** Small enough that three attempts and their reviews take under half of the deadline. */
const MAX_PASSAGE_WORD_COUNT = 120;
/** Only a long quotation makes a passage exceed this, and copying it could miss the deadline. */
const MAX_REWRITABLE_WORD_COUNT = 300;

/** Splits `text` into paragraphs, and a long paragraph further, outside its quotations. */
export function splitPassages(text: string): SourcePassage[] {
  const paragraphs = splitParagraphs(text).map(collapseWhitespace);
  const quotations = findQuotations(paragraphs.join("\n"));
  const passages: Segment[] = [];
  for (const segment of splitSegments(paragraphs)) {
    const previous = passages.at(-1);
    if (previous && shouldJoin(previous, segment, quotations)) previous.text += ` ${segment.text}`;
    else passages.push(segment);
  }
  return passages.map((passage) => ({
    original: passage.text,
    startsParagraph: passage.startsParagraph,
    isVerbatim: isVerbatim(passage, quotations),
  }));
}

/** Returns the sentences, except that a sentence longer than a passage is split into words. */
function splitSegments(paragraphs: string[]): Segment[] {
  let nextIndex = 0;
  return paragraphs.flatMap((paragraph) =>
    splitSentences(paragraph)
      .flatMap((sentence) =>
        countWords(sentence) > MAX_PASSAGE_WORD_COUNT ? sentence.split(" ") : [sentence],
      )
      .map((text, segmentIndex) => {
        const startIndex = nextIndex;
        nextIndex += text.length + 1;
        return { text, startIndex, startsParagraph: segmentIndex === 0 };
      }),
  );
}

function shouldJoin(passage: Segment, next: Segment, quotations: Quotation[]): boolean {
  if (next.startsParagraph) return false;
  const isInsideQuotation = quotations.some(
    ({ startIndex, endIndex }) => startIndex < next.startIndex && next.startIndex < endIndex,
  );
  return (
    isInsideQuotation || countWords(passage.text) + countWords(next.text) <= MAX_PASSAGE_WORD_COUNT
  );
}

/** The fact check sees one passage at a time, so it cannot protect part of a longer quotation. */
function isVerbatim({ text, startIndex }: Segment, quotations: Quotation[]): boolean {
  const endIndex = startIndex + text.length;
  return (
    countWords(text) > MAX_REWRITABLE_WORD_COUNT ||
    quotations.some((quotation) =>
      quotation.spansParagraphs
        ? quotation.startIndex < endIndex && startIndex < quotation.endIndex
        : quotation.startIndex === startIndex && quotation.endIndex === endIndex,
    )
  );
}
