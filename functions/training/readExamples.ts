import { readdirSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";
import type { EmotionScores } from "../src/label/modelTypes";
import { modelLabelSchema, readRatedTexts, readTable } from "./readDataFiles";

/** The editorial sentences outnumber the headlines and resemble a feed less, so they count less. */
const EDITORIAL_WEIGHTS = { valence: 0.15, distress: 0 };
const GUN_VIOLENCE_WEIGHTS = { valence: 0.15, distress: 0.15 };
const MODEL_LABELLED_WEIGHTS = { valence: 1, distress: 1 };
/** Editorial sentences were rated on a scale whose ends are rarely used; this aligns the scales. */
const EDITORIAL_VALENCE_SCALE = 1.6;

const headlineSchema = modelLabelSchema.extend({ text: z.string().min(1) });

export interface Example {
  text: string;
  targets: EmotionScores;
  weights: EmotionScores;
}

function readPublicExamples(path: string, weights: EmotionScores, valenceScale = 1): Example[] {
  return readRatedTexts(path).map(({ text, valence, intensity }) => ({
    text,
    targets: {
      valence: Math.max(-1, Math.min(1, valence * valenceScale)),
      distress: intensity ?? 0,
    },
    weights,
  }));
}

/** Names its public files, so the validation sets beside them never enter training. */
export function readExamples(publicDirectory: string, modelLabelledDirectory: string): Example[] {
  const headlineDirectory = join(modelLabelledDirectory, "headlines");
  const headlines = readdirSync(headlineDirectory)
    .sort()
    .flatMap((fileName) => readTable(join(headlineDirectory, fileName), headlineSchema));
  return [
    ...headlines.map(({ text, ...targets }) => ({
      text,
      targets,
      weights: MODEL_LABELLED_WEIGHTS,
    })),
    ...readPublicExamples(
      join(publicDirectory, "vader_nyt.jsonl"),
      EDITORIAL_WEIGHTS,
      EDITORIAL_VALENCE_SCALE,
    ),
    ...readPublicExamples(join(publicDirectory, "nemo_gun_violence.jsonl"), GUN_VIOLENCE_WEIGHTS),
  ];
}
