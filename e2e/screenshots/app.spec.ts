import { captureState } from "../support/capture";
import { getText } from "../support/steps";
import { expect, test } from "../support/test";

test("unknown route", async ({ page }) => {
  await page.goto("/no-such-page");
  await expect(getText(page, "There’s nothing here")).toBeVisible();
  await captureState(page, "app-unknown-route");
});
