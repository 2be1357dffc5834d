import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { isUppercase, type Name } from "../analysis/extractNames";
import { stemWord } from "../analysis/stemWord";
import { type Token } from "../analysis/tokenize";
import { MINOR_WORDS } from "../vocabulary/grammar";
import { DESIGNATORS, NAME_VARIANTS } from "../vocabulary/names";
import { toFindings, type Finding } from "./rule";

const MAX_ACRONYM_LENGTH = 5;

/** Stemming lets "Democrats" match "Democrat". */
function normalizeName(token: Token): string {
  const variant = NAME_VARIANTS.get(token.key);
  return variant === undefined ? token.stem : stemWord(variant);
}

function getInitials(words: readonly Token[]): string {
  return words.map((word) => word.key[0]).join("");
}

/** Returns the acronyms of all runs of capitalised words, such as "who" and "fda". */
function findPossibleAcronyms({ tokens }: AnalyzedText): Set<string> {
  const acronyms = new Set<string>();
  let words: Token[] = [];
  for (const token of tokens) {
    if (MINOR_WORDS.has(token.key) || (words.length === 0 && !token.isCapitalized)) continue;
    words = token.isCapitalized ? [...words, token].slice(-MAX_ACRONYM_LENGTH) : [];
    for (let index = 0; index < words.length - 1; index++) {
      acronyms.add(getInitials(words.slice(index)));
    }
  }
  return acronyms;
}

function findUnmatchedNames(
  source: AnalyzedText,
  names: readonly Name[],
  target: AnalyzedText,
): string[] {
  // Most names occur word for word, and need none of the slower comparisons below.
  const candidates = names.filter(
    ({ words }) => !words.every(({ key, stem }) => key !== "us" && target.tokensByStem.has(stem)),
  );
  if (candidates.length === 0) return [];
  const targetWords = new Set(target.tokens.map(normalizeName));
  const targetPlaces = new Set(target.places.values());
  const hasAcronym = candidates.some(({ words }) => words.some(isUppercase));
  const targetAcronyms = hasAcronym ? findPossibleAcronyms(target) : new Set<string>();

  function hasWord(word: Token): boolean {
    const place = source.places.get(word.index);
    if (place !== undefined && targetPlaces.has(place)) return true;
    // The pronoun "us" does not keep "US".
    if (word.key === "us") return false;
    if (DESIGNATORS.has(word.key)) return true;
    return (
      targetWords.has(normalizeName(word)) || (isUppercase(word) && targetAcronyms.has(word.key))
    );
  }
  function isAbbreviated({ words }: Name): boolean {
    return target.tokensByStem.get(stemWord(getInitials(words)))?.some(isUppercase) ?? false;
  }

  return candidates
    .filter((name) => !name.words.every(hasWord) && !isAbbreviated(name))
    .map((name) => getSourceText(source, name));
}

/** Every name is kept, in full or as its acronym or demonym, and no name is added. */
export function checkNames(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  // A rewrite opens sentences with new words all the time, so only the original's are inferred.
  const originalNames = original.names.map((name) =>
    name.inferredWord ? { ...name, words: [name.inferredWord, ...name.words] } : name,
  );
  return [
    ...toFindings("missing", findUnmatchedNames(original, originalNames, rewrite)),
    ...toFindings("added", findUnmatchedNames(rewrite, rewrite.names, original)),
  ];
}
