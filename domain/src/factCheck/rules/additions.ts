import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { createLazy } from "../analysis/createLazy";
import type { Token } from "../analysis/tokenize";
import { toFindings, type Finding } from "./rule";

const MIN_NEW_WORD_COUNT = 3;
/** The share of a rewritten sentence's words that must be new for it to be an addition. */
const MIN_ADDED_SHARE = 1;
/** The share of an original sentence's words that must be gone for it to be fully reworded. */
const MIN_REWORDED_SHARE = 0.7;
/** Words that share this many first letters count as related: "protester" and "protest". */
const PREFIX_LENGTH = 5;

function getPrefix(stem: string): string {
  return stem.slice(0, PREFIX_LENGTH);
}

/** Returns the sentences of `source` in which at least `minShare` of the words are not in `target`. */
function findUnmatchedSentences(
  source: AnalyzedText,
  target: AnalyzedText,
  minShare: number,
): Token[][] {
  const getTargetPrefixes = createLazy(
    () => new Set([...target.tokensByStem.keys()].map(getPrefix)),
  );
  return source.sentences.filter((sentence) => {
    const words = sentence.filter((token) => token.isContentWord || token.type === "number");
    const minCount = Math.max(MIN_NEW_WORD_COUNT, words.length * minShare);
    // Whole stems settle most sentences without the slower comparison of prefixes.
    const absent = words.filter(({ stem }) => !target.tokensByStem.has(stem));
    if (absent.length < minCount) return false;
    return (
      absent.filter(({ stem }) => !getTargetPrefixes().has(getPrefix(stem))).length >= minCount
    );
  });
}

function isQuestion({ source }: AnalyzedText, sentence: readonly Token[] = []): boolean {
  const lastToken = sentence[sentence.length - 1];
  return lastToken !== undefined && source[lastToken.endOffset] === "?";
}

/** Whether `sentence` only asks a question, or leads into a question or a quotation. */
function isTransition(text: AnalyzedText, sentence: readonly Token[]): boolean {
  const next = text.sentences[(sentence[0]?.sentenceIndex ?? 0) + 1];
  const precedesQuotation = /\s["“‘]$/.test(next?.[0]?.gap ?? "");
  return isQuestion(text, sentence) || isQuestion(text, next) || precedesQuotation;
}

/** The rewrite adds no statement that has nothing in common with the original. */
export function checkAdditions(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const added = findUnmatchedSentences(rewrite, original, MIN_ADDED_SHARE)
    .filter((sentence) => !isTransition(rewrite, sentence))
    .map((sentence) => {
      const startIndex = sentence[0]?.index ?? 0;
      return getSourceText(rewrite, { startIndex, endIndex: startIndex + sentence.length });
    });
  if (added.length === 0) return [];
  // When an original sentence is gone too, the new sentence is probably its paraphrase.
  const isParaphrase = findUnmatchedSentences(original, rewrite, MIN_REWORDED_SHARE).length > 0;
  return isParaphrase ? [] : toFindings("added", added);
}
