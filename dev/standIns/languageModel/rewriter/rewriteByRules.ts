import { transformOutsideQuotations } from "./maskQuotations";
import { applyPhraseRules, compilePhraseRules } from "./phraseRules";
import { selectMoodPreset } from "./selectMoodPreset";
import sensationalWords from "./vocabulary/sensationalWords.json";

export function rewriteByRules(text: string, mood: string, kind: "headline" | "passage"): string {
  const rules = compilePhraseRules(sensationalWords, selectMoodPreset(mood));
  return text.replace(/.+/g, (line) =>
    transformOutsideQuotations(line, (maskedLine) =>
      applyPhraseRules(maskedLine, rules).replace(/!+/g, kind === "headline" ? "" : "."),
    ),
  );
}
