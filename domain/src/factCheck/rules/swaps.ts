import { getNeighbors, getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../../collections";
import { getQuantityPhrase } from "../analysis/describeQuantity";
import { indexPhrases, matchPhrase } from "../analysis/phrases";
import { isAttached, type Token, type TokenRange } from "../analysis/tokenize";
import { COORDINATORS, SYMMETRIC_VERBS } from "../vocabulary/grammar";
import { OUTCOMES } from "../vocabulary/outcomes";
import { toFindings, type Finding } from "./rule";

/** One occurrence of a number, date or name, with the features of its context. */
interface Mention {
  key: string;
  range: TokenRange;
  features: string[];
}

const COUNT_CONTEXT_RADIUS = 4;

const OUTCOME_INDEX = indexPhrases(
  Object.entries(OUTCOMES).map(
    ([name, { definite, possible }]) => [name, `${definite}, ${possible}`] as const,
  ),
);

/** Returns the words that describe the value at `range`: its clause, up to the next value. */
function getDescribingWords(text: AnalyzedText, range: TokenRange): Token[] {
  const clause = getNeighbors(text, range, COUNT_CONTEXT_RADIUS, "clauseIndex");
  // A number between commas, as in "Swift, 29, said", belongs to the word before it.
  if (clause.length === 0) return text.tokens.slice(range.startIndex - 1, range.startIndex);
  let [lowerIndex, upperIndex] = [-1, Infinity];
  for (const { index } of clause) {
    if (!text.valueIndexes.has(index)) continue;
    if (index < range.startIndex) lowerIndex = index;
    else upperIndex = Math.min(upperIndex, index);
  }
  return clause.filter(({ index }) => index > lowerIndex && index < upperIndex);
}

function getValueMentions(text: AnalyzedText): Mention[] {
  const quantities = text.quantities.filter((quantity) => !quantity.isOptional);
  function getFeatures(range: TokenRange): string[] {
    const features = getDescribingWords(text, range)
      .filter((token) => token.isContentWord)
      // "Died" and "killed" are one feature, so a swap cannot hide behind a synonym.
      .map(({ index, stem }) => matchPhrase(text.tokens, index, OUTCOME_INDEX)?.label ?? stem);
    const previousKey = text.tokens[range.startIndex - 1]?.key;
    return previousKey === "from" || previousKey === "to" ? [...features, previousKey] : features;
  }
  return [
    ...quantities.map((quantity) => ({
      key: quantity.key,
      range: getQuantityPhrase(text, quantity),
      features: [...getFeatures(quantity), ...(quantity.ratePeriod ? [quantity.ratePeriod] : [])],
    })),
    ...text.dates.map((date) => ({
      key: date.label,
      range: date,
      features: getFeatures(date),
    })),
  ];
}

/** Names may change places in "Ana and Ben" and "Ana met Ben", but not in "Ana's Ford and Ben's Kia". */
function isInterchangeable(
  tokens: readonly Token[],
  { startIndex, endIndex }: TokenRange,
): boolean {
  function linksNames(link: Token | undefined, other: Token | undefined): boolean {
    const key = link?.key ?? "";
    return COORDINATORS.has(key) || (SYMMETRIC_VERBS.has(key) && other?.isCapitalized === true);
  }
  if (/^['’]/.test(tokens[startIndex]?.gap ?? "")) return false;
  return (
    linksNames(tokens[startIndex - 1], tokens[startIndex - 2]) ||
    linksNames(tokens[endIndex], tokens[endIndex + 1])
  );
}

/** A name's role shows in the adjacent words and their side: "X sued" is not "sued X". */
function getNameFeatures(tokens: readonly Token[], { startIndex, endIndex }: TokenRange): string[] {
  const [beforePrevious, previous] = [tokens[startIndex - 2], tokens[startIndex - 1]];
  const [next, afterNext] = [tokens[endIndex], tokens[endIndex + 1]];
  const clauseIndex = tokens[startIndex]?.clauseIndex;
  const features: string[] = [];
  if (previous?.isContentWord) features.push(`${previous.stem} _`);
  if (beforePrevious?.clauseIndex === clauseIndex) {
    features.push(`${beforePrevious?.stem} ${previous?.stem} _`);
  }
  if (!isAttached(next) || next.clauseIndex !== clauseIndex) return features;
  if (next.isContentWord) features.push(`_ ${next.stem}`);
  if (afterNext?.clauseIndex === clauseIndex) features.push(`_ ${next.stem} ${afterNext.stem}`);
  return features;
}

function getNameMentions(
  { tokens, names }: AnalyzedText,
  keysByWord: ReadonlyMap<string, string>,
): Mention[] {
  const mentions: Mention[] = [];
  for (const name of names) {
    const key = keysByWord.get(tokens[name.endIndex - 1]?.key ?? "");
    if (key === undefined || isInterchangeable(tokens, name)) continue;
    mentions.push({ key, range: name, features: getNameFeatures(tokens, name) });
  }
  return mentions;
}

/** Maps each word of a name to the longest name that has it, so "Ford" is "Ford Motor Company". */
function getNameKeys(text: AnalyzedText): Map<string, string> {
  const shortestFirst = [...text.names].sort((a, b) => a.words.length - b.words.length);
  const keysByWord = new Map<string, string>();
  for (const { words, startIndex } of shortestFirst) {
    for (const word of words) keysByWord.set(word.key, String(startIndex));
  }
  return keysByWord;
}

/** Maps each feature to the one key that has it. A shared feature maps to undefined. */
function findFeatureOwners(mentions: readonly Mention[]): Map<string, string | undefined> {
  const owners = new Map<string, string | undefined>();
  for (const { key, features } of mentions) {
    for (const feature of features) {
      owners.set(feature, owners.has(feature) && owners.get(feature) !== key ? undefined : key);
    }
  }
  return owners;
}

/** Returns the mentions in `after` of two keys that each have the other's context in `before`. */
function findSwapped(before: readonly Mention[], after: readonly Mention[]): TokenRange[] {
  const owners = findFeatureOwners(before);
  const displaced = after.filter(({ key, features }) =>
    features.some((feature) => (owners.get(feature) ?? key) !== key),
  );
  const moves = displaced.flatMap((mention) => {
    const votes = groupBy(mention.features, (feature) => owners.get(feature));
    const ownVoteCount = votes.get(mention.key)?.length ?? 0;
    return [...votes]
      .filter(([owner, features]) => owner !== undefined && features.length > ownVoteCount)
      .map(([owner]) => ({ mention, owner }));
  });
  const moveKeys = new Set(moves.map(({ mention, owner }) => `${mention.key}>${owner}`));
  return moves
    .filter(({ mention, owner }) => moveKeys.has(`${owner}>${mention.key}`))
    .map(({ mention }) => mention.range);
}

/** Two numbers, dates or names do not trade places, as in "3 dead, 12 hurt" and "12 dead, 3 hurt". */
export function checkSwaps(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const nameKeys = getNameKeys(original);
  const swapped = [
    ...findSwapped(getValueMentions(original), getValueMentions(rewrite)),
    ...findSwapped(getNameMentions(original, nameKeys), getNameMentions(rewrite, nameKeys)),
  ];
  return toFindings(
    "changed",
    swapped.map((range) => getSourceText(rewrite, range)),
  );
}
