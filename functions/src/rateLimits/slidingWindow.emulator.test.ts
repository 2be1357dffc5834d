import { GrpcStatus, Timestamp } from "firebase-admin/firestore";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { createTestContext } from "../../test/testServer";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { runContendedTransaction } from "../firestore/runContendedTransaction";
import { countRequest, type RateLimit } from "./slidingWindow";

const LIMIT = { subject: ["generation", "reader"], maxCount: 2, windowMs: 60_000 };
const ABORTED_ERROR = Object.assign(new Error("Lock timeout."), { code: GrpcStatus.ABORTED });
const CLOSED_ERROR = Object.assign(new Error("Transaction is invalid or closed."), {
  code: GrpcStatus.INVALID_ARGUMENT,
});
const OUTAGE_ERROR = Object.assign(new Error("No connection."), { code: GrpcStatus.UNAVAILABLE });

let context: ServerContext;
let nowMs: number;

beforeEach(() => {
  nowMs = 0;
  context = createTestContext({ getCurrentTime: () => new Date(nowMs) });
});

async function consumeRateLimit(serverContext: ServerContext, limit: RateLimit) {
  await runContendedTransaction(serverContext, (transaction) =>
    countRequest(serverContext, transaction, [limit]),
  );
}

/** Consumes `LIMIT` at each time, and returns whether each request was allowed. */
async function consumeAtTimes(timesMs: number[]): Promise<boolean[]> {
  const results = [];
  for (const timeMs of timesMs) {
    nowMs = timeMs;
    const [result] = await Promise.allSettled([consumeRateLimit(context, LIMIT)]);
    results.push(result.status === "fulfilled");
  }
  return results;
}

function failTransactions(error: Error): void {
  vi.spyOn(context.getFirestore(), "runTransaction").mockRejectedValue(error);
}

describe("consumeRateLimit", () => {
  it("allows maxCount requests in a window", async () => {
    expect(await consumeAtTimes([0, 0, 0])).toEqual([true, true, false]);
  });

  it("allows one more request when the oldest leaves the window", async () => {
    expect(await consumeAtTimes([0, 50_000, 60_000, 61_000])).toEqual([true, true, true, false]);
  });

  it("does not count refused requests", async () => {
    const results = await consumeAtTimes([0, 0, 59_000, 59_000, 60_000]);
    expect(results).toEqual([true, true, false, false, true]);
  });

  it("reports the seconds until the oldest request leaves the window, rounded up", async () => {
    await consumeAtTimes([0, 20_500]);
    await expect(consumeRateLimit(context, LIMIT)).rejects.toMatchObject({
      code: "rate_limited",
      details: { retryAfterSeconds: 40 },
    });
  });

  it("counts each subject separately", async () => {
    await consumeRateLimit(context, { ...LIMIT, subject: ["generation", "other-reader"] });
    expect(await consumeAtTimes([0, 0])).toEqual([true, true]);
  });

  it("stores a TTL at the end of the window", async () => {
    await consumeRateLimit(context, LIMIT);
    const { docs } = await context.getFirestore().collection(COLLECTIONS.rateLimits).get();
    expect(docs.map((document) => document.data())).toMatchObject([
      { deleteAt: Timestamp.fromMillis(60_000) },
    ]);
  });

  // A request that loses every attempt to contention is refused too, so fewer may be allowed.
  it("allows at most maxCount of 20 parallel requests", async () => {
    const results = await Promise.allSettled(
      Array.from({ length: 20 }, () => consumeRateLimit(context, LIMIT)),
    );
    const refusals = results.filter(({ status }) => status === "rejected");
    expect(results.length - refusals.length).toBeLessThanOrEqual(LIMIT.maxCount);
    expect(refusals).toMatchObject(refusals.map(() => ({ reason: { code: "rate_limited" } })));
  });

  it("repeats a transaction that was closed under contention", async () => {
    vi.spyOn(context.getFirestore(), "runTransaction").mockRejectedValueOnce(CLOSED_ERROR);
    expect(await consumeAtTimes([0, 0, 0])).toEqual([true, true, false]);
  });

  it.each([ABORTED_ERROR, CLOSED_ERROR])(
    "reports a persistent $message as rate_limited",
    async (error) => {
      failTransactions(error);
      await expect(consumeRateLimit(context, LIMIT)).rejects.toMatchObject({
        code: "rate_limited",
        details: { retryAfterSeconds: 1 },
      });
    },
  );

  it("does not report a Firestore outage as rate_limited", async () => {
    failTransactions(OUTAGE_ERROR);
    await expect(consumeRateLimit(context, LIMIT)).rejects.toBe(OUTAGE_ERROR);
  });
});
