import { describe, expect, it } from "vitest";
import { createPlayer, DURATION_SEC, GALE, startListening } from "./test/narrationFixture";

const PREVIEW_ASSET = 7;
const BACKGROUND_AUDIO = { settings: { backgroundAudio: true } };

describe("controls", () => {
  it.each([
    { startSec: 40, offsetSec: 15, expectedSec: 55 },
    { startSec: 40, offsetSec: -15, expectedSec: 25 },
    { startSec: 5, offsetSec: -15, expectedSec: 0 },
    { startSec: 110, offsetSec: 15, expectedSec: DURATION_SEC },
  ])("skips from $startSec by $offsetSec to $expectedSec", async (row) => {
    const { phone, getPlayer, speaker } = await startListening();
    phone.audioPlayer.emitEvent({ type: "positionChanged", positionSec: row.startSec });
    getPlayer().skipBy(row.offsetSec);

    expect([speaker.positionSec, getPlayer().positionSec]).toEqual([
      row.expectedSec,
      row.expectedSec,
    ]);
  });

  it("plays from the start after the end", async () => {
    const { phone, getPlayer, speaker } = await startListening();
    phone.audioPlayer.emitEvent({ type: "positionChanged", positionSec: DURATION_SEC });
    phone.audioPlayer.emitEvent({ type: "ended" });
    getPlayer().play();

    expect(speaker).toMatchObject({ isPlaying: true, positionSec: 0 });
  });

  it("is paused after a skip back from the end", async () => {
    const { phone, getPlayer } = await startListening();
    phone.audioPlayer.emitEvent({ type: "ended" });
    getPlayer().skipBy(-15);

    expect(getPlayer()).toMatchObject({ item: { status: "paused" }, positionSec: 105 });
  });

  it("follows the lock-screen controls", async () => {
    const { phone, getPlayer } = await startListening(BACKGROUND_AUDIO);
    phone.setForeground(false);

    phone.audioPlayer.emitEvent({ type: "playingChanged", isPlaying: false });
    expect(getPlayer().item?.status).toBe("paused");
    phone.audioPlayer.emitEvent({ type: "playingChanged", isPlaying: true });
    expect(getPlayer().item?.status).toBe("playing");
  });
});

describe("previews", () => {
  it("replaces the narration, at normal speed and without background playback", async () => {
    const { getPlayer, speaker } = await startListening(BACKGROUND_AUDIO);
    getPlayer().setSpeed(2);
    getPlayer().playPreview("sol", PREVIEW_ASSET);

    expect(getPlayer().item?.status).toBe("paused");
    expect(speaker).toMatchObject({
      track: { source: PREVIEW_ASSET },
      speed: 1,
      hasBackgroundPlayback: false,
    });
  });

  it("lets the narration resume at its position and speed", async () => {
    const { phone, getPlayer, speaker } = await startListening();
    getPlayer().setSpeed(2);
    getPlayer().seekTo(40);
    getPlayer().playPreview("sol", PREVIEW_ASSET);
    phone.audioPlayer.emitEvent({ type: "positionChanged", positionSec: 3 });
    getPlayer().play();

    expect(getPlayer().previewNarratorId).toBeNull();
    expect(speaker).toMatchObject({
      track: { metadata: { title: GALE.title } },
      positionSec: 40,
      speed: 2,
    });
  });

  it("is not interrupted by a narration that was requested before it", async () => {
    const { getPlayer, speaker } = await createPlayer();
    const request = getPlayer().listen(GALE);
    getPlayer().playPreview("sol", PREVIEW_ASSET);
    await request;

    expect(speaker.track).toEqual({ source: PREVIEW_ASSET });
  });

  it("ends without ending the narration", async () => {
    const { phone, getPlayer } = await startListening();
    getPlayer().playPreview("sol", PREVIEW_ASSET);
    phone.audioPlayer.emitEvent({ type: "ended" });

    expect(getPlayer()).toMatchObject({ previewNarratorId: null, item: { status: "paused" } });
  });

  it("stops in the background even with background audio on", async () => {
    const { phone, getPlayer, speaker } = await createPlayer(BACKGROUND_AUDIO);
    getPlayer().playPreview("sol", PREVIEW_ASSET);
    phone.setForeground(false);

    expect(speaker.isPlaying).toBe(false);
  });
});

describe("in the background", () => {
  it("pauses with background audio off, and stays paused on return", async () => {
    const { phone, getPlayer, speaker } = await startListening();
    phone.setForeground(false);
    phone.setForeground(true);

    expect([speaker.isPlaying, getPlayer().item?.status]).toEqual([false, "paused"]);
  });

  it("ignores a headset's play button with background audio off", async () => {
    const { phone, speaker } = await startListening();
    phone.setForeground(false);
    phone.audioPlayer.emitEvent({ type: "playingChanged", isPlaying: true });

    expect(speaker.isPlaying).toBe(false);
  });

  it("continues with background audio on", async () => {
    const { phone, speaker } = await startListening(BACKGROUND_AUDIO);
    phone.setForeground(false);

    expect(speaker).toMatchObject({ isPlaying: true, hasBackgroundPlayback: true });
  });

  it("continues when background audio was turned on during playback", async () => {
    const { phone, session, speaker } = await startListening();
    await session.settings.getState().updateSettings({ backgroundAudio: true });
    phone.setForeground(false);

    expect(speaker).toMatchObject({ isPlaying: true, hasBackgroundPlayback: true });
  });

  it.each([false, true])(
    "does not start a narration that becomes ready (backgroundAudio: %s)",
    async (backgroundAudio) => {
      const { phone, getPlayer, speaker } = await createPlayer({ settings: { backgroundAudio } });
      const request = getPlayer().listen(GALE);
      phone.setForeground(false);
      await request;

      expect([speaker.isPlaying, getPlayer().item?.status]).toEqual([false, "paused"]);
    },
  );
});

it("stops and clears the lock screen at sign-out", async () => {
  const { session, speaker } = await startListening(BACKGROUND_AUDIO);
  await session.close();

  expect(speaker).toMatchObject({ track: null, isPlaying: false, hasBackgroundPlayback: false });
});
