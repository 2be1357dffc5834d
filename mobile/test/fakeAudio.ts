import type { AudioEvent, AudioFiles, AudioPlayer, AudioTrack } from "../src/services/audio/types";

/** An AudioPlayer whose `state` is what the speaker and the lock screen would show. */
export function createFakeAudioPlayer() {
  const listeners = new Set<(event: AudioEvent) => void>();
  const state = {
    track: null as AudioTrack | null,
    isPlaying: false,
    positionSec: 0,
    speed: 1,
    hasBackgroundPlayback: false,
  };

  const player: AudioPlayer = {
    playTrack: (track, positionSec) =>
      void Object.assign(state, { track, positionSec, isPlaying: true }),
    resume: () => void (state.isPlaying = state.track !== null),
    pause: () => void (state.isPlaying = false),
    stop: () => void Object.assign(state, { track: null, positionSec: 0, isPlaying: false }),
    seekTo: (positionSec) => void (state.positionSec = positionSec),
    setSpeed: (speed) => void (state.speed = speed),
    setBackgroundPlayback: (isEnabled) => void (state.hasBackgroundPlayback = isEnabled),
    observeEvents(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };

  /** Simulates something that the phone does by itself. */
  function emitEvent(event: AudioEvent): void {
    if (event.type === "positionChanged") state.positionSec = event.positionSec;
    else state.isPlaying = event.type === "playingChanged" && event.isPlaying;
    listeners.forEach((listener) => listener(event));
  }

  return { ...player, state, emitEvent };
}

/** AudioFiles in memory. `sizes` maps `uid/fileName` to the file's length in bytes. */
export function createFakeAudioFiles() {
  const sizes = new Map<string, number>();
  const disk = { capacityBytes: Infinity };
  const listPaths = (uid: string) => [...sizes.keys()].filter((path) => path.startsWith(`${uid}/`));

  const files: AudioFiles = {
    async writeFile(uid, fileName, bytes) {
      const usedBytes = [...sizes.values()].reduce((total, size) => total + size, 0);
      if (usedBytes + bytes.length > disk.capacityBytes) throw new Error("No space left on device");
      sizes.set(`${uid}/${fileName}`, bytes.length);
    },
    getFileUri: async (uid, fileName) =>
      sizes.has(`${uid}/${fileName}`) ? `file:///audio/${uid}/${fileName}` : null,
    listFileNames: async (uid) => listPaths(uid).map((path) => path.slice(uid.length + 1)),
    deleteFile: async (uid, fileName) => void sizes.delete(`${uid}/${fileName}`),
    deleteAllFiles: async (uid) => listPaths(uid).forEach((path) => sizes.delete(path)),
  };

  return { ...files, sizes, disk };
}
