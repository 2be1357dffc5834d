import { SECTION_NAMES } from "@softspoken/domain";
import escapeHtml from "escape-html";
import { generateRssFeed } from "feedsmith";
import type { Channel } from "./publishers";
import { renderParagraphs } from "./renderArticlePage";
import type { Story } from "./stories";

export function renderFeed(stories: Story[], channel: Channel, origin: string): string {
  const { publisher, section, path } = channel;
  return generateRssFeed({
    title: `${publisher.name}: ${SECTION_NAMES[section]}`,
    link: origin + path,
    description: `Fictional sample stories from ${publisher.name}`,
    language: "en",
    items: stories.map((story) => ({
      title: story.title,
      link: `${origin}${path}/${story.slug}`,
      guid: { value: `${path}/${story.slug}`, isPermaLink: false },
      description: escapeHtml(story.summary),
      pubDate: story.publishedAt,
      content:
        publisher.access === "feed" ? { encoded: renderParagraphs(story.paragraphs) } : undefined,
    })),
  });
}
