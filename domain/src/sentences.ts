import { collapseWhitespace } from "./text";

/** Abbreviations that a name or a date usually follows. */
const ABBREVIATIONS = new Set(
  [
    "Mr Mrs Ms Mx Dr Prof Rev Fr Hon Sr Jr St Mt Ft Sen Rep Gov Pres Amb Atty",
    "Gen Col Lt Maj Capt Cmdr Adm Sgt Cpl Pvt Det Insp Supt Inc Corp Co Ltd Bros Dept Ave Blvd",
    "Jan Feb Mar Apr Jun Jul Aug Sep Sept Oct Nov Dec v vs approx est",
  ].flatMap((line) => line.split(" ")),
);
/** Abbreviations that are also words, and are abbreviations only before a digit: "No. 10". */
const NUMBER_PREFIX = /^(?:no|nos|art|fig|vol|p|pp)\.$/i;
/** "J.", "U.S." and "p.m." */
const INITIALS = /^(?:\p{Lu}\.|(?:\p{L}{1,2}\.){2,})$/u;

const SENTENCE_END = /[.!?…。！？]["'”’»)\]]{0,3}$/;
const LEADING_PUNCTUATION = /^["'“‘«([]+/;

/**
 * Splits `text` at sentence ends, but never inside a double-quoted quotation. An ambiguous period
 * does not split. Joining the result with " " gives `collapseWhitespace(text)`.
 */
export function splitSentences(text: string): string[] {
  const collapsed = collapseWhitespace(text);
  if (collapsed === "") return [];
  const words = collapsed.split(" ");
  const isQuoted = findQuotedGaps(words);
  const sentences: string[] = [];
  let startIndex = 0;
  words.forEach((word, index) => {
    const nextWord = words[index + 1];
    if (nextWord === undefined || (!isQuoted[index] && isSentenceBoundary(word, nextWord))) {
      sentences.push(words.slice(startIndex, index + 1).join(" "));
      startIndex = index + 1;
    }
  });
  return sentences;
}

function isSentenceBoundary(word: string, nextWord: string): boolean {
  if (!SENTENCE_END.test(word) || /^[\p{Ll}.]/u.test(nextWord)) return false;
  const bareWord = word.replace(LEADING_PUNCTUATION, "");
  if (NUMBER_PREFIX.test(bareWord)) return !/^\d/.test(nextWord);
  const isAbbreviation = bareWord.endsWith(".") && ABBREVIATIONS.has(bareWord.slice(0, -1));
  return !isAbbreviation && !INITIALS.test(bareWord);
}

/** Reports for each word whether the space after it is inside a quotation that is later closed. */
function findQuotedGaps(words: readonly string[]): boolean[] {
  const isQuoted = words.map(() => false);
  let openingIndex: number | null = null;
  for (const [index, word] of words.entries()) {
    if (/^[([]?"|[“«]/.test(word)) openingIndex = index;
    if (openingIndex !== null && /[^([]"|[”»]/.test(word)) {
      isQuoted.fill(true, openingIndex, index);
      openingIndex = null;
    }
  }
  return isQuoted;
}
