import { DocumentReference } from "firebase-admin/firestore";
import { afterEach, expect, test, vi } from "vitest";
import type { ServerContext } from "../context";
import { acquireRefreshLease, readFeedDocument } from "./feedStore";
import { getFeed } from "./getFeed";
import { createFeedFixture, listPaths } from "./test/feedFixture";

const DOCUMENT_ID = "section-world";

afterEach(() => {
  vi.restoreAllMocks();
  vi.doUnmock("linkedom");
  vi.doUnmock("../label/computeLabel");
});

/** Takes the lease as another instance would. */
async function acquireLease(context: ServerContext) {
  return acquireRefreshLease(context, await readFeedDocument(context, DOCUMENT_ID));
}

test("requests no source while the cache is fresh", async () => {
  const { publisher, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  await requestFeed();
  advanceTime({ minutes: 9 });

  await requestFeed();

  expect(publisher.getRequests("/world/a")).toHaveLength(1);
});

test("a warm call reads one document for each section", async () => {
  const { publisher, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  await requestFeed({ sections: ["world", "food"] });
  const readDocument = vi.spyOn(DocumentReference.prototype, "get");

  await requestFeed({ sections: ["world", "food"] });

  expect(readDocument).toHaveBeenCalledTimes(2);
});

test("a warm call loads neither the HTML parser nor the label model", async () => {
  const { publisher, context, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  await requestFeed();
  const loadModule = vi.fn(() => ({}));
  vi.resetModules();
  vi.doMock("linkedom", loadModule);
  vi.doMock("../label/computeLabel", loadModule);

  await (await import("./getFeed")).getFeed(context, { sections: ["world"] });

  expect(loadModule).not.toHaveBeenCalled();
});

test("simultaneous first readers all get the stories from one fetch", async () => {
  const { publisher, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);

  const responses = await Promise.all(Array.from({ length: 20 }, () => requestFeed()));

  expect(responses.map(({ articles }) => articles.length)).toEqual(Array(20).fill(1));
  expect(publisher.getRequests("/world/a")).toHaveLength(1);
});

test("serves a recently expired cache while another instance refreshes it", async () => {
  const { publisher, context, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  const cachedResponse = await requestFeed();
  advanceTime({ minutes: 11 });
  await acquireLease(context);

  expect(await requestFeed()).toEqual(cachedResponse);
  expect(publisher.getRequests("/world/a")).toHaveLength(1);
});

test("does not wait while another instance retries a section that has no stories", async () => {
  const { publisher, context, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/food/a", [{}]);
  const cachedResponse = await requestFeed({ sections: ["world", "food"] });
  advanceTime({ minutes: 1 });
  await acquireLease(context);

  expect(await requestFeed({ sections: ["world", "food"] })).toEqual(cachedResponse);
});

test("serves an old cache as stale when another instance's refresh does not end", async () => {
  const fixture = await createFeedFixture({ refreshWaitTimeoutMs: 1 });
  const { publisher, context, advanceTime, requestFeed } = fixture;
  publisher.setFeed("/world/a", [{}]);
  const { articles } = await requestFeed();
  advanceTime({ hours: 2 });
  await acquireLease(context);

  expect(await requestFeed()).toEqual({ articles, isStale: true });
});

test("returns the other sections when one section's first refresh does not end", async () => {
  const { publisher, context, requestFeed } = await createFeedFixture({ refreshWaitTimeoutMs: 1 });
  publisher.setFeed("/food/a", [{}]);
  await acquireLease(context);

  expect(await requestFeed({ sections: ["world", "food"] })).toMatchObject({
    articles: [{ section: "food" }],
    isStale: true,
  });
});

test("takes over the expired lease of a crashed instance", async () => {
  const { publisher, context, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  await acquireLease(context);
  advanceTime({ minutes: 4 });

  expect(listPaths((await requestFeed()).articles)).toEqual(["/story"]);
});

test("ignores the write of an instance whose lease was taken over", async () => {
  const { publisher, context, advanceTime, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  const expiredLease = await acquireLease(context);
  advanceTime({ minutes: 4 });
  await requestFeed();

  await expiredLease?.saveFeed({ expiresAtMs: 0, hasFailed: false, sources: {}, stories: [] });

  expect((await readFeedDocument(context, DOCUMENT_ID)).feed?.stories).toHaveLength(1);
});

test("releases the lease when a refresh throws", async () => {
  const { context } = await createFeedFixture();
  const brokenContext = { ...context, getWebClient: () => Promise.reject(new Error("no client")) };

  await expect(getFeed(brokenContext, { sections: ["world"] })).rejects.toThrow("no client");

  expect((await readFeedDocument(context, DOCUMENT_ID)).isLeased).toBe(false);
});

test("refreshes a document that has an older schema", async () => {
  const { publisher, context, requestFeed } = await createFeedFixture();
  publisher.setFeed("/world/a", [{}]);
  await context.getFirestore().doc(`feeds/${DOCUMENT_ID}`).set({ json: '{"items":[]}' });

  expect(listPaths((await requestFeed()).articles)).toEqual(["/story"]);
});
