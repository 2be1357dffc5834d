import { act, fireEvent, render, screen, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";
import { Profiler, type ReactNode } from "react";
import type { FakePhone } from "../../../test/fakePhone";
import { ServicesContext } from "../../services/ServicesContext";
import { SessionContext } from "../../session/SessionContext";
import { ListenButton } from "./ListenButton";
import {
  createNarratingPhone,
  createPlayer,
  failNarrations,
  GALE,
  getNarrateRequests,
  holdNextNarration,
  openPlayer,
  sellPremium,
  serveNarrations,
  startListening,
} from "./test/narrationFixture";
import { openArticle, pressButton } from "./test/renderPlayer";

const findMiniPlayer = async () => within(await screen.findByTestId("mini-player"));

async function listenToArticle(phone: FakePhone) {
  await openArticle(phone);
  await pressButton("Listen");
}

describe("on the Article screen", () => {
  it("narrates the original and shows the time left in the mini bar", async () => {
    const phone = await createNarratingPhone();
    await listenToArticle(phone);

    expect(await screen.findByText("Wren · 2:00 left")).toBeOnTheScreen();
    expect(getNarrateRequests(phone)[0]?.text).toBe(`${GALE.title}\n\n${GALE.text}`);
  });

  it("shows that the narration is preparing", async () => {
    const phone = await createNarratingPhone();
    holdNextNarration(phone);
    await listenToArticle(phone);

    expect(await screen.findByText("Wren is getting ready…")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Preparing…" })).toBeDisabled();
  });

  it("plays on Try again after the server was busy", async () => {
    const phone = await createNarratingPhone();
    failNarrations(phone, "rate_limited");
    await listenToArticle(phone);
    await screen.findByText("Busy, try in a minute.");

    serveNarrations(phone);
    const retryButton = (await findMiniPlayer()).getByRole("button", { name: "Try again" });
    await act(async () => fireEvent.press(retryButton));

    expect(await screen.findByText("Wren · 2:00 left")).toBeOnTheScreen();
  });

  it("refuses an overlong story without offering a retry", async () => {
    const phone = await createNarratingPhone();
    failNarrations(phone, "text_too_long");
    await listenToArticle(phone);

    expect(await screen.findByText("This story is too long to read aloud.")).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Try again" })).toBeNull();
  });

  it("opens the Paywall for a free reader at the limit", async () => {
    const phone = await createNarratingPhone({ entitlement: { narrationsUsedToday: 3 } });
    failNarrations(phone, "quota_exceeded");
    const app = await openArticle(phone);
    await pressButton("Listen");

    await waitFor(() => expect(app.getPathnameWithParams()).toBe("/paywall?reason=narration"));
  });

  it("plays the refused story after a purchase", async () => {
    const phone = await createNarratingPhone({ entitlement: { narrationsUsedToday: 3 } });
    sellPremium(phone);
    failNarrations(phone, "quota_exceeded");
    await listenToArticle(phone);
    serveNarrations(phone);
    await pressButton(/^Continue with/);

    expect(await screen.findByText("Wren · 2:00 left")).toBeOnTheScreen();
  });

  it("tells a premium reader at the limit when it resets", async () => {
    const resetsAt = new Date(2099, 0, 1, 13, 30).toISOString();
    const phone = await createNarratingPhone({ entitlement: { tier: "premium", resetsAt } });
    failNarrations(phone, "quota_exceeded");
    await listenToArticle(phone);

    expect(
      await screen.findByText("You’ve used today’s 50 narrations. They reset at 13:30."),
    ).toBeOnTheScreen();
  });

  it("stops and removes the mini bar", async () => {
    const phone = await createNarratingPhone();
    await listenToArticle(phone);
    await screen.findByText("Wren · 2:00 left");
    await pressButton("Stop listening");

    expect(screen.queryByTestId("mini-player")).toBeNull();
    expect(phone.audioPlayer.state.track).toBeNull();
  });

  it.each(["Feed", "Patterns", "Settings"])("keeps the mini bar on the %s tab", async (name) => {
    await listenToArticle(await createNarratingPhone());
    await screen.findByText("Wren · 2:00 left");
    act(() => router.back());
    fireEvent.press(await screen.findByRole("tab", { name }));

    expect((await findMiniPlayer()).getByRole("button", { name: "Pause" })).toBeOnTheScreen();
  });
});

describe("by itself", () => {
  beforeEach(() => jest.useRealTimers());

  async function renderInSession(
    { phone, session }: Awaited<ReturnType<typeof openPlayer>>,
    content: ReactNode,
  ) {
    render(
      <ServicesContext value={phone.services}>
        <SessionContext value={session}>{content}</SessionContext>
      </ServicesContext>,
    );
    // Lets the hash of the text resolve.
    await act(async () => undefined);
  }

  it("is disabled offline, with a tooltip", async () => {
    const fixture = await createPlayer();
    fixture.phone.setOnline(false);
    await renderInSession(fixture, <ListenButton source={GALE} />);
    fireEvent.press(screen.getByTestId("tooltip-target", { includeHiddenElements: true }));

    expect(screen.getByRole("button", { name: "Listen" })).toBeDisabled();
    expect(screen.getByText("You’re offline. Connect to listen to this story.")).toBeOnTheScreen();
  });

  it("is enabled offline for a stored narration", async () => {
    const fixture = await startListening();
    fixture.getPlayer().close();
    fixture.phone.setOnline(false);
    await renderInSession(fixture, <ListenButton source={GALE} />);

    expect(screen.getByRole("button", { name: "Listen" })).toBeEnabled();
  });

  it("offers Listen, not Pause, while another version of the article plays", async () => {
    const rewritten = { ...GALE, title: "A gale reaches Tarn Bay", isRewritten: true };
    await renderInSession(await startListening(), <ListenButton source={rewritten} />);

    expect(screen.getByRole("button", { name: "Listen" })).toBeOnTheScreen();
  });

  it("offers Try again after a crash interrupted the narration", async () => {
    const { phone, getPlayer } = await createPlayer();
    const held = holdNextNarration(phone);
    void getPlayer().listen(GALE);
    await held.arrival;
    await renderInSession(await openPlayer(phone), <ListenButton source={GALE} />);

    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("does not re-render on a progress update", async () => {
    const fixture = await startListening();
    const onRender = jest.fn();
    await renderInSession(
      fixture,
      <Profiler id="ListenButton" onRender={onRender}>
        <ListenButton source={GALE} />
      </Profiler>,
    );
    onRender.mockClear();
    act(() => fixture.phone.audioPlayer.emitEvent({ type: "positionChanged", positionSec: 9 }));

    expect(fixture.getPlayer().positionSec).toBe(9);
    expect(onRender).not.toHaveBeenCalled();
  });
});
