import { SECTION_NAMES } from "@softspoken/domain";
import { format } from "date-fns";
import escapeHtml from "escape-html";
import type { Channel } from "./publishers";
import type { Story } from "./stories";

const STYLES = `
  body { margin: 0; background: #fffefb; color: #22221f; font: 1.15rem/1.6 Georgia, serif; }
  header { padding: 1rem; color: #fff; font-size: 1.5rem; font-weight: bold; text-align: center; }
  main, footer { max-width: 38rem; margin: 0 auto; padding: 1rem 1.25rem; }
  h1 { margin: 0.25rem 0 0.75rem; font-size: 2rem; line-height: 1.2; }
  nav, .byline, aside, footer { color: #5d5d56; font: 0.9rem/1.5 system-ui, sans-serif; }
  nav { letter-spacing: 0.06em; text-transform: uppercase; }
  .byline { padding-bottom: 1rem; border-bottom: 1px solid #ddd9cf; }
  aside { padding: 1.25rem; border-radius: 0.5rem; background: #f2efe6; text-align: center; }
`;

export function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${escapeHtml(paragraph)}</p>`).join("\n");
}

export function renderArticlePage(story: Story, { publisher, section }: Channel): string {
  const isPaywalled = publisher.access === "paywall";
  const structuredData = JSON.stringify({
    "@context": "https://schema.org",
    "@type": "NewsArticle",
    headline: story.title,
    datePublished: story.publishedAt,
    author: { "@type": "Person", name: story.author },
    isAccessibleForFree: !isPaywalled,
  }).replaceAll("<", "\\u003c");

  // Like many real publishers, a paywalled page carries the full text and hides it from visitors.
  const body = renderParagraphs(story.paragraphs);
  const content = isPaywalled
    ? `${renderParagraphs([story.summary])}
       <aside>The rest of this story is for subscribers.</aside>
       <div class="paywall" hidden>${body}</div>`
    : body;

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(story.title)} | ${escapeHtml(publisher.name)}</title>
<script type="application/ld+json">${structuredData}</script>
<style>${STYLES} header { background: ${publisher.color}; }</style>
</head>
<body>
<header>${escapeHtml(publisher.name)}</header>
<main>
<nav>${SECTION_NAMES[section]}</nav>
<h1>${escapeHtml(story.title)}</h1>
<div class="byline">By ${escapeHtml(story.author)} · ${format(story.publishedAt, "d MMMM yyyy")}</div>
<article>${content}</article>
</main>
<footer>This is a sample story. Its publisher, people and events are fictional.</footer>
</body>
</html>`;
}
