import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import type { Token } from "../analysis/tokenize";
import { toFindings, type Finding } from "./rule";

const MIN_NEW_WORD_COUNT = 3;
/** The share of a rewritten sentence's words that must be new for it to be an addition. */
const MIN_ADDED_SHARE = 1;
/** The share of an original sentence's words that must be gone for it to be fully reworded. */
const MIN_REWORDED_SHARE = 0.7;
/** Words that share this many first letters count as related: "protester" and "protest". */
const PREFIX_LENGTH = 5;

function getPrefix(token: Token): string {
  return token.stem.slice(0, PREFIX_LENGTH);
}

/** Returns the sentences of `source` in which at least `minShare` of the words are not in `target`. */
function findUnmatchedSentences(
  source: AnalyzedText,
  target: AnalyzedText,
  minShare: number,
): Token[][] {
  const targetPrefixes = new Set(target.tokens.map(getPrefix));
  return source.sentences.filter((sentence) => {
    const words = sentence.filter((token) => token.isContentWord || token.type === "number");
    const newWordCount = words.filter((word) => !targetPrefixes.has(getPrefix(word))).length;
    return newWordCount >= MIN_NEW_WORD_COUNT && newWordCount >= words.length * minShare;
  });
}

function isQuestion({ source }: AnalyzedText, sentence: readonly Token[]): boolean {
  return source[sentence[sentence.length - 1]?.endOffset ?? 0] === "?";
}

/** The rewrite adds no statement that has nothing in common with the original. */
export function checkAdditions(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  // When an original sentence is gone too, the new sentence is probably its paraphrase.
  if (findUnmatchedSentences(original, rewrite, MIN_REWORDED_SHARE).length > 0) return [];
  const added = findUnmatchedSentences(rewrite, original, MIN_ADDED_SHARE)
    .filter((sentence) => !isQuestion(rewrite, sentence))
    .map((sentence) => {
      const startIndex = sentence[0]?.index ?? 0;
      return getSourceText(rewrite, { startIndex, endIndex: startIndex + sentence.length });
    });
  return toFindings("added", added);
}
