import { useLocalSearchParams } from "expo-router";
import { useEffect, type ReactNode } from "react";
import { useSession } from "../../session/SessionContext";
import { PremiumSummary } from "./PremiumSummary";
import { UpgradeOffer } from "./UpgradeOffer";
import { paywallReasonSchema, useTier } from "./useEntitlement";
import { useTransaction } from "./useTransaction";

export function PaywallScreen(): ReactNode {
  const { entitlement } = useSession();
  const reason = paywallReasonSchema.parse(useLocalSearchParams().reason);
  const transaction = useTransaction();
  const tier = useTier();

  // The stored plan may be stale: bought on another phone, or ended early.
  useEffect(() => void entitlement.getState().refreshEntitlement(), [entitlement]);

  if (tier === "premium") return <PremiumSummary outcome={transaction.outcome} />;
  return <UpgradeOffer reason={reason} transaction={transaction} />;
}
