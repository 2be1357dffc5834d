import { expect, test } from "vitest";
import { createFeedFixture, createItems } from "./test/feedFixture";
import { BODY_TEXT, PARAGRAPHS, renderPage, renderParagraphs } from "./test/sampleMarkup";

test("extracts a story's page once", async () => {
  const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  publisher.setPage("/story");
  await requestFeed();

  expect(await refreshArticles()).toMatchObject([{ bodyText: BODY_TEXT }]);
  expect(publisher.getRequests("/story")).toHaveLength(1);
});

test("extracts the page again after the headline is corrected", async () => {
  const { publisher, requestFeed, refreshArticles } = await createFeedFixture();
  publisher.setFeed("/world/a", [{ title: "Harbour bridge gets 42 cables" }]);
  publisher.setPage("/story");
  await requestFeed();
  publisher.setFeed("/world/a", [{ title: "Harbour bridge gets 48 cables" }]);
  publisher.setPage("/story", renderPage().replace("42", "48"));

  expect(await refreshArticles()).toMatchObject([{ bodyText: BODY_TEXT.replace("42", "48") }]);
});

test("leaves pages beyond maxPagesPerRefresh to the next refresh", async () => {
  const { publisher, refreshArticles } = await createFeedFixture({ maxPagesPerRefresh: 2 });
  const items = createItems("story", 3);
  publisher.setFeed("/world/a", items);
  for (const { link } of items) publisher.setPage(link);
  const refreshBodies = async () => (await refreshArticles()).map((article) => article.bodyText);

  expect(await refreshBodies()).toEqual([BODY_TEXT, BODY_TEXT, null]);
  expect(await refreshBodies()).toEqual([BODY_TEXT, BODY_TEXT, BODY_TEXT]);
});

test("leaves a page that outlasts the time budget to the next refresh", async () => {
  const fixture = await createFeedFixture({ extractionBudgetMs: 100, maxPageAttempts: 1 });
  const { publisher, context, refreshArticles } = fixture;
  publisher.setFeed("/world/a", [{}]);
  publisher.setRoute("/story", () => undefined);
  expect(await refreshArticles()).toMatchObject([{ bodyText: null }]);

  publisher.setPage("/story");
  context.options.feed.extractionBudgetMs = 60_000;

  expect(await refreshArticles()).toMatchObject([{ bodyText: BODY_TEXT }]);
});

test.each([
  { status: 503, expectedCount: 3 },
  { status: 404, expectedCount: 1 },
])(
  "requests a page with status $status $expectedCount times",
  async ({ status, expectedCount }) => {
    const { publisher, refreshArticles } = await createFeedFixture();
    publisher.setFeed("/world/a", [{}]);
    publisher.setStatus("/story", status);

    for (let refreshIndex = 0; refreshIndex < 5; refreshIndex++) await refreshArticles();

    expect(publisher.getRequests("/story")).toHaveLength(expectedCount);
  },
);

test("keeps a section of long articles within Firestore's document limit", async () => {
  const { publisher, context, requestFeed } = await createFeedFixture();
  const longParagraphs = PARAGRAPHS.map((paragraph) => `${paragraph} ${"橋".repeat(15_000)} `);
  const content = `<![CDATA[${renderParagraphs([...PARAGRAPHS, ...longParagraphs])}]]>`;
  const items = createItems("long", 12).map((item) => ({ ...item, "content:encoded": content }));
  publisher.setFeed("/world/a", items);

  await requestFeed();

  const snapshot = await context.getFirestore().doc("feeds/section-world").get();
  const byteCount = Buffer.byteLength(snapshot.get("json") as string);
  expect(byteCount).toBeGreaterThan(750_000);
  expect(byteCount).toBeLessThan(1024 * 1024);
});
