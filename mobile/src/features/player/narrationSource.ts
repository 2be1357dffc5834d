import type { Article } from "@softspoken/domain";

/** The version of an article that is on screen. */
export interface NarrationSource {
  article: Article;
  title: string;
  text: string;
  isRewritten: boolean;
}

export function getSpokenText({ title, text }: NarrationSource): string {
  return `${title}\n\n${text}`;
}

export function isSameSource(first: NarrationSource, second: NarrationSource): boolean {
  return first.title === second.title && first.text === second.text;
}
