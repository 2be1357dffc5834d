import { MESSAGES } from "../../messages";
import type { ApiErrorCode } from "../../services/ApiError";

export function formatGreeting(now: Date): string {
  const hour = now.getHours();
  if (hour >= 5 && hour < 12) return "Good morning";
  return hour >= 12 && hour < 18 ? "Good afternoon" : "Good evening";
}

export function describeMutedStories(count: number): string {
  return `${count} ${count === 1 ? "story is" : "stories are"} hidden by your muted words.`;
}

export function describeDeferredStories(count: number): string {
  return `${count} heavier ${count === 1 ? "story is" : "stories are"} below, for whenever you’re ready.`;
}

export function describeFeedError(errorCode: ApiErrorCode): string {
  if (errorCode === "rate_limited") return MESSAGES.busy;
  if (errorCode === "unreachable") return MESSAGES.unreachable;
  return "The trouble is at our end. Please try again in a moment.";
}
