import { router, usePathname } from "expo-router";
import { useEffect } from "react";
import { useSession } from "../../session/SessionContext";

/**
 * Opens the check-in once per launch when no recent one exists. It waits for the feed, so that it
 * never covers the screen that a deep link opened.
 */
export function useCheckInPrompt(): void {
  const { history } = useSession();
  const isOnFeed = usePathname() === "/";

  useEffect(() => {
    if (isOnFeed && history.getState().isCheckInPromptPending) router.navigate("/check-in");
  }, [isOnFeed, history]);
}
