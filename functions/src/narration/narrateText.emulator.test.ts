import {
  DURATION_HEADER,
  errorResponseSchema,
  type Entitlement,
  type NarrateRequest,
} from "@softspoken/domain";
import type { AxiosResponse } from "axios";
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { startSpeechServer } from "../../../dev/standIns/speech/startSpeechServer";
import {
  createTestContext,
  createTestReader,
  FIXED_CLOCK,
  startTestServer,
} from "../../test/testServer";
import { setPlan } from "../entitlement/setPlan";
import type { OptionOverrides } from "../options";
import { createSpeechSynthesizer } from "./speechSynthesizer";
import { decodeMp3 } from "./test/mp3Fixtures";

/** Synthesis is CPU-bound, so the default deadline can pass on a loaded machine. */
const LONG_TIMEOUT_MS = 80_000;

const speechServer = await startSpeechServer();
beforeEach(() => speechServer.setBehavior({}));
afterAll(() => speechServer.close());

async function createFixture(narration: OptionOverrides["narration"] = {}) {
  const getSpeechSynthesizer = async () => createSpeechSynthesizer(speechServer.config);
  const context = createTestContext(
    { ...FIXED_CLOCK, getSpeechSynthesizer },
    { narration: { timeoutMs: LONG_TIMEOUT_MS, ...narration } },
  );
  const reader = await createTestReader();
  const startServer = async () => {
    const server = await startTestServer(context);
    onTestFinished(() => server.close());
    return server;
  };
  const defaultServer = await startServer();
  return {
    startServer,
    setPremium: (expiresAt: Date | null) =>
      setPlan(context, reader.uid, { tier: "premium", expiresAt }),
    requestNarration: (overrides: Partial<NarrateRequest> = {}, server = defaultServer) => {
      const body = { sourceId: "a", narratorId: "wren", text: "Bridge reopens", ...overrides };
      return server.callFunction<Buffer>("narrate", body, reader, { responseType: "arraybuffer" });
    },
    readUsedCount: async () => {
      const { data } = await defaultServer.callFunction<Entitlement>("getEntitlement", {}, reader);
      return data.narrationsUsedToday;
    },
  };
}

function readError({ status, data }: AxiosResponse<Buffer>) {
  return { status, code: errorResponseSchema.parse(JSON.parse(data.toString())).error.code };
}

describe("audio", () => {
  it("is one MP3 of every passage, with a duration within 2% of the decoded length", async () => {
    const { requestNarration } = await createFixture({ maxPassageLength: 80 });
    const paragraph = "The old bridge opened to traffic again on Monday after a year of repairs.";
    const { headers, data } = await requestNarration({ text: `${paragraph}\n\n`.repeat(8) });
    const decoded = await decodeMp3(data);
    const declaredSec = Number(headers[DURATION_HEADER.toLowerCase()]);
    expect(headers["content-type"]).toBe("audio/mpeg");
    expect(decoded.errors).toEqual([]);
    expect(decoded.durationSec).toBeGreaterThan(8 * 4);
    expect(Math.abs(declaredSec / decoded.durationSec - 1)).toBeLessThan(0.02);
  });

  it("omits a bare URL", async () => {
    const { requestNarration } = await createFixture();
    const withUrl = await requestNarration({ text: "Bridge reopens https://example.org/bridge" });
    const withoutUrl = await requestNarration({ text: "Bridge reopens" });
    expect([withUrl.status, withUrl.data.length]).toEqual([200, withoutUrl.data.length]);
  });
});

describe("premium narrators", () => {
  const PREMIUM_REQUIRED = { status: 402, code: "premium_required" };

  it.each(["fergus", "sol"] as const)("refuses %s to a free reader", async (narratorId) => {
    const { requestNarration } = await createFixture();
    expect(readError(await requestNarration({ narratorId }))).toEqual(PREMIUM_REQUIRED);
  });

  it("serves a premium reader", async () => {
    const { requestNarration, setPremium } = await createFixture();
    await setPremium(null);
    expect((await requestNarration({ narratorId: "fergus" })).status).toBe(200);
  });

  it("refuses a reader whose premium has expired", async () => {
    const { requestNarration, setPremium } = await createFixture();
    await setPremium(new Date("2020-01-01"));
    expect(readError(await requestNarration({ narratorId: "sol" }))).toEqual(PREMIUM_REQUIRED);
  });
});

describe("quota", () => {
  it.each([
    ["the same request", {}, 1],
    ["another narrator", { narratorId: "alder" }, 2],
    ["other text under the same sourceId", { text: "Bridge closes" }, 2],
  ] as const)("after a narration and %s (%j), has charged %i", async (_name, overrides, count) => {
    const { requestNarration, readUsedCount } = await createFixture();
    await requestNarration();
    await requestNarration(overrides);
    expect(await readUsedCount()).toBe(count);
  });

  it("charges one of ten parallel requests to two servers when one is left", async () => {
    const { requestNarration, readUsedCount, startServer } = await createFixture();
    await requestNarration({ text: "First" });
    await requestNarration({ text: "Second" });
    const servers = [await startServer(), await startServer()];
    const responses = await Promise.all(
      Array.from({ length: 10 }, (_, index) =>
        requestNarration({ text: `Story ${index}` }, servers[index % 2]),
      ),
    );
    const errors = responses.filter(({ status }) => status !== 200).map(readError);
    expect(errors).toEqual(Array(9).fill({ status: 402, code: "quota_exceeded" }));
    expect(await readUsedCount()).toBe(3);
  });
});

describe("failures", () => {
  it.each([
    [429, { status: 429, code: "rate_limited" }],
    [503, { status: 429, code: "rate_limited" }],
    [500, { status: 502, code: "upstream_failed" }],
    [200, { status: 502, code: "upstream_failed" }],
  ])("reports status %i without audio as %j, uncharged", async (status, expected) => {
    const { requestNarration, readUsedCount } = await createFixture();
    speechServer.setBehavior({ status });
    expect(readError(await requestNarration())).toEqual(expected);
    expect(await readUsedCount()).toBe(0);
  });

  it("reports a timeout, uncharged", async () => {
    const { requestNarration, readUsedCount } = await createFixture({ timeoutMs: 50 });
    speechServer.setBehavior({ delayMs: 600_000 });
    expect(readError(await requestNarration())).toEqual({ status: 504, code: "timeout" });
    expect(await readUsedCount()).toBe(0);
  });

  it.each([
    ["4,001 words", "word ".repeat(4001), { status: 413, code: "text_too_long" }],
    ["28,001 characters", "語".repeat(28_001), { status: 413, code: "text_too_long" }],
    ["only a URL", "https://example.org", { status: 400, code: "invalid_request" }],
  ])("refuses text of %s", async (_name, text, expected) => {
    const { requestNarration } = await createFixture();
    expect(readError(await requestNarration({ text }))).toEqual(expected);
  });
});
