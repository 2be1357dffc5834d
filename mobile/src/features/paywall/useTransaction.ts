import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { showToast } from "../../components/ui/Toast";
import { goBack } from "../../navigation";
import type { PlanId } from "../../services/types";
import { useSession } from "../../session/SessionContext";
import type { TransactionKind, TransactionOutcome } from "./entitlementStore";

export interface Transaction {
  pendingKind: TransactionKind | null;
  /** How the last purchase or restore ended; null before the first and while one is pending. */
  outcome: TransactionOutcome | null;
  startPurchase: (planId: PlanId) => void;
  startRestore: () => void;
}

/** Runs the Paywall's purchases and restores, and resumes the interrupted action after an upgrade. */
export function useTransaction(): Transaction {
  const { entitlement, signal } = useSession();
  const { pendingTransaction, purchasePlan, restorePurchase } = useStore(entitlement);
  const [outcome, setOutcome] = useState<TransactionOutcome | null>(null);

  // Closing the Paywall discards the action, even if a pending purchase succeeds afterwards.
  useEffect(() => () => entitlement.setState({ interruptedAction: null }), [entitlement]);

  function handleOutcome(nextOutcome: TransactionOutcome | null): void {
    const { interruptedAction } = entitlement.getState();
    const isUpgraded = nextOutcome === "purchased" || nextOutcome === "restored";
    setOutcome(nextOutcome);
    if (!isUpgraded || interruptedAction === null || signal.aborted) return;
    entitlement.setState({ interruptedAction: null });
    goBack();
    showToast("Premium is on. Thank you.");
    interruptedAction();
  }

  return {
    pendingKind: pendingTransaction,
    outcome: pendingTransaction ? null : outcome,
    startPurchase: (planId) => void purchasePlan(planId).then(handleOutcome),
    startRestore: () => void restorePurchase().then(handleOutcome),
  };
}
