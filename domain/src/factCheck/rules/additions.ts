import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import type { Token } from "../analysis/tokenize";
import { toFindings, type Finding } from "./rule";

const MIN_CONTENT_WORD_COUNT = 3;
/** Words that share this many first letters count as related: "protester" and "protest". */
const PREFIX_LENGTH = 5;

function getPrefix(token: Token): string {
  return token.stem.slice(0, PREFIX_LENGTH);
}

function isQuestion({ source }: AnalyzedText, sentence: readonly Token[]): boolean {
  return source[sentence[sentence.length - 1]?.endOffset ?? 0] === "?";
}

/** The rewrite adds no sentence that shares nothing with the original. */
export function checkAdditions(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const originalPrefixes = new Set(original.tokens.map(getPrefix));
  const unsupported = rewrite.sentences.filter((sentence) => {
    const words = sentence.filter((token) => token.isContentWord || token.type === "number");
    return (
      words.length >= MIN_CONTENT_WORD_COUNT &&
      !words.some((word) => originalPrefixes.has(getPrefix(word))) &&
      !isQuestion(rewrite, sentence)
    );
  });
  return toFindings(
    "added",
    unsupported.map((sentence) => {
      const startIndex = sentence[0]?.index ?? 0;
      return getSourceText(rewrite, { startIndex, endIndex: startIndex + sentence.length });
    }),
  );
}
