import { applyDeathBounds } from "./applyDeathBounds";
import { computeLengthScale, extractFeatures, selectScope } from "./extractFeatures";
import type { EmotionScores, LabelModel, OutputWeights } from "./modelTypes";
import { resolveScopes } from "./resolveScopes";

/** The functions that map each output's linear score to its range. */
export const ACTIVATIONS = {
  valence: Math.tanh,
  distress: (score: number): number => (1 + Math.tanh(score)) / 2,
};

/** Returns undefined when `model` knows no word of `sentence`. */
export function scoreSentence(sentence: string, model: LabelModel): EmotionScores | undefined {
  const terms = resolveScopes(sentence, model.vocabulary);
  if (terms.length === 0) return undefined;
  const features = extractFeatures(terms);
  const plainTerms = selectScope(terms, "plain");

  function computeScore(
    { featureWeights, termWeightScale }: OutputWeights,
    weightName: "valenceWeight" | "distressWeight",
  ): number {
    const termSum = plainTerms.reduce((sum, { scores }) => sum + scores[weightName], 0);
    return features.reduce(
      (sum, feature, index) => sum + feature * (featureWeights[index] ?? 0),
      termSum * termWeightScale * computeLengthScale(terms.length),
    );
  }

  return applyDeathBounds(terms, {
    valence: ACTIVATIONS.valence(computeScore(model.valence, "valenceWeight")),
    distress: ACTIVATIONS.distress(computeScore(model.distress, "distressWeight")),
  });
}
