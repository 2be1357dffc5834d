import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import type { FakePhone } from "../../../test/fakePhone";
import { createArticle, createEntitlement } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import { renderApp } from "../../../test/renderApp";
import { createServerBilling } from "../../services/serverBilling";
import {
  answerRewrites,
  createReadingPhone,
  createReadyResponse,
  delayRewrites,
  exhaustRewrites,
  failRewrites,
  ORIGINAL_TITLE,
  REWRITTEN_TITLE,
} from "../rewrite/test/rewriteFixtures";

const TONE_NOTE = "Tone adjusted for: Anxious";
const LIMIT_TITLE = "You’ve used today’s rewrites";
const ARTICLE_PATH = "/article/storm";

function openArticle(phone: FakePhone) {
  return renderApp(phone, ARTICLE_PATH);
}

async function press(role: "button" | "tab" | "radio" | "link", name: string | RegExp) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

describe("with a recent mood", () => {
  it("hides the original headline and disables Listen while generating", async () => {
    const phone = await createReadingPhone();
    delayRewrites(phone);
    await openArticle(phone);
    await screen.findByText("Adjusting the tone and checking the facts…");
    expect(screen.queryByText(ORIGINAL_TITLE)).toBeNull();
    expect(screen.getByRole("button", { name: "Listen" })).toBeDisabled();
  });

  it("shows the rewrite, who wrote it and the rewrites left", async () => {
    await openArticle(await createReadingPhone());
    await screen.findByText(TONE_NOTE);
    expect(screen.getByRole("heading", { name: REWRITTEN_TITLE })).toBeOnTheScreen();
    expect(screen.getByText(/^AI rewrote this story/)).toBeOnTheScreen();
    expect(screen.getByText("4 rewrites left today")).toBeOnTheScreen();
  });

  it("shares only the publisher's link", async () => {
    const phone = await createReadingPhone();
    await openArticle(phone);
    await screen.findByText(TONE_NOTE);
    await press("button", "Share the original link");
    expect(phone.sharedUrls).toEqual([createArticle().link]);
  });

  it("records the read", async () => {
    const phone = await createReadingPhone();
    await openArticle(phone);
    await screen.findByText(TONE_NOTE);
    const { reads } = (await openTestSession(phone)).history.getState();
    expect(reads.map((read) => read.articleId)).toEqual(["storm"]);
  });

  it("neither shows a late response nor starts a rewrite after a mood change", async () => {
    const phone = await createReadingPhone();
    const releaseResponses = delayRewrites(phone);
    await openArticle(phone);
    await waitFor(() => expect(phone.getRequests("rewrite")).toHaveLength(1));
    act(() => router.navigate("/check-in"));
    await press("radio", "Curious");
    await press("button", "Save and read");
    await act(async () => releaseResponses());
    await screen.findByText("4 rewrites left today");
    expect(screen.getByRole("heading", { name: ORIGINAL_TITLE })).toBeOnTheScreen();
    expect(phone.getRequests("rewrite")).toHaveLength(1);
  });

  it("finishes the rewrite after the reader has left", async () => {
    const phone = await createReadingPhone();
    const releaseResponses = delayRewrites(phone);
    await openArticle(phone);
    await press("button", "Back");
    await act(async () => releaseResponses());
    expect(await screen.findByTestId("story-card")).toHaveTextContent(/Tone adjusted for: Anxious/);
  });

  it("marks a paragraph that was left as written", async () => {
    const phone = await createReadingPhone();
    phone.handlers.rewrite = (request) => {
      const response = createReadyResponse(request);
      const passages = response.passages.map((passage, index) => ({
        ...passage,
        isFallback: index === 1,
      }));
      return { data: { ...response, passages } };
    };
    await openArticle(phone);
    expect(await screen.findAllByText("Left as written")).toHaveLength(1);
  });

  it("claims no adjustment for a result that equals the original", async () => {
    const article = createArticle({ title: "Otters return", bodyText: "A survey counted 17." });
    await openArticle(await createReadingPhone("anxious", [article]));
    await screen.findByText("The wording came back unchanged");
    expect(screen.queryByText(/Tone adjusted|AI rewrote/)).toBeNull();
  });

  it("pages the comparisons of a long article", async () => {
    const bodyText = "A ferocious gale cut power to 3,100 homes on Monday.\n\n".repeat(400);
    await openArticle(await createReadingPhone("anxious", [createArticle({ bodyText })]));
    await press("button", /details kept/);
    expect(await screen.findAllByTestId("word-comparison")).toHaveLength(8);
    await press("button", "Show 8 more changes");
    expect(screen.getAllByTestId("word-comparison")).toHaveLength(16);
  });
});

