import { rewriteContentSchema, type RewriteContent } from "@softspoken/domain";
import { addMilliseconds } from "date-fns";
import { GrpcStatus, Timestamp, type DocumentSnapshot } from "firebase-admin/firestore";
import { logger } from "firebase-functions/logger";
import { randomUUID } from "node:crypto";
import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";
import type { ServerContext } from "../context";
import { describeError, getErrorCode } from "../http/describeError";
import type { CacheEntry } from "./cacheEntry";

/** A document holds `leaseId` while one request generates the rewrite, and then `content`. */
const documentSchema = z.object({
  content: rewriteContentSchema.optional(),
  deleteAt: z.instanceof(Timestamp),
});

/** Another request wrote or deleted the document first. */
const CONFLICT_CODES = new Set<unknown>([
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
  GrpcStatus.ABORTED,
]);

const RENEWALS_PER_LEASE_LIFETIME = 3;

/** The exclusive right to generate one cache entry. */
export interface Lease {
  /** Ends the lease, and caches `content` unless it is null. Never rejects. */
  release(content: RewriteContent | null): Promise<void>;
}

/**
 * Resolves to the cached rewrite, waiting while another request generates it, or to a lease when
 * no request does. A waiter takes over a lease that was released without content or has expired.
 */
export async function waitForContentOrLease(
  context: ServerContext,
  entry: CacheEntry,
  signal: AbortSignal,
): Promise<{ content: RewriteContent } | { lease: Lease }> {
  for (;;) {
    const snapshot = await entry.reference.get();
    const document = documentSchema.safeParse(snapshot.data()).data;
    if (!document || document.deleteAt.toDate() <= context.getCurrentTime()) {
      const leaseId = randomUUID();
      if (await acquireLease(context, entry, snapshot, leaseId)) {
        return { lease: holdLease(context, entry, leaseId) };
      }
    } else if (document.content) {
      return { content: document.content };
    }
    await sleep(context.options.rewrite.leasePollIntervalMs, undefined, { signal });
  }
}

/** Conditional writes pick one winner without the lock contention of twenty transactions. */
async function acquireLease(
  context: ServerContext,
  entry: CacheEntry,
  staleSnapshot: DocumentSnapshot,
  leaseId: string,
): Promise<boolean> {
  try {
    if (staleSnapshot.exists) {
      await entry.reference.delete({ lastUpdateTime: staleSnapshot.updateTime });
    }
    await entry.reference.create({
      ...entry.ownership,
      leaseId,
      deleteAt: computeExpiry(context, context.options.rewrite.leaseLifetimeMs),
    });
    return true;
  } catch (error) {
    if (CONFLICT_CODES.has(getErrorCode(error))) return false;
    throw error;
  }
}

function holdLease(context: ServerContext, entry: CacheEntry, leaseId: string): Lease {
  const { leaseLifetimeMs } = context.options.rewrite;
  let lastWrite = Promise.resolve();

  // A failed write is only logged: the lease then expires, and the reader keeps their result.
  function enqueueWrite(fields: object | null, lifetimeMs: number): Promise<void> {
    lastWrite = lastWrite
      .then(() =>
        writeIfLeaseHeld(
          entry,
          leaseId,
          fields && { ...fields, ...entry.ownership, deleteAt: computeExpiry(context, lifetimeMs) },
        ),
      )
      .catch((error: unknown) => logger.warn("Rewrite cache write failed", describeError(error)));
    return lastWrite;
  }

  const renewalTimer = setInterval(
    () => void enqueueWrite({ leaseId }, leaseLifetimeMs),
    leaseLifetimeMs / RENEWALS_PER_LEASE_LIFETIME,
  );
  return {
    release(content) {
      clearInterval(renewalTimer);
      return enqueueWrite(content && { content }, entry.lifetimeMs);
    },
  };
}

/**
 * Replaces the document, or deletes it when `data` is null. The lease is gone after a takeover or
 * an account deletion, and neither may be undone.
 */
function writeIfLeaseHeld(
  { reference }: CacheEntry,
  leaseId: string,
  data: object | null,
): Promise<void> {
  return reference.firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(reference)).get("leaseId") !== leaseId) return;
    if (data) transaction.set(reference, data);
    else transaction.delete(reference);
  });
}

function computeExpiry(context: ServerContext, lifetimeMs: number): Timestamp {
  return Timestamp.fromDate(addMilliseconds(context.getCurrentTime(), lifetimeMs));
}
