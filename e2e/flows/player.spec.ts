import type { Page } from "@playwright/test";
import type { NarrateRequest } from "@softspoken/domain";
import { dropConnection, holdRequest, interceptFunction } from "../support/backend";
import {
  getAudioState,
  getMiniPlayer,
  getSheetButton,
  loopAudio,
  openPlayerSheet,
  waitForPlayback,
} from "../support/player";
import { getButton, getTab, getText, openStory, startReading } from "../support/steps";
import { expect, test } from "../support/test";

/** Returns the request that Listen sent. */
async function startNarration(page: Page): Promise<NarrateRequest> {
  const request = waitForNarrateRequest(page);
  await getButton(page, "Listen").click();
  await waitForPlayback(page);
  return request;
}

async function waitForNarrateRequest(page: Page): Promise<NarrateRequest> {
  const request = await page.waitForRequest(
    (candidate) => candidate.url().endsWith("/narrate") && candidate.method() === "POST",
  );
  return request.postDataJSON() as NarrateRequest;
}

async function openOriginalStory(page: Page): Promise<void> {
  await startReading(page, { mood: null });
  await openStory(page);
}

async function buyPremium(page: Page): Promise<void> {
  await getButton(page, /^Continue with/).click();
  await getButton(page, "Confirm purchase").click();
}

/** react-native-web derives AppState from the document's visibility. */
async function goToHomeScreen(page: Page): Promise<void> {
  await page.evaluate(() => {
    Object.defineProperty(document, "visibilityState", { value: "hidden", configurable: true });
    document.dispatchEvent(new Event("visibilitychange"));
  });
}

test(
  "a premium reader's narration restarts in the newly chosen voice",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReading(page, { mood: null });
    await getTab(page, "Settings").click();
    await getButton(page, /Upgrade/).click();
    await buyPremium(page);
    await getButton(page, "Done").click();
    await getTab(page, "Feed").click();
    await openStory(page);
    const { text } = await startNarration(page);
    await openPlayerSheet(page);
    await getSheetButton(page, "Skip forward 15 seconds").click();
    await waitForPlayback(page, 15);
    const firstAudio = await getAudioState(page);

    const request = waitForNarrateRequest(page);
    await getSheetButton(page, "Narrator, Wren").click();
    await page.getByRole("radio", { name: "Fergus", exact: true }).click();

    expect(await request).toMatchObject({ narratorId: "fergus", text });
    await waitForPlayback(page);
    const secondAudio = await getAudioState(page);
    expect(secondAudio.positionSec).toBeLessThan(firstAudio.positionSec);
    expect(secondAudio.durationSec).not.toBe(firstAudio.durationSec);
    await expect(getSheetButton(page, "Narrator, Fergus")).toBeVisible();
  },
);

test(
  "with background audio off, going to the home screen pauses playback",
  { tag: "@acceptance" },
  async ({ page }) => {
    await openOriginalStory(page);
    await startNarration(page);

    await goToHomeScreen(page);

    expect((await getAudioState(page)).isPaused).toBe(true);
    await expect(
      getMiniPlayer(page).getByRole("button", { name: "Play", exact: true }),
    ).toBeVisible();
  },
);

test("with background audio on, playback continues on the home screen", async ({ page }) => {
  await openOriginalStory(page);
  await startNarration(page);
  await openPlayerSheet(page);
  await page.getByRole("switch", { name: "Background audio" }).click();
  await expect(page.getByRole("switch", { name: "Background audio" })).toBeChecked();

  await goToHomeScreen(page);

  await waitForPlayback(page, (await getAudioState(page)).positionSec + 1);
});

test("Listen narrates the rewritten version when it is on screen", async ({ page }) => {
  await startReading(page, { mood: "Anxious" });
  await openStory(page);
  await expect(getText(page, /details? kept/)).toBeVisible();

  const { text } = await startNarration(page);

  const [title = "", firstParagraph = ""] = text.split("\n\n");
  await expect(page.getByRole("heading", { name: title }).filter({ visible: true })).toBeVisible();
  await expect(getText(page, firstParagraph).last()).toBeVisible();
  await openPlayerSheet(page);
  await expect(getText(page, /· Rewritten$/)).toBeVisible();
});

test("a stored narration plays offline after a restart", async ({ page, context }) => {
  await openOriginalStory(page);
  await startNarration(page);
  await page.reload();
  await expect(getButton(page, "Listen")).toBeVisible();
  await context.setOffline(true);

  await getButton(page, "Listen").click();

  await waitForPlayback(page);
});

test("a narration that a restart interrupted plays on Try again", async ({ page }) => {
  await openOriginalStory(page);
  const restoreNarrate = await interceptFunction(page, "narrate", holdRequest);
  const request = waitForNarrateRequest(page);
  await getButton(page, "Listen").click();
  await request;
  await page.reload();
  await restoreNarrate();

  await getButton(page, "Try again").click();

  await waitForPlayback(page);
});

test("a narration that lost its connection plays on Try again from the feed", async ({ page }) => {
  await openOriginalStory(page);
  const restoreNarrate = await interceptFunction(page, "narrate", dropConnection);
  await getButton(page, "Listen").click();
  await getButton(page, "Back").click();
  await expect(getMiniPlayer(page)).toContainText("We couldn’t connect");
  await restoreNarrate();

  await getMiniPlayer(page).getByRole("button", { name: "Try again" }).click();

  await waitForPlayback(page);
});

test("the chosen speed applies to the playing narration", async ({ page }) => {
  await openOriginalStory(page);
  await startNarration(page);
  await openPlayerSheet(page);

  await getTab(page, "1.5×").click();

  await expect(page.locator("video")).toHaveJSProperty("playbackRate", 1.5);
});

test("dragging the progress bar seeks", async ({ page }) => {
  await openOriginalStory(page);
  await startNarration(page);
  await openPlayerSheet(page);
  await getSheetButton(page, "Pause").click();
  const slider = page.getByRole("slider", { name: "Position" });

  await slider.dragTo(slider, {
    sourcePosition: { x: 12, y: 22 },
    targetPosition: { x: 175, y: 22 },
  });

  await expect
    .poll(async () => {
      const { positionSec, durationSec } = await getAudioState(page);
      return positionSec / durationSec;
    })
    .toBeCloseTo(0.5, 1);
});

test("a narration resumes at its position after a preview", async ({ page }) => {
  await openOriginalStory(page);
  await startNarration(page);
  await openPlayerSheet(page);
  await getSheetButton(page, "Skip forward 15 seconds").click();
  const narration = await getAudioState(page);
  await getSheetButton(page, "Narrator, Wren").click();
  await loopAudio(page);
  await getSheetButton(page, "Preview Sol").click();
  await expect.poll(async () => (await getAudioState(page)).source).toContain("sol");

  await getSheetButton(page, "Back to the player").click();
  await getSheetButton(page, "Play").click();

  await waitForPlayback(page, 0);
  const resumed = await getAudioState(page);
  expect(resumed.source).toBe(narration.source);
  expect(resumed.positionSec).toBeGreaterThanOrEqual(15);
});
