import {
  deduplicateBy,
  interleaveLists,
  sortStoriesNewestFirst,
  SECTION_IDS,
  type Article,
  type ArticleSection,
  type FeedRequest,
  type FeedResponse,
} from "@softspoken/domain";
import type { FeedSource } from "../adapters";
import type { ServerContext } from "../context";
import { HttpError } from "../http/HttpError";
import { loadFeed } from "./loadFeed";
import type { FeedOptions } from "./options";
import { takeWithinLimit } from "./selectStories";

interface SectionFeed {
  articles: Article[];
  hasFailed: boolean;
}

export async function getFeed(
  context: ServerContext,
  { sections, regionCode }: FeedRequest,
): Promise<FeedResponse> {
  const catalog = await context.getFeedCatalog();
  const pendingFeeds = SECTION_IDS.filter((id) => sections.includes(id)).map((id) =>
    loadSectionFeed(context, id, `section-${id}`, catalog.getSectionSources(id)),
  );
  if (regionCode) {
    const sources = catalog.getRegionSources(regionCode);
    pendingFeeds.push(loadSectionFeed(context, "local", `region-${regionCode}`, sources));
  }
  // An instance gets no CPU after it responds, so an error must wait for the other refreshes.
  await Promise.allSettled(pendingFeeds);
  const feeds = await Promise.all(pendingFeeds);

  const articles = selectArticles(feeds, context.options.feed);
  const isStale = feeds.some((feed) => feed.hasFailed);
  if (isStale && articles.length === 0) {
    throw new HttpError("upstream_failed", "the feed sources failed and no stories are cached");
  }
  return { articles, isStale };
}

async function loadSectionFeed(
  context: ServerContext,
  section: ArticleSection,
  documentId: string,
  sources: FeedSource[],
): Promise<SectionFeed> {
  const { stories, hasFailed } = await loadFeed(context, documentId, sources);
  const articles = stories.map(({ sourceUrl, remainingPageAttempts, ...article }) => ({
    ...article,
    section,
    isLocal: section === "local",
  }));
  return { articles, hasFailed };
}

/** The region has a limit of its own, as it fills a tab. A story in both tabs counts as local. */
function selectArticles(feeds: SectionFeed[], options: FeedOptions): Article[] {
  const candidates = interleaveLists(feeds.map((feed) => feed.articles));
  const localArticles = takeWithinLimit(
    candidates.filter((article) => article.isLocal),
    options.regionResponseLimit,
  );
  const localIds = new Set(localArticles.map((article) => article.id));
  const sectionArticles = takeWithinLimit(
    deduplicateBy(
      candidates.filter(({ id, isLocal }) => !isLocal && !localIds.has(id)),
      (story) => story.id,
    ),
    options.sectionsResponseLimit,
  );
  return sortStoriesNewestFirst([...sectionArticles, ...localArticles]);
}
