import type { MoodPreset } from "@softspoken/domain";
import wordClassData from "./vocabulary/wordClasses.json";

type Register = "gentle" | "brief" | "lively";

/** Maps a key to one replacement, or to replacements by mood, register or "all". */
export type Vocabulary = Record<
  string,
  string | Partial<Record<MoodPreset | Register | "all", string>>
>;

const REGISTERS: Record<MoodPreset, Register | "all"> = {
  anxious: "gentle",
  low: "gentle",
  tired: "brief",
  neutral: "all",
  curious: "lively",
  upbeat: "lively",
  focused: "brief",
};

/** Alternations of words, and zero-width contexts such as {beforeNoun}. */
const WORD_CLASSES: Record<string, string | undefined> = wordClassData;

/** Returns each key with its most specific replacement for `preset`, omitting keys without one. */
export function selectReplacements(vocabulary: Vocabulary, preset: MoodPreset): [string, string][] {
  return Object.entries(vocabulary).flatMap(([key, entry]) => {
    const replacement =
      typeof entry === "string" ? entry : (entry[preset] ?? entry[REGISTERS[preset]] ?? entry.all);
    return replacement === undefined ? [] : [[key, replacement]];
  });
}

/** Replaces each `{name}` in the regular expression `source` with that word class. */
export function expandWordClasses(source: string): string {
  return source.replace(/\{([a-zA-Z]+)\}/g, (_token, name: string) => {
    const words = WORD_CLASSES[name];
    if (words === undefined) throw new Error(`Unknown word class "${name}" in "${source}"`);
    return `(?:\\b(?:${expandWordClasses(words)})\\b)`;
  });
}

export function createPattern(source: string, flags = "i"): RegExp {
  return new RegExp(expandWordClasses(source), flags);
}
