import express, { type Request } from "express";
import { inspect } from "node:util";
import { describe, expect, it, onTestFinished } from "vitest";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import type { CompletionRequest } from "../adapters";
import { createChatCompletionsModel } from "./chatCompletionsModel";

const REQUEST: CompletionRequest = {
  systemPrompt: "instructions",
  userPrompt: "private article text",
  maxTokens: 64,
  temperature: 0.4,
  signal: new AbortController().signal,
};

function buildCompletion(content: string | null, finishReason = "stop") {
  return { choices: [{ message: { content }, finish_reason: finishReason }] };
}

async function startModel(responseBody: object, { status = 200, apiKey = "" } = {}) {
  const requests: Request[] = [];
  const router = express
    .Router()
    .post("/v1/chat/completions", express.json(), (request, response) => {
      requests.push(request);
      response.status(status).json(responseBody);
    });
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());
  const model = createChatCompletionsModel({ baseUrl: `${server.url}/v1`, model: "small", apiKey });
  return { model, requests };
}

describe("the request", () => {
  it("follows the chat-completions format", async () => {
    const { model, requests } = await startModel(buildCompletion("reply"));
    await model.completeChat(REQUEST);
    expect(requests[0]?.body).toEqual({
      model: "small",
      messages: [
        { role: "system", content: "instructions" },
        { role: "user", content: "private article text" },
      ],
      temperature: 0.4,
      max_tokens: 64,
      reasoning_effort: "none",
      stream: false,
    });
  });

  it("passes a JSON schema as response_format", async () => {
    const { model, requests } = await startModel(buildCompletion("{}"));
    const jsonSchema = { name: "review", schema: { type: "object" } };
    await model.completeChat({ ...REQUEST, jsonSchema });
    expect(requests[0]?.body).toMatchObject({
      response_format: { type: "json_schema", json_schema: jsonSchema },
    });
  });

  it.each([
    ["secret-key", "Bearer secret-key"],
    ["", undefined],
  ])("with apiKey %j has the Authorization header %j", async (apiKey, expected) => {
    const { model, requests } = await startModel(buildCompletion("reply"), { apiKey });
    await model.completeChat(REQUEST);
    expect(requests[0]?.get("Authorization")).toBe(expected);
  });

  it("is not sent once the signal has aborted", async () => {
    const { model, requests } = await startModel(buildCompletion("reply"));
    await expect(model.completeChat({ ...REQUEST, signal: AbortSignal.abort() })).rejects.toThrow();
    expect(requests).toEqual([]);
  });
});

describe("the reply", () => {
  it.each([" reply\n", "<think>plan\nsteps</think>\nreply", "plan</think>reply"])(
    "is extracted from the content %j",
    async (content) => {
      const { model } = await startModel(buildCompletion(content));
      expect(await model.completeChat(REQUEST)).toBe("reply");
    },
  );

  it.each(["length", "content_filter", "tool_calls", "abort", "error", "repetition"])(
    "is null when finish_reason is %s",
    async (finishReason) => {
      const { model } = await startModel(buildCompletion("partial", finishReason));
      expect(await model.completeChat(REQUEST)).toBeNull();
    },
  );

  it.each([null, "", " \n", "<think>plan</think>"])(
    "is null for the content %j",
    async (content) => {
      const { model } = await startModel(buildCompletion(content));
      expect(await model.completeChat(REQUEST)).toBeNull();
    },
  );
});

describe("an error", () => {
  it.each([
    [429, "rate_limited"],
    [503, "rate_limited"],
    [400, "upstream_failed"],
    [500, "upstream_failed"],
  ])("with status %i has the code %s", async (status, code) => {
    const { model } = await startModel({}, { status });
    await expect(model.completeChat(REQUEST)).rejects.toMatchObject({ code });
  });

  it.each([{ error: "overloaded" }, { choices: [] }])("is thrown for the body %j", async (body) => {
    const { model } = await startModel(body);
    await expect(model.completeChat(REQUEST)).rejects.toMatchObject({ code: "upstream_failed" });
  });

  it("contains neither the prompt nor the API key", async () => {
    const { model } = await startModel({}, { status: 500, apiKey: "secret-key" });
    const error = await model.completeChat(REQUEST).catch((caught: unknown) => caught);
    expect(inspect(error, { depth: null })).not.toMatch(/private article text|secret-key/);
  });
});
