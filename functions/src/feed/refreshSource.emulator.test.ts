import { describe, expect, test } from "vitest";
import { createFeedFixture, createItems, listPaths, START_TIME } from "./test/feedFixture";
import { renderRss } from "./test/sampleMarkup";

describe("across refreshes", () => {
  test("a link with changed tracking parameters is the same story", async () => {
    const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/a", [{ link: "/story?id=7&amp;utm_id=1" }]);
    const { articles } = await requestFeed();
    publisher.setFeed("/world/a", [{ link: "/story?id=7&amp;utm_id=2" }]);

    expect(await refreshArticles()).toEqual(articles);
  });

  test("an edited headline updates the story", async () => {
    const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/a", [{ title: "Bridge to reopen" }]);
    const [article] = (await requestFeed()).articles;
    publisher.setFeed("/world/a", [{ title: "Bridge reopens" }]);

    expect(await refreshArticles()).toMatchObject([{ id: article?.id, title: "Bridge reopens" }]);
  });

  test("a re-dated story keeps its first date", async () => {
    const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/a", [{ pubDate: "2026-09-09T08:00:00Z" }]);
    await requestFeed();
    publisher.setFeed("/world/a", [{ pubDate: "2026-09-10T12:05:00Z", title: "Edited" }]);

    expect(await refreshArticles()).toMatchObject([{ publishedAt: "2026-09-09T08:00:00.000Z" }]);
  });

  test("a story keeps its date and publisher when a second source starts to list it", async () => {
    const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/b", [{}]);
    const { articles } = await requestFeed();
    publisher.setFeed("/world/a", [{}]);

    expect(await refreshArticles()).toEqual(articles);
  });

  test.each(["2030-01-01T00:00:00Z", "soon", undefined])(
    "the date %j stays at the time of the first fetch",
    async (pubDate) => {
      const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
      publisher.setFeed("/world/a", [{ pubDate }]);
      await requestFeed();

      expect(await refreshArticles()).toMatchObject([{ publishedAt: START_TIME }]);
    },
  );

  test("undated stories keep their feed order", async () => {
    const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/a", [{ link: "/c" }, { link: "/a" }, { link: "/b" }]);
    await requestFeed();

    expect(listPaths(await refreshArticles())).toEqual(["/c", "/a", "/b"]);
  });

  test("an undated story that has aged out does not return as new", async () => {
    const { publisher, advanceTime, requestFeed, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/a", [{}]);
    await requestFeed();
    advanceTime({ days: 8 });
    await requestFeed();

    expect(await refreshArticles()).toEqual([]);
  });

  test("a conditional request answered with 304 keeps the stories", async () => {
    const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
    const validators = { ETag: '"v1"', "Last-Modified": "Thu, 10 Sep 2026 11:00:00 GMT" };
    publisher.setRoute("/world/a", (_request, response) =>
      response.set(validators).send(renderRss([{}])),
    );
    await requestFeed();

    expect(listPaths(await refreshArticles())).toEqual(["/story"]);
    expect(publisher.getRequests("/world/a")[1]).toMatchObject({
      "if-none-match": validators.ETag,
      "if-modified-since": validators["Last-Modified"],
    });
  });
});

describe("with a faulty source", () => {
  test("a feed that stopped updating supplies no stories", async () => {
    const { publisher, requestFeed } = await createFeedFixture();
    publisher.setFeed("/world/a", [{ link: "/stale", pubDate: "2026-09-01T08:00:00Z" }]);
    publisher.setFeed("/world/b", [{}]);

    expect(listPaths((await requestFeed()).articles)).toEqual(["/story"]);
  });

  test("an oversized feed does not fail the other", async () => {
    const { publisher, requestFeed } = await createFeedFixture({ maxSourceBytes: 2000 });
    publisher.setFeed("/world/a", createItems("oversized", 100));
    publisher.setFeed("/world/b", [{}]);

    expect(listPaths((await requestFeed()).articles)).toEqual(["/story"]);
  });

  test("a page served in place of a feed does not fail the other", async () => {
    const { publisher, requestFeed } = await createFeedFixture();
    publisher.setPage("/world/a");
    publisher.setFeed("/world/b", [{}]);

    expect(listPaths((await requestFeed()).articles)).toEqual(["/story"]);
  });

  test("a source that answers 403 keeps its stories beside the other's new ones", async () => {
    const { publisher, advanceTime, requestFeed } = await createFeedFixture();
    publisher.setFeed("/world/a", [{ link: "/cached" }]);
    await requestFeed();
    publisher.setStatus("/world/a", 403);
    publisher.setFeed("/world/b", [{ link: "/new" }]);
    advanceTime({ minutes: 11 });

    const { articles, isStale } = await requestFeed();

    expect([listPaths(articles), isStale]).toEqual([["/new", "/cached"], false]);
  });

  test.each([
    { status: 403, headers: undefined, expectedCounts: [1, 1, 2, 2, 2, 3] },
    { status: 503, headers: { "Retry-After": "3000" }, expectedCounts: [1, 1, 1, 1, 1, 2] },
  ])("status $status makes the client back off", async ({ status, headers, expectedCounts }) => {
    const { publisher, refreshArticles } = await createFeedFixture();
    publisher.setStatus("/world/a", status, headers);
    publisher.setFeed("/world/b", [{}]);

    const requestCounts: number[] = [];
    while (requestCounts.length < expectedCounts.length) {
      await refreshArticles();
      requestCounts.push(publisher.getRequests("/world/a").length);
    }

    expect(requestCounts).toEqual(expectedCounts);
  });
});

describe("when every source fails", () => {
  test("the cache is served and marked stale", async () => {
    const { publisher, advanceTime, requestFeed } = await createFeedFixture();
    publisher.setFeed("/world/a", [{}]);
    const { articles } = await requestFeed();
    publisher.setStatus("/world/a", 500);
    advanceTime({ minutes: 11 });

    expect(await requestFeed()).toEqual({ articles, isStale: true });
  });

  test("sources that never answer give upstream_failed when nothing is cached", async () => {
    const { publisher, requestFeed } = await createFeedFixture({ sourceTimeoutMs: 100 });
    publisher.setRoute("/world/a", () => undefined);

    await expect(requestFeed()).rejects.toMatchObject({ code: "upstream_failed" });
  });

  test("the other sections are returned and marked stale", async () => {
    const { publisher, requestFeed } = await createFeedFixture();
    publisher.setFeed("/food/a", [{}]);

    const { articles, isStale } = await requestFeed({ sections: ["world", "food"] });

    expect([listPaths(articles), isStale]).toEqual([["/story"], true]);
  });

  test("a retry succeeds without waiting for the cache lifetime", async () => {
    const { publisher, advanceTime, requestFeed } = await createFeedFixture();
    await requestFeed().catch(() => undefined);
    publisher.setFeed("/world/a", [{}]);
    advanceTime({ seconds: 30 });

    expect(listPaths((await requestFeed()).articles)).toEqual(["/story"]);
  });
});
