import type { Page } from "@playwright/test";
import { getButton, getTab, getText, startReading } from "../support/steps";
import { expect, test } from "../support/test";

function listReaderKeys(page: Page): Promise<string[]> {
  return page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith("reader/")));
}

test("the dark theme persists across a restart", async ({ page }) => {
  await startReading(page);
  await getTab(page, "Settings").click();
  await getTab(page, "Dark").click();
  await expect(getTab(page, "Dark")).toHaveAttribute("aria-selected", "true");

  await page.reload();

  await expect(page.locator("body")).toHaveCSS("background-color", "rgb(17, 21, 18)");
});

test("deleting all data leaves no reader data in storage", async ({ page }) => {
  await startReading(page);
  await getTab(page, "Settings").click();
  expect(await listReaderKeys(page)).not.toEqual([]);

  await getButton(page, "Delete all my data").click();
  await getButton(page, "Delete everything").click();

  await expect(getText(page, "Your account and data were deleted")).toBeVisible();
  expect(await listReaderKeys(page)).toEqual([]);
});

test("an offline deletion offers to erase only the phone", async ({ page, context }) => {
  await startReading(page);
  await getTab(page, "Settings").click();
  await context.setOffline(true);

  await getButton(page, "Delete all my data").click();
  await getButton(page, "Delete everything").click();
  await getButton(page, "Erase this phone’s data only").click();

  await expect(getText(page, "Your data was erased from this phone")).toBeVisible();
  expect(await listReaderKeys(page)).toEqual([]);
});
