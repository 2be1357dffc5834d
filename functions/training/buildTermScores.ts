import { join } from "node:path";
import { z } from "zod";
import type { TermScores } from "../src/label/modelTypes";
import { inflectTerm } from "./inflectTerm";
import { type Lexicon, predictRatings } from "./predictRatings";
import { modelLabelSchema, readLines, readTable } from "./readDataFiles";
import type { Embeddings } from "./readEmbeddings";

/** The share of a rated word's score that is its rating; the rest is the regression's prediction. */
const NEWS_RATING_WEIGHT = 0.8;
const OTHER_RATING_WEIGHT = 0.5;
/** The number of frequent words that serve as counterexamples to the light-topic terms. */
const TOPIC_COUNTEREXAMPLE_COUNT = 2000;

const publicRowSchema = z.object({ word: z.string(), valence: z.coerce.number() });
const newsRowSchema = modelLabelSchema.extend({ terms: z.string() });

/** Reads a lexicon rated from `min` to `max`, rescaled to between -1 and 1. */
function readPublicLexicon(path: string, min: number, max: number): Lexicon {
  return new Map(
    readTable(path, publicRowSchema)
      .filter(({ word }) => /^[a-z]{2,}$/.test(word))
      .map(({ word, valence }) => [word, (2 * (valence - min)) / (max - min) - 1]),
  );
}

function readNewsLexicon(
  path: string,
  column: "valence" | "distress",
  embeddings: Embeddings,
): Lexicon {
  const listedEntries = readTable(path, newsRowSchema).flatMap((row) =>
    row.terms.split(" ").map((term) => [term, row[column]] as const),
  );
  const inflectedEntries = listedEntries.flatMap(([term, score]) =>
    inflectTerm(term, (word) => embeddings.has(word)).map((form) => [form, score] as const),
  );
  // A listed form overrides a derived one: "fired" is not scored as "fire".
  return new Map([...inflectedEntries, ...listedEntries]);
}

function readTopicLexicon(path: string, embeddings: Embeddings): Lexicon {
  const counterexamples = [...embeddings.keys()].slice(0, TOPIC_COUNTEREXAMPLE_COUNT);
  const topicTerms = readLines(path).flatMap((line) => line.split(" "));
  return new Map([
    ...counterexamples.map((word) => [word, 0] as const),
    ...topicTerms.map((word) => [word, 1] as const),
  ]);
}

/** Returns the lexicon scores of every term. The regression coefficients are still zero. */
export function buildTermScores(
  embeddings: Embeddings,
  publicDirectory: string,
  modelLabelledDirectory: string,
): Map<string, TermScores> {
  const newsPath = join(modelLabelledDirectory, "newsLexicon.tsv");
  const newsValence = readNewsLexicon(newsPath, "valence", embeddings);
  const newsDistress = readNewsLexicon(newsPath, "distress", embeddings);
  const opinion = new Map([
    ...readPublicLexicon(join(publicDirectory, "lexicons/afinn165.tsv"), -5, 5),
    ...readPublicLexicon(join(publicDirectory, "lexicons/vader.tsv"), -4, 4),
  ]);
  const norms = readPublicLexicon(join(publicDirectory, "lexicons/glasgow.tsv"), 1, 9);
  const topic = readTopicLexicon(join(modelLabelledDirectory, "lightTopicTerms.txt"), embeddings);
  const predictions = predictRatings(
    [newsValence, newsDistress, opinion, norms, topic],
    embeddings,
  );

  function computeScore(term: string, lexicon: Lexicon, ratingWeight: number): number | undefined {
    const rating = lexicon.get(term);
    const prediction = predictions.get(lexicon)?.get(term);
    if (rating === undefined || prediction === undefined) return rating ?? prediction;
    return ratingWeight * rating + (1 - ratingWeight) * prediction;
  }

  function computeTermScores(term: string): TermScores {
    const valence = computeScore(term, newsValence, NEWS_RATING_WEIGHT) ?? 0;
    return {
      newsValence: valence,
      newsDistress: computeScore(term, newsDistress, NEWS_RATING_WEIGHT) ?? 0,
      // Phrases and words newer than GloVe have a news rating only.
      opinionValence: computeScore(term, opinion, OTHER_RATING_WEIGHT) ?? valence,
      normValence: computeScore(term, norms, OTHER_RATING_WEIGHT) ?? valence,
      lightTopic: computeScore(term, topic, OTHER_RATING_WEIGHT) ?? 0,
      valenceWeight: 0,
      distressWeight: 0,
    };
  }

  const terms = new Set([...embeddings.keys(), ...newsValence.keys()]);
  return new Map([...terms].map((term) => [term, computeTermScores(term)]));
}
