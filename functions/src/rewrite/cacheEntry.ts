import { findMoodPreset, type RewriteRequest } from "@softspoken/domain";
import type { DocumentReference } from "firebase-admin/firestore";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { computeHmac, computeSha256 } from "../hashing";

/** Increment after any change to the prompts or the checks, so that no older result is served. */
const PIPELINE_VERSION = "1";

/** Where one rewrite is cached, for how long, and for whom. */
export interface CacheEntry {
  reference: DocumentReference;
  lifetimeMs: number;
  /** Stored in the document, so that account deletion finds a custom mood's entry. */
  ownership: { ownerUid?: string };
}

export function resolveCacheEntry(
  context: ServerContext,
  { articleId, moodKey, mood, title, text }: RewriteRequest,
  uid: string,
): CacheEntry {
  const collection = context.getFirestore().collection(COLLECTIONS.rewrites);
  const idParts = [PIPELINE_VERSION, articleId, moodKey, title, text];
  if (findMoodPreset(mood)) {
    return {
      reference: collection.doc(computeSha256(JSON.stringify(idParts))),
      lifetimeMs: context.options.rewrite.sharedCacheLifetimeMs,
      ownership: {},
    };
  }
  return {
    reference: collection.doc(computeHmac(context.getServerSecret(), [uid, ...idParts])),
    lifetimeMs: context.options.rewrite.customMoodCacheLifetimeMs,
    ownership: { ownerUid: uid },
  };
}
