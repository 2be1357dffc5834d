import { describe, expect, it, vi } from "vitest";
import { authorizeCacheHit } from "./quota";
import { setPlan } from "./setPlan";
import { createQuotaFixture, produceChargeable, produceUnchargeable } from "./test/quotaFixture";

const QUOTA_EXCEEDED = { code: "quota_exceeded" };

describe("charging", () => {
  it("returns the value with the charged entitlement", async () => {
    const quota = await createQuotaFixture();
    expect(await quota.runRequest("a")).toMatchObject({
      value: "result",
      entitlement: { rewritesUsedToday: 1, narrationsUsedToday: 0 },
    });
  });

  it.each([
    ["free", "rewrite", 5],
    ["free", "narration", 3],
    ["premium", "rewrite", 100],
    ["premium", "narration", 50],
  ] as const)("limits a %s reader's %s count to %i", async (tier, kind, limit) => {
    const quota = await createQuotaFixture();
    await setPlan(quota.context, quota.reader.uid, { tier, expiresAt: null });
    await quota.chargeRequests(limit, kind);
    const produce = vi.fn(produceChargeable);
    await expect(quota.runRequest("a", produce, kind)).rejects.toMatchObject(QUOTA_EXCEEDED);
    expect(produce).not.toHaveBeenCalled();
  });

  it("allows a narration at the rewrite limit", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(5);
    const { entitlement } = await quota.runRequest("charged-0", produceChargeable, "narration");
    expect(entitlement.narrationsUsedToday).toBe(1);
  });

  it("releases the reservation of an unchargeable result", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(4);
    await quota.runRequest("a", produceUnchargeable);
    expect((await quota.runRequest("b")).entitlement.rewritesUsedToday).toBe(5);
  });

  it("releases the reservation and rethrows when produce throws", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(4);
    const error = new Error("model failed");
    await expect(quota.runRequest("a", () => Promise.reject(error))).rejects.toBe(error);
    expect((await quota.runRequest("b")).entitlement.rewritesUsedToday).toBe(5);
  });

  it("repeats a charged request for free at the limit", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(5);
    expect((await quota.runRequest("charged-2")).entitlement.rewritesUsedToday).toBe(5);
  });

  it("stores no request part in the reader's document", async () => {
    const quota = await createQuotaFixture();
    await quota.runRequest("article-anxious");
    await quota.runRequest("article-scattered", produceUnchargeable);
    expect(JSON.stringify(await quota.readDocument())).not.toMatch(/article|anxious|scattered/);
  });
});

describe("authorizeCacheHit", () => {
  async function authorizeAfterCharges(chargeCount: number, articleId: string) {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(chargeCount);
    const request = { kind: "rewrite" as const, requestParts: [articleId] };
    await authorizeCacheHit(quota.context, quota.reader, request);
    return (await quota.readEntitlement()).rewritesUsedToday;
  }

  it("is free below the limit", async () => {
    expect(await authorizeAfterCharges(4, "a")).toBe(4);
  });

  it("refuses a new request at the limit", async () => {
    await expect(authorizeAfterCharges(5, "a")).rejects.toMatchObject(QUOTA_EXCEEDED);
  });

  it("allows a charged request at the limit", async () => {
    expect(await authorizeAfterCharges(5, "charged-0")).toBe(5);
  });
});

describe("the rate limit on uncharged generation", () => {
  const OPTIONS = { maxUnchargedCount: 3, unchargedWindowMs: 600_000 };

  async function exhaustRateLimit() {
    const quota = await createQuotaFixture(OPTIONS);
    await quota.runRequest("repeated");
    await quota.runRequest("repeated");
    await quota.runRequest("unchanged", produceUnchargeable);
    await expect(
      quota.runRequest("failed", () => Promise.reject(new Error("x"))),
    ).rejects.toThrow();
    return quota;
  }

  it("counts repeats, unchanged results and failures", async () => {
    const quota = await exhaustRateLimit();
    quota.setTime("2027-01-11T12:04:00Z");
    await expect(quota.runRequest("a")).rejects.toMatchObject({
      code: "rate_limited",
      details: { retryAfterSeconds: 360 },
    });
  });

  it("ends with its window", async () => {
    const quota = await exhaustRateLimit();
    quota.setTime("2027-01-11T12:10:00Z");
    expect((await quota.runRequest("a")).entitlement.rewritesUsedToday).toBe(2);
  });

  it("does not count charged generations", async () => {
    const quota = await createQuotaFixture(OPTIONS);
    await quota.chargeRequests(5);
    expect((await quota.readEntitlement()).rewritesUsedToday).toBe(5);
  });
});

describe("a new day", () => {
  it("keeps the counters until local midnight", async () => {
    const quota = await createQuotaFixture();
    quota.reader.timeZone = "Asia/Kolkata";
    await quota.chargeRequests(5);
    quota.setTime("2027-01-11T18:29:59Z");
    await expect(quota.runRequest("a")).rejects.toMatchObject(QUOTA_EXCEEDED);
  });

  it("resets both counters at local midnight", async () => {
    const quota = await createQuotaFixture();
    quota.reader.timeZone = "Asia/Kolkata";
    await quota.chargeRequests(2, "rewrite");
    await quota.chargeRequests(2, "narration");
    quota.setTime("2027-01-11T18:30:00Z");
    expect(await quota.readEntitlement()).toMatchObject({
      dayKey: "2027-01-12",
      rewritesUsedToday: 0,
      narrationsUsedToday: 0,
    });
  });

  it("charges yesterday's request again", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(3);
    quota.setTime("2027-01-12T09:00:00Z");
    expect((await quota.runRequest("charged-0")).entitlement.rewritesUsedToday).toBe(1);
  });

  it("charges a request that spans midnight to the new day", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(4);
    quota.setTime("2027-01-11T23:59:55Z");
    const { finishRequest } = await quota.startRequest("a");
    quota.setTime("2027-01-12T00:00:05Z");
    const { entitlement } = await finishRequest();
    expect(entitlement).toMatchObject({ dayKey: "2027-01-12", rewritesUsedToday: 1 });
  });

  it.each(["Pacific/Kiritimati", "Pacific/Pago_Pago"])(
    "does not begin when the reader switches to %s",
    async (timeZone) => {
      const quota = await createQuotaFixture();
      await quota.chargeRequests(5);
      quota.reader.timeZone = timeZone;
      await expect(quota.runRequest("a")).rejects.toMatchObject(QUOTA_EXCEEDED);
    },
  );
});
