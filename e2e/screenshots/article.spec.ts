import type { Page } from "@playwright/test";
import {
  feedResponseSchema,
  rewriteResponseSchema,
  type Article,
  type Entitlement,
  type RewriteContent,
} from "@softspoken/domain";
import { addDays, startOfDay } from "date-fns";
import {
  holdRequest,
  interceptFunction,
  respondWithError,
  respondWithJson,
} from "../support/backend";
import { captureMainScreen, captureState } from "../support/capture";
import { scrollFeed } from "../support/feed";
import {
  getButton,
  getStoryCards,
  getTab,
  getText,
  openStory,
  startReading,
} from "../support/steps";
import { expect, test } from "../support/test";

const FLOOD = {
  title: "Devastating flood wreaks havoc in Aldwick, forcing 1,900 residents to flee",
  summary: "Engineers are scrambling to reopen both bridges before Saturday.",
  bodyText: [
    "A devastating flood wreaked havoc in Aldwick on Tuesday, and 1,900 residents left their homes. The river peaked at 5.4 metres. Four people needed hospital care.",
    "Engineers are scrambling to reopen both bridges before Saturday. The sports hall has 300 beds for anyone who cannot go back.",
    "“The water is dropping and the pumps will run all night,” said Ines Varga, the duty officer at Tessel Water.",
  ].join("\n\n"),
};
const LONG_MOOD =
  "wrung out after a very long week of night shifts 🌙 and honestly not sure that I can take one more piece of bad news now";

/** Replaces the feed with one story for each of `stories`, in that order. */
async function serveStories(page: Page, stories: Partial<Article>[]): Promise<void> {
  await interceptFunction(page, "feed", async (route) => {
    const feed = feedResponseSchema.parse(await (await route.fetch()).json());
    const templates = feed.articles.filter((article) => article.section === "world");
    const articles = stories.map((story, index) => ({
      ...templates[index],
      label: { ...templates[index]?.label, intensity: 6, tone: "serious", mentalLoad: 4 },
      publishedAt: new Date(Date.now() - (index + 1) * 24 * 60_000).toISOString(),
      ...story,
    }));
    await respondWithJson({ ...feed, articles })(route);
  });
}

async function editRewrites(
  page: Page,
  edit: (content: RewriteContent) => Partial<RewriteContent>,
): Promise<void> {
  await interceptFunction(page, "rewrite", async (route) => {
    const response = rewriteResponseSchema.parse(await (await route.fetch()).json());
    if (response.status !== "ready") throw new Error(`rewrite failed: ${response.reason}`);
    await respondWithJson({ ...response, ...edit(response) })(route);
  });
}

function createExhaustedEntitlement(tier: Entitlement["tier"]): Entitlement {
  return {
    tier,
    expiresAt: null,
    rewritesUsedToday: tier === "free" ? 5 : 100,
    narrationsUsedToday: 0,
    dayKey: new Date().toISOString().slice(0, 10),
    resetsAt: startOfDay(addDays(new Date(), 1)).toISOString(),
  };
}

async function captureAfterText(page: Page, text: string | RegExp, name: string): Promise<void> {
  await expect(getText(page, text)).toBeVisible();
  await captureState(page, name);
}

async function openNextStory(page: Page, cardIndex: number): Promise<void> {
  await getButton(page, "Back").click();
  await openStory(page, cardIndex);
}

test("a rewritten story, its details and its original", async ({ page }) => {
  await serveStories(page, [FLOOD, { ...FLOOD, bodyText: null }, FLOOD, FLOOD]);
  await startReading(page);
  await openStory(page);
  await expect(getText(page, "Tone adjusted for: Anxious")).toBeVisible();
  await captureMainScreen(page, "article-rewritten");
  await getText(page, /AI rewrote this story/).scrollIntoViewIfNeeded();
  await page.mouse.wheel(0, 400);
  await captureState(page, "article-ending");

  await getButton(page, /details kept/).click();
  await expect(getText(page, "Checked against the original")).toBeVisible();
  await captureMainScreen(page, "article-details");
  await getButton(page, "Close details").click();
  await getTab(page, "Original").click();
  await captureAfterText(page, /As published by/, "article-original");

  await openNextStory(page, 1);
  await captureAfterText(page, /We have only a summary/, "article-summary-only");

  await editRewrites(page, ({ passages }) => ({
    passages: passages.map((passage, index) =>
      index === 1 ? { ...passage, rewrite: passage.original, isFallback: true } : passage,
    ),
  }));
  await openNextStory(page, 2);
  await captureAfterText(page, /We left 1 paragraph/, "article-left-as-written");

  await editRewrites(page, ({ passages }) => ({
    title: FLOOD.title,
    passages: passages.map((passage) => ({ ...passage, rewrite: passage.original })),
  }));
  await openNextStory(page, 3);
  await captureAfterText(page, /same as the original/, "article-unchanged");
  await getButton(page, "Back").click();
  await captureState(page, "card-rewritten");
});

