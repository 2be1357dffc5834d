import { countWords, truncateCharacters } from "@softspoken/domain";
import { min } from "date-fns/min";
import { isTruncated, isUsableBody, removeBoilerplateParagraphs } from "./bodyRules";
import { decodeText } from "./decodeText";
import { readFeedEntries, type FeedEntry } from "./feedEntries";
import { resolveLink } from "./links";
import { parseFeedDate } from "./parseFeedDate";
import { convertToParagraphs } from "./plainText";

export interface FeedItem {
  title: string;
  /** Absolute, and otherwise as published: not normalised. */
  link: string;
  summary: string;
  /** ISO 8601 in UTC. `fetchedAt` replaces a missing, invalid or future date. */
  publishedAt: string;
  /** Null unless the feed carries the whole article. */
  bodyText: string | null;
}

interface FeedMetadata {
  feedUrl: string;
  contentType?: string | null;
  fetchedAt: Date | string;
  maxItemCount?: number;
}

const MAX_TITLE_LENGTH = 300;
const MAX_SUMMARY_LENGTH = 700;
/** Shorter content is usually the article's opening, so the page is fetched instead. */
const MIN_FULL_TEXT_WORDS = 120;

/**
 * Parses RSS, Atom or RDF into plain-text items in feed order, skipping items without a headline
 * or an HTTP(S) link. Throws when `bytes` is not a feed.
 */
export function parseFeed(bytes: Uint8Array, metadata: FeedMetadata): FeedItem[] {
  const text = decodeText(bytes, metadata.contentType);
  return readFeedEntries(text, metadata.feedUrl, metadata.maxItemCount).flatMap(
    (entry) => createFeedItem(entry, new Date(metadata.fetchedAt)) ?? [],
  );
}

function createFeedItem(entry: FeedEntry, fetchedAt: Date): FeedItem | null {
  const link = entry.links.map((reference) => resolveLink(reference, entry.baseUrl)).find(Boolean);
  const description = convertToParagraphs(entry.description ?? "");
  const content = entry.content ? convertToParagraphs(entry.content) : description;
  const summary = createSummary(description.length > 0 ? description : content);
  const headline = convertToParagraphs(entry.title ?? "").join(" ");
  const title = shortenText(headline || summary, MAX_TITLE_LENGTH);
  if (!link || !title) return null;

  const date = entry.dates.map((text) => parseFeedDate(text ?? "")).find(Boolean) ?? fetchedAt;
  const bodyText = removeBoilerplateParagraphs(content).join("\n\n");
  const hasFullText =
    countWords(bodyText) >= MIN_FULL_TEXT_WORDS &&
    !isTruncated(content) &&
    isUsableBody(bodyText, { title, summary });
  return {
    title,
    link,
    summary,
    publishedAt: min([date, fetchedAt]).toISOString(),
    bodyText: hasFullText ? bodyText : null,
  };
}

/** Joins as many whole paragraphs as fit, each on its own so that a standfirst stays separate. */
function createSummary(paragraphs: string[]): string {
  return shortenText(removeBoilerplateParagraphs(paragraphs).join("\n\n"), MAX_SUMMARY_LENGTH);
}

/** Cuts at the end of a paragraph if possible, and otherwise at a word with an ellipsis. */
function shortenText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const prefix = truncateCharacters(text.slice(0, maxLength + 1), maxLength - 1);
  const paragraphEndIndex = prefix.lastIndexOf("\n\n");
  if (paragraphEndIndex > maxLength / 4) return prefix.slice(0, paragraphEndIndex);
  return `${prefix.replace(/\s+\S*$/, "")}…`;
}
