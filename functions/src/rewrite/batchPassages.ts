import { countWords } from "@softspoken/domain";
import type { SourcePassage } from "./splitPassages";

const MAX_BATCH_COUNT = 48;

export function countPassageWords(passages: readonly SourcePassage[]): number {
  return passages.reduce((total, passage) => total + countWords(passage.original), 0);
}

/**
 * Groups passages that share one model call. Every call has a fixed latency, so
 * hundreds of one-line paragraphs sent singly would miss the deadline.
 */
export function batchPassages(passages: readonly SourcePassage[]): SourcePassage[][] {
  if (passages.length <= MAX_BATCH_COUNT) return passages.map((passage) => [passage]);
  const minBatchWordCount = countPassageWords(passages) / MAX_BATCH_COUNT;
  const batches: SourcePassage[][] = [];
  for (const passage of passages) {
    const lastBatch = batches.at(-1);
    if (lastBatch && countPassageWords(lastBatch) < minBatchWordCount) lastBatch.push(passage);
    else batches.push([passage]);
  }
  return batches;
}
