import { computeMoodKey, type RewriteContent } from "@softspoken/domain";
import { addHours, addMilliseconds } from "date-fns";
import { Timestamp } from "firebase-admin/firestore";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { createTestReader, FIXED_CLOCK, type TestReader } from "../../test/testServer";
import type { ServerContext } from "../context";
import { computeSha256 } from "../hashing";
import { resolveCacheEntry } from "./cacheEntry";
import { waitForContentOrLease, type Lease } from "./rewriteCache";
import {
  ARTICLE,
  countGenerations,
  getCacheDocuments,
  getUsedCount,
  startServerForTest,
} from "./test/rewriteFixtures";

const CUSTOM_MOOD_ARTICLE = { ...ARTICLE, mood: "dreading the custody hearing" };
const CONTENT: RewriteContent = { title: "Mill closes", isTitleFallback: false, passages: [] };

let reader: TestReader;
let now: Date;
const clock = { getCurrentTime: () => now };

beforeEach(async () => {
  reader = await createTestReader();
  now = FIXED_CLOCK.getCurrentTime();
});

describe("a preset mood's entry", () => {
  it("serves a repeat without generating or charging again", async () => {
    const server = await startServerForTest();
    const first = await server.requestRewrite(reader, ARTICLE);
    const second = await server.requestRewrite(reader, ARTICLE);
    expect(second.data).toEqual(first.data);
    expect([countGenerations(server), await getUsedCount(server, reader)]).toEqual([1, 1]);
  });

  it("serves another reader at no charge", async () => {
    const server = await startServerForTest();
    await server.requestRewrite(await createTestReader(), ARTICLE);
    const { data } = await server.requestRewrite(reader, ARTICLE);
    expect(data).toMatchObject({ status: "ready", entitlement: { rewritesUsedToday: 0 } });
  });

  it.each([
    { articleId: "other" },
    { title: "Blaze closes the mill" },
    { text: ARTICLE.text.replace("12", "40") },
    { mood: "Tired" },
  ])("is not served for a request that differs by %j", async (difference) => {
    const server = await startServerForTest();
    await server.requestRewrite(reader, ARTICLE);
    await server.requestRewrite(reader, { ...ARTICLE, ...difference });
    expect(countGenerations(server)).toBe(2);
  });

  it("ignores the client's moodKey", async () => {
    const server = await startServerForTest();
    await server.requestRewrite(reader, ARTICLE);
    await server.requestRewrite(reader, { ...ARTICLE, moodKey: "upbeat" });
    expect(countGenerations(server)).toBe(1);
  });

  it("holds only the content and its expiry", async () => {
    const server = await startServerForTest();
    await server.requestRewrite(reader, ARTICLE);
    const [document] = await getCacheDocuments(server);
    expect(Object.keys(document?.data() ?? {}).sort()).toEqual(["content", "deleteAt"]);
  });
});

describe("a custom mood's entry", () => {
  it("serves only its owner", async () => {
    const server = await startServerForTest();
    await server.requestRewrite(reader, CUSTOM_MOOD_ARTICLE);
    await server.requestRewrite(reader, CUSTOM_MOOD_ARTICLE);
    expect(countGenerations(server)).toBe(1);
    await server.requestRewrite(await createTestReader(), CUSTOM_MOOD_ARTICLE);
    expect(countGenerations(server)).toBe(2);
  });

  it("expires after a day", async () => {
    const server = await startServerForTest({}, clock);
    await server.requestRewrite(reader, CUSTOM_MOOD_ARTICLE);
    now = addHours(now, 24);
    await server.requestRewrite(reader, CUSTOM_MOOD_ARTICLE);
    expect(countGenerations(server)).toBe(2);
  });

  it("stores no mood, moodKey or article id, even when the model echoes the mood", async () => {
    const server = await startServerForTest();
    const content = `For those ${CUSTOM_MOOD_ARTICLE.mood}: fire closes the old mill`;
    server.standIn.setBehavior({
      scriptedReplies: [{ task: "rewrite", textIncludes: ARTICLE.title, content }],
    });
    await server.requestRewrite(reader, CUSTOM_MOOD_ARTICLE);
    const documents = await getCacheDocuments(server);
    const stored = JSON.stringify(documents.map((document) => [document.id, document.data()]));
    expect(stored).toContain(`"ownerUid":"${reader.uid}"`);
    const moodKey = await computeMoodKey(CUSTOM_MOOD_ARTICLE.mood, computeSha256);
    expect(stored).not.toMatch(new RegExp(`custody|${moodKey}|${ARTICLE.articleId}`));
  });

  it("is deleted with the account", async () => {
    const server = await startServerForTest();
    await server.requestRewrite(reader, CUSTOM_MOOD_ARTICLE);
    await server.server.callFunction("deleteAccount", {}, reader);
    expect(await getCacheDocuments(server)).toEqual([]);
  });

  it("is not written when the account was deleted during the generation", async () => {
    const server = await startServerForTest();
    const lease = await acquireLease(server.context, CUSTOM_MOOD_ARTICLE);
    await server.server.callFunction("deleteAccount", {}, reader);
    await lease.release(CONTENT);
    expect(await getCacheDocuments(server)).toEqual([]);
  });
});

