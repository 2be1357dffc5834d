import type { Page } from "@playwright/test";
import { feedResponseSchema } from "@softspoken/domain";
import { holdRequest, interceptFunction } from "../support/backend";
import { checkInStrongly, fitWholeFeed, getBounds, scrollFeedToEnd } from "../support/feed";
import {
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

/** Groups the cards' intensities by position, since the list does not keep its DOM in order. */
async function readIntensities(page: Page): Promise<{ main: number[]; deferred: number[] }> {
  const divider = await getBounds(page.getByRole("heading", { name: "Heavier stories" }));
  const intensities = { main: [] as number[], deferred: [] as number[] };
  for (const label of await page.getByRole("img", { name: /^Intensity/ }).all()) {
    const intensity = Number((await label.getAttribute("aria-label"))?.match(/\d+/)?.[0]);
    const { y } = await getBounds(label);
    intensities[y < divider.y ? "main" : "deferred"].push(intensity);
  }
  return intensities;
}

test(
  "offline, the feed shows cached cards and a banner, and disables rewriting",
  { tag: "@acceptance" },
  async ({ page, context }) => {
    await startReading(page);
    const card = getStoryCards(page).first();
    await expect(card.getByRole("switch", { name: "Adjust tone" })).toBeEnabled();

    await context.setOffline(true);

    await expect(getText(page, /^Offline$/)).toBeVisible();
    await expect(card).toBeVisible();
    await expect(card.getByRole("switch", { name: "Adjust tone" })).toBeDisabled();
  },
);

test(
  "with mood Low at intensity 5, stories of intensity 8 or more follow the others",
  { tag: "@acceptance" },
  async ({ page }) => {
    await signIn(page);
    await completeSetup(page, { interests: ["World", "Travel"] });
    await checkInStrongly(page, "Low");
    await fitWholeFeed(page);
    await expect(getText(page, "That’s everything for now.")).toBeVisible();

    // Rows move until the list has measured them all.
    await expect(async () => {
      const { main, deferred } = await readIntensities(page);
      expect(main).not.toEqual([]);
      expect(deferred).not.toEqual([]);
      expect(Math.max(...main)).toBeLessThan(8);
      expect(Math.min(...deferred)).toBeGreaterThanOrEqual(8);
    }).toPass();
  },
);

test(
  "with no region, the Local tab prompts to add one",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReading(page, { region: null });

    await getTab(page, "Local").click();

    await expect(getText(page, "Add a region in Settings")).toBeVisible();
    await getButton(page, "Choose a region").click();
    await expect(page).toHaveURL("/preferences/region");
  },
);

test("after a restart, a cached story opens in full before any response", async ({ page }) => {
  await startReading(page, { mood: null });
  await expect(getStoryCards(page).first()).toBeVisible();
  await interceptFunction(page, "feed", holdRequest);

  await page.reload();
  await getButton(page, "Not now").click();
  await openStory(page);

  await expect(getText(page, /min read/)).toBeVisible();
});

test("switching tabs far down the feed starts at the other tab's first story", async ({ page }) => {
  await signIn(page);
  const feedResponse = page.waitForResponse(
    (response) => response.url().endsWith("/feed") && response.request().method() === "POST",
    { timeout: 0 },
  );
  await completeSetup(page);
  const { articles } = feedResponseSchema.parse(await (await feedResponse).json());
  const newestLocalTitle = articles.find((article) => article.isLocal)?.title ?? "No local story";
  await getButton(page, "Not now").click();
  await scrollFeedToEnd(page);

  await page.getByTestId("pinned-tabs").getByRole("tab", { name: "Local" }).click();

  await expect(page.getByRole("link", { name: newestLocalTitle })).toBeInViewport({ ratio: 0.99 });
});
