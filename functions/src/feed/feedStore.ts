import { addDays } from "date-fns/addDays";
import { GrpcStatus, type DocumentSnapshot, type Timestamp } from "firebase-admin/firestore";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { cachedFeedSchema, type CachedFeed } from "./cachedFeed";

const RETENTION_DAYS = 30;
const WRITE_CONFLICT_CODES: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

export interface FeedDocument {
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

/**
 * Resolves to null when the document changed after it was read. A write precondition decides the
 * race, because a transaction would make every losing reader wait for a lock and retry.
 */
export async function acquireRefreshLease(
  context: ServerContext,
  { snapshot: { ref, updateTime } }: FeedDocument,
): Promise<RefreshLease | null> {
  const now = context.getCurrentTime();
  const fields = {
    leaseExpiresAtMs: now.getTime() + context.options.feed.refreshLeaseMs,
    deleteAt: addDays(now, RETENTION_DAYS),
  };
  const leasedAt = await writeUnlessConflict(
    updateTime ? ref.update(fields, { lastUpdateTime: updateTime }) : ref.create(fields),
  );
  if (!leasedAt) return null;

  const endLease = async (changes: { json?: string }): Promise<void> => {
    const update = ref.update({ ...changes, leaseExpiresAtMs: 0 }, { lastUpdateTime: leasedAt });
    await writeUnlessConflict(update);
  };
  return {
    // One string has an exact size and one index entry, unlike nested maps.
    saveFeed: (feed) => endLease({ json: JSON.stringify(feed) }),
    release: () => endLease({}),
  };
}

async function writeUnlessConflict(
  write: Promise<{ writeTime: Timestamp }>,
): Promise<Timestamp | null> {
  try {
    return (await write).writeTime;
  } catch (error) {
    if (WRITE_CONFLICT_CODES.includes((error as { code?: unknown }).code)) return null;
    throw error;
  }
}