async function acquireLease(context: ServerContext, request = ARTICLE): Promise<Lease> {
  const entry = resolveCacheEntry(context, request, reader.uid);
  const result = await waitForContentOrLease(context, entry, AbortSignal.timeout(60_000));
  if (!("lease" in result)) throw new Error("expected a lease, received content");
  onTestFinished(() => result.lease.release(null));
  return result.lease;
}

describe("the lease", () => {
  it("gives twenty readers on two servers one generation and one charge", async () => {
    const server = await startServerForTest();
    server.standIn.setBehavior({ delayMs: 300 });
    const readers = await Promise.all(Array.from({ length: 20 }, createTestReader));
    const responses = await Promise.all(
      readers.map((each) => server.requestRewrite(each, ARTICLE)),
    );
    const usedCounts = responses.map(({ data }) =>
      data.status === "ready" ? data.entitlement.rewritesUsedToday : data.reason,
    );
    expect(usedCounts.sort()).toEqual([...Array<number>(19).fill(0), 1]);
    expect(countGenerations(server)).toBe(1);
  });

  it("passes to one waiter when the holder's generation fails", async () => {
    const server = await startServerForTest();
    // The three attempts of the first generation are refused.
    server.standIn.setBehavior({
      delayMs: 300,
      scriptedReplies: [{ task: "rewrite", content: "I can't help.", maxUseCount: 3 }],
    });
    const readers = await Promise.all(Array.from({ length: 4 }, createTestReader));
    const responses = await Promise.all(
      readers.map((each) => server.requestRewrite(each, { ...ARTICLE, text: "" })),
    );
    const statuses = responses.map(({ data }) => data.status);
    expect(statuses.sort()).toEqual(["failed", "ready", "ready", "ready"]);
  });

  it("passes to a waiter when the holder stops renewing it", async () => {
    const server = await startServerForTest({}, clock);
    const frozenTime = now;
    await acquireLease({ ...server.context, getCurrentTime: () => frozenTime });
    const response = server.requestRewrite(reader, ARTICLE);
    now = addMilliseconds(now, server.context.options.rewrite.leaseLifetimeMs);
    expect((await response).data.status).toBe("ready");
  });

  it("is renewed while its holder runs", async () => {
    const server = await startServerForTest({ rewrite: { leaseLifetimeMs: 300 } }, clock);
    await acquireLease(server.context);
    now = addHours(now, 24);
    await expect
      .poll(async () => (await getCacheDocuments(server))[0]?.data(), { timeout: 60_000 })
      .toMatchObject({ deleteAt: Timestamp.fromDate(addMilliseconds(now, 300)) });
  });

  it("hides the expired content that it replaces", async () => {
    const server = await startServerForTest({}, clock);
    await (await acquireLease(server.context)).release(CONTENT);
    now = addMilliseconds(now, server.context.options.rewrite.sharedCacheLifetimeMs);
    await acquireLease(server.context);
    expect((await getCacheDocuments(server))[0]?.get("content")).toBeNull();
  });

  it("cannot be released by a holder that lost it", async () => {
    const server = await startServerForTest({}, clock);
    const expiredLease = await acquireLease(server.context);
    now = addHours(now, 24);
    await acquireLease(server.context);
    await expiredLease.release(null);
    expect(await getCacheDocuments(server)).toHaveLength(1);
  });

  it("holds a waiter only until the waiter's deadline", async () => {
    const server = await startServerForTest({ rewrite: { timeoutMs: 500 } });
    await acquireLease(server.context);
    const { data } = await server.requestRewrite(reader, ARTICLE);
    expect(data).toEqual({ status: "failed", reason: "timeout" });
    expect(countGenerations(server)).toBe(0);
  });
});
