import { getTokens, type AnalyzedText } from "../analysis/analyzeText";
import { deduplicateBy } from "../../collections";
import { getQuantityPhrase } from "../analysis/describeQuantity";
import { isYear } from "../analysis/extractQuantities";
import { isAttached, type Token, type TokenRange } from "../analysis/tokenize";
import { MINOR_WORDS } from "../vocabulary/grammar";
import { INSTITUTIONS, NAME_PARTICLES, TITLES } from "../vocabulary/names";

/** Joins "Bank" and "England" over "of", and "Dianna" and "Anderson" over "E.". */
function isLink(tokens: readonly Token[], index: number): boolean {
  const link = tokens[index];
  if (!isAttached(link)) return false;
  if (link.text === "of") return INSTITUTIONS.has(tokens[index - 1]?.key ?? "");
  return NAME_PARTICLES.has(link.text) || /^\p{Lu}$/u.test(link.text);
}

/** Whether `token` ends a name although it is no name alone: "Theresa May", "Foreign Secretary". */
function isSuffix(token: Token | undefined): boolean {
  if (!isAttached(token) || !token.isCapitalized || token.isUppercase) return false;
  return (
    TITLES.has(token.key) ||
    (!token.isContentWord && !MINOR_WORDS.has(token.key) && token.key !== "i")
  );
}

/** Returns the token indexes of numbers that count nothing, such as the one in "Falcon 9". */
function findModelNumberIndexes(text: AnalyzedText): Set<number> {
  const modelNumbers = text.quantities.filter((quantity) => {
    const { startIndex, endIndex } = getQuantityPhrase(text, quantity);
    const token = text.tokens[startIndex];
    const isLoneNumber = endIndex === startIndex + 1 && token?.type === "number";
    return isLoneNumber && token.gap === " " && !isYear(quantity, text.tokens);
  });
  return new Set(modelNumbers.map((quantity) => quantity.startIndex));
}

function joinNames(text: AnalyzedText): TokenRange[] {
  const { tokens } = text;
  const modelNumberIndexes = findModelNumberIndexes(text);
  const phrases: TokenRange[] = [];
  for (const { startIndex, endIndex } of text.names) {
    const hasSuffix = isSuffix(tokens[endIndex]) || modelNumberIndexes.has(endIndex);
    const phrase = { startIndex, endIndex: endIndex + (hasSuffix ? 1 : 0) };
    const previous = phrases[phrases.length - 1];
    if (previous?.endIndex === startIndex - 1 && isLink(tokens, previous.endIndex)) {
      previous.endIndex = phrase.endIndex;
    } else {
      phrases.push(phrase);
    }
  }
  return phrases;
}

/** Returns each name once: not "Delacorte" beside "Ines Delacorte", nor "Austrian" beside "Austria". */
export function findNamePhrases(text: AnalyzedText): TokenRange[] {
  const phrases = joinNames(text).map((range) => ({ range, words: getTokens(text.tokens, range) }));
  const wordsOfLongerNames = new Set(
    phrases.flatMap(({ words }) => (words.length > 1 ? words.map((word) => word.key) : [])),
  );
  const distinct = phrases.filter(
    ({ words }) => words.length > 1 || !words.some((word) => wordsOfLongerNames.has(word.key)),
  );
  return deduplicateBy(distinct, ({ words }) =>
    [...new Set(words.map((word) => text.places.get(word.index) ?? word.key))].join(" "),
  ).map(({ range }) => range);
}
