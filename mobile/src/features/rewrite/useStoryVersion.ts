import {
  isMoodRecent,
  isRewriteOf,
  listChanges,
  type Article,
  type CheckedRewrite,
} from "@softspoken/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useIsOnline, useSession } from "../../session/SessionContext";
import { getRewriteSource, type RewriteFailure } from "./fetchRewrite";
import type { RewriteMood } from "./rewriteMood";
import { getRewriteId, isAttemptFor, type RewriteAttempt } from "./rewriteStore";

/** What a card or the Article screen shows. "failed" shows the original with an explanation. */
export type StoryVersion =
  | { status: "original" | "generating" }
  | { status: "failed"; failure: RewriteFailure }
  | { status: "rewritten" | "unchanged"; rewrite: CheckedRewrite; mood: RewriteMood };

export interface StoryVersionState {
  version: StoryVersion;
  mood: RewriteMood | null;
  /** The reader's choice for this article; without one, whether the mood is under 6 hours old. */
  prefersRewritten: boolean;
  isRewrittenSelected: boolean;
  /** Why the rewritten version cannot be selected; null when it can. */
  disabledReason: string | null;
}

const OFFLINE_REASON = "Adjusting the tone needs a connection.";

/** Returns the stored rewrite of the article's current text for the active mood. */
export function useStoredRewrite(article: Article): CheckedRewrite | null {
  const rewrite = useStore(
    useSession().rewrites,
    ({ mood, rewrites }) => mood && rewrites[getRewriteId(article.id, mood)],
  );
  return useMemo(
    () => (rewrite && isRewriteOf(rewrite, getRewriteSource(article)) ? rewrite : null),
    [rewrite, article],
  );
}

function useAttempt(article: Article): RewriteAttempt | null {
  const attempt = useStore(
    useSession().rewrites,
    ({ mood, attempts }) => mood && attempts[getRewriteId(article.id, mood)],
  );
  return attempt && isAttemptFor(attempt, getRewriteSource(article)) ? attempt : null;
}

function resolveVersion(
  mood: RewriteMood,
  rewrite: CheckedRewrite | null,
  attempt: RewriteAttempt | null,
): StoryVersion {
  if (rewrite) {
    return { status: listChanges(rewrite).length > 0 ? "rewritten" : "unchanged", rewrite, mood };
  }
  if (attempt === null) return { status: "original" };
  return attempt.failure
    ? { status: "failed", failure: attempt.failure }
    : { status: "generating" };
}

/** Reads the state of one story under the active mood, whose age is taken at `now`. Starts nothing. */
export function useStoryVersion(article: Article, now: Date): StoryVersionState {
  const { rewrites } = useSession();
  const mood = useStore(rewrites, (state) => state.mood);
  const rewrite = useStoredRewrite(article);
  const attempt = useAttempt(article);
  const isOnline = useIsOnline();
  const preference = useStore(rewrites, (state) => state.cardPreferences[article.id]);

  const prefersRewritten = mood !== null && (preference ?? isMoodRecent(mood.createdAt, now));
  const version: StoryVersion = prefersRewritten
    ? resolveVersion(mood, rewrite, attempt)
    : { status: "original" };
  const isRewrittenSelected = version.status !== "original" && version.status !== "failed";
  const isSelectable = isOnline || rewrite !== null || isRewrittenSelected;
  return {
    version,
    mood,
    prefersRewritten,
    isRewrittenSelected,
    disabledReason: isSelectable ? null : OFFLINE_REASON,
  };
}
