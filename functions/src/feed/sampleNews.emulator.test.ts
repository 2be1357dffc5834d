import { feedResponseSchema, findRegion, SECTION_IDS, type Article } from "@softspoken/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { listenOnLoopback, type RunningServer } from "../../../dev/standIns/listenOnLoopback";
import { createNewsStandIn } from "../../../dev/standIns/news/newsStandIn";
import { listChannels } from "../../../dev/standIns/news/publishers";
import { createSampleFeedCatalog } from "../../../dev/standIns/news/sampleFeedCatalog";
import { loadStories } from "../../../dev/standIns/news/stories";
import {
  createTestContext,
  createTestReader,
  FIXED_CLOCK,
  startTestServer,
  type TestReader,
  type TestServer,
} from "../../test/testServer";
import { createLoopbackWebClient, LONG_TIMEOUT_OPTIONS } from "./test/testPublisher";

const request = { sections: SECTION_IDS, regionCode: "US-AL" };

let newsServer: RunningServer;
let server: TestServer;
let reader: TestReader;
let articles: Article[];

beforeAll(async () => {
  newsServer = await listenOnLoopback([createNewsStandIn(FIXED_CLOCK.getCurrentTime).router]);
  const adapters = {
    ...FIXED_CLOCK,
    getFeedCatalog: async () => createSampleFeedCatalog(newsServer.url),
    getWebClient: async () => createLoopbackWebClient(),
  };
  server = await startTestServer(createTestContext(adapters, { feed: LONG_TIMEOUT_OPTIONS }));
  reader = await createTestReader();
  articles = feedResponseSchema.parse(
    (await server.callFunction("feed", request, reader)).data,
  ).articles;
});

afterAll(async () => {
  await server.close();
  await newsServer.close();
});

test("the first call returns every story, with its whole body unless it is paywalled", () => {
  const channels = [
    ...request.sections.flatMap((section) => listChannels(section)),
    ...listChannels("local", findRegion(request.regionCode)),
  ];
  const expectedBodies = channels.flatMap((channel) =>
    loadStories(channel, FIXED_CLOCK.getCurrentTime()).map(({ title, paragraphs }) => {
      const isPaywalled = channel.publisher.access === "paywall";
      return [title, isPaywalled ? null : paragraphs.join("\n\n")] as const;
    }),
  );
  expect(new Map(articles.map(({ title, bodyText }) => [title, bodyText]))).toEqual(
    new Map(expectedBodies),
  );
});

test("the response is compressed", async () => {
  const response = await server.callFunction("feed", request, reader, { decompress: false });
  expect(response.headers["content-encoding"]).toBe("gzip");
});

test("label returns the label that came with the article", async () => {
  const response = await server.callFunction("label", { articleId: articles[0]?.id }, reader);
  expect(response.data).toEqual(articles[0]?.label);
});

test.each(["unknown", "a/b", "..", "__name__"])(
  "label answers 404 for the id %s",
  async (articleId) => {
    expect((await server.callFunction("label", { articleId }, reader)).status).toBe(404);
  },
);

test.each([{ sections: ["gossip"] }, { sections: ["world"], regionCode: "XX" }])(
  "feed answers 400 for %j",
  async (body) => {
    expect((await server.callFunction("feed", body, reader)).status).toBe(400);
  },
);
