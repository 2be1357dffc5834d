import type { Entitlement, QuotaKind } from "@softspoken/domain";
import { randomUUID } from "node:crypto";
import type { ServerContext } from "../context";
import { computeHmac } from "../hashing";
import { getErrorCode } from "../http/describeError";
import { HttpError } from "../http/HttpError";
import type { Reader } from "../http/types";
import { toEntitlement, type Ledger } from "./ledger";
import { getLedgerReference, readLedger, updateLedger } from "./ledgerStore";
import {
  addReservation,
  assertWithinQuota,
  chargeReservation,
  releaseReservation,
} from "./reservations";

interface QuotaRequest {
  kind: QuotaKind;
  /** Everything that determines the result. Equal parts are charged once a day. */
  requestParts: string[];
}

/**
 * Reserves one unit of the daily allowance, runs `produce`, and charges the unit only if the result
 * is chargeable. Throws quota_exceeded or rate_limited before `produce` runs, and unauthenticated
 * after it if the account was deleted meanwhile.
 */
export async function runWithQuota<T>(
  context: ServerContext,
  reader: Reader,
  request: QuotaRequest,
  produce: () => Promise<{ value: T; isChargeable: boolean }>,
): Promise<{ value: T; entitlement: Entitlement }> {
  const requestId = computeRequestId(context, reader, request);
  const generation = { id: randomUUID(), kind: request.kind, requestId };
  const { isCreated } = await updateLedger(context, reader, (ledger, now) =>
    addReservation(ledger, generation, now, context.options.quota),
  );

  async function settleReservation(isChargeable: boolean): Promise<Ledger> {
    // This request may have recreated a document that deleteAccount had just removed.
    if (isCreated && (await isAccountDeleted(context, reader.uid))) {
      await getLedgerReference(context, reader.uid).delete();
    }
    const settled = await updateLedger(context, reader, (ledger, _now, isStored) => {
      if (!isStored) throw new HttpError("unauthenticated", "account was deleted");
      return (isChargeable ? chargeReservation : releaseReservation)(ledger, generation);
    });
    return settled.ledger;
  }

  const { value, isChargeable } = await produce().catch(async (error: unknown) => {
    await settleReservation(false);
    throw error;
  });
  const ledger = await settleReservation(isChargeable);
  return { value, entitlement: toEntitlement(ledger, context.getCurrentTime()) };
}

/** Charges nothing. At the limit, throws quota_exceeded unless `request` was charged today. */
export async function authorizeCacheHit(
  context: ServerContext,
  reader: Reader,
  request: QuotaRequest,
): Promise<Entitlement> {
  const ledger = await readLedger(context, reader);
  const now = context.getCurrentTime();
  const requestId = computeRequestId(context, reader, request);
  assertWithinQuota(ledger, { kind: request.kind, requestId }, now);
  return toEntitlement(ledger, now);
}

/** An HMAC, so that the document reveals no article or mood, and no two readers share an id. */
function computeRequestId(context: ServerContext, reader: Reader, request: QuotaRequest): string {
  const parts = ["quota", reader.uid, request.kind, ...request.requestParts];
  return computeHmac(context.getServerSecret(), parts);
}

async function isAccountDeleted(context: ServerContext, uid: string): Promise<boolean> {
  try {
    await context.getAuth().getUser(uid);
    return false;
  } catch (error) {
    // An Auth outage must not discard a finished generation or its charge.
    return getErrorCode(error) === "auth/user-not-found";
  }
}
