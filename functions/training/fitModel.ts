import { computeLengthScale, extractFeatures, selectScope } from "../src/label/extractFeatures";
import { encodeTermScores, type ModelFile } from "../src/label/modelFile";
import type { EmotionScores, OutputWeights, TermScores } from "../src/label/modelTypes";
import { resolveScopes } from "../src/label/resolveScopes";
import { ACTIVATIONS } from "../src/label/scoreSentence";
import { indexPhrases } from "../src/label/tokenize";
import { fitRegression, type RegressionRow } from "./fitRegression";
import { EMBEDDING_SIZE, type Embeddings } from "./readEmbeddings";
import type { Example } from "./readExamples";
import { addScaled, computeDotProduct } from "./vectorMath";

const PENALTIES = {
  valence: { embedding: 5, feature: 0.3, term: 0.7 },
  distress: { embedding: 1, feature: 0.03, term: 0.1 },
};

// The coefficients are ordered: embedding dimensions, features, terms.
const FEATURE_OFFSET = EMBEDDING_SIZE;
const TERM_OFFSET = FEATURE_OFFSET + extractFeatures([]).length;

interface FittedOutput extends OutputWeights {
  /** For each term, between -1 and 1. */
  termWeights: number[];
}

function createRows(
  examples: Example[],
  output: keyof EmotionScores,
  scoresByTerm: Map<string, TermScores>,
  embeddings: Embeddings,
): RegressionRow[] {
  const allTerms = [...scoresByTerm.keys()];
  const indexByTerm = new Map(allTerms.map((term, index) => [term, TERM_OFFSET + index]));
  const vocabulary = {
    getScores: (term: string) => scoresByTerm.get(term),
    phrasesByFirstWord: indexPhrases(allTerms),
  };
  return examples.map(({ text, targets, weights }) => {
    const terms = resolveScopes(text, vocabulary);
    const tokens = selectScope(terms, "plain").map(({ token }) => token);
    const lengthScale = computeLengthScale(terms.length);
    const denseInputs = new Float32Array(TERM_OFFSET);
    denseInputs.set(extractFeatures(terms), FEATURE_OFFSET);
    for (const token of tokens) {
      const vector = embeddings.get(token);
      if (vector) addScaled(denseInputs, vector, lengthScale);
    }
    return {
      denseInputs,
      sparseIndexes: tokens.flatMap((token) => indexByTerm.get(token) ?? []),
      sparseInput: lengthScale,
      target: targets[output],
      weight: weights[output],
    };
  });
}

function roundWeight(value: number): number {
  return Number(value.toFixed(4));
}

function fitOutput(
  examples: Example[],
  output: keyof EmotionScores,
  scoresByTerm: Map<string, TermScores>,
  embeddings: Embeddings,
): FittedOutput {
  const penalties = new Float32Array(TERM_OFFSET + scoresByTerm.size)
    .fill(PENALTIES[output].embedding)
    .fill(PENALTIES[output].feature, FEATURE_OFFSET)
    .fill(PENALTIES[output].term, TERM_OFFSET);
  const weightedExamples = examples.filter(({ weights }) => weights[output] > 0);
  const rows = createRows(weightedExamples, output, scoresByTerm, embeddings);
  const coefficients = fitRegression(rows, penalties, ACTIVATIONS[output]);

  // The score is linear in the embedding, so each vector collapses to one weight and is not shipped.
  const termWeights = [...scoresByTerm.keys()].map((term, index) => {
    const vector = embeddings.get(term);
    const embeddingWeight = vector ? computeDotProduct(vector, coefficients) : 0;
    return embeddingWeight + (coefficients[TERM_OFFSET + index] ?? 0);
  });
  const maxWeight = termWeights.reduce((max, weight) => Math.max(max, Math.abs(weight)), 0);
  return {
    featureWeights: [...coefficients.subarray(FEATURE_OFFSET, TERM_OFFSET)].map(roundWeight),
    termWeightScale: roundWeight(maxWeight),
    termWeights: termWeights.map((weight) => weight / maxWeight),
  };
}

export function fitModel(
  examples: Example[],
  scoresByTerm: Map<string, TermScores>,
  embeddings: Embeddings,
): ModelFile {
  const { termWeights: valenceWeights, ...valence } = fitOutput(
    examples,
    "valence",
    scoresByTerm,
    embeddings,
  );
  const { termWeights: distressWeights, ...distress } = fitOutput(
    examples,
    "distress",
    scoresByTerm,
    embeddings,
  );
  const fittedScores = [...scoresByTerm].map(([term, scores], index): [string, TermScores] => [
    term,
    {
      ...scores,
      valenceWeight: valenceWeights[index] ?? 0,
      distressWeight: distressWeights[index] ?? 0,
    },
  ]);
  return { valence, distress, ...encodeTermScores(new Map(fittedScores)) };
}
