import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";
import { AccessibilityInfo } from "react-native";
import { createArticle } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import { renderApp } from "../../../test/renderApp";
import {
  ANXIOUS_MOOD,
  createReadingPhone,
  delayRewrites,
  exhaustRewrites,
  failRewrites,
  ORIGINAL_TITLE,
  REWRITTEN_TITLE,
} from "./test/rewriteFixtures";
import * as storyVersion from "./useStoryVersion";

async function pressFirstToggle() {
  const [toggle] = await screen.findAllByRole("switch", { name: "Adjust tone" });
  if (!toggle) throw new Error("The feed has no card");
  await act(async () => fireEvent.press(toggle));
}

async function createPhoneWithRewrite() {
  const phone = await createReadingPhone();
  const session = await openTestSession(phone);
  await session.rewrites.getState().requestRewrite(createArticle(), ANXIOUS_MOOD);
  await session.close();
  return phone;
}

it("starts no rewrite for a card that is only displayed", async () => {
  const phone = await createReadingPhone();
  await renderApp(phone);
  await screen.findByText(ORIGINAL_TITLE);
  expect(phone.getRequests("rewrite")).toEqual([]);
});

it("swaps the headline and excerpt", async () => {
  await renderApp(await createReadingPhone());
  await pressFirstToggle();
  await screen.findByText(REWRITTEN_TITLE);
  expect(screen.getByText(/^A strong gale battered/)).toBeOnTheScreen();
  expect(screen.getByText("Tone adjusted for: Anxious")).toBeOnTheScreen();
});

it("re-renders only its own card", async () => {
  const olderArticle = createArticle({
    id: "older",
    title: "Otters return",
    publishedAt: new Date(Date.now() - 7_200_000).toISOString(),
  });
  await renderApp(await createReadingPhone("anxious", [createArticle(), olderArticle]));
  await screen.findByText(olderArticle.title);
  // A card calls this hook once in each render.
  const hookSpy = jest.spyOn(storyVersion, "useStoryVersion");
  const countRenders = (articleId: string) =>
    hookSpy.mock.calls.filter(([article]) => article.id === articleId).length;
  await pressFirstToggle();
  await screen.findByText(REWRITTEN_TITLE);
  expect(countRenders("storm")).toBeGreaterThan(0);
  expect(countRenders("older")).toBe(0);
  hookSpy.mockRestore();
});

it("shows a stored rewrite by default, also offline", async () => {
  const phone = await createPhoneWithRewrite();
  phone.setOnline(false);
  await renderApp(phone);
  await screen.findByText(REWRITTEN_TITLE);
  expect(screen.getByRole("switch", { name: "Adjust tone", checked: true })).toBeEnabled();
});

it("drops a stored rewrite once the publisher corrects the story", async () => {
  const phone = await createPhoneWithRewrite();
  const articles = [createArticle({ bodyText: "A gale cut power to 9,000 homes." })];
  phone.handlers.feed = () => ({ data: { articles, isStale: false } });
  await renderApp(phone);
  expect(await screen.findByText(ORIGINAL_TITLE)).toBeOnTheScreen();
});

it("switches the version when storage is full", async () => {
  const phone = await createPhoneWithRewrite();
  await renderApp(phone);
  await screen.findByText(REWRITTEN_TITLE);
  phone.storage.isWriteFailing = () => true;
  await pressFirstToggle();
  expect(await screen.findByText(ORIGINAL_TITLE)).toBeOnTheScreen();
});

it("sends one request for repeated taps", async () => {
  const phone = await createReadingPhone();
  const releaseResponses = delayRewrites(phone);
  await renderApp(phone);
  for (let tapCount = 0; tapCount < 3; tapCount++) await pressFirstToggle();
  await act(async () => releaseResponses());
  await screen.findByText(REWRITTEN_TITLE);
  expect(phone.getRequests("rewrite")).toHaveLength(1);
});

it("shows a failure on the card", async () => {
  const phone = await createReadingPhone();
  failRewrites(phone, "rate_limited");
  await renderApp(phone);
  await pressFirstToggle();
  expect(await screen.findByText("Busy, try in a minute.")).toBeOnTheScreen();
});

it("announces a failure to a screen reader", async () => {
  const phone = await createReadingPhone();
  failRewrites(phone, "timeout");
  await renderApp(phone);
  await pressFirstToggle();
  await screen.findByText("That took too long. Tap C to try again.");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("That took too long");
});

it("suggests no retry while it is disabled offline", async () => {
  const phone = await createReadingPhone();
  failRewrites(phone, "unreachable");
  await renderApp(phone);
  await pressFirstToggle();
  await screen.findByText("No connection. Tap C to try again.");
  act(() => phone.setOnline(false));
  expect(screen.getByText("No connection")).toBeOnTheScreen();
});

it("opens the Paywall at the free limit", async () => {
  const phone = await createReadingPhone();
  exhaustRewrites(phone, "free");
  const app = await renderApp(phone);
  await pressFirstToggle();
  await screen.findByText("More room for gentler news");
  expect(app.getPathname()).toBe("/paywall");
});

it("does not open the Paywall after the reader has left the feed", async () => {
  const phone = await createReadingPhone();
  exhaustRewrites(phone, "free");
  const releaseResponses = delayRewrites(phone);
  const app = await renderApp(phone);
  await pressFirstToggle();
  act(() => router.navigate("/about"));
  await act(async () => releaseResponses());
  await screen.findByText(/used today’s rewrites/, { includeHiddenElements: true });
  expect(app.getPathname()).toBe("/about");
});

it("shows its hint until the reader dismisses it", async () => {
  const phone = await createReadingPhone();
  const session = await openTestSession(phone);
  await session.settings.getState().updateSettings({ hasSeenToggleHint: false });
  await session.close();
  await renderApp(phone);
  const button = await screen.findByRole("button", { name: "Got it" });
  await act(async () => fireEvent.press(button));
  expect(screen.queryByText(/^Tap C to reword/)).toBeNull();
});
