import type { LabelModel, OutputWeights, TermScores } from "./modelTypes";
import { indexPhrases } from "./tokenize";

const INT8_MAX = 127;
const SCORE_NAMES = [
  "newsValence",
  "newsDistress",
  "opinionValence",
  "normValence",
  "lightTopic",
  "valenceWeight",
  "distressWeight",
] as const;

/** Two long strings instead of one key per term keep the JSON import cheap to parse and type. */
export interface ModelFile {
  /** Space-separated words and phrases. */
  terms: string;
  /** Base64 int8 values: for each term, one value per SCORE_NAMES entry. */
  scores: string;
  valence: OutputWeights;
  distress: OutputWeights;
}

export function encodeTermScores(
  scoresByTerm: Map<string, TermScores>,
): Pick<ModelFile, "terms" | "scores"> {
  const values = [...scoresByTerm.values()].flatMap((scores) =>
    SCORE_NAMES.map((name) => Math.round(Math.max(-1, Math.min(1, scores[name])) * INT8_MAX)),
  );
  return {
    terms: [...scoresByTerm.keys()].join(" "),
    scores: Buffer.from(Int8Array.from(values).buffer).toString("base64"),
  };
}

export function decodeModel(file: ModelFile): LabelModel {
  const terms = file.terms.split(" ");
  const values = new Int8Array(Buffer.from(file.scores, "base64"));
  const offsetByTerm = new Map(terms.map((term, index) => [term, index * SCORE_NAMES.length]));
  const readValue = (offset: number): number => (values[offset] ?? 0) / INT8_MAX;

  function getScores(term: string): TermScores | undefined {
    const offset = offsetByTerm.get(term);
    if (offset === undefined) return undefined;
    return {
      newsValence: readValue(offset),
      newsDistress: readValue(offset + 1),
      opinionValence: readValue(offset + 2),
      normValence: readValue(offset + 3),
      lightTopic: readValue(offset + 4),
      valenceWeight: readValue(offset + 5),
      distressWeight: readValue(offset + 6),
    };
  }

  return {
    vocabulary: { getScores, phrasesByFirstWord: indexPhrases(terms) },
    valence: file.valence,
    distress: file.distress,
  };
}
