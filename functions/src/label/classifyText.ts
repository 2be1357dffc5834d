import type { Tone } from "@softspoken/domain";
import model from "./weights/labelModel.json";

export interface Classification {
  valence: number;
  distress: number;
  intensity: number;
  tone: Tone;
}

const scores = model.scores.split(" ").map(Number);
const scoreByWord = new Map(model.words.split(" ").map((word, index) => [word, scores[index]]));

function selectTone(valence: number): Tone {
  if (valence <= -0.6) return "distressing";
  if (valence <= -0.2) return "serious";
  if (valence < 0.2) return "neutral";
  return valence < 0.6 ? "hopeful" : "uplifting";
}

export function classifyText(text: string): Classification {
  const words = text.toLowerCase().match(/\p{L}+/gu) ?? [];
  const total = words.reduce((sum, word) => sum + (scoreByWord.get(word) ?? 0), 0);
  const valence = Math.tanh(total / Math.sqrt(words.length + 1));
  const distress = Math.max(0, -valence);
  return { valence, distress, intensity: Math.round(distress * 10), tone: selectTone(valence) };
}
