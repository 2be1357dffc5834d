import { entitlementSchema, type Entitlement } from "@softspoken/domain";
import type { Billing, CallAsReader } from "./types";

/** Reads the plan that the server holds. No store is connected, so nothing can be bought. */
export function createServerBilling(callAsReader: CallAsReader): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    return entitlementSchema.parse((await callAsReader({ name: "getEntitlement", body: {} })).data);
  }
  return {
    getPlans: () => Promise.resolve([]),
    getEntitlement,
    purchase: () => Promise.resolve({ status: "unavailable" }),
    restore: getEntitlement,
  };
}
