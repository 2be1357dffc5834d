import type { Page } from "@playwright/test";
import { createTimestamp } from "@softspoken/domain";
import { subDays } from "date-fns";
import { readFile } from "node:fs/promises";
import { createCheckIn } from "../../domain/src/history/test/fixtures";
import {
  getCustomMoodField,
  getHistoryEntries,
  getMoodTile,
  getNoteField,
  importFile,
  importHistory,
} from "../support/historySteps";
import {
  checkIn,
  completeSetup,
  getButton,
  getStoryCards,
  getTab,
  getText,
  openStory,
  signIn,
  startReading,
} from "../support/steps";
import { expect, test } from "../support/test";

async function checkInWithWords(page: Page, words: string): Promise<void> {
  await signIn(page);
  await completeSetup(page);
  await getCustomMoodField(page).fill(words);
  await getButton(page, "Save and read").click();
}

test(
  "a custom mood shows in the feed header and is one entry in Patterns",
  { tag: "@acceptance" },
  async ({ page }) => {
    await checkInWithWords(page, "scattered");

    await expect(getButton(page, /scattered/)).toBeVisible();
    await getTab(page, "Patterns").click();
    await expect(getHistoryEntries(page)).toHaveText([/scattered/]);
  },
);

test(
  "deleting a check-in removes it and its reflection from Patterns",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReading(page);
    await openStory(page);
    await getButton(page, "Reflect").click();
    await getMoodTile(page, "Neutral").click();
    await getNoteField(page).fill("That helped.");
    await getButton(page, "Save").click();
    await expect(getNoteField(page)).toBeHidden();
    await getButton(page, "Back").click();
    await getTab(page, "Patterns").click();
    await expect(getHistoryEntries(page)).toHaveCount(2);

    await getButton(page, /^Anxious\. Check-in/).click();
    await getButton(page, "Delete").click();
    await getButton(page, "Delete both").click();

    await expect(getText(page, "Check in a few times to see patterns.")).toBeVisible();
    await expect(getHistoryEntries(page)).toHaveCount(0);
  },
);

test("words about self-harm bring up support and reach no server", async ({ page }) => {
  const requestBodies: string[] = [];
  page.on("request", (request) => requestBodies.push(request.postData() ?? ""));
  await checkInWithWords(page, "dont want to be here anymore");

  await expect(getButton(page, "Call 116 123")).toBeVisible();
  await getButton(page, "Not right now").click();
  await openStory(page);

  await expect.poll(() => requestBodies.join()).toContain('"mood":"Low"');
  expect(requestBodies.join()).not.toContain("be here");
});

test("a dismissed check-in returns at the next launch, where it can be saved", async ({ page }) => {
  await startReading(page, { mood: null });
  await getTab(page, "Patterns").click();
  await getTab(page, "Feed").click();
  await expect(getStoryCards(page).first()).toBeVisible();
  await expect(getButton(page, "Save and read")).toBeHidden();

  await page.reload();

  await checkIn(page, "Tired");
  await expect(getButton(page, /Tired/)).toBeVisible();
});

test("checking in from the empty Patterns screen leads to the feed", async ({ page }) => {
  await startReading(page, { mood: null });
  await getTab(page, "Patterns").click();

  await getButton(page, "Check in now").click();
  await checkIn(page, "Curious");

  await expect(getTab(page, "Feed")).toHaveAttribute("aria-selected", "true");
});

test("an export carries the history to another phone", async ({ page, browser }) => {
  await startReading(page, { mood: "Focused" });
  await getTab(page, "Settings").click();
  const download = page.waitForEvent("download");
  await getButton(page, "Export my data").click();
  const exportFile = await readFile(await (await download).path());

  const otherPage = await browser.newPage();
  await startReading(otherPage, { mood: null });
  await importFile(otherPage, exportFile);
  await getTab(otherPage, "Patterns").click();

  await expect(getHistoryEntries(otherPage)).toHaveText([/Focused/]);
  await otherPage.close();
});

test("scrolling reaches an entry from five months ago", async ({ page }) => {
  const entries = Array.from({ length: 150 }, (_, index) =>
    createCheckIn({
      id: `entry-${index}`,
      ...createTimestamp(subDays(new Date(), index + 1)),
      preset: null,
      customText: `mood ${index + 1}`,
    }),
  );
  await startReading(page, { mood: null });
  await importHistory(page, { entries, reads: [] });

  await getText(page, "Your mood").last().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(getText(page, "mood 150")).toBeVisible({ timeout: 500 });
  }).toPass({ intervals: [100] });
});
