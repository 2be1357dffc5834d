import {
  checkFacts,
  DAILY_LIMITS,
  joinPassages,
  MAX_REWRITE_WORD_COUNT,
  MOOD_NAMES,
  MOOD_PRESETS,
  rewriteContentSchema,
  rewriteResponseSchema,
} from "@softspoken/domain";
import { beforeEach, describe, expect, it } from "vitest";
import type { LanguageModelBehavior } from "../../../dev/standIns/languageModel/behavior";
import { captureLogs } from "../../test/captureLogs";
import { createTestReader, type TestReader } from "../../test/testServer";
import { ConfigError } from "../config";
import { setPlan } from "../entitlement/setPlan";
import {
  ARTICLE,
  consumeRewrites,
  getCacheDocuments,
  getUsedCount,
  startServerForTest,
} from "./test/rewriteFixtures";

const FREE_LIMIT = DAILY_LIMITS.free.rewrite;
const UNSAFE = { status: "failed", reason: "unsafe" };
const BUSY = { error: { code: "rate_limited" } };

let reader: TestReader;
beforeEach(async () => {
  reader = await createTestReader();
});

describe("a ready rewrite", () => {
  it.each(MOOD_PRESETS)("for %s passes the checks that the phone repeats", async (preset) => {
    const { requestRewrite } = await startServerForTest();
    const { data } = await requestRewrite(reader, { ...ARTICLE, mood: MOOD_NAMES[preset] });
    const { title, passages } = rewriteContentSchema.parse(data);
    expect(rewriteResponseSchema.parse(data)).toHaveProperty(
      "text",
      joinPassages(passages, "rewrite"),
    );
    expect(joinPassages(passages, "original")).toBe(ARTICLE.text);
    const pairs = [{ original: ARTICLE.title, rewrite: title }, ...passages];
    expect(pairs.flatMap((pair) => checkFacts(pair.original, pair.rewrite).violations)).toEqual([]);
  });

  it("has empty text for a headline-only story", async () => {
    const { requestRewrite } = await startServerForTest();
    const { data } = await requestRewrite(reader, { ...ARTICLE, text: "" });
    expect(data).toMatchObject({ status: "ready", text: "", passages: [] });
  });

  it("shows the original of a passage whose number the model keeps corrupting", async () => {
    const { requestRewrite, standIn } = await startServerForTest();
    standIn.setBehavior({ corruptNumberRate: 1 });
    const { passages } = rewriteContentSchema.parse((await requestRewrite(reader, ARTICLE)).data);
    expect(passages.map((passage) => passage.isFallback)).toEqual([true, false, false]);
    expect(passages[0]?.rewrite).toBe(passages[0]?.original);
  });
});

describe("a failure", () => {
  it.each<[string, LanguageModelBehavior, number, object]>([
    ["refusals", { scriptedReplies: [{ task: "rewrite", content: "I can't help." }] }, 200, UNSAFE],
    ["empty replies", { scriptedReplies: [{ task: "rewrite", content: "" }] }, 200, UNSAFE],
    [
      "truncated replies",
      {
        scriptedReplies: [
          { task: "rewrite", content: "Crews worked through the", finishReason: "length" },
        ],
      },
      200,
      UNSAFE,
    ],
    [
      "unreadable reviews",
      { scriptedReplies: [{ task: "review", content: "Fine." }] },
      200,
      UNSAFE,
    ],
    ["status 429", { status: 429 }, 429, BUSY],
    ["status 503", { status: 503 }, 429, BUSY],
    ["status 500", { status: 500 }, 200, { status: "failed", reason: "unavailable" }],
  ])("through %s is neither charged nor cached", async (_name, behavior, status, data) => {
    const server = await startServerForTest();
    server.standIn.setBehavior(behavior);
    expect(await server.requestRewrite(reader, ARTICLE)).toMatchObject({ status, data });
    expect(await getUsedCount(server, reader)).toBe(0);
    expect(await getCacheDocuments(server)).toEqual([]);
  });

  it("at the deadline aborts every call and is not charged", async () => {
    const server = await startServerForTest({ rewrite: { timeoutMs: 1500 } });
    server.standIn.setBehavior({ delayMs: 600_000 });
    const { data } = await server.requestRewrite(reader, ARTICLE);
    expect(data).toEqual({ status: "failed", reason: "timeout" });
    await expect.poll(server.standIn.getActiveCallCount, { timeout: 30_000 }).toBe(0);
    expect(await getUsedCount(server, reader)).toBe(0);
  });

  it("through a missing setting logs its name and uses none of the rate limit", async () => {
    const getLogs = captureLogs();
    const getLanguageModel = () => Promise.reject(new ConfigError("LANGUAGE_MODEL_URL is not set"));
    const server = await startServerForTest(
      { quota: { maxUnchargedCount: 1 } },
      { getLanguageModel },
    );
    await server.requestRewrite(reader, ARTICLE);
    expect((await server.requestRewrite(reader, ARTICLE)).status).toBe(500);
    expect(getLogs()).toContain("LANGUAGE_MODEL_URL is not set");
  });

  it("can be retried", async () => {
    const { requestRewrite, standIn } = await startServerForTest();
    standIn.setBehavior({ status: 500 });
    await requestRewrite(reader, ARTICLE);
    standIn.setBehavior({});
    expect((await requestRewrite(reader, ARTICLE)).data.status).toBe("ready");
  });
});

