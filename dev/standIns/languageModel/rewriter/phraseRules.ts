import type { MoodPreset } from "@softspoken/domain";
import {
  capitalizeText,
  inflectVerb,
  isSentenceStart,
  joinWithArticleAgreement,
  VERB_FORMS,
  type VerbForm,
} from "./grammar";
import wordClassData from "./vocabulary/wordClasses.json";

type Register = "gentle" | "brief" | "lively";

/**
 * Maps a pattern to its replacement, or to replacements by mood, register or "all", of which the
 * most specific applies. A pattern is a regular expression in which `{name}` is a word class and
 * `~verb` is any form of a verb. `~verb` in the replacement takes the matched form.
 */
export type Vocabulary = Record<
  string,
  string | Partial<Record<MoodPreset | Register | "all", string>>
>;

export interface PhraseRule {
  pattern: RegExp;
  replacement: string;
  /** The base forms of the pattern's `~verb` tokens. */
  verbs: string[];
}

const REGISTERS: Record<MoodPreset, Register | "all"> = {
  anxious: "gentle",
  low: "gentle",
  tired: "brief",
  neutral: "all",
  curious: "lively",
  upbeat: "lively",
  focused: "brief",
};
const WORD_CLASSES: Record<string, string | undefined> = wordClassData;
const VERB_TOKEN = /~([a-z]+)/g;
const AUXILIARY_AT_END =
  /\b(?:ha(?:s|ve|d|ving)|is|are|was|were|be|been|being) (?:\w+ly |now |also |since |already |not )?$/;

export function expandWordClasses(source: string): string {
  return source.replace(/\{([a-zA-Z]+)\}/g, (_token, name: string) => {
    const words = WORD_CLASSES[name];
    if (words === undefined) throw new Error(`Unknown word class "${name}" in "${source}"`);
    return `(?:\\b(?:${words})\\b)`;
  });
}

function compilePattern(source: string): RegExp {
  const expandedSource = expandWordClasses(source).replace(
    VERB_TOKEN,
    (_token, verb: string) => `(?:${VERB_FORMS.map((form) => inflectVerb(verb, form)).join("|")})`,
  );
  return new RegExp(`(?<![\\wÀ-ÿ'’-])(?:${expandedSource})(?![\\wÀ-ÿ'’-])`, "gi");
}

export function compilePhraseRules(vocabulary: Vocabulary, preset: MoodPreset): PhraseRule[] {
  return Object.entries(vocabulary).flatMap(([source, entry]) => {
    const replacement =
      typeof entry === "string" ? entry : (entry[preset] ?? entry[REGISTERS[preset]] ?? entry.all);
    if (replacement === undefined) return [];
    const verbs = [...source.matchAll(VERB_TOKEN)].map(([token]) => token.slice(1));
    return [{ pattern: compilePattern(source), replacement, verbs }];
  });
}

function detectVerbForm(verbs: string[], phrase: string, precedingText: string): VerbForm {
  const words = phrase.toLowerCase().split(" ");
  const form = VERB_FORMS.find((candidate) =>
    verbs.some((verb) => words.includes(inflectVerb(verb, candidate))),
  );
  if (form === "past" && AUXILIARY_AT_END.test(precedingText)) return "participle";
  return form ?? "base";
}

/** A capital marks a name, unless it starts a sentence and no other capital follows. */
function isPartOfName(phrase: string, precedingText: string, followingText: string): boolean {
  if (/\p{Lu}/u.test(phrase.slice(1))) return true;
  if (!/^\p{Lu}/u.test(phrase)) return false;
  return !isSentenceStart(precedingText) || /^ \p{Lu}/u.test(followingText);
}

function replaceMatch(text: string, match: RegExpExecArray, rule: PhraseRule): string {
  const [phrase] = match;
  const precedingText = text.slice(0, match.index);
  const followingText = text.slice(match.index + phrase.length);
  if (isPartOfName(phrase, precedingText, followingText)) return text;

  const form = detectVerbForm(rule.verbs, phrase, precedingText);
  const replacement = rule.replacement
    .replace(VERB_TOKEN, (_token, verb: string) => inflectVerb(verb, form))
    .replace(/\$(\d)/g, (_token, groupIndex: string) => match[Number(groupIndex)] ?? "");
  const editedText = replacement ? replacement + followingText : followingText.replace(/^,? /, "");
  return joinWithArticleAgreement(
    precedingText,
    /^\p{Lu}/u.test(phrase) ? capitalizeText(editedText) : editedText,
  );
}

export function applyPhraseRules(text: string, rules: readonly PhraseRule[]): string {
  let result = text;
  for (const rule of rules) {
    // Replacing from the end keeps the indexes of earlier matches valid.
    for (const match of [...result.matchAll(rule.pattern)].reverse()) {
      result = replaceMatch(result, match, rule);
    }
  }
  return result;
}
