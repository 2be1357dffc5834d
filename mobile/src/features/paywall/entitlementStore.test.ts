import type { Entitlement } from "@softspoken/domain";
import { describe, expect, it, vi } from "vitest";
import { createSignedInPhone } from "../../../test/fakePhone";
import { createDeferred, createEntitlement } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import { ApiError } from "../../services/ApiError";
import { createServerBilling } from "../../services/serverBilling";
import type { Billing, PurchaseResult } from "../../services/types";

const PREMIUM = createEntitlement({ tier: "premium" });

async function openStore(billing: Partial<Billing> = {}) {
  const phone = await createSignedInPhone();
  phone.services.createBilling = (callAsReader) => ({
    ...createServerBilling(callAsReader),
    ...billing,
  });
  const { entitlement: store } = await openTestSession(phone);
  await vi.waitFor(() => expect(store.getState().current).not.toBeNull());
  return { phone, store };
}

describe("refreshEntitlement", () => {
  it("keeps the last response across an offline restart", async () => {
    const { phone, store } = await openStore();
    store.getState().setEntitlement(PREMIUM);
    await vi.waitFor(() => expect([...phone.storage.items.values()].join()).toContain("premium"));
    phone.setOnline(false);

    const { entitlement } = await openTestSession(phone);
    await entitlement.getState().refreshEntitlement();

    expect(entitlement.getState().current).toEqual(PREMIUM);
  });

  it("runs when the app returns to the foreground", async () => {
    const { phone, store } = await openStore();
    phone.handlers.getEntitlement = () => ({ data: PREMIUM });

    phone.setForeground(false);
    phone.setForeground(true);

    await vi.waitFor(() => expect(store.getState().current).toEqual(PREMIUM));
  });

  it("discards a response that is older than the current entitlement", async () => {
    const { phone, store } = await openStore();
    const response = createDeferred<{ data: Entitlement }>();
    phone.handlers.getEntitlement = () => response.promise;
    const refresh = store.getState().refreshEntitlement();

    store.getState().setEntitlement(PREMIUM);
    response.resolve({ data: createEntitlement() });
    await refresh;

    expect(store.getState().current).toEqual(PREMIUM);
  });
});

describe("purchasePlan", () => {
  it("stores the purchased entitlement", async () => {
    const { store } = await openStore({
      purchase: async () => ({ status: "purchased", entitlement: PREMIUM }),
    });

    expect(await store.getState().purchasePlan("yearly")).toBe("purchased");
    expect(store.getState().current).toEqual(PREMIUM);
  });

  it("is unavailable with the production billing", async () => {
    const { store } = await openStore();

    expect(await store.getState().purchasePlan("yearly")).toBe("unavailable");
  });

  it("ignores a second call while the first is pending", async () => {
    const purchase = vi.fn(() => createDeferred<PurchaseResult>().promise);
    const { store } = await openStore({ purchase });

    void store.getState().purchasePlan("yearly");

    expect(await store.getState().purchasePlan("yearly")).toBeNull();
    expect(purchase).toHaveBeenCalledOnce();
  });

  it("allows a retry after a failure", async () => {
    const purchase = vi
      .fn<Billing["purchase"]>()
      .mockRejectedValueOnce(new Error("declined"))
      .mockResolvedValueOnce({ status: "purchased", entitlement: PREMIUM });
    const { store } = await openStore({ purchase });

    expect(await store.getState().purchasePlan("monthly")).toBe("purchaseFailed");
    expect(await store.getState().purchasePlan("monthly")).toBe("purchased");
  });
});

describe("restorePurchase", () => {
  it("stores the premium entitlement that the server holds", async () => {
    const { phone, store } = await openStore();
    phone.handlers.getEntitlement = () => ({ data: PREMIUM });

    expect(await store.getState().restorePurchase()).toBe("restored");
    expect(store.getState().current).toEqual(PREMIUM);
  });

  it("finds nothing when premium has expired", async () => {
    const { store } = await openStore({
      restore: async () => ({ ...PREMIUM, expiresAt: "2020-01-01T00:00:00.000Z" }),
    });

    expect(await store.getState().restorePurchase()).toBe("nothingToRestore");
  });

  it.each([
    ["unreachable", "restoreFailed"],
    ["rate_limited", "busy"],
  ] as const)("maps the error %s to %s", async (code, expectedOutcome) => {
    const { store } = await openStore({ restore: () => Promise.reject(new ApiError(code, code)) });

    expect(await store.getState().restorePurchase()).toBe(expectedOutcome);
  });
});
