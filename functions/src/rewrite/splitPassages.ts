import { countWords, splitParagraphs, splitSentences, type Passage } from "@softspoken/domain";

export type SourcePassage = Pick<Passage, "original" | "startsParagraph">;

/** Small enough that three attempts and their reviews take under half of the deadline. */
const MAX_PASSAGE_WORD_COUNT = 120;

export function splitPassages(text: string): SourcePassage[] {
  return splitParagraphs(text).flatMap((paragraph) =>
    splitLongParagraph(paragraph).map((original, index) => ({
      original,
      startsParagraph: index === 0,
    })),
  );
}

function splitLongParagraph(paragraph: string): string[] {
  if (countWords(paragraph) <= MAX_PASSAGE_WORD_COUNT) return [paragraph];
  const parts: string[] = [];
  let current = "";
  for (const sentence of splitSentences(paragraph)) {
    if (current && countWords(current) + countWords(sentence) > MAX_PASSAGE_WORD_COUNT) {
      parts.push(current);
      current = "";
    }
    current = `${current} ${sentence}`.trim();
  }
  return [...parts, current];
}
