import { parseList } from "../vocabulary/parseList";
import { stemWord } from "./stemWord";
import type { Token, TokenizedText, TokenRange } from "./tokenize";

interface Phrase<Label> {
  label: Label;
  words: { value: string; matchesInflections: boolean }[];
}

/** Phrases by the stem of their first word, longest first. */
export type PhraseIndex<Label> = ReadonlyMap<string, Phrase<Label>[]>;

export interface PhraseMatch<Label> extends TokenRange {
  label: Label;
}

/** Indexes comma-separated phrases by label. A word ending in "*" matches all its inflections. */
export function indexPhrases<Label>(lists: Iterable<readonly [Label, string]>): PhraseIndex<Label> {
  const index = new Map<string, Phrase<Label>[]>();
  for (const [label, list] of lists) {
    for (const phrase of parseList(list)) {
      const words = phrase.split(" ").map((word) => {
        const matchesInflections = word.endsWith("*");
        return {
          value: matchesInflections ? stemWord(word.slice(0, -1)) : word,
          matchesInflections,
        };
      });
      const firstStem = stemWord(phrase.replace(/[* ].*/, ""));
      index.set(firstStem, [...(index.get(firstStem) ?? []), { label, words }]);
    }
  }
  for (const phrases of index.values()) phrases.sort((a, b) => b.words.length - a.words.length);
  return index;
}

/** Returns the longest phrase that starts at `startIndex` and stays within one sentence. */
export function matchPhrase<Label>(
  tokens: readonly Token[],
  startIndex: number,
  index: PhraseIndex<Label>,
): PhraseMatch<Label> | undefined {
  const first = tokens[startIndex];
  if (!first) return undefined;
  const phrase = index.get(first.stem)?.find(({ words }) =>
    words.every(({ value, matchesInflections }, offset) => {
      const token = tokens[startIndex + offset];
      if (token?.sentenceIndex !== first.sentenceIndex) return false;
      return value === (matchesInflections ? token.stem : token.key);
    }),
  );
  return phrase && { label: phrase.label, startIndex, endIndex: startIndex + phrase.words.length };
}

/** Returns the longest matches from left to right, without overlaps. */
export function findPhrases<Label>(
  { tokens, tokensByStem }: TokenizedText,
  index: PhraseIndex<Label>,
): PhraseMatch<Label>[] {
  const startIndexes: number[] = [];
  for (const stem of index.keys()) {
    for (const token of tokensByStem.get(stem) ?? []) startIndexes.push(token.index);
  }
  const matches: PhraseMatch<Label>[] = [];
  let nextIndex = 0;
  for (const startIndex of startIndexes.sort((a, b) => a - b)) {
    const match = startIndex >= nextIndex ? matchPhrase(tokens, startIndex, index) : undefined;
    if (!match) continue;
    matches.push(match);
    nextIndex = match.endIndex;
  }
  return matches;
}
