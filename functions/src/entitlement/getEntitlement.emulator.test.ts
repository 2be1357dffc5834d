import { TIME_ZONE_HEADER } from "@softspoken/domain";
import { describe, expect, it, onTestFinished } from "vitest";
import { createTestReader, startTestServer } from "../../test/testServer";
import { setPlan } from "./setPlan";
import { createQuotaFixture } from "./test/quotaFixture";

const PREMIUM_PLAN = { tier: "premium" as const, expiresAt: new Date("2027-01-11T15:00:00Z") };

describe("getEntitlement", () => {
  it("gives a new reader the free tier, in the time zone of the request", async () => {
    const server = await startTestServer((await createQuotaFixture()).context);
    onTestFinished(() => server.close());
    const response = await server.callFunction("getEntitlement", {}, await createTestReader(), {
      headers: { [TIME_ZONE_HEADER]: "Pacific/Auckland" },
    });
    expect(response.data).toEqual({
      tier: "free",
      expiresAt: null,
      rewritesUsedToday: 0,
      narrationsUsedToday: 0,
      dayKey: "2027-01-12",
      resetsAt: "2027-01-12T11:00:00.000Z",
    });
  });

  it("writes nothing", async () => {
    const quota = await createQuotaFixture();
    await quota.readEntitlement();
    expect(await quota.readDocument()).toBeUndefined();
  });

  it("returns a new plan with the counters from before it", async () => {
    const quota = await createQuotaFixture();
    await quota.chargeRequests(2, "rewrite");
    await quota.chargeRequests(1, "narration");
    await setPlan(quota.context, quota.reader.uid, PREMIUM_PLAN);
    expect(await quota.readEntitlement()).toMatchObject({
      tier: "premium",
      expiresAt: "2027-01-11T15:00:00.000Z",
      rewritesUsedToday: 2,
      narrationsUsedToday: 1,
    });
  });
});

describe("expired premium", () => {
  async function createExpiredFixture() {
    const quota = await createQuotaFixture();
    await setPlan(quota.context, quota.reader.uid, PREMIUM_PLAN);
    await quota.chargeRequests(6);
    quota.setTime("2027-01-11T15:00:00Z");
    return quota;
  }

  it("is reported as free", async () => {
    const quota = await createExpiredFixture();
    expect((await quota.readEntitlement()).tier).toBe("free");
  });

  it("has the free limit", async () => {
    const quota = await createExpiredFixture();
    await expect(quota.runRequest("a")).rejects.toMatchObject({ code: "quota_exceeded" });
  });
});
