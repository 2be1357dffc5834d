import { collapseWhitespace, splitParagraphs, splitSentences } from "@softspoken/domain";

/** Excludes trailing punctuation, which belongs to the sentence. */
const URL_PATTERN = /\b(?:https?:\/\/|www\.)\S*[^\s.,;:!?)\]>"'”’]/gi;
const EMPTY_BRACKETS = /\(\s?\)|\[\s?\]|<\s?>/g;
const SPEAKABLE_CHARACTER = /[\p{L}\p{N}]/u;
const CLOSING_PUNCTUATION = /[.!?…:;,。！？]["'”’»)\]]{0,3}$/;

/**
 * Returns the spoken form of `text` in passages of at most `maxLength` characters. A passage ends
 * where a sentence does, unless the sentence is longer than that, so the joins fall on pauses.
 */
export function splitSpeechPassages(text: string, maxLength: number): string[] {
  const paragraphs = splitParagraphs(text)
    .map(removeUrls)
    .filter((paragraph) => SPEAKABLE_CHARACTER.test(paragraph))
    // Without a period, a headline would run into the next sentence.
    .map((paragraph) => (CLOSING_PUNCTUATION.test(paragraph) ? paragraph : `${paragraph}.`));
  const pieces = paragraphs.flatMap((paragraph) =>
    mergePieces(
      splitSentences(paragraph).flatMap((sentence) => splitLongSentence(sentence, maxLength)),
      " ",
      maxLength,
    ),
  );
  // A speech server may answer punctuation alone with an error or with no audio.
  return mergePieces(pieces, "\n\n", maxLength).filter((piece) => SPEAKABLE_CHARACTER.test(piece));
}

function removeUrls(paragraph: string): string {
  const withoutUrls = collapseWhitespace(paragraph.replace(URL_PATTERN, ""));
  return collapseWhitespace(withoutUrls.replace(EMPTY_BRACKETS, "")).replace(
    / (?=[.,](?: |$))/g,
    "",
  );
}

/** Splits after punctuation where possible, then between words, then between code points. */
function splitLongSentence(sentence: string, maxLength: number): string[] {
  if (sentence.length <= maxLength) return [sentence];
  return sentence.split(/(?<=[.!?,;:]) |(?<=[。！？])/).flatMap((clause) => {
    if (clause.length <= maxLength) return [clause];
    return clause.split(" ").flatMap((word) => mergePieces([...word], "", maxLength));
  });
}

/** Joins consecutive pieces with `separator` while the result fits in `maxLength`. */
function mergePieces(pieces: readonly string[], separator: string, maxLength: number): string[] {
  const merged: string[] = [];
  for (const piece of pieces) {
    const previous = merged.at(-1);
    if (previous !== undefined && previous.length + separator.length + piece.length <= maxLength) {
      merged[merged.length - 1] = previous + separator + piece;
    } else {
      merged.push(piece);
    }
  }
  return merged;
}
