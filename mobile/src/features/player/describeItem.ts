import { MESSAGES } from "../../messages";
import type { NarrationFailure } from "./narrationLibrary";
import type { PlayerItem } from "./playerState";

export const OFFLINE_MESSAGE = "You’re offline. Connect to listen to this story.";

const FAILURE_MESSAGES: Partial<Record<NarrationFailure, string>> = {
  rate_limited: MESSAGES.busy,
  timeout: "That took too long. It didn’t use a narration.",
  upstream_failed: "The narrator couldn’t start. It didn’t use a narration.",
  unreachable: "We couldn’t connect. Check your connection.",
  text_too_long: "This story is too long to read aloud.",
  payload_too_large: "This story is too long to read aloud.",
  invalid_request: "This story has nothing to read aloud.",
  storage_full: "There’s no room for the audio. Free some space on your phone.",
  unplayable: "The audio couldn’t be played.",
};

/** The same text would be refused again. */
const PERMANENT_FAILURES: readonly NarrationFailure[] = [
  "text_too_long",
  "payload_too_large",
  "invalid_request",
];

export function describeFailure(failure: NarrationFailure): string {
  return FAILURE_MESSAGES[failure] ?? "We couldn’t prepare the narration.";
}

export function canRetry(item: PlayerItem): boolean {
  return item.status === "failed" && !PERMANENT_FAILURES.includes(item.failure);
}

/** Formats a duration as m:ss. */
export function formatDuration(durationSec: number): string {
  const totalSeconds = Math.max(0, Math.round(durationSec));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, "0")}`;
}
