import { describe, expect, it } from "vitest";
import { deleteAccount } from "../auth/deleteAccount";
import { setPlan } from "./setPlan";
import { createQuotaFixture, produceChargeable, produceUnchargeable } from "./test/quotaFixture";

describe("parallel requests", () => {
  it("charges ten identical requests once, and serves all of them with one rewrite left", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(4);
    const results = await Promise.all(Array.from({ length: 10 }, () => quota.runRequest("a")));
    expect(results.map(({ entitlement }) => entitlement.rewritesUsedToday)).toEqual(
      Array(10).fill(5),
    );
  });

  it("loses no charge among 30 requests that begin without a document", async () => {
    const quota = await createQuotaFixture();
    const outcomes = await Promise.allSettled(
      Array.from({ length: 30 }, (_, index) => quota.runRequest(`article-${index}`)),
    );
    const errors = outcomes.filter((outcome) => outcome.status === "rejected");
    expect(errors).toMatchObject(Array(25).fill({ reason: { code: "quota_exceeded" } }));
    expect((await quota.readEntitlement()).rewritesUsedToday).toBe(5);
  });

  it("loses no charge or release among a premium reader's 30 requests", async () => {
    const quota = await createQuotaFixture();
    await setPlan(quota.context, quota.reader.uid, { tier: "premium", expiresAt: null });
    await Promise.all(
      Array.from({ length: 30 }, (_, index) =>
        quota.runRequest(`article-${index}`, index < 20 ? produceChargeable : produceUnchargeable),
      ),
    );
    expect(await quota.readDocument()).toMatchObject({
      rewritesUsedToday: 20,
      unchargedGenerations: Array(10).fill({ isReserved: false }),
    });
  });

  it("does not hold an allowance for a running repeat", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(4);
    await quota.startRequest("charged-0");
    expect((await quota.runRequest("a")).entitlement.rewritesUsedToday).toBe(5);
  });

  it("keeps a plan that was set during a request", async () => {
    const quota = await createQuotaFixture();
    const { finishRequest } = await quota.startRequest("a");
    await setPlan(quota.context, quota.reader.uid, { tier: "premium", expiresAt: null });
    const { entitlement } = await finishRequest();
    expect(entitlement).toMatchObject({ tier: "premium", rewritesUsedToday: 1 });
  });
});

describe("a reservation left by a crashed instance", () => {
  async function reserveLastRewrite() {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(4);
    await quota.startRequest("crashed");
    return quota;
  }

  it("holds the allowance for its lifetime", async () => {
    const quota = await reserveLastRewrite();
    quota.setTime("2027-01-11T12:00:59Z");
    await expect(quota.runRequest("a")).rejects.toMatchObject({ code: "quota_exceeded" });
  });

  it("expires without a charge", async () => {
    const quota = await reserveLastRewrite();
    quota.setTime("2027-01-11T12:01:00Z");
    expect((await quota.runRequest("a")).entitlement.rewritesUsedToday).toBe(5);
  });

  it("does not block a retry of the same request", async () => {
    const quota = await reserveLastRewrite();
    expect((await quota.runRequest("crashed")).entitlement.rewritesUsedToday).toBe(5);
  });
});

describe("account deletion", () => {
  it("leaves no document when a request finishes afterwards", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(1);
    const { finishRequest } = await quota.startRequest("a");
    await deleteAccount(quota.context, {}, quota.reader);
    await expect(finishRequest()).rejects.toMatchObject({ code: "unauthenticated" });
    expect(await quota.readDocument()).toBeUndefined();
  });

  it("leaves no document when an authenticated request reserves afterwards", async () => {
    const quota = await createQuotaFixture();
    await deleteAccount(quota.context, {}, quota.reader);
    await expect(quota.runRequest("a")).rejects.toMatchObject({ code: "unauthenticated" });
    expect(await quota.readDocument()).toBeUndefined();
  });
});
