import { beforeEach, describe, expect, test } from "vitest";
import { DEFAULT_FEED_OPTIONS } from "./options";
import { createPageReader } from "./pageReader";
import { BODY_TEXT, HEADLINE, renderPage, renderParagraphs, SUMMARY } from "./test/sampleMarkup";
import {
  createLoopbackWebClient,
  LONG_TIMEOUT_OPTIONS,
  startTestPublisher,
  type TestPublisher,
} from "./test/testPublisher";

let publisher: TestPublisher;
let readPage: ReturnType<typeof createPageReader>;

beforeEach(async () => {
  publisher = await startTestPublisher();
  publisher.setPage("/story");
  const options = { ...DEFAULT_FEED_OPTIONS, ...LONG_TIMEOUT_OPTIONS };
  readPage = createPageReader(createLoopbackWebClient(), options, new AbortController().signal);
});

function readStory(path = "/story") {
  return readPage({ link: publisher.url + path, title: HEADLINE, summary: SUMMARY });
}

describe("robots.txt", () => {
  test("allows every page when it is missing", async () => {
    expect(await readStory()).toBe(BODY_TEXT);
  });

  test.each(["*", "Softspoken"])(
    "keeps a page disallowed for %s from being fetched",
    async (agent) => {
      publisher.setPage("/robots.txt", `User-agent: ${agent}\nDisallow: /story`);
      expect(await readStory()).toBeNull();
      expect(publisher.getRequests("/story")).toEqual([]);
    },
  );

  test("applies to the target of a redirect", async () => {
    publisher.setPage("/robots.txt", "User-agent: *\nDisallow: /story");
    publisher.setStatus("/short", 302, { Location: "/story" });
    expect(await readStory("/short")).toBeNull();
  });

  test("postpones the page when it is unreachable", async () => {
    publisher.setStatus("/robots.txt", 503);
    await expect(readStory()).rejects.toThrow("status 503");
  });

  test("is fetched once for an origin", async () => {
    await Promise.all([readStory(), readStory("/other")]);
    expect(publisher.getRequests("/robots.txt")).toHaveLength(1);
  });
});

test.each([
  '<script type="application/ld+json">{"isAccessibleForFree": false}</script>',
  '<script type="application/ld+json">{"hasPart":{"isAccessibleForFree":"False"}}</script>',
  '<meta content="false" itemprop="isAccessibleForFree">',
  '<meta property="article:content_tier" content="locked">',
])("takes no body from a page marked %s", async (markup) => {
  publisher.setPage("/story", renderPage(undefined, markup));
  expect(await readStory()).toBeNull();
});

test("takes the body from a page marked as free", async () => {
  const markup = '<script type="application/ld+json">{"isAccessibleForFree": true}</script>';
  publisher.setPage("/story", renderPage(undefined, markup));
  expect(await readStory()).toBe(BODY_TEXT);
});

test("decodes a page that declares its charset only in a meta tag", async () => {
  const html = renderPage(undefined, '<meta charset="iso-8859-1">').replace("old town", "café");
  publisher.setRoute("/story", (_request, response) =>
    response.setHeader("Content-Type", "text/html").end(Buffer.from(html, "latin1")),
  );
  expect(await readStory()).toContain("through the café");
});

test("takes no body from a consent page that is unrelated to the story", async () => {
  const paragraph = "Before you go on, choose whether our partners may keep data about each visit.";
  publisher.setPage("/story", renderPage(renderParagraphs([paragraph, paragraph, paragraph])));
  expect(await readStory()).toBeNull();
});

test("takes no body from an error page", async () => {
  publisher.setRoute("/story", (_request, response) => response.status(403).send(renderPage()));
  expect(await readStory()).toBeNull();
});

test("takes no body from a file that is not HTML", async () => {
  publisher.setRoute("/story", (_request, response) => response.type("pdf").send(renderPage()));
  expect(await readStory()).toBeNull();
});
