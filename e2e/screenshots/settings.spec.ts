import type { Page } from "@playwright/test";
import { dropConnection, holdRequest, interceptFunction } from "../support/backend";
import { captureMainScreen, captureState } from "../support/capture";
import { getButton, getTab, getText, startReading } from "../support/steps";
import { expect, test } from "../support/test";

async function openSettings(page: Page): Promise<void> {
  await startReading(page);
  await getTab(page, "Settings").click();
  await expect(getText(page, "0 of 5")).toBeVisible();
}

test("settings and editors", async ({ page }) => {
  await openSettings(page);
  await captureMainScreen(page, "settings");

  for (const name of ["Interests", "Region", "Narrator"]) {
    await getButton(page, new RegExp(`^${name},`)).click();
    await captureState(page, `settings-${name.toLowerCase()}`);
    await getButton(page, "Back").click();
  }

  await getButton(page, /^Muted words/).click();
  await captureState(page, "settings-muted-words-empty");
  const field = page.getByRole("textbox", { name: "Word or phrase" });
  await field.fill("election, rail strike, celebrity, cost of living");
  await getButton(page, "Mute").click();
  await expect(getButton(page, "Unmute election")).toBeVisible();
  await captureMainScreen(page, "settings-muted-words");
  await field.fill("storm");
  await getButton(page, "Back").click();
  await captureState(page, "settings-muted-words-unsaved");
  await getButton(page, "Discard").click();

  await getButton(page, "About and privacy").click();
  await captureMainScreen(page, "settings-about");
  await getText(page, "Your time zone and usage").scrollIntoViewIfNeeded();
  await captureState(page, "settings-about-privacy");
  await getText(page, /Story labels are learned/).scrollIntoViewIfNeeded();
  await captureState(page, "settings-about-attributions");
});

test("sign-out and deletion", async ({ page }) => {
  await openSettings(page);
  await getButton(page, "Delete all my data").scrollIntoViewIfNeeded();
  await captureState(page, "settings-end");
  await getButton(page, "Sign out").click();
  await captureState(page, "settings-sign-out");
  await getButton(page, "Stay signed in").click();

  await getButton(page, "Delete all my data").click();
  await expect(getButton(page, "Delete everything")).toBeEnabled();
  await captureMainScreen(page, "settings-delete-confirming");
  await interceptFunction(page, "deleteAccount", dropConnection);
  await getButton(page, "Delete everything").click();
  await expect(getText(page, "We couldn’t confirm the deletion")).toBeVisible();
  await captureMainScreen(page, "settings-delete-failed");

  await getButton(page, "Not now").click();
  await getButton(page, "Delete all my data").click();
  await interceptFunction(page, "deleteAccount", holdRequest);
  await getButton(page, "Delete everything").click();
  await captureState(page, "settings-delete-running");
});
