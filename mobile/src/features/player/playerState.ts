import type { NarratorId } from "@softspoken/domain";
import type { NarrationAudio, NarrationFailure } from "./narrationLibrary";
import type { NarrationSource } from "./narrationSource";

export const SPEEDS = [0.75, 1, 1.25, 1.5, 2] as const;
export type Speed = (typeof SPEEDS)[number];
export const SKIP_INTERVAL_SEC = 15;

/** The narration that the mini bar and the sheet show. */
export type PlayerItem = { source: NarrationSource; narratorId: NarratorId } & (
  | { status: "preparing" }
  | { status: "failed"; failure: NarrationFailure }
  | { status: "playing" | "paused" | "ended"; audio: NarrationAudio }
);

export interface PlaybackState {
  item: PlayerItem | null;
  /** Changes twice a second, so select it only in a component that shows progress. */
  positionSec: number;
  speed: Speed;
  previewNarratorId: NarratorId | null;
}

/** Returns 0 until the audio is ready. */
export function getDurationSec(item: PlayerItem | null): number {
  return item && "audio" in item ? item.audio.durationSec : 0;
}
