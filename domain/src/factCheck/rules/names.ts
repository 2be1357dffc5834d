import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { createLazy } from "../analysis/createLazy";
import type { Name } from "../analysis/extractNames";
import { stemWord } from "../analysis/stemWord";
import { type Token } from "../analysis/tokenize";
import { MINOR_WORDS } from "../vocabulary/grammar";
import { DESIGNATORS, NAME_SUFFIXES, NAME_VARIANTS } from "../vocabulary/names";
import { toFindings, type Finding } from "./rule";

const MAX_ACRONYM_LENGTH = 5;
const MIN_ROOT_LENGTH = 6;

/** Returns the stems that a word of a name can have: "Dakota" and "Dakotan", "St" and "Saint". */
function getRelatedStems({ key, stem }: Token): string[] {
  const variants = NAME_VARIANTS.find((spellings) => spellings.includes(key)) ?? [];
  const derived = NAME_SUFFIXES.map((suffix) =>
    stem.endsWith(suffix) ? stem.slice(0, -suffix.length) : key + suffix,
  );
  // Short names differ by a suffix too often: "Julia" and "Julian".
  const related = [
    ...variants,
    ...derived.filter((word) => Math.min(word.length, key.length) >= MIN_ROOT_LENGTH),
  ];
  return [stem, ...related.map(stemWord)];
}

function getInitials(words: readonly Token[]): string {
  return words.map((word) => word.key[0]).join("");
}

/** Returns the acronyms of all runs of capitalised words, such as "who" and "fda". */
function findPossibleAcronyms({ tokens }: AnalyzedText): Set<string> {
  const acronyms = new Set<string>();
  let initials = "";
  for (const { key, isCapitalized } of tokens) {
    if ((initials === "" && !isCapitalized) || MINOR_WORDS.has(key)) continue;
    initials = isCapitalized ? (initials + key[0]).slice(-MAX_ACRONYM_LENGTH) : "";
    for (let index = 0; index < initials.length - 1; index++) acronyms.add(initials.slice(index));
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
  const targetPlaces = new Set(target.places.values());
  const getTargetAcronyms = createLazy(() => findPossibleAcronyms(target));

  function hasWord(word: Token): boolean {
    const place = source.places.get(word.index);
    if (place !== undefined && targetPlaces.has(place)) return true;
    // The pronoun "us" does not keep "US".
    if (word.key === "us") return false;
    if (DESIGNATORS.has(word.key)) return true;
    if (getRelatedStems(word).some((stem) => target.tokensByStem.has(stem))) return true;
    return word.isUppercase && getTargetAcronyms().has(word.key);
  }
  function isAbbreviated({ words }: Name): boolean {
    return (
      target.tokensByStem.get(stemWord(getInitials(words)))?.some((token) => token.isUppercase) ??
      false
    );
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
