import { addDays } from "date-fns/addDays";
import type { DocumentSnapshot } from "firebase-admin/firestore";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { acquireDocumentLease } from "../firestore/documentLease";
import { cachedFeedSchema, type CachedFeed } from "./cachedFeed";

const RETENTION_DAYS = 30;

interface FeedDocument {
  /** Null before the first refresh, and when the stored value has an older schema. */
  feed: CachedFeed | null;
  isLeased: boolean;
  snapshot: DocumentSnapshot;
}

/** The right to refresh one feed. Its writes are ignored once another instance has taken over. */
export interface RefreshLease {
  saveFeed(feed: CachedFeed): Promise<void>;
  release(): Promise<void>;
}

export async function readFeedDocument(
  context: ServerContext,
  documentId: string,
): Promise<FeedDocument> {
  const snapshot = await context.getFirestore().collection(COLLECTIONS.feeds).doc(documentId).get();
  const { json = "null", leaseExpiresAtMs = 0 } = (snapshot.data() ?? {}) as {
    json?: string;
    leaseExpiresAtMs?: number;
  };
  return {
    feed: cachedFeedSchema.safeParse(JSON.parse(json)).data ?? null,
    isLeased: leaseExpiresAtMs > context.getCurrentTime().getTime(),
    snapshot,
  };
}

/** Resolves to null when the document changed after it was read. */
export async function acquireRefreshLease(
  context: ServerContext,
  { snapshot }: FeedDocument,
): Promise<RefreshLease | null> {
  const now = context.getCurrentTime();
  const leaseFields = {
    leaseExpiresAtMs: now.getTime() + context.options.feed.refreshLeaseMs,
    deleteAt: addDays(now, RETENTION_DAYS),
  };
  const lease = await acquireDocumentLease(snapshot, leaseFields);
  if (!lease) return null;
  return {
    // One string has an exact size and one index entry, unlike nested maps.
    saveFeed: (feed) => lease.updateDocument({ json: JSON.stringify(feed), leaseExpiresAtMs: 0 }),
    release: () => lease.updateDocument({ leaseExpiresAtMs: 0 }),
  };
}
