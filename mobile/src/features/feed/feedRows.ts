import type { Article, RankedStories } from "@softspoken/domain";

export type FeedRow =
  | { type: "story"; article: Article; isDeferred: boolean }
  | { type: "caughtUp"; deferredCount: number }
  | { type: "divider" }
  | { type: "end" };

export function buildFeedRows({ mainStories, deferredStories }: RankedStories): FeedRow[] {
  if (mainStories.length + deferredStories.length === 0) return [];
  const rows: FeedRow[] = [
    ...mainStories.map((article): FeedRow => ({ type: "story", article, isDeferred: false })),
    { type: "caughtUp", deferredCount: deferredStories.length },
  ];
  if (deferredStories.length === 0) return rows;
  return [
    ...rows,
    { type: "divider" },
    ...deferredStories.map((article): FeedRow => ({ type: "story", article, isDeferred: true })),
    { type: "end" },
  ];
}

export function getRowKey(row: FeedRow): string {
  return row.type === "story" ? `story/${row.article.id}` : row.type;
}

export function getRowType(row: FeedRow): FeedRow["type"] {
  return row.type;
}
