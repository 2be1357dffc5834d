import { z } from "zod";
import type { CompletionRequest, LanguageModel } from "../adapters";
import { HttpError } from "../http/HttpError";
import { createUpstreamClient } from "../upstream/createUpstreamClient";

interface ChatCompletionsConfig {
  /** Ends in /v1. */
  baseUrl: string;
  model: string;
  apiKey?: string;
}

const MAX_RESPONSE_BYTES = 1024 * 1024;
/** Some chat templates put the opening tag in the prompt, so only the closing tag is reliable. */
const REASONING_BLOCK = /^[^]*<\/think>/;

const choiceSchema = z.object({
  message: z.object({ content: z.string().nullish() }),
  finish_reason: z.string().nullish(),
});
const completionSchema = z.object({ choices: z.tuple([choiceSchema], z.unknown()) });

export function createChatCompletionsModel(config: ChatCompletionsConfig): LanguageModel {
  const client = createUpstreamClient({
    baseUrl: config.baseUrl,
    bearerToken: config.apiKey,
    maxResponseBytes: MAX_RESPONSE_BYTES,
  });
  return {
    async completeChat(request) {
      const body = buildRequestBody(config.model, request);
      const response = await client.post<unknown>("chat/completions", body, {
        signal: request.signal,
      });
      return extractReply(response.data);
    },
  };
}

function buildRequestBody(model: string, request: CompletionRequest): object {
  return {
    model,
    messages: [
      { role: "system", content: request.systemPrompt },
      { role: "user", content: request.userPrompt },
    ],
    temperature: request.temperature,
    max_tokens: request.maxTokens,
    // Reasoning would consume both max_tokens and the deadline.
    reasoning_effort: "none",
    stream: false,
    response_format: request.jsonSchema && { type: "json_schema", json_schema: request.jsonSchema },
  };
}

function extractReply(responseBody: unknown): string | null {
  const completion = completionSchema.safeParse(responseBody);
  if (!completion.success) {
    throw new HttpError("upstream_failed", "language model response is not a chat completion");
  }
  const [{ message, finish_reason: finishReason }] = completion.data.choices;
  if (finishReason !== "stop") return null;
  return message.content?.replace(REASONING_BLOCK, "").trim() || null;
}
