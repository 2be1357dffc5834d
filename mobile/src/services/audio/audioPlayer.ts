import { createVideoPlayer, type VideoPlayer, type VideoSource } from "expo-video";
import { createTaskQueue } from "../../storage/taskQueue";
import type { AudioEvent, AudioPlayer, AudioTrack } from "./types";

const PROGRESS_INTERVAL_SEC = 0.5;

let sharedAudioPlayer: AudioPlayer | undefined;

/** Creates the player on first use: on Android that needs an Activity, which module loading may precede. */
export function getAudioPlayer(): AudioPlayer {
  sharedAudioPlayer ??= createAudioPlayer(createVideoPlayer(null));
  return sharedAudioPlayer;
}

/** `player` lives as long as the process, so it is never released. */
export function createAudioPlayer(player: VideoPlayer): AudioPlayer {
  const listeners = new Set<(event: AudioEvent) => void>();
  const enqueueTask = createTaskQueue();
  /** What to apply once the latest track has loaded; null when no track is loading. */
  let pendingLoad: { startSec: number; shouldPlay: boolean } | null = null;
  let isLoaded = false;
  let speed = 1;

  // Android starts with this off, whatever the documentation says.
  player.preservesPitch = true;
  // The platforms' defaults differ, and iOS hides the lock-screen controls of a mixing player.
  player.audioMixingMode = "doNotMix";
  player.keepScreenOnWhilePlaying = false;

  function emitEvent(event: AudioEvent): void {
    listeners.forEach((listener) => listener(event));
  }

  player.addListener("playingChange", ({ isPlaying }) => {
    const isBuffering = !isPlaying && player.status === "loading";
    if (!isLoaded || isBuffering) return;
    // The lock screen can resume a track whose speed was changed while it was paused.
    if (isPlaying && player.playing) applySpeed();
    emitEvent({ type: "playingChanged", isPlaying });
  });
  player.addListener("timeUpdate", ({ currentTime }) => {
    if (isLoaded) emitEvent({ type: "positionChanged", positionSec: currentTime });
  });
  player.addListener("playToEnd", () => {
    if (!isLoaded) return;
    // Android would otherwise resume at the next seek.
    player.pause();
    emitEvent({ type: "ended" });
  });
  player.addListener("statusChange", ({ status }) => {
    if (status === "error" && (isLoaded || pendingLoad)) failTrack();
  });

  /** Call only for a track that is meant to play: on iOS, assigning the rate starts playback. */
  function applySpeed(): void {
    if (player.playbackRate !== speed) player.playbackRate = speed;
  }

  function startPlayback(): void {
    player.play();
    player.playbackRate = speed;
  }

  /** One at a time: on iOS, overlapping calls cancel each other in no guaranteed order. */
  function replaceSource(source: VideoSource): Promise<void> {
    return enqueueTask(() => player.replaceAsync(source));
  }

  function detachTrack(): void {
    isLoaded = false;
    pendingLoad = null;
    player.timeUpdateEventInterval = 0;
    player.pause();
  }

  function failTrack(): void {
    detachTrack();
    emitEvent({ type: "failed" });
  }

  async function loadTrack({ source, metadata }: AudioTrack, startSec: number): Promise<void> {
    detachTrack();
    const load = { startSec, shouldPlay: true };
    pendingLoad = load;
    try {
      await replaceSource(typeof source === "number" ? source : { uri: source, metadata });
    } catch {
      if (pendingLoad === load) failTrack();
    }
    if (pendingLoad !== load) return;

    pendingLoad = null;
    isLoaded = true;
    player.currentTime = load.startSec;
    player.timeUpdateEventInterval = PROGRESS_INTERVAL_SEC;
    if (load.shouldPlay) startPlayback();
    else player.pause();
  }

  return {
    playTrack: (track, startSec) => void loadTrack(track, startSec),

    resume() {
      if (pendingLoad) pendingLoad.shouldPlay = true;
      else if (isLoaded) startPlayback();
    },

    pause() {
      if (pendingLoad) pendingLoad.shouldPlay = false;
      player.pause();
    },

    stop() {
      detachTrack();
      // The player is already silent, so a failure to unload changes nothing for the caller.
      replaceSource(null).catch(() => undefined);
    },

    seekTo(positionSec) {
      if (pendingLoad) pendingLoad.startSec = positionSec;
      else player.currentTime = positionSec;
    },

    setSpeed(nextSpeed) {
      speed = nextSpeed;
      if (isLoaded && player.playing) applySpeed();
    },

    setBackgroundPlayback(isEnabled) {
      player.staysActiveInBackground = isEnabled;
      // Android runs its foreground service only with the notification.
      player.showNowPlayingNotification = isEnabled;
    },

    observeEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
