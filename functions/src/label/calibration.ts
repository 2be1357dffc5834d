import type { Tone } from "@softspoken/domain";
import type { EmotionScores } from "./modelTypes";

/** Regression shrinks toward the mean, so the 0 to 10 scale spans only this range of distress. */
const MIN_DISTRESS = 0.05;
const MAX_DISTRESS = 0.85;

const MIN_DISTRESSING_INTENSITY = 7;
const MIN_SERIOUS_INTENSITY = 4;
const MAX_SERIOUS_VALENCE = -0.18;
/** A false "hopeful" harms an anxious reader more than a false "neutral", so both must hold. */
const HOPEFUL_LIMITS = { minValence: 0.22, maxDistress: 0.26 };
const UPLIFTING_LIMITS = { minValence: 0.4, maxDistress: 0.15 };

export function computeIntensity({ distress }: EmotionScores): number {
  const fraction = (distress - MIN_DISTRESS) / (MAX_DISTRESS - MIN_DISTRESS);
  return Math.round(10 * Math.max(0, Math.min(1, fraction)));
}

export function selectTone(scores: EmotionScores): Tone {
  const intensity = computeIntensity(scores);
  const isWithin = ({ minValence, maxDistress }: typeof HOPEFUL_LIMITS): boolean =>
    scores.valence >= minValence && scores.distress <= maxDistress;

  if (intensity >= MIN_DISTRESSING_INTENSITY) return "distressing";
  if (intensity >= MIN_SERIOUS_INTENSITY || scores.valence <= MAX_SERIOUS_VALENCE) return "serious";
  if (isWithin(UPLIFTING_LIMITS)) return "uplifting";
  return isWithin(HOPEFUL_LIMITS) ? "hopeful" : "neutral";
}
