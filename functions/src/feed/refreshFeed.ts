import { deduplicateBy, interleavePublishers } from "@softspoken/domain";
import pLimit from "p-limit";
import type { FeedSource, WebClient } from "../adapters";
import type { ServerContext } from "../context";
import { computeLabel } from "../label/computeLabel";
import { labelStories } from "../label/labelStore";
import type { CachedFeed, DraftStory } from "./cachedFeed";
import type { FeedOptions } from "./options";
import { createPageReader } from "./pageReader";
import { INITIAL_SOURCE_STATE, refreshSource, type SourceCache } from "./refreshSource";
import { takeWithinLimit } from "./selectStories";

/** Builds the next cache of one section or region from its sources and the previous cache. */
export async function refreshFeed(
  context: ServerContext,
  sources: FeedSource[],
  previousFeed: CachedFeed | null,
): Promise<CachedFeed> {
  const options = context.options.feed;
  const now = context.getCurrentTime();
  const webClient = await context.getWebClient();

  const previousCaches = sources.map((source) => getSourceCache(previousFeed, source));
  const caches = await Promise.all(
    previousCaches.map((cache) => refreshSource(webClient, options, cache, now)),
  );
  const recentStories = mergeSources(caches, previousCaches).filter(
    (story) => now.getTime() - Date.parse(story.publishedAt) <= options.maxStoryAgeMs,
  );
  const drafts = interleavePublishers(recentStories).slice(0, options.cacheLimit.maxCount);
  const draftsWithBodies = await addBodies(webClient, options, drafts);
  const stories = await labelStories(context, draftsWithBodies, computeLabel);

  const sourceStates = Object.fromEntries(caches.map(({ source, state }) => [source.url, state]));
  const maxBytes = options.cacheLimit.maxBytes - Buffer.byteLength(JSON.stringify(sourceStates));
  const hasFailed = caches.length > 0 && caches.every(({ state }) => state.failureCount > 0);
  return {
    expiresAtMs: hasFailed
      ? Math.min(...caches.map(({ state }) => state.retryAtMs))
      : context.getCurrentTime().getTime() + options.cacheLifetimeMs,
    hasFailed,
    sources: sourceStates,
    stories: takeWithinLimit(stories, { ...options.cacheLimit, maxBytes }),
  };
}

function getSourceCache(feed: CachedFeed | null, source: FeedSource): SourceCache {
  return {
    source,
    state: feed?.sources[source.url] ?? INITIAL_SOURCE_STATE,
    stories: feed?.stories.filter((story) => story.sourceUrl === source.url) ?? [],
  };
}

/** A story that several sources list stays with the one that supplied it, with its date and body. */
function mergeSources(caches: SourceCache[], previousCaches: SourceCache[]): DraftStory[] {
  const previousStories = previousCaches.flatMap((cache) => cache.stories);
  const sourceUrlsById = new Map(previousStories.map((story) => [story.id, story.sourceUrl]));
  return deduplicateBy(
    caches
      .flatMap((cache) => cache.stories)
      .filter(({ id, sourceUrl }) => (sourceUrlsById.get(id) ?? sourceUrl) === sourceUrl),
    (story) => story.id,
  );
}

/** Reads the pages of the first stories that lack a body. The others wait for the next refresh. */
async function addBodies(
  webClient: WebClient,
  options: FeedOptions,
  stories: DraftStory[],
): Promise<DraftStory[]> {
  const budgetSignal = AbortSignal.timeout(options.extractionBudgetMs);
  const readPage = createPageReader(webClient, options, budgetSignal);
  const limitConcurrency = pLimit(options.pageConcurrency);
  const pendingStories = stories
    .filter((story) => story.remainingPageAttempts > 0)
    .slice(0, options.maxPagesPerRefresh);

  async function addBody(story: DraftStory): Promise<DraftStory> {
    if (budgetSignal.aborted) return story;
    try {
      const bodyText = await readPage(story);
      const label = bodyText === null ? story.label : undefined;
      return { ...story, bodyText, label, remainingPageAttempts: 0 };
    } catch {
      if (budgetSignal.aborted) return story;
      return { ...story, remainingPageAttempts: story.remainingPageAttempts - 1 };
    }
  }

  return Promise.all(
    stories.map(async (story) =>
      pendingStories.includes(story) ? limitConcurrency(addBody, story) : story,
    ),
  );
}
