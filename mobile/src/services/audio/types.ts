export interface AudioTrack {
  /** A file's URI, or a bundled asset. */
  source: string | number;
  /** Shown on the lock screen. */
  metadata?: { title: string; artist: string };
}

/** "playingChanged" also reports the lock-screen controls and interruptions such as a call. */
export type AudioEvent =
  | { type: "playingChanged"; isPlaying: boolean }
  | { type: "positionChanged"; positionSec: number }
  | { type: "ended" }
  | { type: "failed" };

/** Plays one track at a time. Events describe only the latest track. */
export interface AudioPlayer {
  /** Replaces the current track, and plays it once it has loaded unless `pause` is called first. */
  playTrack(track: AudioTrack, startSec: number): void;
  resume(): void;
  pause(): void;
  /** Unloads the track. */
  stop(): void;
  seekTo(positionSec: number): void;
  /** Preserves the pitch, and never starts a paused track. */
  setSpeed(speed: number): void;
  /** Enables the background session and the lock-screen controls. Disabling it does not pause. */
  setBackgroundPlayback(isEnabled: boolean): void;
  observeEvents(listener: (event: AudioEvent) => void): () => void;
}

/** Each reader's audio files. Persist names only: a URI can change when the app is updated. */
export interface AudioFiles {
  /** Atomic: `fileName` never refers to a partly written file. */
  writeFile(uid: string, fileName: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Resolves to null when the file is missing. */
  getFileUri(uid: string, fileName: string): Promise<string | null>;
  listFileNames(uid: string): Promise<string[]>;
  /** Ignores a missing file. */
  deleteFile(uid: string, fileName: string): Promise<void>;
  deleteAllFiles(uid: string): Promise<void>;
}
