import type { Article } from "@softspoken/domain";
import { useEffect } from "react";
import { useStore } from "zustand";
import { useSession } from "../../session/SessionContext";

/** Returns null for an unknown id. An opened article stays available after a refresh drops it. */
export function useArticle(articleId: string): Article | null {
  const { feed } = useSession();
  const hasId = ({ id }: Article): boolean => id === articleId;
  const article = useStore(
    feed,
    (state) => state.snapshot?.articles.find(hasId) ?? state.retainedArticles.find(hasId) ?? null,
  );

  useEffect(() => {
    if (article) feed.getState().retainArticle(article);
  }, [feed, article]);

  return article;
}
