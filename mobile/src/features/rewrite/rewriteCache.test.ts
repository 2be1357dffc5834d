import type { CheckedRewrite } from "@softspoken/domain";
import { afterEach, expect, it, vi } from "vitest";
import { createSignedInPhone, type FakePhone } from "../../../test/fakePhone";
import { openTestSession } from "../../../test/openTestSession";
import { CACHE_LIMITS, openRewriteCache } from "./rewriteCache";

function createRewrite(title = "Flood"): CheckedRewrite {
  return {
    originalTitle: "Terrifying flood",
    title,
    isTitleFallback: false,
    passages: [],
    facts: [],
  };
}

async function openCache(phone: FakePhone) {
  return openRewriteCache(await openTestSession(phone));
}

function listStoredKeys(phone: FakePhone): string[] {
  return [...phone.storage.items.keys()].filter((key) => key.includes("/cache/rewrite/"));
}

afterEach(() => vi.useRealTimers());

it("evicts the oldest rewrite beyond the entry limit", async () => {
  const phone = await createSignedInPhone();
  const cache = await openCache(phone);
  for (let index = 0; index <= CACHE_LIMITS.entryCount; index++) {
    await cache.saveRewrite(`story-${index}`, createRewrite());
  }
  expect(cache.getRewrites()["story-0"]).toBeUndefined();
  expect(listStoredKeys(phone)).toHaveLength(CACHE_LIMITS.entryCount);
});

it("evicts the oldest rewrite beyond the length limit", async () => {
  const phone = await createSignedInPhone();
  const cache = await openCache(phone);
  const rewrite = createRewrite("x".repeat(CACHE_LIMITS.totalLength * 0.4));
  for (const rewriteId of ["first", "second", "third"]) await cache.saveRewrite(rewriteId, rewrite);
  expect(Object.keys((await openCache(phone)).getRewrites()).sort()).toEqual(["second", "third"]);
});

it("removes an expired rewrite at launch", async () => {
  const phone = await createSignedInPhone();
  await (await openCache(phone)).saveRewrite("story", createRewrite());
  vi.setSystemTime(Date.now() + CACHE_LIMITS.lifetimeMs + 1);
  await openCache(phone);
  expect(listStoredKeys(phone)).toEqual([]);
});

it("skips an unreadable row and keeps the others", async () => {
  const phone = await createSignedInPhone();
  const cache = await openCache(phone);
  await cache.saveRewrite("damaged", createRewrite());
  for (const key of listStoredKeys(phone)) phone.storage.items.set(key, "{");
  await cache.saveRewrite("intact", createRewrite());
  expect(Object.keys((await openCache(phone)).getRewrites())).toEqual(["intact"]);
});
