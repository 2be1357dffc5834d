import { rewriteContentSchema, type RewriteContent } from "@softspoken/domain";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { Timestamp } from "firebase-admin/firestore";
import { logger } from "firebase-functions/logger";
import { setTimeout as sleep } from "node:timers/promises";
import { z } from "zod";
import type { ServerContext } from "../context";
import { acquireDocumentLease, type DocumentLease } from "../firestore/documentLease";
import { describeError } from "../http/describeError";
import type { CacheEntry } from "./cacheEntry";

/** While one request generates the rewrite, `content` is null and `deleteAt` ends its lease. */
const documentSchema = z.object({
  content: rewriteContentSchema.nullable(),
  deleteAt: z.instanceof(Timestamp),
});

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
      const documentLease = await acquireDocumentLease(snapshot, {
        ...entry.ownership,
        content: null,
        deleteAt: computeExpiry(context, context.options.rewrite.leaseLifetimeMs),
      });
      if (documentLease) return { lease: renewUntilReleased(context, entry, documentLease) };
    } else if (document.content) {
      return { content: document.content };
    }
    await sleep(context.options.rewrite.leasePollIntervalMs, undefined, { signal });
  }
}

function renewUntilReleased(
  context: ServerContext,
  entry: CacheEntry,
  documentLease: DocumentLease,
): Lease {
  const { leaseLifetimeMs } = context.options.rewrite;
  let lastWrite = Promise.resolve();

  // A failed write is only logged: the lease then expires, and the reader keeps their result.
  function enqueueWrite(write: () => Promise<void>): Promise<void> {
    lastWrite = lastWrite
      .then(write)
      .catch((error: unknown) => logger.warn("Rewrite cache write failed", describeError(error)));
    return lastWrite;
  }

  function storeContent(content: RewriteContent | null, lifetimeMs: number): Promise<void> {
    return documentLease.updateDocument({ content, deleteAt: computeExpiry(context, lifetimeMs) });
  }

  const renewalTimer = setInterval(
    () => void enqueueWrite(() => storeContent(null, leaseLifetimeMs)),
    leaseLifetimeMs / RENEWALS_PER_LEASE_LIFETIME,
  );
  return {
    release(content) {
      clearInterval(renewalTimer);
      return enqueueWrite(() =>
        content ? storeContent(content, entry.lifetimeMs) : documentLease.deleteDocument(),
      );
    },
  };
}

function computeExpiry(context: ServerContext, lifetimeMs: number): Timestamp {
  return Timestamp.fromDate(addMilliseconds(context.getCurrentTime(), lifetimeMs));
}
