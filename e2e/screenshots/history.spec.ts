import { createTimestamp, MOOD_PRESETS } from "@softspoken/domain";
import { subMinutes } from "date-fns";
import { createCheckIn } from "../../domain/src/history/test/fixtures";
import { captureMainScreen, captureState } from "../support/capture";
import {
  getCustomMoodField,
  getHistoryEntries,
  getMoodTile,
  getNoteField,
  importHistory,
} from "../support/historySteps";
import {
  completeSetup,
  getButton,
  getTab,
  getText,
  openStory,
  signIn,
  startReading,
} from "../support/steps";
import { expect, test } from "../support/test";

const TEN_A_DAY_INTERVAL_MINUTES = 144;

test("check-in and support", async ({ page }) => {
  await signIn(page);
  await completeSetup(page);
  await expect(getButton(page, "Save and read")).toBeDisabled();
  await captureState(page, "check-in-empty");

  await getMoodTile(page, "Anxious").click();
  await page.getByRole("slider").click({ position: { x: 260, y: 20 } });
  await captureMainScreen(page, "check-in");

  await getCustomMoodField(page).fill("scattered");
  await captureState(page, "check-in-custom");

  await getCustomMoodField(page).fill("I want to die");
  await getButton(page, "Save and read").click();
  await expect(getButton(page, "Call 116 123")).toBeVisible();
  await captureMainScreen(page, "support");

  await getButton(page, "Not right now").click();
  await getTab(page, "Patterns").click();
  await captureState(page, "patterns-hidden-text");
});

test("reflection, editing and deletion", async ({ page }) => {
  await startReading(page);
  await getTab(page, "Patterns").click();
  await captureState(page, "patterns-one-entry");

  await getTab(page, "Feed").click();
  await openStory(page);
  await getButton(page, "Reflect").click();
  await getNoteField(page).fill("Easier to read than I expected.");
  await expect(getText(page, "Choose a mood above to save your note.")).toBeVisible();
  await captureState(page, "reflection-no-mood");
  await getMoodTile(page, "Neutral").click();
  await captureMainScreen(page, "reflection");
  await getButton(page, "Close").click({ position: { x: 20, y: 10 } });
  await captureState(page, "reflection-discard");
  await getButton(page, "Keep writing").click();
  await getButton(page, "Save").click();
  await getButton(page, "Back").click();

  await getTab(page, "Patterns").click();
  await getHistoryEntries(page).filter({ hasText: "Check-in" }).click();
  await captureState(page, "patterns-menu");
  await getButton(page, "Edit").click();
  await captureState(page, "patterns-editing");
  await getButton(page, "Save").click();

  await getHistoryEntries(page).filter({ hasText: "Check-in" }).click();
  await getButton(page, "Delete").click();
  await captureState(page, "patterns-delete-confirming");
  await getButton(page, "Delete both").click();
  await expect(getButton(page, "Undo")).toBeVisible();
  await captureState(page, "patterns-empty-with-undo");
});

test("patterns over a month", async ({ page }) => {
  await startReading(page, { email: "premium@example.test", mood: "Upbeat" });
  await getTab(page, "Patterns").click();
  await captureMainScreen(page, "patterns");
  await getTab(page, "30 days").click();
  await captureState(page, "patterns-30-days");
  await page.mouse.wheel(0, 650);
  await captureMainScreen(page, "patterns-entries");
  await page.mouse.wheel(0, -5000);

  const entries = Array.from({ length: 300 }, (_, index) =>
    createCheckIn({
      id: `dense-${index}`,
      ...createTimestamp(subMinutes(new Date(), index * TEN_A_DAY_INTERVAL_MINUTES)),
      preset: MOOD_PRESETS[((index * index) % 3) + (Math.floor(index / 13) % 5)],
    }),
  );
  await importHistory(page, { entries, reads: [] });
  await expect(getText(page, /^Imported/)).toBeHidden();
  await captureState(page, "patterns-30-days-dense");
  await getTab(page, "7 days").click();
  await captureState(page, "patterns-dense");
});
