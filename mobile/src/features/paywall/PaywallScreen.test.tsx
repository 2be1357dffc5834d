import type { Entitlement } from "@softspoken/domain";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { createDeferred, createEntitlement } from "../../../test/fixtures";
import { renderApp } from "../../../test/renderApp";
import { createServerBilling } from "../../services/serverBilling";
import type { Billing, Plan, PurchaseResult } from "../../services/types";
import { pressButton } from "../history/test/screenSteps";

const PLANS: Plan[] = [
  { id: "yearly", price: "£30.00", pricePerMonth: "£2.50" },
  { id: "monthly", price: "£4.00", pricePerMonth: "£4.00" },
];
const PREMIUM = createEntitlement({ tier: "premium", expiresAt: "2099-03-04T12:00:00.000Z" });
const PURCHASED: PurchaseResult = { status: "purchased", entitlement: PREMIUM };

async function createPhoneWithBilling(billing: Partial<Billing> = {}): Promise<FakePhone> {
  const phone = await createSignedInPhone();
  phone.services.createBilling = (callAsReader) => ({
    ...createServerBilling(callAsReader),
    getPlans: async () => PLANS,
    purchase: async () => PURCHASED,
    ...billing,
  });
  return phone;
}

it.each([
  ["rewrite", /used today’s 5 rewrites/],
  ["narration", /used today’s 3 narrations/],
  ["narrator", /Fergus and Sol read for Premium/],
  ["unknown", /More stories in a tone that suits you/],
])("explains the reason %j", async (reason, expectedText) => {
  await renderApp(await createPhoneWithBilling(), `/paywall?reason=${reason}`);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("purchases the selected plan", async () => {
  const purchase = jest.fn(async () => PURCHASED);
  await renderApp(await createPhoneWithBilling({ purchase }), "/paywall");

  fireEvent.press(await screen.findByRole("radio", { name: "Monthly, £4.00 a month" }));
  await pressButton("Continue with Monthly");

  await screen.findByText("Welcome to Premium");
  expect(purchase.mock.calls).toEqual([["monthly"]]);
});

it.each<[string, Billing["purchase"]]>([
  ["Purchase cancelled", async () => ({ status: "cancelled" })],
  ["The purchase didn’t finish", () => Promise.reject(new Error("declined"))],
])("reports %j", async (expectedText, purchase) => {
  await renderApp(await createPhoneWithBilling({ purchase }), "/paywall");

  await pressButton("Continue with Yearly");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it("reloads the plans after a failure", async () => {
  const getPlans = jest.fn().mockRejectedValueOnce(new Error("offline")).mockResolvedValue(PLANS);
  await renderApp(await createPhoneWithBilling({ getPlans }), "/paywall");

  await pressButton("Try again");

  expect(await screen.findByText("£30.00")).toBeOnTheScreen();
});

it("shows a premium reader the end of the paid period", async () => {
  await renderApp(
    await createPhoneWithBilling({ getEntitlement: async () => PREMIUM }),
    "/paywall",
  );

  expect(await screen.findByText(/Paid until 4 March 2099/)).toBeOnTheScreen();
});

describe("without a store", () => {
  it.each<[string, Entitlement]>([
    ["Nothing to restore", createEntitlement()],
    ["Premium restored", PREMIUM],
  ])("still runs Restore and reports %j", async (expectedText, entitlement) => {
    const phone = await createSignedInPhone();
    await renderApp(phone, "/paywall");
    await screen.findByText("Purchases aren’t available");
    phone.handlers.getEntitlement = () => ({ data: entitlement });

    await pressButton("Restore");

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });
});

describe("the interrupted action", () => {
  /** Returns a function that counts the action's runs, each of which saves the settings once. */
  async function chooseLockedNarrator(billing: Partial<Billing> = {}): Promise<() => number> {
    const phone = await createPhoneWithBilling(billing);
    await renderApp(phone, "/preferences/narrator");
    const setItem = jest.spyOn(phone.storage, "setItem");
    const lockedNarrator = await screen.findByRole("radio", { name: /Fergus/ });
    await act(async () => fireEvent.press(lockedNarrator));
    return () => setItem.mock.calls.filter(([key]) => key.endsWith("/settings")).length;
  }

  it.each(["Continue with Yearly", "Restore"])("runs once after %j", async (buttonName) => {
    const countRuns = await chooseLockedNarrator({ restore: async () => PREMIUM });

    await pressButton(buttonName);

    await screen.findByRole("radio", { name: /Fergus/, checked: true });
    expect(countRuns()).toBe(1);
  });

  it("does not run when the Paywall closed before the purchase finished", async () => {
    const result = createDeferred<PurchaseResult>();
    const countRuns = await chooseLockedNarrator({ purchase: () => result.promise });
    await pressButton("Continue with Yearly");

    await pressButton("Close");
    await act(async () => result.resolve(PURCHASED));

    expect(screen.getByRole("radio", { name: /Wren/ })).toBeChecked();
    expect(countRuns()).toBe(0);
  });
});
