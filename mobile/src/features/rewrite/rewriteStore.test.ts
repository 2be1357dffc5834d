import { describe, expect, it } from "vitest";
import type { FakePhone } from "../../../test/fakePhone";
import { createArticle, createEntitlement } from "../../../test/fixtures";
import { openTestSession } from "../../../test/openTestSession";
import { getRewriteId } from "./rewriteStore";
import {
  ANXIOUS_MOOD,
  answerRewrites,
  createReadyResponse,
  createRewritingPhone,
  delayRewrites,
  exhaustRewrites,
  failRewrites,
  REWRITTEN_TITLE,
} from "./test/rewriteFixtures";

const ARTICLE = createArticle();
const CORRECTED_ARTICLE = createArticle({ bodyText: "A ferocious gale cut power to 9,000 homes." });
const REWRITE_ID = getRewriteId(ARTICLE.id, ANXIOUS_MOOD);

async function openStore(existingPhone?: FakePhone) {
  const phone = existingPhone ?? (await createRewritingPhone());
  const session = await openTestSession(phone);
  const { getState } = session.rewrites;
  return { phone, session, getState, requestRewrite: getState().requestRewrite };
}

describe("a rewrite request", () => {
  it("sends the story with a preset's name and key", async () => {
    const { phone, requestRewrite } = await openStore();
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    expect(phone.getRequests("rewrite")[0]?.body).toEqual({
      articleId: ARTICLE.id,
      title: ARTICLE.title,
      text: ARTICLE.bodyText,
      mood: "Anxious",
      moodKey: "anxious",
    });
  });

  it("passes on the entitlement of the response", async () => {
    const { session, requestRewrite } = await openStore();
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    expect(session.entitlement.getState().current?.rewritesUsedToday).toBe(1);
  });

  it("is sent once for a double tap", async () => {
    const { phone, requestRewrite } = await openStore();
    await Promise.all([
      requestRewrite(ARTICLE, ANXIOUS_MOOD),
      requestRewrite(ARTICLE, ANXIOUS_MOOD),
    ]);
    expect(phone.getRequests("rewrite")).toHaveLength(1);
  });

  it("stores nothing when it ends after a sign-out", async () => {
    const { phone, session, requestRewrite } = await openStore();
    const releaseResponses = delayRewrites(phone);
    const completion = requestRewrite(ARTICLE, ANXIOUS_MOOD);
    await session.close();
    releaseResponses();
    await completion;
    expect((await openStore(phone)).getState().rewrites).toEqual({});
  });
});

describe("a stored rewrite", () => {
  it("is served offline after a restart", async () => {
    const { phone, requestRewrite } = await openStore();
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    phone.setOnline(false);
    const restarted = await openStore(phone);
    expect(await restarted.requestRewrite(ARTICLE, ANXIOUS_MOOD)).toBeNull();
    expect(restarted.getState().rewrites[REWRITE_ID]?.title).toBe(REWRITTEN_TITLE);
  });

  it("is not reused for another mood", async () => {
    const { phone, requestRewrite } = await openStore();
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    await requestRewrite(ARTICLE, { ...ANXIOUS_MOOD, name: "Tired", key: "tired" });
    expect(phone.getRequests("rewrite")).toHaveLength(2);
  });

  it("is replaced after a publisher's correction", async () => {
    const { getState, requestRewrite } = await openStore();
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    await requestRewrite(CORRECTED_ARTICLE, ANXIOUS_MOOD);
    expect(getState().rewrites[REWRITE_ID]?.passages[0]?.rewrite).toContain("9,000");
  });

  it("is not replaced by a late response for the uncorrected text", async () => {
    const { phone, getState, requestRewrite } = await openStore();
    const releaseResponses = delayRewrites(phone);
    const lateCompletion = requestRewrite(ARTICLE, ANXIOUS_MOOD);
    await expect.poll(() => phone.getRequests("rewrite")).toHaveLength(1);
    answerRewrites(phone);
    await requestRewrite(CORRECTED_ARTICLE, ANXIOUS_MOOD);
    releaseResponses();
    await lateCompletion;
    expect(getState().rewrites[REWRITE_ID]?.passages[0]?.rewrite).toContain("9,000");
  });

  it("is still shown when storage is full", async () => {
    const { phone, getState, requestRewrite } = await openStore();
    phone.storage.isWriteFailing = () => true;
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    expect(getState().rewrites[REWRITE_ID]?.title).toBe(REWRITTEN_TITLE);
  });
});

describe("a failure", () => {
  it.each([
    ["quota_exceeded", "limit"],
    ["rate_limited", "busy"],
    ["timeout", "timeout"],
    ["unreachable", "unreachable"],
    ["text_too_long", "tooLong"],
    ["internal", "unavailable"],
  ] as const)("maps the error %s to %s", async (code, failure) => {
    const { phone, requestRewrite } = await openStore();
    failRewrites(phone, code);
    expect(await requestRewrite(ARTICLE, ANXIOUS_MOOD)).toBe(failure);
  });

  it("is reported for a malformed response", async () => {
    const { phone, requestRewrite } = await openStore();
    phone.handlers.rewrite = () => ({ data: "<html>" });
    expect(await requestRewrite(ARTICLE, ANXIOUS_MOOD)).toBe("unavailable");
  });

  it("is reported, and nothing stored, when the phone's own check finds a changed fact", async () => {
    const { phone, getState, requestRewrite } = await openStore();
    const title = REWRITTEN_TITLE.replace("3,100", "310");
    phone.handlers.rewrite = (request) => ({ data: { ...createReadyResponse(request), title } });
    expect(await requestRewrite(ARTICLE, ANXIOUS_MOOD)).toBe("unsafe");
    expect(getState().rewrites).toEqual({});
  });

  it("needs no request for text over the word limit", async () => {
    const { phone, requestRewrite } = await openStore();
    const article = createArticle({ bodyText: "word ".repeat(4001) });
    expect(await requestRewrite(article, ANXIOUS_MOOD)).toBe("tooLong");
    expect(phone.getRequests("rewrite")).toEqual([]);
  });

  it("at the limit refreshes a counter that was out of date", async () => {
    const { phone, session, requestRewrite } = await openStore();
    await expect.poll(() => session.entitlement.getState().current).not.toBeNull();
    exhaustRewrites(phone, "free");
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    expect(session.entitlement.getState().current?.rewritesUsedToday).toBe(5);
  });

  it("at the limit is repeated without a second request", async () => {
    const { phone, requestRewrite } = await openStore();
    exhaustRewrites(phone, "free");
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    expect(await requestRewrite(ARTICLE, ANXIOUS_MOOD)).toBe("limit");
    expect(phone.getRequests("rewrite")).toHaveLength(1);
  });

  it("at the limit is cleared by an upgrade", async () => {
    const { phone, session, getState, requestRewrite } = await openStore();
    exhaustRewrites(phone, "free");
    await requestRewrite(ARTICLE, ANXIOUS_MOOD);
    expect(getState().attempts[REWRITE_ID]?.failure).toBe("limit");
    const premium = createEntitlement({ tier: "premium", rewritesUsedToday: 5 });
    session.entitlement.getState().setEntitlement(premium);
    expect(getState().attempts[REWRITE_ID]).toBeUndefined();
  });
});
