import { DEFAULT_NARRATOR_ID, getEffectiveTier, type NarratorId } from "@softspoken/domain";
import { z } from "zod";
import { createStore, type StoreApi } from "zustand";
import type { ReaderContext } from "../../session/readerContext";
import { CACHE_PREFIX } from "../../storage/readerStorage";
import type { EntitlementStore } from "../paywall/entitlementStore";
import type { SettingsStore } from "../settings/settingsStore";
import { createNarrationLibrary, type NarrationLibrary } from "./narrationLibrary";
import type { NarrationSource } from "./narrationSource";
import { resolveNarratorId } from "./narrators";
import { createPlayback, type Playback } from "./playback";
import { SPEEDS, type PlaybackState, type Speed } from "./playerState";

const SPEED_SLOT = { key: `${CACHE_PREFIX}playbackSpeed`, schema: z.literal(SPEEDS) };

/** Why a request left the player as it was. A failure is not a refusal: it becomes the item's status. */
export type Refusal = "limitReached" | "offline";

interface PlayerState extends PlaybackState, Omit<Playback, "unloadAudio"> {
  library: NarrationLibrary;
  /** Plays `source` from the start in the reader's voice or, when offline, in any stored voice. */
  listen: (source: NarrationSource) => Promise<Refusal | null>;
  /** Restarts the item, if there is one, in the voice of `narratorId`. */
  changeNarrator: (narratorId: NarratorId) => Promise<Refusal | null>;
  skipBy: (offsetSec: number) => void;
  setSpeed: (speed: Speed) => void;
  /** Stops all audio and removes the item. A running generation is still stored. */
  close: () => void;
}

export type PlayerStore = StoreApi<PlayerState>;

export async function createPlayerStore(
  context: ReaderContext,
  { settings, entitlement }: { settings: SettingsStore; entitlement: EntitlementStore },
): Promise<PlayerStore> {
  const { appStatus, services, signal, storage } = context;
  const library = await createNarrationLibrary(context, entitlement);
  const storedSpeed = await storage.readValue(SPEED_SLOT);

  const store = createStore<PlayerState>((set, get) => {
    const playback = createPlayback(
      context,
      { settings, library },
      { getState: get, setState: set },
    );
    /** A result is applied only while its request is this one, so the latest request wins. */
    let latestRequest: { shouldPlay: boolean } | null = null;
    /** What the player showed before it began preparing, to return to after a refusal. */
    let previousState: Pick<PlaybackState, "item" | "positionSec"> = { item: null, positionSec: 0 };

    async function narrate(
      source: NarrationSource,
      narratorId: NarratorId,
    ): Promise<Refusal | null> {
      if (signal.aborted) return null;
      const request = { shouldPlay: true };
      latestRequest = request;
      playback.unloadAudio();
      const { item, positionSec } = get();
      if (item?.status !== "preparing") previousState = { item, positionSec };
      set({ item: { source, narratorId, status: "preparing" }, positionSec: 0 });

      const result = await library.getState().loadNarration(source, narratorId);
      if (latestRequest !== request) return null;
      if ("audio" in result) {
        set({ item: { source, narratorId, status: "paused", audio: result.audio } });
        if (request.shouldPlay && appStatus.getState().isForeground) playback.play();
      } else if (result.failure === "quota_exceeded") {
        set(previousState);
        return "limitReached";
      } else if (result.failure === "premium_required" && narratorId !== DEFAULT_NARRATOR_ID) {
        return narrate(source, DEFAULT_NARRATOR_ID);
      } else {
        set({ item: { source, narratorId, status: "failed", failure: result.failure } });
      }
      return null;
    }

    function getReaderNarratorId(): NarratorId {
      const { current } = entitlement.getState();
      const tier = current ? getEffectiveTier(current, new Date()) : "free";
      return resolveNarratorId(settings.getState().values.narratorId, tier);
    }

    return {
      item: null,
      positionSec: 0,
      speed: storedSpeed ?? 1,
      previewNarratorId: null,
      library,
      play: playback.play,
      pause: playback.pause,
      seekTo: playback.seekTo,
      stopPreview: playback.stopPreview,

      async listen(source) {
        const narratorId = getReaderNarratorId();
        if (appStatus.getState().isOnline) return narrate(source, narratorId);
        const storedIds = await library.getState().findStoredNarratorIds(source);
        const storedId = storedIds.includes(narratorId) ? narratorId : storedIds[0];
        return storedId ? narrate(source, storedId) : "offline";
      },

      async changeNarrator(narratorId) {
        const { item } = get();
        if (item === null || item.narratorId === narratorId) return null;
        if (appStatus.getState().isOnline) return narrate(item.source, narratorId);
        const storedIds = await library.getState().findStoredNarratorIds(item.source);
        return storedIds.includes(narratorId) ? narrate(item.source, narratorId) : "offline";
      },

      playPreview(narratorId, asset) {
        if (latestRequest) latestRequest.shouldPlay = false;
        playback.playPreview(narratorId, asset);
      },

      skipBy: (offsetSec) => playback.seekTo(get().positionSec + offsetSec),

      setSpeed(speed) {
        set({ speed });
        if (get().previewNarratorId === null) services.audioPlayer.setSpeed(speed);
        // The speed applies to this session even when it cannot be remembered.
        storage.updateValue(SPEED_SLOT, () => speed).catch(() => undefined);
      },

      close() {
        latestRequest = null;
        playback.unloadAudio();
        set({ item: null, positionSec: 0 });
      },
    };
  });

  signal.addEventListener("abort", store.getState().close);
  return store;
}
