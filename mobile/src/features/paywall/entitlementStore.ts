import { entitlementSchema, getEffectiveTier, type Entitlement } from "@softspoken/domain";
import { createStore, type StoreApi } from "zustand";
import { getErrorCode } from "../../services/ApiError";
import type { Billing, PlanId } from "../../services/types";
import type { ReaderContext } from "../../session/readerContext";
import { subscribeToResume } from "../../session/subscribeToResume";
import { CACHE_PREFIX } from "../../storage/readerStorage";

const ENTITLEMENT_SLOT = { key: `${CACHE_PREFIX}entitlement`, schema: entitlementSchema };

export type TransactionKind = "purchase" | "restore";

export type TransactionOutcome =
  | "purchased"
  | "restored"
  | "cancelled"
  | "unavailable"
  | "nothingToRestore"
  | "busy"
  | `${TransactionKind}Failed`;

interface EntitlementState {
  billing: Billing;
  /** The server's last answer, for display only; null until the first one arrives. */
  current: Entitlement | null;
  /** The action that the Paywall interrupted, to run after an upgrade. */
  interruptedAction: (() => void) | null;
  pendingTransaction: TransactionKind | null;
  setEntitlement: (entitlement: Entitlement) => void;
  /** Keeps the last answer when the server is unreachable. */
  refreshEntitlement: () => Promise<void>;
  /** Resolves to null, and does nothing, while another transaction is pending. */
  purchasePlan: (planId: PlanId) => Promise<TransactionOutcome | null>;
  /** Resolves to null, and does nothing, while another transaction is pending. */
  restorePurchase: () => Promise<TransactionOutcome | null>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function createEntitlementStore(context: ReaderContext): Promise<EntitlementStore> {
  const { storage, services, callAsReader } = context;
  const storedEntitlement = await storage.readValue(ENTITLEMENT_SLOT);

  async function runTransaction(
    kind: TransactionKind,
    callBilling: () => Promise<TransactionOutcome>,
  ): Promise<TransactionOutcome | null> {
    if (store.getState().pendingTransaction) return null;
    store.setState({ pendingTransaction: kind });
    try {
      return await callBilling();
    } catch (error) {
      return getErrorCode(error) === "rate_limited" ? "busy" : `${kind}Failed`;
    } finally {
      store.setState({ pendingTransaction: null });
    }
  }

  const store: EntitlementStore = createStore<EntitlementState>((set, get) => ({
    billing: services.createBilling(callAsReader),
    current: storedEntitlement,
    interruptedAction: null,
    pendingTransaction: null,

    setEntitlement(entitlement) {
      set({ current: entitlement });
      // The server holds the entitlement, so a failed cache write loses nothing.
      storage.updateValue(ENTITLEMENT_SLOT, () => entitlement).catch(() => undefined);
    },

    async refreshEntitlement() {
      const previous = get().current;
      const entitlement = await get()
        .billing.getEntitlement()
        .catch(() => null);
      // An answer that arrived meanwhile, with a rewrite or a purchase, is the newer one.
      if (entitlement && get().current === previous) get().setEntitlement(entitlement);
    },

    purchasePlan: (planId) =>
      runTransaction("purchase", async () => {
        const result = await get().billing.purchase(planId);
        if (result.status === "purchased") get().setEntitlement(result.entitlement);
        return result.status;
      }),

    restorePurchase: () =>
      runTransaction("restore", async () => {
        const entitlement = await get().billing.restore();
        get().setEntitlement(entitlement);
        const isPremium = getEffectiveTier(entitlement, new Date()) === "premium";
        return isPremium ? "restored" : "nothingToRestore";
      }),
  }));

  void store.getState().refreshEntitlement();
  subscribeToResume(context, () => void store.getState().refreshEntitlement());
  return store;
}
