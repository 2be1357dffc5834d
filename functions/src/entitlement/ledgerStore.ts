import type { DocumentReference } from "firebase-admin/firestore";
import { randomInt } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { writeIfUnchanged } from "../firestore/conditionalWrites";
import { HttpError } from "../http/HttpError";
import type { Reader } from "../http/types";
import { parseLedger, type Ledger } from "./ledger";

/** Each conflict means that another write succeeded, and the rate limit allows far fewer writes. */
const MAX_WRITE_ATTEMPT_COUNT = 200;
const MAX_RETRY_DELAY_MS = 100;

export function getLedgerReference(
  context: Pick<ServerContext, "getFirestore">,
  uid: string,
): DocumentReference {
  return context.getFirestore().collection(COLLECTIONS.entitlements).doc(uid);
}

export async function readLedger(context: ServerContext, reader: Reader): Promise<Ledger> {
  const snapshot = await getLedgerReference(context, reader.uid).get();
  return parseLedger(snapshot.data(), context.getCurrentTime(), reader.timeZone);
}

/**
 * Applies `update` atomically, and again on a write conflict. It writes nothing if `update` throws.
 * This is an optimistic transaction: `runTransaction` locks what it reads, so one reader's parallel
 * requests would deadlock on this document and exhaust their attempts.
 */
export async function updateLedger(
  context: ServerContext,
  reader: Reader,
  update: (ledger: Ledger, now: Date, isStored: boolean) => Ledger,
): Promise<{ ledger: Ledger; isCreated: boolean }> {
  const reference = getLedgerReference(context, reader.uid);
  for (let attemptCount = 0; attemptCount < MAX_WRITE_ATTEMPT_COUNT; attemptCount++) {
    const snapshot = await reference.get();
    const now = context.getCurrentTime();
    const ledger = update(parseLedger(snapshot.data(), now, reader.timeZone), now, snapshot.exists);
    if (await writeIfUnchanged(snapshot, ledger)) return { ledger, isCreated: !snapshot.exists };
    await setTimeout(randomInt(MAX_RETRY_DELAY_MS));
  }
  throw new HttpError("rate_limited", "entitlement has too many concurrent writes", {
    retryAfterSeconds: 60,
  });
}
