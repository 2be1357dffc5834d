import { holdRequest, interceptFunction } from "../support/backend";
import { checkInStrongly, getBounds, scrollFeedTo } from "../support/feed";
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

test("offline, the feed shows cached cards and a banner, and disables rewriting", async ({
  page,
  context,
}) => {
  await startReading(page);
  const card = getStoryCards(page).first();
  await expect(card.getByRole("switch", { name: "Adjust tone" })).toBeEnabled();

  await context.setOffline(true);

  await expect(getText(page, /^Offline$/)).toBeVisible();
  await expect(card).toBeVisible();
  await expect(card.getByRole("switch", { name: "Adjust tone" })).toBeDisabled();
});

test("with mood Low at intensity 5, stories of intensity 8 or more follow the others", async ({
  page,
}) => {
  await signIn(page);
  await completeSetup(page, { interests: ["World", "Travel"] });
  await checkInStrongly(page, "Low");
  // A viewport that fits the whole feed makes the list mount every card.
  await page.setViewportSize({ width: 390, height: 5000 });
  await expect(getText(page, "That’s everything for now.")).toBeVisible();

  const divider = await getBounds(page.getByRole("heading", { name: "Heavier stories" }));
  const intensitiesBefore: number[] = [];
  const intensitiesAfter: number[] = [];
  for (const label of await page.getByRole("img", { name: /^Intensity/ }).all()) {
    const intensity = Number((await label.getAttribute("aria-label"))?.match(/\d+/)?.[0]);
    const { y } = await getBounds(label);
    (y < divider.y ? intensitiesBefore : intensitiesAfter).push(intensity);
  }

  expect(intensitiesBefore).not.toEqual([]);
  expect(intensitiesAfter).not.toEqual([]);
  expect(Math.max(...intensitiesBefore)).toBeLessThan(8);
  expect(Math.min(...intensitiesAfter)).toBeGreaterThanOrEqual(8);
});

test("with no region, the Local tab prompts to add one", async ({ page }) => {
  await startReading(page, { region: null });

  await getTab(page, "Local").click();

  await expect(getText(page, "Add a region in Settings")).toBeVisible();
  await getButton(page, "Choose a region").click();
  await expect(page).toHaveURL("/preferences/region");
});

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
  await startReading(page);
  await getTab(page, "Local").click();
  const firstLocalCard = getStoryCards(page)
    .filter({ hasText: /^Local/ })
    .first();
  const firstLocalName = await firstLocalCard.getByRole("link").getAttribute("aria-label");
  await getTab(page, "For you").click();
  await scrollFeedTo(page, getText(page, "You’re caught up"));

  await getTab(page, "Local").click();

  const title = firstLocalName?.split(". Local")[0];
  await expect(page.getByRole("link", { name: title })).toBeInViewport({ ratio: 0.99 });
});
