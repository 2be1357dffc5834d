import { expect, test } from "vitest";
import { extractArticleBody } from "./extractArticleBody";
import { BODY_TEXT, HEADLINE, PARAGRAPHS, renderPage, renderParagraphs } from "./test/sampleMarkup";

const PAGE_URL = "https://news.example/story";
const OPENING = renderParagraphs(PARAGRAPHS.slice(0, 1));
const REMAINDER = renderParagraphs(PARAGRAPHS.slice(1));

function extractContent(content: string) {
  return extractArticleBody(renderPage(content), PAGE_URL);
}

test("returns the paragraphs without the headline, navigation and footer", () => {
  expect(extractContent(OPENING + REMAINDER)).toBe(BODY_TEXT);
});

test.each([
  ["a figure", '<figure><img src="a.jpg"><figcaption>The bridge at dawn.</figcaption></figure>'],
  ["a caption", '<div class="inlineImageCaption"><p>The bridge, seen at dawn.</p></div>'],
  [
    "a video box",
    '<div><iframe src="https://www.youtube.com/embed/1"></iframe><video>Play</video></div>',
  ],
  ["a script", "<script>showAdvert();</script>"],
  ["an advertisement label", "<p>Advertisement</p>"],
  ["a bare URL", "<p>https://social.example/post/1</p>"],
  ["a link to another story", '<p><a href="/other">Ferry fares rise again</a></p>'],
  ["a list of links", '<h3>Elsewhere</h3><ul><li><a href="/other">Ferry fares rise</a></li></ul>'],
  ["a consent notice for an embed", "<p>To view this post you must accept cookies.</p>"],
])("removes %s", (_name, markup) => {
  expect(extractContent(OPENING + markup + REMAINDER)).toBe(BODY_TEXT);
});

test("removes the byline and the date above the story", () => {
  expect(extractContent(`<p>By Ana Reyes</p><p>9 September</p>${OPENING}${REMAINDER}`)).toBe(
    BODY_TEXT,
  );
});

test.each([
  ['Work resumes on <span class="date">3 May</span>.', "Work resumes on 3 May."],
  ['It is in the <a href="/r">annual safety report</a>.', "It is in the annual safety report."],
  ["Costs rose &lt;5% &amp; held.", "Costs rose <5% & held."],
])("keeps the whole sentence %s", (markup, expected) => {
  expect(extractContent(`${OPENING}<div><p>${markup}</p></div>${REMAINDER}`)).toContain(expected);
});

test("keeps a story whose wrapper has the class name of a widget", () => {
  expect(extractContent(`<div class="has-gallery">${OPENING}${REMAINDER}</div>`)).toBe(BODY_TEXT);
});

test("reads a page that omits its html, head and body tags", () => {
  const html = `<!DOCTYPE html><title>Bridge</title>${OPENING}${REMAINDER}`;
  expect(extractArticleBody(html, PAGE_URL)).toBe(BODY_TEXT);
});

test("removes a headline that is a sentence", () => {
  const html = renderPage().replaceAll(HEADLINE, "Is the harbour bridge safe at last?");
  expect(extractArticleBody(html, PAGE_URL)).toBe(BODY_TEXT);
});

test("returns null for a page with too many elements", () => {
  expect(extractContent(OPENING + REMAINDER + "<br>".repeat(25_000))).toBeNull();
});

test("returns null for a page that is nested too deeply", () => {
  expect(extractContent("<div>".repeat(300) + OPENING + REMAINDER)).toBeNull();
});

test("reads upper-case tags", () => {
  const html = renderPage().replace(/<\/?\w+/g, (tag) => tag.toUpperCase());
  expect(extractArticleBody(html, PAGE_URL)).toBe(BODY_TEXT);
});

test("returns null for a consent notice", () => {
  const notice = renderParagraphs([
    "We and our 214 partners store and access information on your device to personalise advertising.",
    "Select Accept to agree, or Settings for more options.",
  ]);
  expect(extractContent(notice)).toBeNull();
});

test.each([
  "<p>Subscribe now to continue reading.</p>",
  '<div class="promo"><a href="/join">This article is for subscribers only</a></div>',
])("returns null for a fragment followed by %s", (prompt) => {
  expect(extractContent(OPENING + prompt)).toBeNull();
});

test.each(["", "<html></html>", "<html><body><script>render()</script></body></html>"])(
  "returns null for the page %j",
  (html) => {
    expect(extractArticleBody(html, PAGE_URL)).toBeNull();
  },
);
