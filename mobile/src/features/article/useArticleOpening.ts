import type { Article } from "@softspoken/domain";
import { useLayoutEffect, useRef } from "react";
import { useIsOnline, useSession } from "../../session/SessionContext";
import type { StoryVersionState } from "../rewrite/useStoryVersion";

/**
 * Records the read and starts the preferred rewrite, once, on mount: a later change of mood or
 * connection starts nothing. The result is not awaited, so a refusal never opens the Paywall.
 */
export function useArticleOpening(article: Article, state: StoryVersionState): void {
  const { history, rewrites } = useSession();
  const isOnline = useIsOnline();
  const hasOpened = useRef(false);

  // A layout effect runs before the first paint, so the original headline does not flash.
  useLayoutEffect(() => {
    if (hasOpened.current) return;
    hasOpened.current = true;
    void history.getState().recordRead(article);

    const { version, mood, prefersRewritten } = state;
    // An unsafe result is likely to recur, so only a tap retries it.
    const wasUnsafe = version.status === "failed" && version.failure === "unsafe";
    if (mood && prefersRewritten && isOnline && !wasUnsafe) {
      void rewrites.getState().requestRewrite(article, mood);
    }
  });
}
