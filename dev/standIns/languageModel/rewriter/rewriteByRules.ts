import { splitSentences, type MoodPreset } from "@softspoken/domain";
import { capitalizeText, isSentenceStart } from "./grammar";
import { transformOutsideQuotations } from "./maskQuotations";
import { applyPhraseRules, compilePhraseRules, type PhraseRule } from "./phraseRules";
import { selectMoodPreset } from "./selectMoodPreset";
import { restructureSentence } from "./sentenceRules";
import headlinePhrases from "./vocabulary/headlinePhrases.json";
import plainVerbs from "./vocabulary/plainVerbs.json";
import plainWords from "./vocabulary/plainWords.json";
import sensationalAdjectives from "./vocabulary/sensationalAdjectives.json";
import sensationalNouns from "./vocabulary/sensationalNouns.json";
import sensationalPhrases from "./vocabulary/sensationalPhrases.json";
import sensationalVerbs from "./vocabulary/sensationalVerbs.json";
import { createPattern } from "./vocabularyLookup";

type TextKind = "headline" | "passage";

const HARM = createPattern("{harm}");
const EMPHASIS_WORD = createPattern("{emphasis}");
const ALERT_LABEL = /^(?:breaking(?: news)?|urgent|just in|exclusive|revealed|shock|alert): +(.)/i;

const rulesCache = new Map<string, PhraseRule[]>();

function getPhraseRules(preset: MoodPreset, kind: TextKind): PhraseRule[] {
  const cacheKey = `${preset}:${kind}`;
  // Phrases precede single words, so that an idiom is replaced whole.
  const vocabulary = {
    ...sensationalPhrases,
    ...sensationalVerbs,
    ...sensationalAdjectives,
    ...sensationalNouns,
    ...plainVerbs,
    ...plainWords,
    ...(kind === "headline" ? headlinePhrases : {}),
  };
  const rules = rulesCache.get(cacheKey) ?? compilePhraseRules(vocabulary, preset);
  rulesCache.set(cacheKey, rules);
  return rules;
}

/** Removes alert labels, capitals used for emphasis, and exclamation marks outside names. */
function removeEmphasis(line: string): string {
  return line
    .replace(ALERT_LABEL, (_label, firstLetter: string) => firstLetter.toUpperCase())
    .replace(/(?<![A-Z]{2} )\b[A-Z]{3,}\b(?! [A-Z]{2})/g, (word, index: number, text: string) => {
      if (!EMPHASIS_WORD.test(word)) return word;
      const lowercaseWord = word.toLowerCase();
      return isSentenceStart(text.slice(0, index)) ? capitalizeText(lowercaseWord) : lowercaseWord;
    })
    .replace(/\?!+/g, "?")
    .replace(/!+$|(?<=\b[a-z]+)!+(?= )/g, ".");
}

function rewriteLine(line: string, preset: MoodPreset, kind: TextKind): string {
  const reworded = applyPhraseRules(removeEmphasis(line), getPhraseRules(preset, kind));
  if (kind === "headline") return line.endsWith("!") ? reworded.slice(0, -1) : reworded;
  return splitSentences(reworded)
    .map((sentence) => restructureSentence(sentence, preset))
    .join(" ");
}

/** Rewords `text` for `mood`, which is a preset name or the reader's own words. */
export function rewriteByRules(text: string, mood: string, kind: TextKind): string {
  const moodPreset = selectMoodPreset(mood);
  // A light tone would trivialise harm to people.
  const preset = moodPreset === "upbeat" && HARM.test(text) ? "neutral" : moodPreset;
  return text.replace(/.+/g, (line) =>
    transformOutsideQuotations(line, (maskedLine) => rewriteLine(maskedLine, preset, kind)),
  );
}
