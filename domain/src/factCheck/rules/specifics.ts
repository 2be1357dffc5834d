import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { findPhrases, indexPhrases } from "../analysis/phrases";
import { SPECIFICS } from "../vocabulary/categories";
import { toFindings, type Finding } from "./rule";

const SPECIFIC_INDEX = indexPhrases([["specific", SPECIFICS]]);

/** No detail is inserted between two words of the original: "a car" is not "a red car". */
export function checkSpecifics(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const inserted = findPhrases(rewrite, SPECIFIC_INDEX).filter(({ startIndex, endIndex }) => {
    const [previous, next] = [rewrite.tokens[startIndex - 1], rewrite.tokens[endIndex]];
    if (!previous || original.tokensByStem.has(rewrite.tokens[startIndex]?.stem ?? ""))
      return false;
    return original.tokensByStem
      .get(previous.stem)
      ?.some(({ index }) => original.tokens[index + 1]?.stem === next?.stem);
  });
  return toFindings(
    "added",
    inserted.map((range) => getSourceText(rewrite, range)),
  );
}
