import {
  getEffectiveTier,
  getUsage,
  type QuotaKind,
  type Tier,
  type Usage,
} from "@softspoken/domain";
import { router } from "expo-router";
import { useCallback } from "react";
import { z } from "zod";
import { useStore } from "zustand";
import { useSession } from "../../session/SessionContext";

/** A deep link may carry any value, so an unknown one gets the general wording. */
export const paywallReasonSchema = z
  .enum(["rewrite", "narration", "narrator", "settings"])
  .catch("settings");
export type PaywallReason = z.infer<typeof paywallReasonSchema>;

export function useTier(): Tier {
  return useStore(useSession().entitlement, ({ current }) =>
    current ? getEffectiveTier(current, new Date()) : "free",
  );
}

/** Returns null until the server has answered once. */
export function useUsage(kind: QuotaKind): Usage | null {
  const entitlement = useStore(useSession().entitlement, (state) => state.current);
  return entitlement && getUsage(entitlement, kind, new Date());
}

/** Returns a function that opens the Paywall and runs `interruptedAction` after an upgrade. */
export function useOpenPaywall(): (reason: PaywallReason, interruptedAction?: () => void) => void {
  const { entitlement } = useSession();
  return useCallback(
    (reason, interruptedAction) => {
      entitlement.setState({ interruptedAction: interruptedAction ?? null });
      router.navigate({ pathname: "/paywall", params: { reason } });
    },
    [entitlement],
  );
}

/** Returns when the current premium period ends, or null on a plan without an end. */
export function usePremiumExpiry(): string | null {
  const expiresAt = useStore(useSession().entitlement, ({ current }) => current?.expiresAt ?? null);
  return useTier() === "premium" ? expiresAt : null;
}
