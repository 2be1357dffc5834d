import type { Page } from "@playwright/test";
import path from "node:path";

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, "../output/screenshots");
const ANIMATION_DURATION_MS = 400;

async function saveScreenshot(page: Page, fileName: string): Promise<void> {
  await page.waitForTimeout(ANIMATION_DURATION_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

/** Saves the current screen in the light and dark themes. */
export async function captureState(page: Page, name: string): Promise<void> {
  await saveScreenshot(page, `${name}.light`);
  await page.emulateMedia({ colorScheme: "dark" });
  await saveScreenshot(page, `${name}.dark`);
  await page.emulateMedia({ colorScheme: "light" });
}

/** Also saves the screen at 320 and 430 dp wide, and with text at 200%. */
export async function captureMainScreen(page: Page, name: string): Promise<void> {
  await captureState(page, name);
  for (const size of [
    { width: 320, height: 568 },
    { width: 430, height: 932 },
  ]) {
    await page.setViewportSize(size);
    await saveScreenshot(page, `${name}.${size.width}dp`);
  }
  await page.setViewportSize({ width: 390, height: 844 });
  // Type sizes are in rem, so the root font size stands in for the phone's text size.
  await page.evaluate(() => (document.documentElement.style.fontSize = "200%"));
  await saveScreenshot(page, `${name}.large-text`);
  await page.evaluate(() => (document.documentElement.style.fontSize = ""));
}
