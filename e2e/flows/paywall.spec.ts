import type { Page } from "@playwright/test";
import { getButton, getTab, getText, startReading } from "../support/steps";
import { expect, test } from "../support/test";

async function openSettings(page: Page): Promise<void> {
  await startReading(page);
  await getTab(page, "Settings").click();
}

async function buyYearlyPlan(page: Page, storeChoice = "Confirm purchase"): Promise<void> {
  await getButton(page, "Continue with Yearly").click();
  await getButton(page, storeChoice).click();
}

test("a purchase selects the locked narrator that opened the Paywall", async ({ page }) => {
  await openSettings(page);
  await getButton(page, "Narrator, Wren").click();
  const lockedNarrator = page.getByRole("radio", { name: "Fergus" });
  await lockedNarrator.click();

  await buyYearlyPlan(page);

  await expect(page.getByTestId("paywall")).toBeHidden();
  await expect(lockedNarrator).toBeChecked();
});

test("Restore brings a purchase back after the account is deleted", async ({ page }) => {
  await openSettings(page);
  await getButton(page, "Upgrade").click();
  await buyYearlyPlan(page);
  await getButton(page, "Done").click();
  await getButton(page, "Delete all my data").click();
  await getButton(page, "Delete everything").click();
  await expect(getText(page, "Your account and data were deleted")).toBeVisible();
  await openSettings(page);

  await getButton(page, "Upgrade").click();
  await getButton(page, "Restore").click();

  await expect(getText(page, "Premium restored")).toBeVisible();
});

test("the plan returns to Free when the purchase expires", async ({ page }) => {
  await openSettings(page);
  await getButton(page, "Upgrade").click();
  await buyYearlyPlan(page, "Buy and expire in a minute");
  await expect(getText(page, "Welcome to Premium")).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 61_000);
  await getButton(page, "Done").click();

  await expect(getText(page, "Free plan")).toBeVisible();
});
