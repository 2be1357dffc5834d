import { Readability } from "@mozilla/readability";
import { countWords } from "@softspoken/domain";
import { parseHTML } from "linkedom";
import { hasSubscriptionPrompt, isConsentNotice, removeBoilerplateParagraphs } from "./bodyRules";
import {
  removeLeadingLabels,
  removeLinkBlocks,
  removeWidgets,
  unwrapLinksInSentences,
} from "./pageCleanup";
import { readParagraphs } from "./plainText";

/** Beside a prompt to subscribe, text up to this length is taken for the article's opening. */
const MAX_FRAGMENT_WORDS = 300;
const MAX_ELEMENT_COUNT = 25_000;
const MAX_ELEMENT_DEPTH = 200;

/** Returns the article's prose with a blank line between paragraphs, or null when it has none. */
export function extractArticleBody(html: string, url: string): string | null {
  const document = parseDocument(html, url);
  if (isTooComplex(document)) return null;
  // Read first, because Readability often discards the prompt and keeps the fragment above it.
  const mainParagraphs = readParagraphs(document.querySelector("main, article") ?? document.body);
  removeWidgets(document);
  unwrapLinksInSentences(document);
  const reader = new Readability(document, { serializer: (node) => node as Element });
  const content = reader.parse()?.content;
  if (!content) return null;

  removeLinkBlocks(content);
  const paragraphs = readParagraphs(content);
  const bodyText = removeLeadingLabels(removeBoilerplateParagraphs(paragraphs)).join("\n\n");
  const isFragment =
    countWords(bodyText) <= MAX_FRAGMENT_WORDS &&
    hasSubscriptionPrompt([...mainParagraphs, ...paragraphs]);
  return bodyText === "" || isFragment || isConsentNotice(paragraphs) ? null : bodyText;
}

/** HTML lets a page omit or misplace its html, head and body tags, and linkedom infers none. */
function parseDocument(html: string, url: string): Document {
  const content = html.replace(/<(?:!doctype|\/?(?:html|head|body))(?:\s[^<>]*)?>/gi, "");
  const globals = { location: new URL(url) };
  const { document } = parseHTML(`<html><head></head><body>${content}</body></html>`, globals);
  // Readability recognises the headline by the title, which it looks for in the head.
  document.head.append(document.querySelector("title") ?? "");
  return document;
}

/** Extraction blocks the event loop, and its time grows faster than linearly with depth. */
function isTooComplex(document: Document): boolean {
  let elements: Element[] = [document.body];
  for (let depth = 0; depth < MAX_ELEMENT_DEPTH; depth++) {
    elements = elements.flatMap((element) => [...element.children]);
  }
  return elements.length > 0 || document.querySelectorAll("*").length > MAX_ELEMENT_COUNT;
}
