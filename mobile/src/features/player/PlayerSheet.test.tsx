import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { renderApp } from "../../../test/renderApp";
import { createNarratingPhone, failNarrations, sellPremium } from "./test/narrationFixture";
import { openPlayerSheet, pressButton, pressControl } from "./test/renderPlayer";

async function openPlayingSheet(options?: Parameters<typeof createNarratingPhone>[0]) {
  const phone = await createNarratingPhone(options);
  await openPlayerSheet(phone);
  await screen.findByRole("slider", { name: "Position" });
  return { phone, speaker: phone.audioPlayer.state };
}

function fireSliderEvent(eventName: string, valueSec: number) {
  fireEvent(
    screen.getByTestId("progress-slider", { includeHiddenElements: true }),
    eventName,
    valueSec,
  );
}

describe("controls", () => {
  it("pauses and plays", async () => {
    const { speaker } = await openPlayingSheet();

    await pressButton("Pause");
    expect(speaker.isPlaying).toBe(false);
    await pressButton("Play");
    expect(speaker.isPlaying).toBe(true);
  });

  it("skips 15 seconds each way", async () => {
    await openPlayingSheet();
    await pressButton("Skip forward 15 seconds");
    await pressButton("Skip forward 15 seconds");
    await pressButton("Skip back 15 seconds");

    expect(screen.getByText("0:15")).toBeOnTheScreen();
    expect(screen.getByText("−1:45")).toBeOnTheScreen();
  });

  it("shows the dragged time, not the playing time, during a drag", async () => {
    const { phone } = await openPlayingSheet();
    fireSliderEvent("slidingStart", 0);
    fireSliderEvent("valueChange", 75);
    act(() => phone.audioPlayer.emitEvent({ type: "positionChanged", positionSec: 2 }));

    expect(screen.getByText("1:15")).toBeOnTheScreen();
  });

  it("seeks when the drag ends", async () => {
    const { speaker } = await openPlayingSheet();
    fireSliderEvent("slidingComplete", 75);

    expect(speaker.positionSec).toBe(75);
  });

  it("skips on a screen reader's swipe", async () => {
    const { speaker } = await openPlayingSheet();
    fireEvent(screen.getByRole("slider"), "accessibilityAction", {
      nativeEvent: { actionName: "increment" },
    });

    expect(speaker.positionSec).toBe(15);
  });

  it.each([0.75, 2])("plays at %s×", async (speed) => {
    const { speaker } = await openPlayingSheet();
    fireEvent.press(screen.getByRole("tab", { name: `${speed}×` }));

    expect(speaker.speed).toBe(speed);
  });

  it("turns background audio on", async () => {
    const { speaker } = await openPlayingSheet();
    await pressControl("switch", "Background audio");

    await screen.findByRole("switch", { name: "Background audio", checked: true });
    expect(speaker.hasBackgroundPlayback).toBe(true);
  });

  it("offers Play again at the end", async () => {
    const { phone } = await openPlayingSheet();
    act(() => phone.audioPlayer.emitEvent({ type: "ended" }));

    expect(screen.getByRole("button", { name: "Play again" })).toBeOnTheScreen();
  });

  it("offers Try again after a timeout, and says that it was not charged", async () => {
    const phone = await createNarratingPhone();
    failNarrations(phone, "timeout");
    await openPlayerSheet(phone);

    expect(await screen.findByText(/It didn’t use a narration/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
  });

  it("shrinks the artwork on a small phone", async () => {
    const window = Dimensions.get("window");
    await openPlayingSheet();

    act(() => Dimensions.set({ window: { ...window, height: 667, fontScale: 1 } }));
    expect(screen.getByTestId("player-artwork")).toHaveStyle({ height: 147 });
    act(() => Dimensions.set({ window }));
  });

  it("says what to do when nothing is playing", async () => {
    await renderApp(await createNarratingPhone(), "/player");

    expect(await screen.findByText("Nothing is playing")).toBeOnTheScreen();
  });
});

describe("narrator list", () => {
  it("restarts in the chosen voice", async () => {
    const { speaker } = await openPlayingSheet();
    await pressButton("Narrator, Wren");
    await pressControl("radio", "Alder");

    await screen.findByRole("button", { name: "Narrator, Alder" });
    await waitFor(() => expect(speaker.track?.source).toMatch(/-alder\.mp3$/));
  });

  it("tells a free reader that a new voice uses a narration", async () => {
    await openPlayingSheet({ entitlement: { narrationsUsedToday: 1 } });
    await pressButton("Narrator, Wren");

    expect(await screen.findByText("Warm and unhurried · Saved")).toBeOnTheScreen();
    expect(screen.getByText(/uses one of today’s narrations \(2 left\)/)).toBeOnTheScreen();
  });

  it("previews a locked voice", async () => {
    const { speaker } = await openPlayingSheet();
    await pressButton("Narrator, Wren");
    await pressButton("Preview Sol");

    await screen.findByRole("button", { name: "Stop the preview of Sol" });
    expect(speaker).toMatchObject({ isPlaying: true, track: { source: expect.any(Number) } });
  });

  it("stops a preview when the list closes", async () => {
    const { speaker } = await openPlayingSheet();
    await pressButton("Narrator, Wren");
    await pressButton("Preview Sol");
    await pressButton("Back to the player");

    expect(speaker.isPlaying).toBe(false);
  });

  it("opens the Paywall for a locked voice, and reads in it after the purchase", async () => {
    const phone = await createNarratingPhone();
    sellPremium(phone);
    await openPlayerSheet(phone);
    await pressButton("Narrator, Wren");
    await pressControl("radio", "Fergus, Premium");
    await pressButton(/^Continue with/);

    await waitFor(() => expect(phone.audioPlayer.state.track?.source).toMatch(/-fergus\.mp3$/));
  });

  it("selects the free narrator after premium has lapsed", async () => {
    await openPlayingSheet({ settings: { narratorId: "sol" } });
    await pressButton("Narrator, Wren");

    expect(await screen.findByRole("radio", { name: "Wren", checked: true })).toBeOnTheScreen();
  });
});
