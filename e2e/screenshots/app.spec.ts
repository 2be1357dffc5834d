import { captureState } from "../support/capture";
import { getButton, getStoryCards, getTab, getText, signIn, startReading } from "../support/steps";
import { expect, test } from "../support/test";

test("splash", async ({ page }) => {
  // The splash screen stays until the fonts have loaded.
  await page.addInitScript(() => {
    document.fonts.load = () => new Promise(() => undefined);
  });
  await page.goto("/");
  await expect(page.getByLabel("Softspoken is opening")).toBeVisible();
  await captureState(page, "app-splash");
});

test("unknown route", async ({ page }) => {
  await page.goto("/no-such-page");
  await expect(getText(page, "There’s nothing here")).toBeVisible();
  await captureState(page, "app-unknown-route");
});

test("render error", async ({ page }) => {
  await signIn(page);
  await expect(getButton(page, "Next")).toBeVisible();
  // The region step reads the locale while it renders.
  await page.evaluate(() =>
    Object.defineProperty(navigator, "languages", {
      get: () => {
        throw new Error("Simulated failure of the locale service");
      },
      configurable: true,
    }),
  );
  await getTab(page, "Step 2: Region").click();
  await expect(getText(page, "Something went wrong")).toBeVisible();
  await captureState(page, "app-render-error");

  await page.evaluate(() => Reflect.deleteProperty(navigator, "languages"));
  await getButton(page, "Restart Softspoken").click();
  await expect(getText(page, "What do you want to keep up with?")).toBeVisible();
});

test("storage failure", async ({ page }) => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = function (this: Storage, key) {
      if (key === "account") throw new Error("Simulated I/O error");
      return null;
    };
  });
  await page.goto("/");
  await expect(getText(page, "We couldn’t open your data")).toBeVisible();
  await captureState(page, "app-storage-failure");
});

test("unreadable stored data", async ({ page }) => {
  await startReading(page);
  await page.evaluate(() => {
    const keys = Object.keys(localStorage).filter((key) => key.includes("/history/"));
    for (const key of keys) localStorage.setItem(key, "{not JSON");
  });
  await page.reload();
  await getButton(page, "Not now").click();
  await expect(getStoryCards(page).first()).toBeVisible();
  await expect(getText(page, "Some saved data couldn’t be read")).toBeVisible();
  await captureState(page, "app-unreadable-data");
});
