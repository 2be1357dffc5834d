import {
  feedResponseSchema,
  MAX_INTEREST_COUNT,
  SECTION_IDS,
  type Article,
} from "@softspoken/domain";
import { afterAll, beforeAll, expect, test } from "vitest";
import { listenOnLoopback, type RunningServer } from "../../../dev/standIns/listenOnLoopback";
import { createNewsStandIn } from "../../../dev/standIns/news/newsStandIn";
import { createSampleFeedCatalog } from "../../../dev/standIns/news/sampleFeedCatalog";
import {
  createTestContext,
  createTestReader,
  startTestServer,
  type TestReader,
  type TestServer,
} from "../../test/testServer";
import { createLoopbackWebClient, LONG_TIMEOUT_OPTIONS } from "./test/testPublisher";

const request = { sections: SECTION_IDS.slice(0, MAX_INTEREST_COUNT), regionCode: "US-AL" };

let newsServer: RunningServer;
let server: TestServer;
let reader: TestReader;
let articles: Article[];

beforeAll(async () => {
  newsServer = await listenOnLoopback([createNewsStandIn().router]);
  const adapters = {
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

test("the first call returns stories of every requested section and of the region", () => {
  const sections = new Set(articles.map((article) => article.section));
  expect(sections).toEqual(new Set([...request.sections, "local"]));
});

test("the first call returns every story with its body", () => {
  expect(articles.filter((article) => article.bodyText === null)).toEqual([]);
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
