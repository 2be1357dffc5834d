import { Readability } from "@mozilla/readability";
import { parseHTML } from "linkedom";
import {
  endsWithSubscriptionPrompt,
  isConsentNotice,
  removeBoilerplateParagraphs,
} from "./bodyRules";
import { readParagraphs } from "./plainText";

/** Returns the article's prose with a blank line between paragraphs, or null when it has none. */
export function extractArticleBody(html: string, url: string): string | null {
  const { document } = parseHTML(html, { location: new URL(url) });
  if (!document.documentElement) return null;
  const content = new Readability(document, { serializer: (node) => node }).parse()?.content;
  if (!content) return null;
  const paragraphs = readParagraphs(content);
  if (isConsentNotice(paragraphs) || endsWithSubscriptionPrompt(paragraphs)) return null;
  return removeBoilerplateParagraphs(paragraphs).join("\n\n") || null;
}
