import express, { type Request, type Response, type Router } from "express";
import { setTimeout as sleep } from "node:timers/promises";
import { behaviorSchema, type LanguageModelBehavior } from "./behavior";
import { parseModelCall, type ModelCall } from "./modelCall";
import { createReplyGenerator } from "./replyGenerator";

export interface LanguageModelStandIn {
  router: Router;
  /** Replaces the behaviour and clears the recorded calls. `{}` restores the default. */
  setBehavior: (behavior: LanguageModelBehavior) => void;
  /** The calls since the last `setBehavior`, oldest first. */
  getCalls: () => readonly ModelCall[];
  /** The number of calls that are neither answered nor aborted. */
  getActiveCallCount: () => number;
}

const CHARACTERS_PER_TOKEN = 4;
const MAX_RECORDED_CALL_COUNT = 1000;

/** A chat-completions server that rewrites by rules and, unless scripted, passes every review. */
export function createLanguageModelStandIn(): LanguageModelStandIn {
  let behavior = behaviorSchema.parse({});
  let generateReply = createReplyGenerator(behavior);
  let calls: ModelCall[] = [];
  let activeCallCount = 0;

  async function completeChat(request: Request, response: Response): Promise<void> {
    const call = parseModelCall(request.body);
    if (!call) {
      response.status(400).json({ error: { message: "body is not a rewrite or review request" } });
      return;
    }
    calls = [...calls.slice(1 - MAX_RECORDED_CALL_COUNT), call];
    activeCallCount++;
    response.once("close", () => activeCallCount--);

    const { delayMs, status, tokensPerSecond } = behavior;
    if (status !== 200) {
      await sleep(delayMs, undefined, { ref: false });
      response.status(status).json({ error: { message: `simulated status ${status}` } });
      return;
    }
    const reply = generateReply(call);
    const content = reply.content.slice(0, call.maxTokens * CHARACTERS_PER_TOKEN);
    const tokenCount = Math.ceil(content.length / CHARACTERS_PER_TOKEN);
    const generationMs = tokensPerSecond ? (tokenCount / tokensPerSecond) * 1000 : 0;
    await sleep(delayMs + generationMs, undefined, { ref: false });
    response.json({
      object: "chat.completion",
      choices: [
        {
          index: 0,
          message: { role: "assistant", content },
          finish_reason: content === reply.content ? reply.finishReason : "length",
        },
      ],
      usage: { completion_tokens: tokenCount },
    });
  }

  return {
    router: express
      .Router()
      .post("/v1/chat/completions", express.json({ limit: "1mb" }), completeChat),
    setBehavior(nextBehavior) {
      behavior = behaviorSchema.parse(nextBehavior);
      generateReply = createReplyGenerator(behavior);
      calls = [];
    },
    getCalls: () => calls,
    getActiveCallCount: () => activeCallCount,
  };
}
