import { parseList } from "../vocabulary/parseList";
import { appendToGroup } from "../../collections";
import { createLazy } from "./createLazy";
import { stemWord } from "./stemWord";
import type { Token, TokenizedText, TokenRange } from "./tokenize";

interface Phrase<Label> {
  label: Label;
  words: { value: string; matchesInflections: boolean }[];
}

/** Returns phrases by the stem of their first word, longest first. */
export type PhraseIndex<Label> = () => ReadonlyMap<string, Phrase<Label>[]>;

export interface PhraseMatch<Label> extends TokenRange {
  label: Label;
}

function buildIndex<Label>(
  lists: Iterable<readonly [Label, string]>,
): Map<string, Phrase<Label>[]> {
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
      appendToGroup(index, firstStem, { label, words });
    }
  }
  for (const phrases of index.values()) phrases.sort((a, b) => b.words.length - a.words.length);
  return index;
}

/** Indexes comma-separated phrases by label. A word ending in "*" matches all its inflections. */
export function indexPhrases<Label>(lists: Iterable<readonly [Label, string]>): PhraseIndex<Label> {
  return createLazy(() => buildIndex(lists));
}

function startsWithPhrase<Label>(
  tokens: readonly Token[],
  first: Token,
  { words }: Phrase<Label>,
): boolean {
  let index = first.index;
  for (const { value, matchesInflections } of words) {
    const token = tokens[index++];
    if (token?.sentenceIndex !== first.sentenceIndex) return false;
    if (value !== (matchesInflections ? token.stem : token.key)) return false;
  }
  return true;
}

/** Returns the longest phrase that starts at `startIndex` and stays within one sentence. */
export function matchPhrase<Label>(
  tokens: readonly Token[],
  startIndex: number,
  index: PhraseIndex<Label>,
): PhraseMatch<Label> | undefined {
  const first = tokens[startIndex];
  if (!first) return undefined;
  const phrases = index().get(first.stem);
  if (!phrases) return undefined;
  for (const phrase of phrases) {
    if (!startsWithPhrase(tokens, first, phrase)) continue;
    return { label: phrase.label, startIndex, endIndex: startIndex + phrase.words.length };
  }
  return undefined;
}

/** Returns the longest matches from left to right, without overlaps. */
export function findPhrases<Label>(
  { tokens, tokensByStem }: TokenizedText,
  index: PhraseIndex<Label>,
): PhraseMatch<Label>[] {
  const candidates: PhraseMatch<Label>[] = [];
  for (const stem of index().keys()) {
    const occurrences = tokensByStem.get(stem);
    if (!occurrences) continue;
    for (const token of occurrences) {
      const match = matchPhrase(tokens, token.index, index);
      if (match) candidates.push(match);
    }
  }
  let nextIndex = 0;
  return candidates
    .sort((a, b) => a.startIndex - b.startIndex)
    .filter(({ startIndex, endIndex }) => {
      if (startIndex < nextIndex) return false;
      nextIndex = endIndex;
      return true;
    });
}
