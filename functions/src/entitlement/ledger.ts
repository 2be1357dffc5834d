import { getEffectiveTier, tierSchema, type Entitlement } from "@softspoken/domain";
import { Timestamp } from "firebase-admin/firestore";
import { z } from "zod";
import { getEndOfDay, startQuotaDay, type QuotaDay } from "./quotaDay";

const dateSchema = z.instanceof(Timestamp).transform((timestamp) => timestamp.toDate());

const generationSchema = z.object({
  id: z.string(),
  kind: z.enum(["rewrite", "narration"]),
  requestId: z.string(),
  startedAtMs: z.number(),
  /** True until the generation ends, and permanently if its instance crashes. */
  isReserved: z.boolean(),
});
export type Generation = z.infer<typeof generationSchema>;

const documentSchema = z.object({
  tier: tierSchema.default("free"),
  expiresAt: dateSchema.nullable().default(null),
  dayKey: z.iso.date().optional(),
  resetsAt: dateSchema.optional(),
  rewritesUsedToday: z.int().default(0),
  narrationsUsedToday: z.int().default(0),
  chargedRequestIds: z.array(z.string()).default([]),
  unchargedGenerations: z.array(generationSchema).default([]),
});

/** A reader's plan and usage, as the document entitlements/{uid} stores them. */
export type Ledger = Omit<z.infer<typeof documentSchema>, keyof QuotaDay> & QuotaDay;

/** Returns the ledger as of `now`: its counters are zero when the stored day has ended. */
export function parseLedger(data: unknown, now: Date, timeZone: string): Ledger {
  const { dayKey, resetsAt, ...stored } = documentSchema.parse(data ?? {});
  const storedDay = dayKey ? { dayKey, resetsAt: resetsAt ?? getEndOfDay(dayKey, timeZone) } : null;
  if (storedDay && now < storedDay.resetsAt) return { ...stored, ...storedDay };
  return {
    ...stored,
    ...startQuotaDay(storedDay, now, timeZone),
    rewritesUsedToday: 0,
    narrationsUsedToday: 0,
    chargedRequestIds: [],
  };
}

export function toEntitlement(ledger: Ledger, now: Date): Entitlement {
  const expiresAt = ledger.expiresAt?.toISOString() ?? null;
  return {
    tier: getEffectiveTier({ tier: ledger.tier, expiresAt }, now),
    expiresAt,
    rewritesUsedToday: ledger.rewritesUsedToday,
    narrationsUsedToday: ledger.narrationsUsedToday,
    dayKey: ledger.dayKey,
    resetsAt: ledger.resetsAt.toISOString(),
  };
}
