import {
  dropConnection,
  holdRequest,
  interceptFunction,
  respondWithError,
  respondWithJson,
} from "../support/backend";
import { captureMainScreen, captureState } from "../support/capture";
import { checkInStrongly, scrollFeed, scrollFeedToEnd } from "../support/feed";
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

test("feed with stories", async ({ page, context }) => {
  await signIn(page);
  await completeSetup(page);
  await checkInStrongly(page, "Anxious");
  await expect(getText(page, /Open-Meteo/)).toBeVisible();
  await expect(getButton(page, "Got it")).toBeVisible();
  await captureState(page, "feed-hint");

  await getButton(page, "Got it").click();
  await getStoryCards(page).first().getByRole("switch").click();
  await expect(getText(page, "Tone adjusted for: Anxious")).toBeVisible();
  await captureMainScreen(page, "feed");

  await interceptFunction(page, "rewrite", respondWithError("timeout"));
  await getStoryCards(page)
    .filter({ hasText: /^Good news/ })
    .first()
    .getByRole("switch")
    .click();
  await expect(getText(page, /try again/)).toBeVisible();
  await interceptFunction(page, "rewrite", holdRequest);
  await getStoryCards(page)
    .filter({ hasText: /^Science/ })
    .first()
    .getByRole("switch")
    .click();
  await openStory(page);
  await getButton(page, "Back").click();
  await scrollFeed(page, 230);
  await captureState(page, "feed-cards-read-failed-rewriting");

  await scrollFeed(page, 800);
  await captureMainScreen(page, "feed-scrolled");

  await scrollFeedToEnd(page);
  await getText(page, "You’re caught up").evaluate((row) =>
    row.scrollIntoView({ block: "center" }),
  );
  await captureState(page, "feed-heavier-stories");

  await scrollFeed(page, 0);
  await getTab(page, "Local").click();
  await captureState(page, "feed-local");

  await context.setOffline(true);
  await getStoryCards(page).first().getByTestId("tooltip-target").click();
  await captureState(page, "feed-offline");
});

test("feed before a check-in", async ({ page }) => {
  await startReading(page, { mood: null });
  await expect(getText(page, /Open-Meteo/)).toBeVisible();
  await expect(getStoryCards(page).first()).toBeVisible();
  await captureMainScreen(page, "feed-no-mood");
});

test("feed without stories", async ({ page, context }) => {
  await interceptFunction(page, "feed", holdRequest);
  await startReading(page, { mood: null, region: null });
  await expect(page.getByLabel("Loading your stories")).toBeVisible();
  await captureState(page, "feed-loading-no-mood");

  await getTab(page, "Local").click();
  await captureMainScreen(page, "feed-no-region");

  await interceptFunction(page, "feed", dropConnection);
  await page.reload();
  await page
    .getByRole("textbox")
    .fill("a bit scattered after a long week, but hoping for a quiet evening with a book");
  await getButton(page, "Save and read").click();
  await expect(getText(page, "Your stories didn’t load")).toBeVisible();
  await captureState(page, "feed-failure-custom-mood");

  await interceptFunction(page, "feed", respondWithJson({ articles: [], isStale: false }));
  await getButton(page, "Try again").click();
  await expect(getText(page, "All quiet for now")).toBeVisible();
  await captureState(page, "feed-empty");

  await context.setOffline(true);
  await captureState(page, "feed-offline-empty");
});

test("feed refreshing and muted", async ({ page }) => {
  async function muteWords(words: string): Promise<void> {
    await page.goto("/preferences/muted-words");
    await page.getByRole("textbox").fill(words);
    await getButton(page, "Mute").click();
    await expect(page.getByRole("textbox")).toBeEmpty();
    await getButton(page, "Back").click();
  }

  await startReading(page, { mood: "Curious", interests: ["Science"] });
  await expect(getStoryCards(page).first()).toBeVisible();
  await getButton(page, "Got it").click();
  await muteWords("asteroid");
  await scrollFeedToEnd(page);
  await getText(page, /hidden by your muted words/).scrollIntoViewIfNeeded();
  await captureState(page, "feed-caught-up");

  await interceptFunction(page, "feed", dropConnection);
  await getButton(page, "Check for new stories").click();
  await expect(getText(page, "Couldn’t refresh")).toBeInViewport();
  await captureState(page, "feed-failure-cached");

  await interceptFunction(page, "feed", holdRequest);
  await getButton(page, "Try again").click();
  await captureState(page, "feed-refreshing");

  await muteWords("the");
  await expect(getText(page, "Everything here is muted")).toBeVisible();
  await captureState(page, "feed-all-muted");
});

test("feed with new stories waiting", async ({ page }) => {
  await startReading(page, { mood: "Upbeat", interests: ["Good news"] });
  await expect(getStoryCards(page).first()).toBeVisible();
  await interceptFunction(page, "feed", async (route) => {
    await expect(getStoryCards(page).first()).toBeVisible();
    await scrollFeed(page, 500);
    await route.continue({ postData: { sections: ["good-news", "food"] } });
  });

  await page.reload();

  await expect(getButton(page, "Show new stories")).toBeVisible();
  await captureState(page, "feed-new-stories");
});
