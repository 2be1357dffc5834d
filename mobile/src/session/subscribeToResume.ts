import type { ReaderContext } from "./readerContext";

/** Calls `listener` each time the app becomes both online and in the foreground, until sign-out. */
export function subscribeToResume(
  { appStatus, signal }: ReaderContext,
  listener: () => void,
): void {
  const unsubscribe = appStatus.subscribe((status, previous) => {
    const wasActive = previous.isOnline && previous.isForeground;
    if (status.isOnline && status.isForeground && !wasActive) listener();
  });
  signal.addEventListener("abort", unsubscribe);
}
