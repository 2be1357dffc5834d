import type { Route } from "@playwright/test";
import { interceptFunction, respondWithError } from "../support/backend";
import { captureMainScreen, captureState } from "../support/capture";
import { getSheetButton, loopAudio, openPlayerSheet, waitForPlayback } from "../support/player";
import { getButton, getText, openStory, signIn, startReading } from "../support/steps";
import { expect, test } from "../support/test";

test("narrator preview in Setup", async ({ page }) => {
  await signIn(page);
  await page.getByRole("checkbox", { name: "World", exact: true }).click();
  await getButton(page, "Next").click();
  await getButton(page, "Skip").click();
  await loopAudio(page);
  await getButton(page, "Preview Wren").click();
  await waitForPlayback(page, 0);
  await captureState(page, "setup-preview-playing");
});

test("preparing and failed", async ({ page, context }) => {
  await startReading(page, { mood: null });
  await openStory(page);
  await context.setOffline(true);
  await expect(getButton(page, "Listen")).toBeDisabled();
  await getButton(page, "Listen").click({ force: true });
  await captureState(page, "player-offline-tooltip");
  await context.setOffline(false);

  const heldRoutes: Route[] = [];
  await interceptFunction(page, "narrate", (route) => heldRoutes.push(route));
  await getButton(page, "Listen").click();
  await captureState(page, "player-mini-preparing");
  await openPlayerSheet(page);
  await captureState(page, "player-preparing");

  await Promise.all(heldRoutes.map(respondWithError("timeout")));
  await expect(getSheetButton(page, "Try again")).toBeVisible();
  await captureState(page, "player-failed");
  await getSheetButton(page, "Close").click({ position: { x: 20, y: 8 } });
  await captureMainScreen(page, "player-mini-failed");
});

test("playing, paused and ended", async ({ page }) => {
  await startReading(page, { mood: null });
  await openStory(page);
  await getButton(page, "Listen").click();
  await waitForPlayback(page);
  await openPlayerSheet(page);
  await getSheetButton(page, "Skip forward 15 seconds").click();
  await captureMainScreen(page, "player-playing");

  await getSheetButton(page, "Pause").click();
  await page.getByRole("switch", { name: "Background audio" }).click();
  await captureState(page, "player-paused-background-audio");

  await getSheetButton(page, "Narrator, Wren").click();
  await captureMainScreen(page, "player-narrators");
  await getSheetButton(page, "Back to the player").click();

  await getSheetButton(page, "Close").click({ position: { x: 20, y: 8 } });
  await captureState(page, "player-mini-article");
  await getButton(page, "Back").click();
  await captureMainScreen(page, "player-mini-feed");

  await openPlayerSheet(page);
  await page.getByRole("slider", { name: "Position" }).click({ position: { x: 345, y: 22 } });
  await expect(getSheetButton(page, "Play again")).toBeVisible();
  await captureState(page, "player-ended");
});

test("nothing playing", async ({ page }) => {
  await startReading(page);
  await page.goto("/player");
  await expect(getText(page, "Nothing is playing")).toBeVisible();
  await captureState(page, "player-empty");
});