describe("without a rewrite", () => {
  it("shows the original when the rewrite is unsafe", async () => {
    const phone = await createReadingPhone();
    phone.handlers.rewrite = () => ({ data: { status: "failed", reason: "unsafe" } });
    await openArticle(phone);
    await screen.findByText("Couldn’t adjust tone safely");
    expect(screen.getByRole("heading", { name: ORIGINAL_TITLE })).toBeOnTheScreen();
  });

  it("recovers from a timeout with Try again", async () => {
    const phone = await createReadingPhone();
    failRewrites(phone, "timeout");
    await openArticle(phone);
    await screen.findByText("That took too long");
    answerRewrites(phone);
    await press("button", "Try again");
    expect(await screen.findByText(TONE_NOTE)).toBeOnTheScreen();
  });

  it("disables Rewritten offline", async () => {
    const phone = await createReadingPhone();
    phone.setOnline(false);
    await openArticle(phone);
    expect(await screen.findByRole("tab", { name: "Rewritten" })).toBeDisabled();
  });

  it("starts nothing when the mood is over 6 hours old", async () => {
    jest.useFakeTimers({ now: Date.now() - 7 * 3_600_000 });
    const phone = await createReadingPhone();
    jest.useRealTimers();
    await openArticle(phone);
    await screen.findByText("As published by Coast Courier");
    expect(phone.getRequests("rewrite")).toEqual([]);
  });

  it("opens the check-in from Rewritten when there is no mood", async () => {
    const app = await openArticle(await createReadingPhone(null));
    await press("tab", "Rewritten");
    expect(app.getPathname()).toBe("/check-in");
  });

  it("explains a story that is no longer stored", async () => {
    await renderApp(await createReadingPhone(), "/article/unknown");
    expect(await screen.findByText("This story has moved on")).toBeOnTheScreen();
  });
});

describe("at the daily limit", () => {
  async function openAtLimit(phone: FakePhone, tier: "free" | "premium") {
    exhaustRewrites(phone, tier);
    const app = await openArticle(phone);
    await screen.findByText(LIMIT_TITLE);
    return app;
  }

  it("does not open the Paywall by itself", async () => {
    const app = await openAtLimit(await createReadingPhone(), "free");
    expect(app.getPathname()).toBe(ARTICLE_PATH);
  });

  it("tells a premium reader the reset time instead of opening the Paywall", async () => {
    const app = await openAtLimit(await createReadingPhone(), "premium");
    await press("tab", "Rewritten");
    await screen.findByText(/They reset at/);
    expect(app.getPathname()).toBe(ARTICLE_PATH);
  });

  it("continues the rewrite after a purchase", async () => {
    const phone = await createReadingPhone();
    phone.services.createBilling = (callAsReader) => ({
      ...createServerBilling(callAsReader),
      getPlans: async () => [{ id: "yearly", price: "£30", pricePerMonth: "£2.50" }],
      purchase: async () => ({
        status: "purchased",
        entitlement: createEntitlement({ tier: "premium" }),
      }),
    });
    await openAtLimit(phone, "free");
    await press("tab", "Rewritten");
    await screen.findByRole("button", { name: /^Continue with/ });
    answerRewrites(phone);
    await press("button", /^Continue with/);
    expect(await screen.findByText(TONE_NOTE)).toBeOnTheScreen();
  });
});
