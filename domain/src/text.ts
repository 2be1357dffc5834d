import { countGraphemes, splitGraphemes } from "unicode-segmenter/grapheme";

/** Counts user-perceived characters, so a flag or a family emoji counts as one. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

export function truncateCharacters(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return [...splitGraphemes(text)].slice(0, maxLength).join("");
}

export function countWords(text: string): number {
  return text.match(/\S+/g)?.length ?? 0;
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
