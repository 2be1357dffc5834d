import { readFileSync } from "node:fs";
import { z } from "zod";
import { addScaled, computeDotProduct } from "./vectorMath";

export const EMBEDDING_SIZE = 100;

export type Embeddings = Map<string, Float32Array>;

const embeddingFileSchema = z.object({
  dimensions: z.literal(EMBEDDING_SIZE),
  /** Ordered from the most frequent word to the least. */
  words: z.array(z.string()),
  // Validating 34 million numbers one by one would take longer than training.
  vectors: z.record(z.string(), z.custom<number[]>(Array.isArray)),
});

/** Reads the `wordCount` most frequent alphabetic GloVe words as centred unit vectors. */
export function readEmbeddings(path: string, wordCount: number): Embeddings {
  const file = embeddingFileSchema.parse(JSON.parse(readFileSync(path, "utf8")));
  const words = file.words.filter((word) => /^[a-z]{2,}$/.test(word)).slice(0, wordCount);
  const embeddings: Embeddings = new Map(
    words.map((word) => [
      word,
      new Float32Array(file.vectors[word]?.slice(0, EMBEDDING_SIZE) ?? []),
    ]),
  );

  const mean = new Float32Array(EMBEDDING_SIZE);
  for (const vector of embeddings.values()) addScaled(mean, vector, 1 / embeddings.size);
  for (const vector of embeddings.values()) {
    addScaled(vector, mean, -1);
    const norm = Math.sqrt(computeDotProduct(vector, vector));
    vector.set(vector.map((value) => value / norm));
  }
  return embeddings;
}
