import { useEffect, useState } from "react";
import { useStore } from "zustand";
import type { Plan } from "../../services/types";
import { useSession } from "../../session/SessionContext";

type PlansState = { status: "loading" | "ready" | "failed"; plans: Plan[] };

const LOADING_STATE: PlansState = { status: "loading", plans: [] };

/** Loads the store's plans. A ready state without plans means that purchases are unavailable. */
export function usePlans(): PlansState & { reloadPlans: () => void } {
  const billing = useStore(useSession().entitlement, (state) => state.billing);
  const [state, setState] = useState(LOADING_STATE);

  useEffect(() => {
    if (state.status !== "loading") return;
    billing.getPlans().then(
      (plans) => setState({ status: "ready", plans }),
      () => setState({ status: "failed", plans: [] }),
    );
  }, [billing, state.status]);

  return { ...state, reloadPlans: () => setState(LOADING_STATE) };
}
