import { z } from "zod";

export const tierSchema = z.enum(["free", "premium"]);
export type Tier = z.infer<typeof tierSchema>;

export type QuotaKind = "rewrite" | "narration";

export const DAILY_LIMITS: Record<Tier, Record<QuotaKind, number>> = {
  free: { rewrite: 5, narration: 3 },
  premium: { rewrite: 100, narration: 50 },
};

export const entitlementSchema = z.object({
  tier: tierSchema,
  expiresAt: z.iso.datetime().nullable(),
  rewritesUsedToday: z.int().min(0),
  narrationsUsedToday: z.int().min(0),
  /** The reader's local date, as YYYY-MM-DD. */
  dayKey: z.string(),
  /** The instant at which the counters return to zero. */
  resetsAt: z.iso.datetime(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export function getEffectiveTier(plan: Pick<Entitlement, "tier" | "expiresAt">, now: Date): Tier {
  const hasExpired = plan.expiresAt !== null && Date.parse(plan.expiresAt) <= now.getTime();
  return hasExpired ? "free" : plan.tier;
}

export interface Usage {
  usedCount: number;
  limit: number;
  remainingCount: number;
}

/** Returns the usage at `now` of an entitlement that may have been fetched on an earlier day. */
export function getUsage(entitlement: Entitlement, kind: QuotaKind, now: Date): Usage {
  const limit = DAILY_LIMITS[getEffectiveTier(entitlement, now)][kind];
  const storedCount =
    kind === "rewrite" ? entitlement.rewritesUsedToday : entitlement.narrationsUsedToday;
  const usedCount = now.getTime() < Date.parse(entitlement.resetsAt) ? storedCount : 0;
  return { usedCount, limit, remainingCount: Math.max(0, limit - usedCount) };
}
