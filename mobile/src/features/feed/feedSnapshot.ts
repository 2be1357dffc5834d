import {
  feedResponseSchema,
  sectionIdSchema,
  type Article,
  type Settings,
} from "@softspoken/domain";
import { z } from "zod";

export type FeedQuery = Pick<Settings, "interests" | "regionCode">;
export type FeedTab = "forYou" | "local";

/** One response of the server, with the query that it answers. */
export const feedSnapshotSchema = feedResponseSchema.extend({
  interests: z.array(sectionIdSchema),
  regionCode: z.string().nullable(),
  fetchedAt: z.iso.datetime(),
});
export type FeedSnapshot = z.infer<typeof feedSnapshotSchema>;

export function isSameQuery(a: FeedQuery, b: FeedQuery): boolean {
  return (
    a.regionCode === b.regionCode &&
    a.interests.length === b.interests.length &&
    a.interests.every((interest) => b.interests.includes(interest))
  );
}

export function hasNewStories(next: FeedSnapshot, previous: FeedSnapshot | null): boolean {
  const previousIds = new Set(previous?.articles.map((article) => article.id));
  return next.articles.some((article) => !previousIds.has(article.id));
}

/** Filters by the current `query`, because `snapshot` may answer an earlier one. */
export function selectTabArticles(
  snapshot: FeedSnapshot | null,
  tab: FeedTab,
  query: FeedQuery,
): Article[] {
  if (snapshot === null) return [];
  return snapshot.articles.filter(({ section }) =>
    section === "local"
      ? tab === "local" && snapshot.regionCode === query.regionCode
      : tab === "forYou" && query.interests.includes(section),
  );
}
