import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Transaction,
} from "firebase-admin/firestore";
import { randomUUID } from "node:crypto";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { computeHmac } from "../hashing";
import { HttpError } from "../http/HttpError";

/** At most `maxCount` requests in any interval of `windowMs`. */
export interface RateLimit {
  /** Identifies the counter, such as ["send", email]. Only its HMAC is stored. */
  subject: string[];
  maxCount: number;
  windowMs: number;
}

export interface CountedRequest {
  /** Distinguishes requests of the same millisecond, so that a refund removes only one. */
  id: string;
  timeMs: number;
}

interface SlidingWindow {
  limit: RateLimit;
  reference: DocumentReference;
  /** Oldest first. */
  requests: CountedRequest[];
}

/** Throws `rate_limited` unless every limit allows one more request. Counts nothing. */
export async function checkRateLimits(
  context: ServerContext,
  transaction: Transaction,
  limits: RateLimit[],
): Promise<SlidingWindow[]> {
  const snapshots = await transaction.getAll(
    ...limits.map((limit) => getReference(context, limit)),
  );
  const nowMs = context.getCurrentTime().getTime();
  const windows = limits.map((limit, index) => {
    const storedRequests = (snapshots[index]?.get("requests") ?? []) as CountedRequest[];
    const requests = storedRequests.filter(({ timeMs }) => timeMs > nowMs - limit.windowMs);
    return { limit, reference: getReference(context, limit), requests };
  });
  const delayMs = Math.max(...windows.map((window) => getDelayMs(window, nowMs)));
  if (delayMs > 0) {
    const retryAfterSeconds = Math.ceil(delayMs / 1000);
    throw new HttpError("rate_limited", `rate limit reached, retry in ${retryAfterSeconds} s`, {
      retryAfterSeconds,
    });
  }
  return windows;
}

/** Counts one request against all `limits`, or throws `rate_limited` and counts it against none. */
export async function countRequest(
  context: ServerContext,
  transaction: Transaction,
  limits: RateLimit[],
): Promise<CountedRequest> {
  const windows = await checkRateLimits(context, transaction, limits);
  const request = { id: randomUUID(), timeMs: context.getCurrentTime().getTime() };
  for (const { limit, reference, requests } of windows) {
    transaction.set(reference, {
      requests: [...requests, request],
      deleteAt: Timestamp.fromMillis(request.timeMs + limit.windowMs),
    });
  }
  return request;
}

/** Reverts `countRequest` for `limits`. */
export async function refundRequest(
  context: ServerContext,
  limits: RateLimit[],
  request: CountedRequest,
): Promise<void> {
  const update = { requests: FieldValue.arrayRemove(request) };
  await Promise.all(
    limits.map((limit) => getReference(context, limit).set(update, { merge: true })),
  );
}

function getReference(context: ServerContext, { subject }: RateLimit): DocumentReference {
  const id = computeHmac(context.getServerSecret(), ["rateLimit", ...subject]);
  return context.getFirestore().collection(COLLECTIONS.rateLimits).doc(id);
}

/** Returns the time until the window allows another request; 0 when it does now. */
function getDelayMs({ limit, requests }: SlidingWindow, nowMs: number): number {
  if (requests.length < limit.maxCount) return 0;
  const blockingTimeMs = requests[requests.length - limit.maxCount]?.timeMs ?? nowMs;
  return blockingTimeMs + limit.windowMs - nowMs;
}
