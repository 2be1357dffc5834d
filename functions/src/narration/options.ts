export const DEFAULT_NARRATION_OPTIONS = {
  /** One deadline for all of a narration's synthesis calls. */
  timeoutMs: 30_000,
  maxConcurrentCallCount: 6,
  /** Characters in one synthesis call. Some services refuse more than 4,096. */
  maxPassageLength: 500,
  /** About 31 minutes of speech, or 30 MB at 128 kbit/s. Also limits text without spaces. */
  maxTextLength: 28_000,
  /** Cloud Functions refuses a response over 32 MB. */
  maxAudioBytes: 31_000_000,
};
