import { interceptFunction } from "../support/backend";
import { captureMainScreen, captureState } from "../support/capture";
import { getButton, getTab, getText, startReading } from "../support/steps";
import { expect, test } from "../support/test";

test("paywall reasons", async ({ page }) => {
  await startReading(page);
  await page.goto("/paywall?reason=rewrite");
  await expect(getButton(page, "Continue with Yearly")).toBeVisible();
  await captureMainScreen(page, "paywall");

  for (const reason of ["narration", "narrator"]) {
    await page.goto(`/paywall?reason=${reason}`);
    await expect(getButton(page, "Continue with Yearly")).toBeVisible();
    await captureState(page, `paywall-${reason}`);
  }
});

test("paywall outcomes", async ({ page }) => {
  await startReading(page);
  await getTab(page, "Settings").click();
  await getButton(page, "Upgrade").click();

  await getButton(page, "Restore").click();
  await expect(getText(page, "Nothing to restore")).toBeVisible();
  await captureState(page, "paywall-nothing-to-restore");

  await getButton(page, "Continue with Yearly").click();
  await captureState(page, "paywall-test-store");
  await getButton(page, "Cancel").click();
  await captureState(page, "paywall-cancelled");

  await getButton(page, "Continue with Yearly").click();
  await getButton(page, "Simulate a failure").click();
  await captureState(page, "paywall-failed");

  await interceptFunction(page, "simulateBilling", async (route) => {
    await captureState(page, "paywall-purchasing");
    await route.continue();
  });
  await getButton(page, "Continue with Yearly").click();
  await getButton(page, "Confirm purchase").click();
  await expect(getText(page, "Welcome to Premium")).toBeVisible();
  await captureState(page, "paywall-succeeded");

  await getButton(page, "Done").click();
  await captureState(page, "settings-premium");
  await getButton(page, "Manage").click();
  await captureMainScreen(page, "paywall-already-premium");
});

test("purchases unavailable", async ({ page }) => {
  await startReading(page);
  await page.evaluate(() => localStorage.setItem("testStore/isDisconnected", "true"));
  await getTab(page, "Settings").click();
  await getButton(page, "Upgrade").click();
  await expect(getText(page, "Purchases aren’t available")).toBeVisible();
  await captureState(page, "paywall-unavailable");
});
