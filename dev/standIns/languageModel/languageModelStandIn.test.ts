import axios from "axios";
import { afterAll, beforeAll, beforeEach, expect, it } from "vitest";
import { listenOnLoopback, type RunningServer } from "../listenOnLoopback";
import { createLanguageModelStandIn } from "./languageModelStandIn";
import { rewriteByRules } from "./rewriter/rewriteByRules";

const TEXT = "A devastating blaze damaged 12 homes!";
const REWRITE = rewriteByRules(TEXT, "Anxious", "passage");
const REWRITE_INPUT = { kind: "passage", mood: "Anxious", text: TEXT };

const standIn = createLanguageModelStandIn();
let server: RunningServer;

beforeAll(async () => {
  server = await listenOnLoopback([standIn.router]);
});
beforeEach(() => standIn.setBehavior({}));
afterAll(() => server.close());

interface Completion {
  choices: { message: { content: string }; finish_reason: string }[];
}

async function requestCompletion(input: object, maxTokens = 100) {
  const messages = [
    { role: "system", content: "" },
    { role: "user", content: JSON.stringify(input) },
  ];
  const { status, data } = await axios.post<Partial<Completion>>(
    `${server.url}/v1/chat/completions`,
    { model: "stand-in", messages, max_tokens: maxTokens },
    { validateStatus: null },
  );
  const choice = data.choices?.[0];
  return { status, content: choice?.message.content, finishReason: choice?.finish_reason };
}

it("rewrites by rules", async () => {
  expect(await requestCompletion(REWRITE_INPUT)).toEqual({
    status: 200,
    content: REWRITE,
    finishReason: "stop",
  });
});

it("passes an unscripted review", async () => {
  const { content } = await requestCompletion({ original: TEXT, rewrite: "Unrelated." });
  expect(content).toBe('{"problems":[]}');
});

it("truncates a reply at max_tokens", async () => {
  expect(await requestCompletion(REWRITE_INPUT, 2)).toMatchObject({
    content: REWRITE.slice(0, 8),
    finishReason: "length",
  });
});

it("changes one number at a corruptNumberRate of 1", async () => {
  standIn.setBehavior({ corruptNumberRate: 1 });
  expect((await requestCompletion(REWRITE_INPUT)).content).toBe(REWRITE.replace("12", "22"));
});

it("corrupts about a tenth of the paragraphs at a corruptNumberRate of 0.1", async () => {
  standIn.setBehavior({ corruptNumberRate: 0.1 });
  const text = `${TEXT}\n`.repeat(500);
  const { content } = await requestCompletion({ ...REWRITE_INPUT, text }, 100_000);
  expect((content?.match(/22/g)?.length ?? 0) / 500).toBeCloseTo(0.1, 1);
});

it("gives a scripted reply maxUseCount times", async () => {
  standIn.setBehavior({ scriptedReplies: [{ task: "rewrite", content: "No.", maxUseCount: 1 }] });
  expect((await requestCompletion(REWRITE_INPUT)).content).toBe("No.");
  expect((await requestCompletion(REWRITE_INPUT)).content).toBe(REWRITE);
});

it("replaces the previous behaviour", async () => {
  standIn.setBehavior({ status: 503 });
  expect((await requestCompletion(REWRITE_INPUT)).status).toBe(503);
  standIn.setBehavior({ delayMs: 0 });
  expect((await requestCompletion(REWRITE_INPUT)).status).toBe(200);
});

it("responds with status 400 to an unknown prompt", async () => {
  expect((await requestCompletion({ question: "Why?" })).status).toBe(400);
});
