import type { Article, FeedRequest, FeedResponse } from "@softspoken/domain";
import { add, type Duration } from "date-fns";
import { createTestContext } from "../../../test/testServer";
import type { FeedSource } from "../../adapters";
import type { ServerContext } from "../../context";
import { getFeed } from "../getFeed";
import type { FeedOptions } from "../options";
import {
  createLoopbackWebClient,
  LONG_TIMEOUT_OPTIONS,
  startTestPublisher,
  type TestPublisher,
} from "./testPublisher";

export const START_TIME = "2026-09-10T12:00:00.000Z";

interface FeedFixture {
  publisher: TestPublisher;
  context: ServerContext;
  advanceTime: (duration: Duration) => void;
  requestFeed: (request?: FeedRequest) => Promise<FeedResponse>;
  /** Lets the cache expire, then returns the world section's articles. */
  refreshArticles: () => Promise<Article[]>;
}

/**
 * Each section and region has two sources, at `/<id>/a` and `/<id>/b`, which answer 404 until the
 * test sets them. The clock stands at START_TIME.
 */
export async function createFeedFixture(options: Partial<FeedOptions> = {}): Promise<FeedFixture> {
  const publisher = await startTestPublisher();
  let now = new Date(START_TIME);
  const listSources = (id: string): FeedSource[] =>
    ["a", "b"].map((name) => ({ publisher: name, url: `${publisher.url}/${id}/${name}` }));
  const context = createTestContext(
    {
      getCurrentTime: () => now,
      getWebClient: async () => createLoopbackWebClient(),
      getFeedCatalog: async () => ({
        getSectionSources: listSources,
        getRegionSources: listSources,
      }),
    },
    { feed: { ...LONG_TIMEOUT_OPTIONS, ...options } },
  );

  const advanceTime = (duration: Duration) => void (now = add(now, duration));
  const requestFeed = (request: FeedRequest = { sections: ["world"] }) => getFeed(context, request);
  return {
    publisher,
    context,
    advanceTime,
    requestFeed,
    refreshArticles: async () => {
      advanceTime({ minutes: 11 });
      return (await requestFeed()).articles;
    },
  };
}

/** Returns undated items that link to `/<prefix>-0`, `/<prefix>-1` and so on. */
export function createItems(prefix: string, count: number): { link: string }[] {
  return Array.from({ length: count }, (_item, index) => ({ link: `/${prefix}-${index}` }));
}

export function listPaths(articles: Article[]): string[] {
  return articles.map((article) => new URL(article.link).pathname);
}
