import { expect, test } from "vitest";
import { getLabel } from "../label/getLabel";
import { createFeedFixture, createItems, listPaths } from "./test/feedFixture";

test("returns the requested sections and the region, newest first", async () => {
  const { publisher, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{ link: "/old", pubDate: "2026-09-10T08:00:00Z" }]);
  publisher.setFeed("/food/b", [{ link: "/new", pubDate: "2026-09-10T10:00:00Z" }]);
  publisher.setFeed("/US-AL/a", [{ link: "/local", pubDate: "2026-09-10T09:00:00Z" }]);
  publisher.setFeed("/sport/a", [{ link: "/unrequested" }]);

  const { articles } = await requestFeed({ sections: ["world", "food"], regionCode: "US-AL" });

  expect(articles).toMatchObject([
    { link: `${publisher.url}/new`, section: "food", isLocal: false, source: "b" },
    { link: `${publisher.url}/local`, section: "local", isLocal: true, source: "a" },
    { link: `${publisher.url}/old`, section: "world", isLocal: false, source: "a" },
  ]);
});

test("returns no articles for a request without sections or a region", async () => {
  const { requestFeed } = await createFeedFixture();
  expect(await requestFeed({ sections: [] })).toEqual({ articles: [], isStale: false });
});

test("returns a story once when one feed, two feeds and two sections list it", async () => {
  const { publisher, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [
    { link: "/story#0", guid: "0" },
    { link: "/story#1", guid: "1" },
  ]);
  publisher.setFeed("/world/b", [{ link: "/story?utm_source=b" }]);
  publisher.setFeed("/food/a", [{ link: "/story" }]);

  const { articles } = await requestFeed({ sections: ["world", "food", "world"] });

  expect(listPaths(articles)).toEqual(["/story"]);
});

test("marks a story local when a section lists it too", async () => {
  const { publisher, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  publisher.setFeed("/US-AL/a", [{}]);

  const { articles } = await requestFeed({ sections: ["world"], regionCode: "US-AL" });

  expect(articles).toMatchObject([{ isLocal: true }]);
});

test("shares a limited response between sections and their publishers", async () => {
  const { publisher, requestFeed } = await createFeedFixture({
    sectionsResponseLimit: { maxCount: 4, maxBytes: 100_000 },
  });
  publisher.setFeed("/world/a", createItems("frequent", 30));
  publisher.setFeed("/world/b", [{ link: "/rare", pubDate: "2026-09-08T08:00:00Z" }]);
  publisher.setFeed("/food/a", createItems("food", 30));

  const { articles } = await requestFeed({ sections: ["world", "food"] });

  expect(listPaths(articles).sort()).toEqual(["/food-0", "/food-1", "/frequent-0", "/rare"]);
});

test("keeps the response within its byte limit", async () => {
  const { publisher, requestFeed } = await createFeedFixture({
    sectionsResponseLimit: { maxCount: 100, maxBytes: 1000 },
  });
  publisher.setFeed("/world/a", createItems("story", 10));

  expect(listPaths((await requestFeed()).articles)).toEqual(["/story-0", "/story-1"]);
});

test("gives a story in two sections one label", async () => {
  const { publisher, context, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  publisher.setFeed("/food/a", [{}]);
  const [worldArticle] = (await requestFeed()).articles;
  advanceTime({ minutes: 1 });

  const [foodArticle] = (await requestFeed({ sections: ["food"] })).articles;

  const storedLabel = await getLabel(context, { articleId: worldArticle?.id ?? "" });
  expect([foodArticle?.label, storedLabel]).toEqual([worldArticle?.label, worldArticle?.label]);
});

test("label returns the new label after a story is edited", async () => {
  const { publisher, context, requestFeed, refreshArticles } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  await requestFeed();
  publisher.setFeed("/world/a", [{ title: "Dozens killed as harbour bridge collapses" }]);

  const [article] = await refreshArticles();

  expect(await getLabel(context, { articleId: article?.id ?? "" })).toEqual({
    ...article?.label,
    computedAt: "2026-09-10T12:11:00.000Z",
  });
});

test("label finds no expired label", async () => {
  const { publisher, context, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  const [article] = (await requestFeed()).articles;
  advanceTime({ days: 31 });

  await expect(getLabel(context, { articleId: article?.id ?? "" })).rejects.toMatchObject({
    code: "not_found",
  });
});
