import { parseFeed, type AtomFeed, type JsonFeed, type RdfFeed, type RssFeed } from "feedsmith";
import { resolveLink } from "./links";

/** An item's fields as the publisher wrote them. Lists are in order of preference. */
export interface FeedEntry {
  title?: string;
  description?: string;
  content?: string;
  links: (string | undefined)[];
  dates: (string | undefined)[];
  baseUrl: string;
}

/** Reads any feed format into one shape. Throws when `text` is not a feed. */
export function readFeedEntries(text: string, feedUrl: string, maxItems?: number): FeedEntry[] {
  const { format, feed } = parseFeed(text, { maxItems });
  if (format === "json") return (feed.items ?? []).map((item) => readJsonItem(item, feedUrl));
  const baseUrl = resolveLink(feed.xml?.base, feedUrl) ?? feedUrl;
  switch (format) {
    case "rss":
      return (feed.items ?? []).map((item) => readRssItem(item, baseUrl));
    case "rdf":
      return (feed.items ?? []).map((item) => readRdfItem(item, baseUrl));
    case "atom":
      return (feed.entries ?? []).map((entry) => readAtomEntry(entry, baseUrl));
  }
}

function readRssItem(item: RssFeed.Item<string>, baseUrl: string): FeedEntry {
  const permalink = item.guid?.isPermaLink === false ? undefined : item.guid?.value;
  return {
    title: item.title ?? item.dc?.titles?.[0],
    description: item.description ?? item.dc?.descriptions?.[0],
    content: item.content?.encoded,
    links: [item.link, findAlternateLink(item.atom?.links), keepWebAddress(permalink)],
    dates: [item.pubDate, item.dc?.dates?.[0], item.atom?.published, item.atom?.updated],
    baseUrl: resolveLink(item.xml?.base, baseUrl) ?? baseUrl,
  };
}

function readRdfItem(item: RdfFeed.Item<string>, baseUrl: string): FeedEntry {
  return {
    title: item.title ?? item.dc?.titles?.[0],
    description: item.description ?? item.dc?.descriptions?.[0],
    content: item.content?.encoded,
    links: [item.link, keepWebAddress(item.rdf?.about)],
    dates: [item.dc?.dates?.[0]],
    baseUrl,
  };
}

function readAtomEntry(entry: AtomFeed.Entry<string>, baseUrl: string): FeedEntry {
  return {
    title: entry.title?.value,
    description: entry.summary?.value,
    content: entry.content?.value,
    links: [findAlternateLink(entry.links), keepWebAddress(entry.id)],
    dates: [entry.published, entry.updated, entry.dc?.dates?.[0]],
    baseUrl: resolveLink(entry.xml?.base, baseUrl) ?? baseUrl,
  };
}

function readJsonItem(item: JsonFeed.Item<string>, baseUrl: string): FeedEntry {
  return {
    title: item.title,
    description: item.summary,
    content: item.content_html ?? item.content_text,
    links: [item.url],
    dates: [item.date_published, item.date_modified],
    baseUrl,
  };
}

function findAlternateLink(links: AtomFeed.Link<string>[] = []): string | undefined {
  const alternates = links.filter(({ rel = "alternate" }) => rel === "alternate");
  return (alternates.find(({ type = "html" }) => type.includes("html")) ?? alternates[0])?.href;
}

/** An identifier such as "4711" would otherwise resolve as a relative link. */
function keepWebAddress(identifier: string | undefined): string | undefined {
  return identifier?.match(/^https?:\/\//i) ? identifier : undefined;
}
