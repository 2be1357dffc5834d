import { rankStories, removeMutedStories } from "@softspoken/domain";
import { useMemo } from "react";
import { useStore } from "zustand";
import { useSession } from "../../session/SessionContext";
import { useActiveMood } from "../history/useActiveMood";
import { useSetting } from "../settings/useSettings";
import { buildFeedRows, type FeedRow } from "./feedRows";
import { isSameQuery, selectTabArticles, type FeedTab } from "./feedSnapshot";

export interface FeedContent {
  tab: FeedTab;
  rows: FeedRow[];
  mutedCount: number;
  /** False until a response for the current interests and region has arrived. */
  isLoaded: boolean;
}

export function useFeedContent(tab: FeedTab): FeedContent {
  const snapshot = useStore(useSession().feed, (state) => state.snapshot);
  const interests = useSetting("interests");
  const regionCode = useSetting("regionCode");
  const mutedWords = useSetting("mutedWords");
  const mood = useActiveMood();

  // Memoised apart from the ranking, because muting scans every article's full text.
  const { stories, mutedCount } = useMemo(() => {
    const articles = selectTabArticles(snapshot, tab, { interests, regionCode });
    const stories = removeMutedStories(articles, mutedWords);
    return { stories, mutedCount: articles.length - stories.length };
  }, [snapshot, tab, interests, regionCode, mutedWords]);
  const rows = useMemo(() => buildFeedRows(rankStories(stories, mood)), [stories, mood]);

  const isLoaded = snapshot !== null && isSameQuery(snapshot, { interests, regionCode });
  return { tab, rows, mutedCount, isLoaded };
}
