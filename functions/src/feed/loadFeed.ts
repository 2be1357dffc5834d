import { logger } from "firebase-functions/logger";
import { setTimeout as delay } from "node:timers/promises";
import type { FeedSource } from "../adapters";
import type { ServerContext } from "../context";
import type { CachedFeed } from "./cachedFeed";
import { acquireRefreshLease, readFeedDocument, type RefreshLease } from "./feedStore";

/** Returns one section's or region's cache. One caller across all instances refreshes it. */
export async function loadFeed(
  context: ServerContext,
  documentId: string,
  sources: FeedSource[],
): Promise<Pick<CachedFeed, "stories" | "hasFailed">> {
  const options = context.options.feed;
  const waitSignal = AbortSignal.timeout(options.refreshWaitTimeoutMs);

  for (let pollCount = 1; ; pollCount++) {
    const document = await readFeedDocument(context, documentId);
    const { feed } = document;
    const expiredForMs = context.getCurrentTime().getTime() - (feed?.expiresAtMs ?? 0);
    if (feed && expiredForMs < 0) return feed;

    const lease = document.isLeased ? null : await acquireRefreshLease(context, document);
    if (lease) return refreshUnderLease(context, lease, sources, feed);
    if (feed && expiredForMs < options.cacheGracePeriodMs) return feed;
    if (waitSignal.aborted) {
      logger.warn("Waiting for a feed refresh timed out", { documentId });
      return { stories: feed?.stories ?? [], hasFailed: true };
    }
    await delay(options.refreshPollIntervalMs * Math.sqrt(pollCount));
  }
}

async function refreshUnderLease(
  context: ServerContext,
  lease: RefreshLease,
  sources: FeedSource[],
  previousFeed: CachedFeed | null,
): Promise<CachedFeed> {
  try {
    // Imported here so that a warm call loads neither the parsers nor the label weights.
    const { refreshFeed } = await import("./refreshFeed");
    const feed = await refreshFeed(context, sources, previousFeed);
    await lease.saveFeed(feed);
    return feed;
  } catch (error) {
    await lease.release();
    throw error;
  }
}
