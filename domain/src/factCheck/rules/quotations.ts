import { getTokens, type AnalyzedText } from "../analysis/analyzeText";
import { compareBothWays, type Finding } from "./rule";

/** Maps each of `words` to the words that directly follow it somewhere in `text`. */
function findSuccessors(text: AnalyzedText, words: ReadonlySet<string>): Map<string, Set<string>> {
  // Joining the quoted words lets an attribution interrupt them: "We will," she said, "rebuild."
  const quotedTokens = text.quotations.flatMap((range) => getTokens(text.tokens, range));
  const successors = new Map<string, Set<string>>();
  for (const tokens of [text.tokens, quotedTokens]) {
    tokens.forEach(({ key }, index) => {
      if (!words.has(key)) return;
      successors.set(
        key,
        (successors.get(key) ?? new Set<string>()).add(tokens[index + 1]?.key ?? ""),
      );
    });
  }
  return successors;
}

function findUnmatchedQuotations(source: AnalyzedText, target: AnalyzedText): string[] {
  const targetTexts = new Set(target.quotations.map((quotation) => quotation.text));
  const candidates = source.quotations.filter((quotation) => !targetTexts.has(quotation.text));
  if (candidates.length === 0) return [];
  const quotedTokens = candidates.flatMap((range) => getTokens(source.tokens, range));
  const successors = findSuccessors(target, new Set(quotedTokens.map((token) => token.key)));
  return candidates
    .filter((quotation) =>
      getTokens(source.tokens, quotation).some((token, index, tokens) => {
        const next = tokens[index + 1];
        if (next?.sentenceIndex !== token.sentenceIndex) return !successors.has(token.key);
        return !successors.get(token.key)?.has(next.key);
      }),
    )
    .map((quotation) => quotation.text);
}

/** Quoted words stay word for word, apart from case and punctuation, and none are invented. */
export function checkQuotations(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  return compareBothWays(original, rewrite, findUnmatchedQuotations);
}
