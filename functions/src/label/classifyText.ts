import type { Tone } from "@softspoken/domain";
import { computeIntensity, selectTone } from "./calibration";
import { decodeModel } from "./modelFile";
import type { EmotionScores } from "./modelTypes";
import { scoreSentence } from "./scoreSentence";
import modelFile from "./weights/labelModel.json";

/**
 * News puts its main event first, and the model is trained on headlines and leads. Only the
 * opening sentences count, so the length of the rest neither saturates nor dilutes the result.
 */
const SENTENCE_WEIGHTS = [4, 2, 1];
const MAX_SCANNED_LENGTH = 700;
/** A line, split at sentence ends. The minimum length avoids most splits at "Mr." or "U.S.". */
const SENTENCE_PATTERN = /\S.{79,}?[.!?](?=\s)|\S.*/g;
/** The share of a later sentence's extra distress that is added to the first sentence's. */
const LATER_DISTRESS_SHARE = 0.75;

export interface Classification extends EmotionScores {
  /** An integer from 0 to 10. */
  intensity: number;
  tone: Tone;
}

const model = decodeModel(modelFile);

/** A distressing lead raises the distress of a mild headline, and a mild lead never lowers it. */
function combineScores(sentenceScores: EmotionScores[]): EmotionScores {
  const [first] = sentenceScores;
  if (!first) return { valence: 0, distress: 0 };

  let weightedValence = 0;
  let totalWeight = 0;
  sentenceScores.forEach(({ valence }, index) => {
    const weight = SENTENCE_WEIGHTS[index] ?? 0;
    weightedValence += weight * valence;
    totalWeight += weight;
  });
  const maxDistress = Math.max(...sentenceScores.map(({ distress }) => distress));
  return {
    valence: weightedValence / totalWeight,
    distress: first.distress + LATER_DISTRESS_SHARE * (maxDistress - first.distress),
  };
}

/** Estimates how English news text feels to a reader. Text with no known word is neutral. */
export function classifyText(text: string): Classification {
  const sentences = text.trimStart().slice(0, MAX_SCANNED_LENGTH).match(SENTENCE_PATTERN) ?? [];
  const scores = combineScores(
    sentences
      .slice(0, SENTENCE_WEIGHTS.length)
      .flatMap((sentence) => scoreSentence(sentence, model) ?? []),
  );
  return { ...scores, intensity: computeIntensity(scores), tone: selectTone(scores) };
}
