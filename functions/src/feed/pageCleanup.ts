import { collapseWhitespace, countWords } from "@softspoken/domain";

const NON_STORY_NAME =
  /(?:^|[^a-z])(?:captions?|credits?|gallery|slideshow|byline|timestamp|dates?|breadcrumbs?|related|recommended|promo|newsletter|signup|share|sharing|advert|advertisement|disclaimer|copyright|tags|bio)(?![a-z])|caption/;
const HIDDEN_INLINE_NAME =
  /rollover-block|tooltip-?(?:text|content)|hovercard|sr-only|screen-reader|visually-?hidden/;
const SENTENCE_END = /[\p{Sentence_Terminal}…:][\s"'”’»)\]]*$/u;
const HEADING_SELECTOR = "h1, h2, h3, h4, h5, h6";
const MIN_PROSE_WORDS = 20;
/** A caption or a promotion is shorter than this; a wrapper around the article is longer. */
const MAX_WIDGET_WORDS = 100;
const MIN_LINK_RATIO = 0.8;

/** Removes captions, bylines and promotions while their class names are still there to read. */
export function removeWidgets(document: Document): void {
  for (const element of document.querySelectorAll("body [class], body [id]")) {
    const names = `${element.getAttribute("class")} ${element.id}`
      .replace(/([a-z])([A-Z])/g, "$1-$2")
      .toLowerCase();
    if (HIDDEN_INLINE_NAME.test(names) || (NON_STORY_NAME.test(names) && isWidget(element))) {
      element.remove();
    }
  }
}

function isWidget(element: Element): boolean {
  // Inside a paragraph, <span class="date"> is part of a sentence.
  if (element.parentElement?.closest("p, li, blockquote")) return false;
  const proseParagraphs = [...element.querySelectorAll("p")].filter(
    (paragraph) => countWords(getText(paragraph)) >= MIN_PROSE_WORDS,
  );
  return proseParagraphs.length <= 1 && countWords(getText(element)) <= MAX_WIDGET_WORDS;
}

/** Readability drops a short block with many links, even when it is a sentence of the story. */
export function unwrapLinksInSentences(document: Document): void {
  for (const paragraph of document.querySelectorAll("p")) {
    if (isMostlyLinks(paragraph) || !SENTENCE_END.test(getText(paragraph))) continue;
    for (const link of paragraph.querySelectorAll("a")) link.replaceWith(...link.childNodes);
  }
}

/** Removes links to other stories, together with the heading that introduces them. */
export function removeLinkBlocks(content: Element): void {
  for (const block of content.querySelectorAll(`ul, ol, p, ${HEADING_SELECTOR}`)) {
    if (!isMostlyLinks(block)) continue;
    if (block.matches("p") && SENTENCE_END.test(getText(block))) continue;
    const previousBlock = block.previousElementSibling;
    if (block.matches("ul, ol") && previousBlock?.matches(HEADING_SELECTOR)) previousBlock.remove();
    block.remove();
  }
}

/** Drops the lines before the first sentence: the headline, the byline, dates and buttons. */
export function removeLeadingLabels(paragraphs: string[]): string[] {
  const firstProseIndex = paragraphs.findIndex(
    (paragraph) => SENTENCE_END.test(paragraph) || countWords(paragraph) >= MIN_PROSE_WORDS,
  );
  return paragraphs.slice(Math.max(0, firstProseIndex));
}

function isMostlyLinks(block: Element): boolean {
  const linkText = [...block.querySelectorAll("a[href]")].map(getText).join(" ");
  return linkText.length > getText(block).length * MIN_LINK_RATIO;
}

function getText(element: Element): string {
  return collapseWhitespace(element.textContent ?? "");
}
