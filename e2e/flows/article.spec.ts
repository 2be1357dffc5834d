import type { Locator, Page } from "@playwright/test";
import { interceptFunction } from "../support/backend";
import { fitWholeFeed } from "../support/feed";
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

function getBody(page: Page): Locator {
  return page.getByTestId("article-body");
}

function getToggle(card: Locator): Locator {
  return card.getByRole("switch", { name: "Adjust tone" });
}

/** Returns the headline and excerpt, without the first line, whose age changes during a test. */
async function readCardText(card: Locator): Promise<string> {
  const text = await card.getByRole("link").innerText();
  return text.slice(text.indexOf("\n"));
}

function recordRewriteRequests(page: Page): string[] {
  const urls: string[] = [];
  page.on("request", (request) => {
    if (request.method() === "POST" && request.url().endsWith("/rewrite")) urls.push(request.url());
  });
  return urls;
}

/** A custom mood has no shared cache, so no other test's rewrite can make this reader's free. */
async function startReadingWithCustomMood(page: Page): Promise<void> {
  await signIn(page);
  await completeSetup(page);
  await page.getByRole("textbox", { name: "Or use your own words" }).fill("scattered");
  await getButton(page, "Save and read").click();
}

async function openUnreadStory(page: Page): Promise<void> {
  await getStoryCards(page)
    .getByRole("link", { name: /^(?!Read\.)/ })
    .first()
    .click();
  await expect(getBody(page)).toBeVisible();
}

test(
  "a new reader signs in, checks in as Anxious and reads a rewrite with every number",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReading(page, { mood: "Anxious" });
    await openStory(page);
    await getTab(page, "Original").click();
    await expect(getText(page, /As published by/)).toBeVisible();
    const originalText = await getBody(page).innerText();

    await getTab(page, "Rewritten").click();

    await expect(getText(page, "Tone adjusted for: Anxious")).toBeVisible();
    const rewrittenText = await getBody(page).innerText();
    const listNumbers = (text: string) => text.match(/\d+(?:[.,]\d+)*/g) ?? [];
    expect(rewrittenText).not.toBe(originalText);
    expect(listNumbers(originalText)).not.toEqual([]);
    expect(listNumbers(rewrittenText)).toEqual(
      expect.arrayContaining([...listNumbers(originalText)]),
    );
  },
);

test(
  "a card switched back to the original stays original after a restart",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReading(page);
    const card = getStoryCards(page).first();
    const originalText = await readCardText(card);
    await getToggle(card).click();
    await expect(card).toContainText("Tone adjusted for: Anxious");
    expect(await readCardText(card)).not.toBe(originalText);

    await getToggle(card).click();
    await expect.poll(() => readCardText(card)).toBe(originalText);
    await page.reload();

    await expect(getToggle(card)).not.toBeChecked();
    expect(await readCardText(card)).toBe(originalText);
  },
);

test(
  "a second opening shows the rewrite without a request or a charge",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReadingWithCustomMood(page);
    await openStory(page);
    await expect(getText(page, "Tone adjusted for: scattered")).toBeVisible();
    await expect(getText(page, "4 rewrites left today")).toBeVisible();
    await getButton(page, "Back").click();
    const requests = recordRewriteRequests(page);

    await openStory(page);

    await expect(getText(page, /^AI rewrote/)).toBeVisible();
    await expect(getText(page, "4 rewrites left today")).toBeVisible();
    expect(requests).toEqual([]);
  },
);

test(
  "a free reader's sixth rewrite opens the Paywall, and continues after a purchase",
  { tag: "@acceptance" },
  async ({ page }) => {
    await startReadingWithCustomMood(page);
    await fitWholeFeed(page);
    // An unchanged result is free, so using five rewrites may take more than five stories.
    let hasRewritesLeft = true;
    while (hasRewritesLeft) {
      await openUnreadStory(page);
      hasRewritesLeft = await getText(page, "No rewrites left today").isHidden();
      await getButton(page, "Back").click();
    }
    await openUnreadStory(page);
    await expect(getText(page, "You’ve used today’s rewrites")).toBeVisible();
    await expect(page).toHaveURL(/\/article\//);

    await getTab(page, "Rewritten").click();

    await expect(page).toHaveURL(/\/paywall/);
    await getButton(page, /^Continue with/).click();
    await getButton(page, "Confirm purchase").click();
    await expect(page).toHaveURL(/\/article\//);
    await expect(getTab(page, "Rewritten")).toHaveAttribute("aria-selected", "true");
    await expect(getBody(page)).toBeVisible();
    await expect(getText(page, /^9\d rewrites left today/)).toBeVisible();
  },
);

test("a stored rewrite opens offline", async ({ page, context }) => {
  await startReading(page);
  await getToggle(getStoryCards(page).first()).click();
  await expect(getText(page, "Tone adjusted for: Anxious")).toBeVisible();

  await context.setOffline(true);
  await openStory(page);

  await expect(getText(page, /AI rewrote/)).toBeVisible();
  await expect(getTab(page, "Rewritten")).toBeEnabled();
});

test("a rewrite whose response is lost is charged once", async ({ page }) => {
  const restoreRewrite = await interceptFunction(page, "rewrite", async (route) => {
    await route.fetch({ timeout: 0 });
    await route.abort();
  });
  await startReadingWithCustomMood(page);
  await openStory(page);
  await expect(getButton(page, "Try again")).toBeVisible();
  await restoreRewrite();

  await getButton(page, "Try again").click();

  await expect(getText(page, /^AI rewrote/)).toBeVisible();
  await expect(getText(page, "4 rewrites left today")).toBeVisible();
});
