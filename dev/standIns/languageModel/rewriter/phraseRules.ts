import type { MoodPreset } from "@softspoken/domain";
import {
  capitalizeText,
  inflectVerb,
  isSentenceStart,
  isTitleCase,
  joinWithArticleAgreement,
  VERB_FORMS,
  type VerbForm,
} from "./grammar";
import synonymData from "./vocabulary/synonyms.json";
import { expandWordClasses, selectReplacements, type Vocabulary } from "./vocabularyLookup";

export interface PhraseRule {
  pattern: RegExp;
  replacement: string;
  /** The base forms of the pattern's `~verb` tokens. */
  verbs: string[];
}

const SYNONYMS = new Map(Object.entries(synonymData));
const VERB_TOKEN = /~([a-z]+)/g;
const AUXILIARY_AT_END =
  /\b(?:ha(?:s|ve|d|ving)|is|are|was|were|be|been|being) (?:\w+ly |also |since |already |not |now |later |then |just |all )?$/;

function compilePattern(source: string): RegExp {
  const expandedSource = expandWordClasses(source).replace(
    VERB_TOKEN,
    (_token, verb: string) => `(?:${VERB_FORMS.map((form) => inflectVerb(verb, form)).join("|")})`,
  );
  return new RegExp(`(?<![\\wÀ-ÿ'’-])(?:${expandedSource})(?![\\wÀ-ÿ'’-])`, "gi");
}

/**
 * Each key of `vocabulary` is a regular expression in which `{name}` is a word class and `~verb` is
 * any form of that verb. In a replacement, `~verb` takes the matched form and `$1` is a group.
 */
export function compilePhraseRules(vocabulary: Vocabulary, preset: MoodPreset): PhraseRule[] {
  return selectReplacements(vocabulary, preset).map(([source, replacement]) => ({
    pattern: compilePattern(source),
    replacement,
    verbs: [...source.matchAll(VERB_TOKEN)].map(([token]) => token.slice(1)),
  }));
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
  const startsLongerName = !phrase.includes(" ") && /^ \p{Lu}/u.test(followingText);
  return startsLongerName || !isSentenceStart(precedingText);
}

/** Returns a synonym of `replacement` when `text` already has that word or its stem. */
function avoidRepetition(replacement: string, text: string): string {
  const synonym = SYNONYMS.get(replacement);
  if (!synonym) return replacement;
  return new RegExp(`\\b${replacement.replace(/ion$/, "")}`, "i").test(text)
    ? synonym
    : replacement;
}

function replaceMatch(text: string, match: RegExpExecArray, rule: PhraseRule): string {
  const [phrase] = match;
  const precedingText = text.slice(0, match.index);
  const followingText = text.slice(match.index + phrase.length);
  // In Title Case any noun or adjective could be a name, so only verbs are replaced.
  const isTitleCaseVerb = rule.verbs.length > 0 && isTitleCase(text);
  if (!isTitleCaseVerb && isPartOfName(phrase, precedingText, followingText)) return text;

  const form = detectVerbForm(rule.verbs, phrase, precedingText);
  const replacement = avoidRepetition(rule.replacement, text)
    .replace(VERB_TOKEN, (_token, verb: string) => inflectVerb(verb, form))
    .replace(/\$(\d)/g, (_token, groupIndex: string) => match[Number(groupIndex)] ?? "")
    .replace(/(?<= )[a-z]{4,}/g, (word) => (isTitleCaseVerb ? capitalizeText(word) : word))
    .trimEnd();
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
