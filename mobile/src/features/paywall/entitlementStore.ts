import { entitlementSchema, type Entitlement } from "@softspoken/domain";
import { createStore, type StoreApi } from "zustand";
import type { Billing } from "../../services/types";
import type { ReaderContext } from "../../session/readerContext";
import { subscribeToResume } from "../../session/subscribeToResume";
import { CACHE_PREFIX } from "../../storage/readerStorage";

const ENTITLEMENT_SLOT = { key: `${CACHE_PREFIX}entitlement`, schema: entitlementSchema };

interface EntitlementState {
  billing: Billing;
  /** The server's last answer, for display only; null until the first one arrives. */
  current: Entitlement | null;
  /** The action that the Paywall interrupted, to run after an upgrade. */
  interruptedAction: (() => void) | null;
  setEntitlement: (entitlement: Entitlement) => void;
  /** Keeps the last answer when the server is unreachable. */
  refreshEntitlement: () => Promise<void>;
}

export type EntitlementStore = StoreApi<EntitlementState>;

export async function createEntitlementStore(context: ReaderContext): Promise<EntitlementStore> {
  const { storage, services, callAsReader } = context;
  const storedEntitlement = await storage.readValue(ENTITLEMENT_SLOT);

  const store = createStore<EntitlementState>((set, get) => ({
    billing: services.createBilling(callAsReader),
    current: storedEntitlement,
    interruptedAction: null,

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
  }));

  void store.getState().refreshEntitlement();
  subscribeToResume(context, () => void store.getState().refreshEntitlement());
  return store;
}
