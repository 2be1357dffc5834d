import { expect, type Locator, type Page } from "@playwright/test";
import { getButton, getText } from "./steps";

/** Starts on the check-in screen, and saves `mood` at intensity 5. */
export async function checkInStrongly(page: Page, mood: string): Promise<void> {
  await page.getByRole("radio", { name: mood, exact: true }).click();
  const slider = page.getByRole("slider");
  const { width } = await getBounds(slider);
  await slider.click({ position: { x: width - 4, y: 22 } });
  await expect(page.getByText("5 · Very")).toBeVisible();
  await getButton(page, "Save and read").click();
}

export async function getBounds(locator: Locator): Promise<{ y: number; width: number }> {
  const bounds = await locator.boundingBox();
  if (bounds === null) throw new Error(`${String(locator)} is not visible`);
  return bounds;
}

export async function scrollFeed(page: Page, offset: number): Promise<void> {
  await page.getByTestId("feed-list").evaluate((list, top) => (list.scrollTop = top), offset);
}

/** The list mounts only the rows near the viewport, so this makes it mount them all. */
export function fitWholeFeed(page: Page): Promise<void> {
  return page.setViewportSize({ width: 390, height: 6000 });
}

/** Repeats the scroll, because the list grows as it measures its rows. */
export async function scrollFeedToEnd(page: Page): Promise<void> {
  await expect(async () => {
    await page.getByTestId("feed-list").evaluate((list) => (list.scrollTop = list.scrollHeight));
    expect(await getText(page, "You’re caught up").count()).toBe(1);
  }).toPass();
}
