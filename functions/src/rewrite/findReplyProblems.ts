import { countWords, findMoodPreset } from "@softspoken/domain";

/** Signs that the model is speaking for itself. Each counts only beyond the original's own uses. */
const MODEL_SPEECH_PATTERNS = [
  /\bI\b/,
  /\b(?:my|me|sorry|apologies)\b/i,
  /\b(?:as an AI|language model|your request|th(?:is|at) request)\b/i,
  /^(?:unable to|cannot|can['’]t|please (?:provide|share|paste))\b/i,
  /\b(?:(?:content|usage|safety) (?:polic|guideline)|th(?:is|at|e provided) (?:content|text|passage)\b)/i,
  /^(?:sure|certainly|of course|absolutely|okay|ok)[,.!:]/i,
  /\b(?:here(?:['’]s| is| are)|below is)\b/i,
  /\b(?:rewrit|rewrote|rephras|reword)/i,
  /\b(?:(?:calm|gentl|soft|simpl|neutral|upbeat|revised|adjusted)\w* (?:version|tone)|hope this helps)\b/i,
  /^(?:headline|title|passage|text|output|answer|response)\s*:/i,
  /\bnote\s*:/i,
];
const MARKUP_PATTERNS = [
  /```/,
  /\*\*/,
  /^(?:#+|[>*-]) /m,
  /^[{[]/,
  /<\/?[a-z]+>/i,
  /^["“][^"“”]*["”]$/,
];

const MAX_LENGTH_RATIO = 1.5;
const MIN_LENGTH_RATIO = 0.5;
/** Keeps the ratios from rejecting an ordinary rewording of a very short text. */
const LENGTH_TOLERANCE_WORD_COUNT = 5;
const MOOD_PHRASE_WORD_COUNT = 3;

/** Describes the faults of `reply` that a comparison of facts cannot see. */
export function findReplyProblems(original: string, reply: string, mood: string): string[] {
  const isAdded = (pattern: RegExp): boolean =>
    countMatches(reply, pattern) > countMatches(original, pattern);
  const originalWordCount = countWords(original);
  const replyWordCount = countWords(reply);
  const problems: string[] = [];
  if (MODEL_SPEECH_PATTERNS.some(isAdded)) {
    problems.push("The reply contained a refusal, an introduction or a note.");
  }
  if (MARKUP_PATTERNS.some(isAdded)) problems.push("The reply was not plain text.");
  if (replyWordCount > originalWordCount * MAX_LENGTH_RATIO + LENGTH_TOLERANCE_WORD_COUNT) {
    problems.push("The reply was much longer than the text.");
  }
  if (replyWordCount < originalWordCount * MIN_LENGTH_RATIO - LENGTH_TOLERANCE_WORD_COUNT) {
    problems.push("The reply was much shorter than the text.");
  }
  if (isCustomMoodEchoed(original, reply, mood)) problems.push("The reply repeated the mood.");
  return problems;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(new RegExp(pattern, `${pattern.flags}g`))?.length ?? 0;
}

/** Accepted replies are cached, and a custom mood must never be stored, even in part. */
function isCustomMoodEchoed(original: string, reply: string, mood: string): boolean {
  if (findMoodPreset(mood)) return false;
  const moodTokens = splitTokens(mood);
  const phraseLength = Math.min(MOOD_PHRASE_WORD_COUNT, moodTokens.length);
  const originalText = joinTokens(splitTokens(original));
  const replyText = joinTokens(splitTokens(reply));
  return Array.from({ length: moodTokens.length - phraseLength + 1 }, (_, index) =>
    joinTokens(moodTokens.slice(index, index + phraseLength)),
  ).some((phrase) => replyText.includes(phrase) && !originalText.includes(phrase));
}

/** Words and emoji, without case or punctuation. */
function splitTokens(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{M}\p{N}]+|\p{Extended_Pictographic}/gu) ?? [];
}

/** The outer spaces make `includes` match whole tokens only. */
function joinTokens(tokens: string[]): string {
  return ` ${tokens.join(" ")} `;
}
