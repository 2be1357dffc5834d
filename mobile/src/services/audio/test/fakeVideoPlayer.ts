import type { VideoPlayerStatus, VideoSource } from "expo-video";
import { EventEmitter } from "node:events";
import { setImmediate } from "node:timers/promises";

/** expo-video's player as each platform really behaves, which is not always as documented. */
export class FakeVideoPlayer {
  playing = false;
  currentTime = 0;
  status: VideoPlayerStatus = "idle";
  source: VideoSource = null;
  preservesPitch: boolean;
  audioMixingMode: string;
  timeUpdateEventInterval = 0;
  staysActiveInBackground = false;
  showNowPlayingNotification = false;

  private rate = 1;
  private readonly events = new EventEmitter();
  readonly loads: { source: VideoSource; settle: (error?: Error) => void }[] = [];

  constructor(private readonly platform: "ios" | "android") {
    this.preservesPitch = platform === "ios";
    this.audioMixingMode = platform === "ios" ? "doNotMix" : "auto";
  }

  get playbackRate() {
    return this.rate;
  }

  set playbackRate(rate: number) {
    this.rate = rate;
    if (this.platform === "ios") this.play();
  }

  /** Android's foreground service runs only with the notification. */
  get canPlayInBackground() {
    return (
      this.staysActiveInBackground && (this.platform === "ios" || this.showNowPlayingNotification)
    );
  }

  addListener(name: string, listener: (payload: unknown) => void) {
    this.events.on(name, listener);
  }

  play() {
    this.setPlaying(this.source !== null);
  }

  pause() {
    this.setPlaying(false);
  }

  replaceAsync(source: VideoSource) {
    return new Promise<void>((resolve, reject) => {
      this.loads.push({ source, settle: (error) => (error ? reject(error) : resolve()) });
    });
  }

  /** Settles the oldest call to `replaceAsync`, and waits for its caller to continue. */
  async finishLoad(error?: Error) {
    await setImmediate();
    const load = this.loads.shift();
    if (!load) throw new Error("replaceAsync has no pending call");
    if (!error) Object.assign(this, { source: load.source, currentTime: 0 });
    // ExoPlayer reports an empty playlist as ended.
    if (this.platform === "android" && load.source === null) this.events.emit("playToEnd");
    load.settle(error);
    await setImmediate();
  }

  advanceTime(elapsedSec: number) {
    this.currentTime += elapsedSec;
    if (this.timeUpdateEventInterval > 0) {
      this.events.emit("timeUpdate", { currentTime: this.currentTime });
    }
  }

  /** ExoPlayer keeps its intention to play after the end, so a seek would resume it. */
  reachEnd() {
    if (this.platform === "ios") this.pause();
    this.events.emit("playToEnd");
  }

  setStatus(status: VideoPlayerStatus) {
    this.status = status;
    this.events.emit("statusChange", { status });
  }

  private setPlaying(isPlaying: boolean) {
    if (this.playing === isPlaying) return;
    this.playing = isPlaying;
    this.events.emit("playingChange", { isPlaying });
  }
}
