import AsyncStorage from "@react-native-async-storage/async-storage";
import { entitlementSchema, type Entitlement } from "@softspoken/domain";
import type { Duration } from "date-fns";
import { add } from "date-fns/add";
import { isFuture } from "date-fns/isFuture";
import { createServerBilling } from "../../../mobile/src/services/serverBilling";
import type { Billing, CallAsReader, Plan, PlanId } from "../../../mobile/src/services/types";
import { promptForPurchase } from "./purchasePrompt";

const PLANS: Record<PlanId, Plan> = {
  yearly: { id: "yearly", price: "$39.99", pricePerMonth: "$3.33" },
  monthly: { id: "monthly", price: "$4.99", pricePerMonth: "$4.99" },
};
const PLAN_DURATIONS: Record<PlanId, Duration> = { yearly: { years: 1 }, monthly: { months: 1 } };
const SHORT_DURATION: Duration = { minutes: 1 };

/** As in a real store, a purchase belongs to the phone's store account and outlives the reader's. */
const PURCHASE_EXPIRY_KEY = "testStore/expiresAt";
/** When this key holds "true", the store offers no plans, as in a release without a store. */
const DISCONNECTED_KEY = "testStore/isDisconnected";

export function createFakeBilling(callAsReader: CallAsReader): Billing {
  const serverBilling = createServerBilling(callAsReader);

  async function grantPremium(expiresAt: string): Promise<Entitlement> {
    const { data } = await callAsReader({ name: "simulateBilling", body: { expiresAt } });
    return entitlementSchema.parse(data);
  }

  return {
    ...serverBilling,

    async getPlans() {
      return (await AsyncStorage.getItem(DISCONNECTED_KEY)) === "true" ? [] : Object.values(PLANS);
    },

    async purchase(planId) {
      const choice = await promptForPurchase(PLANS[planId]);
      if (choice === "cancel") return { status: "cancelled" };
      if (choice === "fail") throw new Error(`The test store declined planId "${planId}"`);
      const duration = choice === "expireSoon" ? SHORT_DURATION : PLAN_DURATIONS[planId];
      const expiresAt = add(new Date(), duration).toISOString();
      await AsyncStorage.setItem(PURCHASE_EXPIRY_KEY, expiresAt);
      return { status: "purchased", entitlement: await grantPremium(expiresAt) };
    },

    async restore() {
      const entitlement = await serverBilling.getEntitlement();
      const expiresAt = await AsyncStorage.getItem(PURCHASE_EXPIRY_KEY);
      const isRestorable = entitlement.tier === "free" && expiresAt !== null && isFuture(expiresAt);
      return isRestorable ? grantPremium(expiresAt) : entitlement;
    },
  };
}
