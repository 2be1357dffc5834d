import { setTimeout as delay } from "node:timers/promises";
import type { FeedSource } from "../adapters";
import type { ServerContext } from "../context";
import { HttpError } from "../http/HttpError";
import type { CachedFeed } from "./cachedFeed";
import { acquireRefreshLease, readFeedDocument, type RefreshLease } from "./feedStore";

/** Returns one section's or region's cache. One caller across all instances refreshes it. */
export async function loadFeed(
  context: ServerContext,
  documentId: string,
  sources: FeedSource[],
): Promise<CachedFeed> {
  const options = context.options.feed;
  // Long enough for a crashed instance's lease to expire and for its successor to finish.
  const waitSignal = AbortSignal.timeout(2 * options.refreshLeaseMs);

  for (let pollCount = 1; !waitSignal.aborted; pollCount++) {
    const document = await readFeedDocument(context, documentId);
    const { feed } = document;
    const expiredForMs = context.getCurrentTime().getTime() - (feed?.expiresAtMs ?? 0);
    if (feed && expiredForMs < 0) return feed;

    const lease = document.isLeased ? null : await acquireRefreshLease(context, document);
    if (lease) return refreshUnderLease(context, lease, sources, feed);
    if (feed && feed.stories.length > 0 && expiredForMs < options.cacheGracePeriodMs) return feed;
    await delay(options.refreshPollIntervalMs * Math.sqrt(pollCount));
  }
  throw new HttpError("timeout", `refresh of feed "${documentId}" did not finish`);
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
