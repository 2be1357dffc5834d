import { joinPassages } from "@softspoken/domain";
import { once } from "node:events";
import { setImmediate as waitForNextTick } from "node:timers/promises";
import { afterEach, describe, expect, it, vi } from "vitest";
import type { LanguageModel } from "../adapters";
import { generateRewrite, UnsafeRewriteError } from "./generateRewrite";
import { DEFAULT_REWRITE_OPTIONS } from "./options";
import { createFakeModel, PASSING_REVIEW, softenText } from "./test/fakeModel";

// Five words each.
const TITLE = "Mill blaze closes the road";
const FIRST = "The blaze damaged 12 homes.";
const SECOND = "Crews stopped the blaze overnight.";

function generate(
  model: LanguageModel,
  paragraphs: string[],
  {
    maxConcurrentCalls = DEFAULT_REWRITE_OPTIONS.maxConcurrentCalls,
    signal = new AbortController().signal,
  } = {},
) {
  const article = { title: TITLE, text: paragraphs.join("\n\n"), mood: "Anxious" };
  return generateRewrite(
    model,
    article,
    { ...DEFAULT_REWRITE_OPTIONS, maxConcurrentCalls },
    signal,
  );
}

function createModelFailingOn(failingText: string) {
  return createFakeModel({
    rewrite: ({ text }) => (text === failingText ? null : softenText(text)),
  });
}

async function rejectOnAbort(signal: AbortSignal): Promise<never> {
  await once(signal, "abort");
  throw new Error("aborted");
}

it("rewrites the headline and each paragraph", async () => {
  expect(await generate(createFakeModel(), [FIRST, SECOND])).toEqual({
    title: softenText(TITLE),
    isTitleFallback: false,
    passages: [FIRST, SECOND].map((original) => ({
      original,
      rewrite: softenText(original),
      startsParagraph: true,
      isFallback: false,
    })),
  });
});

it("rewrites a story that has only a headline", async () => {
  expect(await generate(createFakeModel(), [])).toMatchObject({
    title: softenText(TITLE),
    passages: [],
  });
});

it("delivers a paragraph that is one quotation without a model call", async () => {
  const model = createFakeModel();
  const quotation = `"${SECOND}"`;
  const { passages } = await generate(model, [quotation]);
  expect(passages).toMatchObject([{ rewrite: quotation, isFallback: false }]);
  expect(model.rewriteInputs.map(({ kind }) => kind)).toEqual(["headline"]);
});

describe("fallback", () => {
  it("keeps and marks a failing passage that is exactly a third of the words", async () => {
    const { passages } = await generate(createModelFailingOn(FIRST), [FIRST, SECOND]);
    expect(passages).toMatchObject([
      { rewrite: FIRST, isFallback: true },
      { rewrite: softenText(SECOND), isFallback: false },
    ]);
  });

  it("keeps and marks a failing headline", async () => {
    expect(await generate(createModelFailingOn(TITLE), [FIRST, SECOND])).toMatchObject({
      title: TITLE,
      isTitleFallback: true,
    });
  });

  it("fails the article when more than a third of the words fail", async () => {
    const longer = "The blaze damaged 12 empty homes.";
    await expect(generate(createModelFailingOn(longer), [longer, SECOND])).rejects.toThrow(
      UnsafeRewriteError,
    );
  });

  it("fails a story whose only text, the headline, fails", async () => {
    await expect(generate(createModelFailingOn(TITLE), [])).rejects.toThrow(UnsafeRewriteError);
  });

  it("stops calling the model once the article has failed", async () => {
    const model = createFakeModel({ rewrite: () => null });
    const paragraphs = Array<string>(29).fill(FIRST);
    await expect(generate(model, paragraphs, { maxConcurrentCalls: 1 })).rejects.toThrow();
    await waitForNextTick();
    expect(model.rewriteInputs).toHaveLength(11 * 3);
  });
});

describe("concurrency", () => {
  it("runs exactly maxConcurrentCalls calls at once", async () => {
    let activeCount = 0;
    let maxActiveCount = 0;
    const model = createFakeModel({
      rewrite: async ({ text }) => {
        maxActiveCount = Math.max(maxActiveCount, ++activeCount);
        await waitForNextTick();
        activeCount--;
        return text;
      },
    });
    await generate(model, Array<string>(10).fill(FIRST), { maxConcurrentCalls: 3 });
    expect(maxActiveCount).toBe(3);
  });

  it("keeps the paragraph order when replies arrive out of order", async () => {
    const model = createFakeModel({
      rewrite: async ({ text }) => {
        if (text === FIRST) await waitForNextTick();
        return softenText(text);
      },
    });
    const { passages } = await generate(model, [FIRST, SECOND]);
    expect(joinPassages(passages, "rewrite")).toBe(softenText(`${FIRST}\n\n${SECOND}`));
  });

  it("aborts the other calls when one call throws", async () => {
    const signals: AbortSignal[] = [];
    const model = createFakeModel({
      rewrite: ({ text }, signal) => {
        signals.push(signal);
        return text === SECOND ? Promise.reject(new Error("busy")) : rejectOnAbort(signal);
      },
    });
    await expect(generate(model, [FIRST, SECOND])).rejects.toThrow("busy");
    expect(signals.map((signal) => signal.aborted)).toEqual([true, true, true]);
  });

  it("starts no queued call after the deadline", async () => {
    const deadline = new AbortController();
    const model = createFakeModel({ rewrite: (_input, signal) => rejectOnAbort(signal) });
    const result = generate(model, [FIRST, SECOND], {
      maxConcurrentCalls: 1,
      signal: deadline.signal,
    });
    await waitForNextTick();
    deadline.abort();
    await expect(result).rejects.toThrow("aborted");
    expect(model.rewriteInputs).toHaveLength(1);
  });
});

describe("in simulated time, at 400 ms to the first token and 50 tokens a second", () => {
  afterEach(() => {
    vi.useRealTimers();
  });

  function delayReply(reply: string): Promise<string> {
    const tokenCount = reply.length / 4;
    return new Promise((resolve) => setTimeout(() => resolve(reply), 400 + tokenCount * 20));
  }

  it.each([
    ["600 short paragraphs", Array<string>(600).fill(FIRST)],
    ["one paragraph", [Array<string>(600).fill(FIRST).join(" ")]],
    ["one sentence", [Array<string>(600).fill("the blaze spread over fields").join(" ")]],
  ])("rewrites 3,000 words in %s within half of the deadline", async (_name, paragraphs) => {
    vi.useFakeTimers();
    const startedAtMs = Date.now();
    const model = createFakeModel({
      rewrite: ({ text }) => delayReply(softenText(text)),
      review: () => delayReply(PASSING_REVIEW),
    });
    const [{ passages }] = await Promise.all([generate(model, paragraphs), vi.runAllTimersAsync()]);
    expect(joinPassages(passages, "rewrite")).toBe(softenText(paragraphs.join("\n\n")));
    expect(Date.now() - startedAtMs).toBeLessThan(DEFAULT_REWRITE_OPTIONS.timeoutMs / 2);
  });
});
