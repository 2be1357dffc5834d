import { z } from "zod";

const requestSchema = z.object({
  model: z.string(),
  messages: z.tuple([
    z.object({ role: z.literal("system"), content: z.string() }),
    z.object({ role: z.literal("user"), content: z.string() }),
  ]),
  max_tokens: z.int().positive(),
});

const rewriteInputSchema = z
  .object({ kind: z.enum(["headline", "passage"]), mood: z.string(), text: z.string() })
  .transform((input) => ({ task: "rewrite" as const, ...input }));
const reviewInputSchema = z
  .object({ original: z.string(), rewrite: z.string() })
  .transform(({ original }) => ({ task: "review" as const, text: original }));
const inputSchema = z.union([rewriteInputSchema, reviewInputSchema]);

/** One request of the rewrite pipeline. `text` is the original text in both tasks. */
export type ModelCall = z.output<typeof inputSchema> & { maxTokens: number };

/** Returns null unless `requestBody` is a chat completion with one of the pipeline's prompts. */
export function parseModelCall(requestBody: unknown): ModelCall | null {
  try {
    const { messages, max_tokens: maxTokens } = requestSchema.parse(requestBody);
    return { ...inputSchema.parse(JSON.parse(messages[1].content)), maxTokens };
  } catch {
    return null;
  }
}
