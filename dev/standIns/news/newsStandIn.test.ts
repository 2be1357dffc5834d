import { SECTION_IDS } from "@softspoken/domain";
import axios from "axios";
import { parseRssFeed, type RssFeed } from "feedsmith";
import { afterAll, beforeAll, expect, test } from "vitest";
import type { FeedCatalog } from "../../../functions/src/adapters";
import { extractArticleBody } from "../../../functions/src/feed/extractArticleBody";
import { listenOnLoopback, type RunningServer } from "../listenOnLoopback";
import { createNewsStandIn } from "./newsStandIn";
import { listChannels } from "./publishers";
import { createSampleFeedCatalog } from "./sampleFeedCatalog";
import { loadStories } from "./stories";

const NOW = new Date("2027-03-10T12:00:00Z");

const client = axios.create({ proxy: false, validateStatus: null });
let server: RunningServer;
let catalog: FeedCatalog;

beforeAll(async () => {
  server = await listenOnLoopback([createNewsStandIn(() => NOW).router]);
  catalog = createSampleFeedCatalog(server.url);
});

afterAll(() => server.close());

async function fetchText(url: string): Promise<string> {
  return (await client.get<string>(new URL(url, server.url).href)).data;
}

async function fetchItems(url: string): Promise<RssFeed.Item<string>[]> {
  return parseRssFeed(await fetchText(url)).items ?? [];
}

test.each(SECTION_IDS)("%s has stories from at least two publishers", async (section) => {
  const feeds = await Promise.all(
    catalog.getSectionSources(section).map(({ url }) => fetchItems(url)),
  );
  expect(feeds.length).toBeGreaterThanOrEqual(2);
  expect(feeds.filter((items) => items.length === 0)).toEqual([]);
});

test("a region's publishers are named after its main city", () => {
  expect(catalog.getRegionSources("US-AK").map(({ publisher }) => publisher)).toEqual([
    "Anchorage Lamplighter",
    "Anchorage Doorstep",
  ]);
});

test("every local headline names the region's main city", async () => {
  const feeds = await Promise.all(
    catalog.getRegionSources("US-AK").map(({ url }) => fetchItems(url)),
  );
  expect(feeds.flat().map(({ title }) => title?.includes("Anchorage"))).toEqual(
    Array(7).fill(true),
  );
});

test("an unknown region has no sources", () => {
  expect(catalog.getRegionSources("XX")).toEqual([]);
});

test("a link consists of the request's host and the story's file name", async () => {
  const [item] = await fetchItems("/news/cormorant-courier/world");
  expect(item?.link).toBe(`${server.url}/news/cormorant-courier/world/ferry-kessary-strait`);
});

test("a full-text publisher puts the body in its feed", async () => {
  const [item] = await fetchItems("/news/cormorant-courier/world");
  expect(item?.content?.encoded).toMatch(/^<p>At least 31 people died/);
});

test("a page-only publisher omits the body from its feed", async () => {
  const [item] = await fetchItems("/news/fieldglass/science");
  expect(item).not.toHaveProperty("content");
});

test("the production extractor recovers exactly the body of every page-only story", async () => {
  const channels = SECTION_IDS.flatMap((section) => listChannels(section)).filter(
    ({ publisher }) => publisher.access === "page",
  );
  for (const channel of channels) {
    for (const { slug, paragraphs } of loadStories(channel, NOW)) {
      const url = `${server.url}${channel.path}/${slug}`;
      expect(extractArticleBody(await fetchText(url), url)).toBe(paragraphs.join("\n\n"));
    }
  }
});

test("a paywalled page declares that it is not free", async () => {
  expect(await fetchText("/news/tallybook/politics/voting-age")).toContain(
    '"isAccessibleForFree":false',
  );
});

test("robots.txt allows the news paths", async () => {
  expect(await fetchText("/robots.txt")).toBe("User-agent: *\nAllow: /news/\n");
});

test.each([
  "/news/unknown/world",
  "/news/fieldglass/sport",
  "/news/lamplighter/local",
  "/news/cormorant-courier/world/unknown",
])("%s answers 404", async (path) => {
  expect((await client.get(server.url + path)).status).toBe(404);
});
