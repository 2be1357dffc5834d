import type { VideoPlayer } from "expo-video";
import { describe, expect, it, vi } from "vitest";
import { createAudioPlayer, getAudioPlayer } from "./audioPlayer";
import { FakeVideoPlayer } from "./test/fakeVideoPlayer";
import type { AudioEvent } from "./types";

const { createVideoPlayer } = vi.hoisted(() => ({ createVideoPlayer: vi.fn() }));
vi.mock("expo-video", () => ({ createVideoPlayer }));

const METADATA = { title: "Gale reaches Tarn Bay", artist: "Coast Courier · Wren" };
const TRACK = { source: "file:///gale.mp3", metadata: METADATA };

it("creates one native player for all callers", () => {
  createVideoPlayer.mockReturnValue(new FakeVideoPlayer("android"));
  expect(getAudioPlayer()).toBe(getAudioPlayer());
});

describe.each(["ios", "android"] as const)("on %s", (platform) => {
  function createPlayers() {
    const video = new FakeVideoPlayer(platform);
    createVideoPlayer.mockReturnValue(video);
    const player = createAudioPlayer(createVideoPlayer() as VideoPlayer);
    const events: AudioEvent[] = [];
    player.observeEvents((event) => events.push(event));
    return { video, player, events };
  }

  async function startTrack() {
    const players = createPlayers();
    players.player.playTrack(TRACK, 0);
    await players.video.finishLoad();
    players.events.length = 0;
    return players;
  }

  it("plays a file from the given position, with its lock-screen title", async () => {
    const { video, player } = createPlayers();
    player.playTrack(TRACK, 42);
    await video.finishLoad();

    expect(video).toMatchObject({ playing: true, currentTime: 42 });
    expect(video.source).toEqual({ uri: TRACK.source, metadata: METADATA });
  });

  it("plays a bundled asset", async () => {
    const { video, player } = createPlayers();
    player.playTrack({ source: 7 }, 0);
    await video.finishLoad();

    expect(video).toMatchObject({ playing: true, source: 7 });
  });

  it("preserves the pitch at another speed", async () => {
    const { video, player } = await startTrack();
    player.setSpeed(2);

    expect(video).toMatchObject({ playbackRate: 2, preservesPitch: true });
  });

  it("stays paused when the speed changes", async () => {
    const { video, player } = await startTrack();
    player.pause();
    player.setSpeed(1.5);

    expect(video.playing).toBe(false);
  });

  it.each(["the app", "the lock screen"])(
    "applies a speed chosen while paused when %s resumes",
    async (origin) => {
      const { video, player } = await startTrack();
      player.pause();
      player.setSpeed(1.5);
      if (origin === "the app") player.resume();
      else video.play();

      expect(video).toMatchObject({ playing: true, playbackRate: 1.5 });
    },
  );

  it("reports progress", async () => {
    const { video, events } = await startTrack();
    video.advanceTime(3);

    expect(events).toEqual([{ type: "positionChanged", positionSec: 3 }]);
  });

  it("reports a pause from the lock screen", async () => {
    const { video, events } = await startTrack();
    video.pause();

    expect(events).toEqual([{ type: "playingChanged", isPlaying: false }]);
  });

  it("does not report buffering as a pause", async () => {
    const { video, events } = await startTrack();
    video.setStatus("loading");
    video.pause();

    expect(events).toEqual([]);
  });

  it("is paused after the end", async () => {
    const { video, events } = await startTrack();
    video.reachEnd();

    expect(video.playing).toBe(false);
    expect(events.at(-1)).toEqual({ type: "ended" });
  });

  it("enables background playback with lock-screen controls", async () => {
    const { video, player } = await startTrack();
    player.setBackgroundPlayback(true);

    expect(video).toMatchObject({
      canPlayInBackground: true,
      showNowPlayingNotification: true,
      audioMixingMode: "doNotMix",
    });
  });

  it("does not start a track that was paused while it loaded", async () => {
    const { video, player } = createPlayers();
    player.playTrack(TRACK, 0);
    player.pause();
    await video.finishLoad();

    expect(video.playing).toBe(false);
  });

  it("applies a seek that was made while the track loaded", async () => {
    const { video, player } = createPlayers();
    player.playTrack(TRACK, 0);
    player.seekTo(15);
    await video.finishLoad();

    expect(video.currentTime).toBe(15);
  });

  it("never starts a track that a later one replaced", async () => {
    const { video, player } = createPlayers();
    player.playTrack(TRACK, 0);
    player.playTrack({ source: 7 }, 0);

    await video.finishLoad();
    expect(video.playing).toBe(false);
    await video.finishLoad();
    expect(video).toMatchObject({ playing: true, source: 7 });
  });

  it("waits for an unload to finish before it loads the next track", async () => {
    const { video, player } = await startTrack();
    player.stop();
    player.playTrack({ source: 7 }, 0);

    await vi.waitFor(() => expect(video.loads).toMatchObject([{ source: null }]));
  });

  it("unloads the track on stop, without an event", async () => {
    const { video, player, events } = await startTrack();
    player.stop();
    await video.finishLoad();

    expect(video).toMatchObject({ playing: false, source: null });
    expect(events).toEqual([]);
  });

  it("reports a track that cannot be loaded", async () => {
    const { video, player, events } = createPlayers();
    player.playTrack(TRACK, 0);
    await video.finishLoad(new Error("Cannot open the file"));

    expect(events).toEqual([{ type: "failed" }]);
  });

  it("reports an error during playback", async () => {
    const { video, events } = await startTrack();
    video.setStatus("error");

    expect(events).toEqual([{ type: "failed" }]);
  });
});
