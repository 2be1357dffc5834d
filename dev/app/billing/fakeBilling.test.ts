import { afterEach, beforeEach, expect, it, vi } from "vitest";
import type { Billing, PlanId } from "../../../mobile/src/services/types";
import { createEntitlement } from "../../../mobile/test/fixtures";
import { createFakeBilling } from "./fakeBilling";
import { purchasePromptStore, type PromptChoice } from "./purchasePrompt";

const storage = await vi.hoisted(async () =>
  (await import("../../../mobile/test/memoryStorage")).createMemoryStorage(),
);
vi.mock("@react-native-async-storage/async-storage", () => ({ default: storage }));

/** Returns the billing of a new account on the same phone. */
function createReaderBilling(initialEntitlement = createEntitlement()): Billing {
  let entitlement = initialEntitlement;
  return createFakeBilling(async ({ name, body }) => {
    if (name === "simulateBilling") entitlement = { ...entitlement, tier: "premium", ...body };
    return { data: entitlement, headers: {} };
  });
}

function purchaseWithChoice(billing: Billing, choice: PromptChoice, planId: PlanId = "monthly") {
  const result = billing.purchase(planId);
  purchasePromptStore.getState()?.submitChoice(choice);
  return result;
}

beforeEach(() => {
  storage.items.clear();
  vi.setSystemTime("2027-01-11T12:00:00.000Z");
});
afterEach(() => void vi.useRealTimers());

it.each([
  ["confirm", "monthly", "2027-02-11T12:00:00.000Z"],
  ["confirm", "yearly", "2028-01-11T12:00:00.000Z"],
  ["expireSoon", "yearly", "2027-01-11T12:01:00.000Z"],
] as const)("on %s of the %s plan grants premium until %s", async (choice, planId, expiresAt) => {
  expect(await purchaseWithChoice(createReaderBilling(), choice, planId)).toMatchObject({
    status: "purchased",
    entitlement: { tier: "premium", expiresAt },
  });
});

it("records nothing on a cancellation", async () => {
  const billing = createReaderBilling();

  expect(await purchaseWithChoice(billing, "cancel")).toEqual({ status: "cancelled" });
  expect((await billing.restore()).tier).toBe("free");
});

it("records nothing on a failure", async () => {
  const billing = createReaderBilling();

  await expect(purchaseWithChoice(billing, "fail")).rejects.toThrow("declined");
  expect((await billing.restore()).tier).toBe("free");
});

it("restores a recorded purchase to a new account", async () => {
  await purchaseWithChoice(createReaderBilling(), "confirm");

  expect((await createReaderBilling().restore()).tier).toBe("premium");
});

it("does not restore an expired purchase", async () => {
  await purchaseWithChoice(createReaderBilling(), "expireSoon");
  vi.setSystemTime("2027-01-11T12:01:00.000Z");

  expect((await createReaderBilling().restore()).tier).toBe("free");
});

it("does not shorten an existing premium plan on restore", async () => {
  await purchaseWithChoice(createReaderBilling(), "expireSoon");
  const billing = createReaderBilling(createEntitlement({ tier: "premium", expiresAt: null }));

  expect((await billing.restore()).expiresAt).toBeNull();
});
