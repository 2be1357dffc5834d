/** The values stored for each word or phrase. All are between -1 and 1. */
export interface TermScores {
  /** From the model-labelled news lexicon. */
  newsValence: number;
  newsDistress: number;
  /** From VADER and AFINN. */
  opinionValence: number;
  /** From the Glasgow Norms. */
  normValence: number;
  /** Similarity to sport, entertainment and business, where violent words are often figurative. */
  lightTopic: number;
  /** The term's own regression coefficients, divided by the output's `termWeightScale`. */
  valenceWeight: number;
  distressWeight: number;
}

export interface Vocabulary {
  getScores: (term: string) => TermScores | undefined;
  phrasesByFirstWord: Map<string, string[][]>;
}

export interface OutputWeights {
  /** One coefficient for each element of the extractFeatures result. */
  featureWeights: number[];
  termWeightScale: number;
}

export interface LabelModel {
  vocabulary: Vocabulary;
  valence: OutputWeights;
  distress: OutputWeights;
}

export interface EmotionScores {
  /** From -1 (bad news) to 1 (good news). */
  valence: number;
  /** From 0 to 1: the strongest of the fear, sadness, anger and disgust that the text evokes. */
  distress: number;
}
