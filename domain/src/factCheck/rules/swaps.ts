import {
  getContentStems,
  getNeighbors,
  getSourceText,
  type AnalyzedText,
} from "../analysis/analyzeText";
import { groupBy } from "../analysis/collections";
import { describeQuantity } from "../analysis/describeQuantity";
import { isAttached, type TokenRange } from "../analysis/tokenize";
import { COORDINATORS } from "../vocabulary/grammar";
import { toFindings, type Finding } from "./rule";

/** One occurrence of a number, date or name, with the features of its context. */
interface Mention {
  key: string;
  text: string;
  features: string[];
}

const COUNT_CONTEXT_RADIUS = 4;

function getValueMentions(text: AnalyzedText): Mention[] {
  // "Died" and "killed" are one feature, so a swap cannot hide behind a synonym.
  const outcomes = new Map(text.outcomes.map((match) => [match.startIndex, match.label]));
  function getFeatures(range: TokenRange): string[] {
    const clause = getNeighbors(text, range, COUNT_CONTEXT_RADIUS, "clauseIndex");
    // A number between commas, as in "Swift, 29, said", belongs to the word before it.
    const neighbors =
      clause.length > 0 ? clause : text.tokens.slice(range.startIndex - 1, range.startIndex);
    const previousKey = text.tokens[range.startIndex - 1]?.key;
    return [
      ...getContentStems(neighbors.filter((token) => !outcomes.has(token.index))),
      ...neighbors.flatMap((token) => outcomes.get(token.index) ?? []),
      ...(previousKey === "from" || previousKey === "to" ? [previousKey] : []),
    ];
  }
  return [
    ...text.quantities
      .filter((quantity) => !quantity.isOptional)
      .map((quantity) => ({
        key: quantity.key,
        text: describeQuantity(text, quantity),
        features: [...getFeatures(quantity), ...(quantity.ratePeriod ? [quantity.ratePeriod] : [])],
      })),
    ...text.dates.map((date) => ({
      key: date.label,
      text: getSourceText(text, date),
      features: getFeatures(date),
    })),
  ];
}

/** A name's role shows in the adjacent words and their side: "X sued" is not "sued X". */
function getNameMentions(text: AnalyzedText, keysByWord: ReadonlyMap<string, string>): Mention[] {
  return text.names.flatMap((name) => {
    const [previous, next] = [text.tokens[name.startIndex - 1], text.tokens[name.endIndex]];
    // The members of a list may change places, but not their owners: "Ana's car and Ben's van".
    const isListMember = [previous, next].some((token) => COORDINATORS.has(token?.key ?? ""));
    if (isListMember && !/^['’]/.test(text.tokens[name.startIndex]?.gap ?? "")) return [];
    const neighbors = getNeighbors(text, name, 2, "clauseIndex");
    const before = neighbors.filter((token) => token.index < name.startIndex);
    const after = isAttached(next) ? neighbors.slice(before.length) : [];
    const features: string[] = [];
    if (previous?.isContentWord) features.push(`${previous.stem} _`);
    if (next?.isContentWord && after.length > 0) features.push(`_ ${next.stem}`);
    if (before.length === 2) features.push(`${before[0]?.stem} ${before[1]?.stem} _`);
    if (after.length === 2) features.push(`_ ${after[0]?.stem} ${after[1]?.stem}`);
    const key = keysByWord.get(text.tokens[name.endIndex - 1]?.key ?? "");
    if (key === undefined) return [];
    return [{ key, text: getSourceText(text, name), features }];
  });
}

/** Maps each word of a name to the longest name that has it, so "Ford" is "Ford Motor Company". */
function getNameKeys(text: AnalyzedText): Map<string, string> {
  const shortestFirst = [...text.names].sort((a, b) => a.words.length - b.words.length);
  return new Map(
    shortestFirst.flatMap((name) => {
      const key = getSourceText(text, name);
      return name.words.map((word) => [word.key, key] as const);
    }),
  );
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
function findSwapped(before: readonly Mention[], after: readonly Mention[]): string[] {
  const owners = findFeatureOwners(before);
  const moves = after.flatMap((mention) => {
    const votes = groupBy(mention.features, (feature) => owners.get(feature));
    const ownVoteCount = votes.get(mention.key)?.length ?? 0;
    return [...votes]
      .filter(([owner, features]) => owner !== undefined && features.length > ownVoteCount)
      .map(([owner]) => ({ mention, owner }));
  });
  const moveKeys = new Set(moves.map(({ mention, owner }) => `${mention.key}>${owner}`));
  return moves
    .filter(({ mention, owner }) => moveKeys.has(`${owner}>${mention.key}`))
    .map(({ mention }) => mention.text);
}

/** Two numbers, dates or names do not trade places, as in "3 dead, 12 hurt" and "12 dead, 3 hurt". */
export function checkSwaps(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const nameKeys = getNameKeys(original);
  return toFindings("changed", [
    ...findSwapped(getValueMentions(original), getValueMentions(rewrite)),
    ...findSwapped(getNameMentions(original, nameKeys), getNameMentions(rewrite, nameKeys)),
  ]);
}
