import { createStore } from "zustand";
import type { Plan } from "../../../mobile/src/services/types";

export type PromptChoice = "confirm" | "expireSoon" | "fail" | "cancel";

export interface PurchasePrompt {
  plan: Plan;
  submitChoice: (choice: PromptChoice) => void;
}

/** The prompt that TestStoreDialog shows, or null while no purchase awaits a choice. */
export const purchasePromptStore = createStore<PurchasePrompt | null>(() => null);

export function promptForPurchase(plan: Plan): Promise<PromptChoice> {
  return new Promise((resolve) => {
    purchasePromptStore.setState({
      plan,
      submitChoice(choice) {
        purchasePromptStore.setState(null);
        resolve(choice);
      },
    });
  });
}
