import { getUsage, type QuotaKind } from "@softspoken/domain";
import { HttpError } from "../http/HttpError";
import type { Options } from "../options";
import { toEntitlement, type Generation, type Ledger } from "./ledger";

type NewGeneration = Pick<Generation, "id" | "kind" | "requestId">;

const COUNTER_FIELDS = { rewrite: "rewritesUsedToday", narration: "narrationsUsedToday" } as const;

/** Throws quota_exceeded unless the request is already charged or reserved, or one more fits. */
export function assertWithinQuota(
  ledger: Ledger,
  { kind, requestId }: { kind: QuotaKind; requestId: string },
  now: Date,
  reservedRequestIds: readonly string[] = [],
): void {
  if ([...ledger.chargedRequestIds, ...reservedRequestIds].includes(requestId)) return;
  const pendingIds = new Set(
    reservedRequestIds.filter((reservedId) => !ledger.chargedRequestIds.includes(reservedId)),
  );
  const { remainingCount, limit } = getUsage(toEntitlement(ledger, now), kind, now);
  if (remainingCount <= pendingIds.size) {
    throw new HttpError("quota_exceeded", `daily ${kind} limit of ${limit} is reached`);
  }
}

/** Adds a reservation. Throws quota_exceeded or rate_limited when `generation` may not start. */
export function addReservation(
  ledger: Ledger,
  generation: NewGeneration,
  now: Date,
  options: Options["quota"],
): Ledger {
  const nowMs = now.getTime();
  const isReservationActive = ({ isReserved, startedAtMs }: Generation): boolean =>
    isReserved && nowMs < startedAtMs + options.reservationLifetimeMs;
  // The SDK may retry a write that succeeded, so the ledger may already contain `generation`.
  const recent = ledger.unchargedGenerations.filter(
    (other) =>
      other.id !== generation.id &&
      (isReservationActive(other) || nowMs < other.startedAtMs + options.unchargedWindowMs),
  );
  const sameKind = recent.filter(({ kind }) => kind === generation.kind);

  const reservedRequestIds = sameKind.filter(isReservationActive).map(({ requestId }) => requestId);
  assertWithinQuota(ledger, generation, now, reservedRequestIds);

  if (sameKind.length >= options.maxUnchargedCount) {
    const oldestMs = Math.min(nowMs, ...sameKind.map(({ startedAtMs }) => startedAtMs));
    throw new HttpError("rate_limited", `too many uncharged ${generation.kind} requests`, {
      retryAfterSeconds: Math.max(
        1,
        Math.ceil((oldestMs + options.unchargedWindowMs - nowMs) / 1000),
      ),
    });
  }
  const reservation = { ...generation, startedAtMs: nowMs, isReserved: true };
  return { ...ledger, unchargedGenerations: [...recent, reservation] };
}

/** Ends a reservation without a charge. The generation still counts towards the rate limit. */
export function releaseReservation(ledger: Ledger, generation: NewGeneration): Ledger {
  return {
    ...ledger,
    unchargedGenerations: ledger.unchargedGenerations.map((other) =>
      other.id === generation.id ? { ...other, isReserved: false } : other,
    ),
  };
}

/** Charges a reservation, or releases it when its request was already charged today. */
export function chargeReservation(ledger: Ledger, generation: NewGeneration): Ledger {
  if (ledger.chargedRequestIds.includes(generation.requestId)) {
    return releaseReservation(ledger, generation);
  }
  const counterField = COUNTER_FIELDS[generation.kind];
  return {
    ...ledger,
    [counterField]: ledger[counterField] + 1,
    chargedRequestIds: [...ledger.chargedRequestIds, generation.requestId],
    unchargedGenerations: ledger.unchargedGenerations.filter(({ id }) => id !== generation.id),
  };
}
