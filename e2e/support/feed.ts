import { expect, type Locator, type Page } from "@playwright/test";
import { getButton } from "./steps";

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

/** Scrolls in steps, because the list mounts only the rows near the viewport. */
export async function scrollFeedTo(page: Page, row: Locator): Promise<void> {
  await expect(async () => {
    await page.getByTestId("feed-list").evaluate((list) => (list.scrollTop += 400));
    await expect(row).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0], timeout: 60_000 });
  await row.evaluate((element) => element.scrollIntoView({ block: "center" }));
}