test("a rewrite that is generating or has failed", async ({ page, context }) => {
  await serveStories(page, [
    FLOOD,
    FLOOD,
    { ...FLOOD, bodyText: `${FLOOD.bodyText}\n\n`.repeat(70) },
  ]);
  await interceptFunction(page, "rewrite", holdRequest);
  await startReading(page);
  await openStory(page);
  await captureAfterText(page, /checking the facts/, "article-generating");

  await interceptFunction(page, "rewrite", respondWithJson({ status: "failed", reason: "unsafe" }));
  await openNextStory(page, 1);
  await captureAfterText(page, /didn’t pass our check/, "article-unsafe");
  await getButton(page, "Back").click();
  await captureState(page, "card-rewriting-and-failed");

  await interceptFunction(
    page,
    "rewrite",
    respondWithJson({ status: "failed", reason: "timeout" }),
  );
  await openStory(page, 1);
  await getButton(page, "Try again").click();
  await captureAfterText(page, /An unfinished rewrite/, "article-timeout");

  await interceptFunction(page, "rewrite", respondWithError("rate_limited"));
  await getButton(page, "Try again").click();
  await captureAfterText(page, "This didn’t use a rewrite.", "article-busy");

  await openNextStory(page, 2);
  await captureAfterText(page, /up to 4,000 words/, "article-too-long");

  await context.setOffline(true);
  await openNextStory(page, 1);
  await captureAfterText(page, /This is the original/, "article-offline");
  await context.setOffline(false);

  await interceptFunction(page, "rewrite", respondWithError("quota_exceeded"));
  for (const tier of ["free", "premium"] as const) {
    await interceptFunction(
      page,
      "getEntitlement",
      respondWithJson(createExhaustedEntitlement(tier)),
    );
    await page.reload();
    await expect(getText(page, "No rewrites left today")).toBeVisible();
    await captureAfterText(page, /still here as written/, `article-limit-${tier}`);
  }

  await page.goto("/article/unknown");
  await captureAfterText(page, "This story has moved on", "article-missing");
});

test("no mood, a long mood and unusual text", async ({ page }) => {
  await serveStories(page, [
    {
      ...FLOOD,
      title: `🌧️ ${FLOOD.title}, as schools, the cattle market and the ring road close for a second day and forecasters expect more rain in the hills before the weekend`,
    },
    { ...FLOOD, summary: "", bodyText: null },
    {
      title: "فيضان يغلق 3 جسور في وسط المدينة",
      summary: "",
      bodyText:
        "ارتفع منسوب النهر صباح الثلاثاء، وغادر 1,900 شخص منازلهم.\n\nيعمل المهندسون على فتح الجسور قبل يوم السبت.",
    },
  ]);
  await startReading(page, { mood: null });
  await openStory(page, 2);
  await captureAfterText(page, /Tell us how you feel/, "article-no-mood-right-to-left");

  await getButton(page, "Check in").click();
  await page.getByRole("textbox").fill(LONG_MOOD);
  await getButton(page, "Save and read").click();
  await expect(getButton(page, "Save and read")).toBeHidden();
  await page.goto("/");
  await openStory(page, 0);
  await expect(getText(page, /Tone adjusted for: wrung out/)).toBeVisible();
  await captureMainScreen(page, "article-long-text");

  await openNextStory(page, 1);
  await captureAfterText(page, /We have only the headline/, "article-headline-only");
  await getButton(page, "Back").click();
  await expect(getStoryCards(page).first()).toBeVisible();
  await scrollFeed(page, 0);
  await captureMainScreen(page, "card-long-text");
});
