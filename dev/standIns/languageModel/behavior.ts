import { z } from "zod";

const scriptedReplySchema = z.strictObject({
  task: z.enum(["rewrite", "review"]),
  /** Restricts the reply to calls whose original text contains this string. */
  textIncludes: z.string().default(""),
  /** How many calls get this reply; all of them when absent. */
  maxUseCount: z.int().positive().optional(),
  content: z.string(),
  finishReason: z.string().default("stop"),
});

export const behaviorSchema = z.strictObject({
  /** The time to the first token. */
  delayMs: z.number().min(0).default(0),
  /** The generation speed of each request; instantaneous when absent. */
  tokensPerSecond: z.number().positive().optional(),
  status: z.int().min(200).max(599).default(200),
  /** The probability that a rewrite which contains digits has one number changed. */
  corruptNumberRate: z.number().min(0).max(1).default(0),
  /** Seeds the choice of corrupted replies. */
  seed: z.int().default(1),
  /** The first entry that matches a call replaces the generated reply. */
  scriptedReplies: z.array(scriptedReplySchema).default([]),
});

export type LanguageModelBehavior = z.input<typeof behaviorSchema>;
export type ResolvedBehavior = z.output<typeof behaviorSchema>;