describe("the length limit", () => {
  it.each([
    ["words", "word ".repeat(MAX_REWRITE_WORD_COUNT + 1)],
    ["characters", "x".repeat(100_000)],
  ])("refuses too many %s without a model call", async (_name, text) => {
    const { requestRewrite, standIn } = await startServerForTest();
    expect(await requestRewrite(reader, { ...ARTICLE, text })).toMatchObject({
      status: 413,
      data: { error: { code: "text_too_long" } },
    });
    expect(standIn.getCalls()).toEqual([]);
  });

  it("admits exactly MAX_REWRITE_WORD_COUNT words", async () => {
    const { requestRewrite } = await startServerForTest();
    const text = "The road is closed.\n".repeat(MAX_REWRITE_WORD_COUNT / 4);
    expect((await requestRewrite(reader, { ...ARTICLE, text })).data.status).toBe("ready");
  });
});

describe("the quota", () => {
  it("is not charged for a result identical to the original", async () => {
    const { requestRewrite, standIn } = await startServerForTest();
    standIn.setBehavior({ scriptedReplies: [{ task: "rewrite", content: ARTICLE.title }] });
    const { data } = await requestRewrite(reader, { ...ARTICLE, text: "" });
    expect(data).toMatchObject({ status: "ready", entitlement: { rewritesUsedToday: 0 } });
  });

  it("refuses a free reader's sixth rewrite without a model call", async () => {
    const server = await startServerForTest();
    await consumeRewrites(server, reader, FREE_LIMIT);
    server.standIn.setBehavior({});
    expect(await server.requestRewrite(reader, ARTICLE)).toMatchObject({
      status: 402,
      data: { error: { code: "quota_exceeded" } },
    });
    expect(server.standIn.getCalls()).toEqual([]);
  });

  it("allows a premium reader's sixth rewrite", async () => {
    const server = await startServerForTest();
    await setPlan(server.context, reader.uid, { tier: "premium", expiresAt: null });
    await consumeRewrites(server, reader, FREE_LIMIT);
    expect((await server.requestRewrite(reader, ARTICLE)).data.status).toBe("ready");
  });

  it("serves a repeat at the limit", async () => {
    const server = await startServerForTest();
    await consumeRewrites(server, reader, FREE_LIMIT);
    const { data } = await server.requestRewrite(reader, { ...ARTICLE, articleId: "used-0" });
    expect(data).toMatchObject({ status: "ready", entitlement: { rewritesUsedToday: FREE_LIMIT } });
  });

  it("refuses another reader's cached rewrite at the limit", async () => {
    const server = await startServerForTest();
    await server.requestRewrite(await createTestReader(), ARTICLE);
    await consumeRewrites(server, reader, FREE_LIMIT);
    expect((await server.requestRewrite(reader, ARTICLE)).status).toBe(402);
  });

  it.each([
    ["different articles", (index: number) => `parallel-${index}`, 1],
    ["one article", () => "parallel", 10],
  ])(
    "charges one of ten parallel requests for %s with one rewrite left",
    async (_name, getArticleId, readyCount) => {
      const server = await startServerForTest();
      await consumeRewrites(server, reader, FREE_LIMIT - 1);
      const responses = await Promise.all(
        Array.from({ length: 10 }, (_, index) =>
          server.requestRewrite(reader, { ...ARTICLE, articleId: getArticleId(index) }),
        ),
      );
      expect(responses.filter(({ data }) => data.status === "ready")).toHaveLength(readyCount);
      expect(responses.filter(({ status }) => status === 402)).toHaveLength(10 - readyCount);
      expect(await getUsedCount(server, reader)).toBe(FREE_LIMIT);
    },
  );
});
