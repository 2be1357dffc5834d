import { NARRATORS, type NarratorId } from "@softspoken/domain";
import type { StoreApi } from "zustand";
import type { AudioEvent } from "../../services/audio/types";
import type { ReaderContext } from "../../session/readerContext";
import type { SettingsStore } from "../settings/settingsStore";
import type { NarrationLibrary } from "./narrationLibrary";
import { getDurationSec, type PlaybackState } from "./playerState";

export interface Playback {
  /** Plays the item from its position, or from the start once it has ended. */
  play: () => void;
  pause: () => void;
  seekTo: (positionSec: number) => void;
  /** Silences the narration or preview and frees the AudioPlayer. The item keeps its position. */
  unloadAudio: () => void;
  playPreview: (narratorId: NarratorId, asset: number) => void;
  stopPreview: () => void;
}

type StateAccess = Pick<StoreApi<PlaybackState>, "getState" | "setState">;

/** Shares the one AudioPlayer between the item and the previews, and applies the background rules. */
export function createPlayback(
  { services: { audioPlayer }, appStatus, signal }: ReaderContext,
  { settings, library }: { settings: SettingsStore; library: NarrationLibrary },
  { getState, setState }: StateAccess,
): Playback {
  let isItemLoaded = false;

  const hasBackgroundAudio = (): boolean => settings.getState().values.backgroundAudio;
  const isPlaybackAllowed = (): boolean =>
    appStatus.getState().isForeground || hasBackgroundAudio();

  function setStatus(status: "playing" | "paused" | "ended"): void {
    const { item } = getState();
    if (item && "audio" in item && item.status !== status) setState({ item: { ...item, status } });
  }

  function play(): void {
    const { item, positionSec, speed } = getState();
    if (!item || !("audio" in item)) return;
    const startSec = item.status === "ended" ? 0 : positionSec;
    if (isItemLoaded) {
      if (item.status === "ended") audioPlayer.seekTo(0);
      audioPlayer.resume();
    } else {
      const artist = `${item.source.article.source} · ${NARRATORS[item.narratorId].name}`;
      const metadata = { title: item.source.title, artist };
      audioPlayer.playTrack({ source: item.audio.uri, metadata }, startSec);
      audioPlayer.setSpeed(speed);
      audioPlayer.setBackgroundPlayback(hasBackgroundAudio());
      isItemLoaded = true;
    }
    setState({ positionSec: startSec, previewNarratorId: null });
    setStatus("playing");
  }

  function pause(): void {
    if (isItemLoaded) audioPlayer.pause();
    if (getState().item?.status === "playing") setStatus("paused");
  }

  function seekTo(requestedSec: number): void {
    const { item } = getState();
    const durationSec = getDurationSec(item);
    const positionSec = Math.max(0, Math.min(durationSec, requestedSec));
    if (isItemLoaded) audioPlayer.seekTo(positionSec);
    if (positionSec === durationSec) return finishItem();
    setState({ positionSec });
    if (item?.status === "ended") setStatus("paused");
  }

  function finishItem(): void {
    pause();
    setStatus("ended");
    setState({ positionSec: getDurationSec(getState().item) });
  }

  function unloadAudio(): void {
    pause();
    isItemLoaded = false;
    audioPlayer.stop();
    audioPlayer.setBackgroundPlayback(false);
    setState({ previewNarratorId: null });
  }

  function playPreview(narratorId: NarratorId, asset: number): void {
    unloadAudio();
    audioPlayer.setSpeed(1);
    audioPlayer.playTrack({ source: asset }, 0);
    setState({ previewNarratorId: narratorId });
  }

  function stopPreview(): void {
    if (getState().previewNarratorId !== null) unloadAudio();
  }

  /** The file is discarded so that "Try again" does not load the same unplayable bytes. */
  function failItem(): void {
    const { item } = getState();
    if (!item || !("audio" in item)) return;
    unloadAudio();
    const { source, narratorId, audio } = item;
    setState({ item: { source, narratorId, status: "failed", failure: "unplayable" } });
    void library.getState().discardNarration(audio.fileName);
  }

  function handleItemEvent(event: AudioEvent): void {
    const status = getState().item?.status;
    switch (event.type) {
      case "positionChanged":
        if (status !== "ended") setState({ positionSec: event.positionSec });
        return;
      case "playingChanged":
        if (!event.isPlaying) return status === "playing" ? setStatus("paused") : undefined;
        // A headset button can start playback while the app is in the background.
        return isPlaybackAllowed() ? setStatus("playing") : pause();
      case "ended":
        return finishItem();
      case "failed":
        return failItem();
    }
  }

  const unsubscribers = [
    audioPlayer.observeEvents((event) => {
      if (isItemLoaded) handleItemEvent(event);
      else if (event.type === "ended" || event.type === "failed") stopPreview();
    }),
    // expo-video pauses in the background only a player that has a view, and ours has none.
    appStatus.subscribe(({ isForeground }) => {
      if (!isForeground) stopPreview();
      if (!isPlaybackAllowed()) pause();
    }),
    settings.subscribe(({ values }, previous) => {
      if (isItemLoaded && values.backgroundAudio !== previous.values.backgroundAudio) {
        audioPlayer.setBackgroundPlayback(values.backgroundAudio);
      }
    }),
  ];
  for (const unsubscribe of unsubscribers) signal.addEventListener("abort", unsubscribe);

  return { play, pause, seekTo, unloadAudio, playPreview, stopPreview };
}
