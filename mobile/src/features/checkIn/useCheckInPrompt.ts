import { isMoodRecent } from "@softspoken/domain";
import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";
import { useSession } from "../../session/SessionContext";

const FEED_PATH = "/";
const CHECK_IN_PATH = "/check-in";

/**
 * Opens the check-in when no recent one exists: once per launch, and on returning to the
 * foreground. It opens only over the feed, so that it never covers a story or a deep link.
 */
export function useCheckInPrompt(): void {
  const { history, appStatus } = useSession();
  const pathname = usePathname();
  const checkInClosedAt = useRef<string | undefined>(undefined);

  useEffect(() => {
    if (pathname !== CHECK_IN_PATH) return;
    return () => {
      checkInClosedAt.current = new Date().toISOString();
    };
  }, [pathname]);

  useEffect(() => {
    if (pathname !== FEED_PATH) return;
    if (history.getState().isCheckInPromptPending) router.navigate(CHECK_IN_PATH);

    // A phone keeps the process alive for days. A dismissal lasts as long as a check-in does.
    return appStatus.subscribe((status, previous) => {
      if (!status.isForeground || previous.isForeground) return;
      const times = [history.getState().activeCheckIn?.createdAt, checkInClosedAt.current];
      const isRecent = times.some((time) => time && isMoodRecent(time, new Date()));
      if (!isRecent) router.navigate(CHECK_IN_PATH);
    });
  }, [pathname, history, appStatus]);
}
