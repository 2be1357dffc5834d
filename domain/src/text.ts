import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts user-perceived characters, so a flag or a family emoji counts as one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateCharacters(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return [...splitGraphemes(text)].slice(0, maxLength).join("");
}

/** Returns the edited `text` cut to `maxLength` characters, dropping inserted text and never older text. */
export function limitEditedText(previousText: string, text: string, maxLength: number): string {
  const characters = [...splitGraphemes(text)];
  if (characters.length <= maxLength) return text;
  const previousCharacters = [...splitGraphemes(previousText)];
  let suffixLength = 0;
  while (
    suffixLength < Math.min(previousCharacters.length, maxLength) &&
    characters.at(-1 - suffixLength) === previousCharacters.at(-1 - suffixLength)
  ) {
    suffixLength++;
  }
  // When the whole previous text is still in front, the insertion was at the end.
  if (text.startsWith(previousText)) suffixLength = 0;
  return [
    ...characters.slice(0, maxLength - suffixLength),
    ...characters.slice(characters.length - suffixLength),
  ].join("");
}

/** Counts runs of non-whitespace up to `maxCount`, without allocating a string for each. */
export function countWords(text: string, maxCount = Infinity): number {
  const wordPattern = /\S+/g;
  let wordCount = 0;
  while (wordCount < maxCount && wordPattern.test(text)) wordCount++;
  return wordCount;
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, " ").trim();
}

export function splitParagraphs(text: string): string[] {
  return text
    .split(/[\r\n]+/)
    .map((paragraph) => paragraph.trim())
    .filter((paragraph) => paragraph !== "");
}
