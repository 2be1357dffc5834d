import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./steps";

export function getMiniPlayer(page: Page): Locator {
  return page.getByTestId("mini-player").filter({ visible: true }).last();
}

/** The screen under the sheet stays visible, and has buttons with the same names. */
export function getSheetButton(page: Page, name: string): Locator {
  return page.getByRole("dialog", { name: "Player" }).getByRole("button", { name, exact: true });
}

export async function openPlayerSheet(page: Page): Promise<void> {
  await getButton(page, /^Open player/).click();
  await expect(page.getByRole("dialog", { name: "Player" })).toBeVisible();
}

interface AudioState {
  source: string;
  isPaused: boolean;
  positionSec: number;
  durationSec: number;
}

/** Reads the media element through which expo-video plays in a browser. */
export function getAudioState(page: Page): Promise<AudioState> {
  return page.locator("video").evaluate((video: HTMLVideoElement) => ({
    source: video.src,
    isPaused: video.paused,
    positionSec: video.currentTime,
    durationSec: video.duration,
  }));
}

/** Keeps a five-second preview playing for as long as a slow machine needs. */
export async function loopAudio(page: Page): Promise<void> {
  await page.locator("video").evaluate((video: HTMLVideoElement) => (video.loop = true));
}

export async function waitForPlayback(page: Page, pastSec = 0.5): Promise<void> {
  await expect
    .poll(
      async () => {
        const { isPaused, positionSec } = await getAudioState(page);
        return !isPaused && positionSec > pastSec;
      },
      { intervals: [100], timeout: 60_000 },
    )
    .toBe(true);
}
