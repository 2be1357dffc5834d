import { logger } from "firebase-functions/logger";
import type { FeedSource, WebClient } from "../adapters";
import type { DraftStory, SourceState } from "./cachedFeed";
import { fetchSource, type SourceResult } from "./fetchSource";
import { computeArticleId, normalizeLink } from "./links";
import type { FeedOptions } from "./options";
import type { FeedItem } from "./parseFeed";

export interface SourceCache {
  source: FeedSource;
  state: SourceState;
  stories: DraftStory[];
}

export const INITIAL_SOURCE_STATE: SourceState = {
  failureCount: 0,
  retryAtMs: 0,
  publishedAtById: {},
};

const REFUSAL_STATUSES = [401, 403, 429];

/** Brings one source's cache up to date. A source that fails or is backing off keeps its stories. */
export async function refreshSource(
  webClient: WebClient,
  options: FeedOptions,
  cache: SourceCache,
  now: Date,
): Promise<SourceCache> {
  const { source, state } = cache;
  if (now.getTime() < state.retryAtMs) return cache;
  const result = await fetchSource(webClient, options, {
    url: source.url,
    etag: state.etag,
    lastModified: state.lastModified,
    fetchedAt: now,
  });
  switch (result.status) {
    case "unchanged":
      return { ...cache, state: { ...state, failureCount: 0 } };
    case "failed": {
      logger.warn("Feed source failed", { url: source.url, reason: result.reason });
      const retryAtMs = now.getTime() + computeBackoffMs(result, state.failureCount, options, now);
      return { ...cache, state: { ...state, failureCount: state.failureCount + 1, retryAtMs } };
    }
    case "changed": {
      const listedStories = createStories(result.items, cache, options, now);
      const publishedAtById = Object.fromEntries(
        listedStories.map((story) => [story.id, story.publishedAt]),
      );
      return {
        source,
        state: { ...INITIAL_SOURCE_STATE, ...result.validators, publishedAtById },
        stories: [...listedStories, ...cache.stories.filter(({ id }) => !(id in publishedAtById))],
      };
    }
  }
}

function computeBackoffMs(
  { httpStatus = 0, retryAfter = "" }: Extract<SourceResult, { status: "failed" }>,
  failureCount: number,
  options: FeedOptions,
  now: Date,
): number {
  const isRefusal = REFUSAL_STATUSES.includes(httpStatus);
  const firstDelayMs = isRefusal ? options.refusalBackoffMs : options.failureBackoffMs;
  // Retry-After is either a number of seconds or an HTTP date.
  const requestedDelayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * 1000
    : Date.parse(retryAfter) - now.getTime() || 0;
  const delayMs = Math.max(firstDelayMs * 2 ** failureCount, requestedDelayMs);
  return Math.min(delayMs, options.maxBackoffMs);
}

function createStories(
  items: FeedItem[],
  { source, state, stories: cachedStories }: SourceCache,
  options: FeedOptions,
  now: Date,
): DraftStory[] {
  const cachedStoriesById = new Map(cachedStories.map((story) => [story.id, story]));
  const storiesById = new Map<string, DraftStory>();
  for (const item of items) {
    const id = computeArticleId(item.link);
    if (storiesById.has(id)) continue;
    const cachedStory = cachedStoriesById.get(id);
    if (cachedStory && hasSameText(cachedStory, item)) {
      storiesById.set(id, cachedStory);
      continue;
    }
    // An edited story loses its extracted body too, which may hold the fact that was corrected.
    storiesById.set(id, {
      ...item,
      id,
      link: normalizeLink(item.link),
      source: source.publisher,
      sourceUrl: source.url,
      publishedAt: cachedStory?.publishedAt ?? state.publishedAtById[id] ?? item.publishedAt,
      fetchedAt: now.toISOString(),
      remainingPageAttempts: item.bodyText === null ? options.maxPageAttempts : 0,
    });
  }
  return [...storiesById.values()];
}

function hasSameText(story: DraftStory, item: FeedItem): boolean {
  const hasSameBody = item.bodyText === null || item.bodyText === story.bodyText;
  return story.title === item.title && story.summary === item.summary && hasSameBody;
}
