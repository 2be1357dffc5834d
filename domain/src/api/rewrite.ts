import { z } from "zod";
import { articleIdSchema } from "../article";
import { entitlementSchema } from "../entitlement";
import { customMoodSchema } from "../mood";

export const MAX_REWRITE_WORD_COUNT = 4000;

export const rewriteRequestSchema = z.object({
  articleId: articleIdSchema,
  title: z.string().trim().min(1).max(1000),
  text: z.string(),
  moodKey: z.string().max(128),
  /** A preset's name, such as "Anxious", or the reader's own words. */
  mood: customMoodSchema,
});
export type RewriteRequest = z.infer<typeof rewriteRequestSchema>;

export const passageSchema = z.object({
  original: z.string(),
  rewrite: z.string(),
  /** False when the passage continues a long paragraph that the previous passage began. */
  startsParagraph: z.boolean(),
  /** True when no rewrite passed the fact check, so `rewrite` equals `original`. */
  isFallback: z.boolean(),
});
export type Passage = z.infer<typeof passageSchema>;

export const rewriteContentSchema = z.object({
  title: z.string(),
  /** True when no rewritten headline passed the fact check, so `title` is the original. */
  isTitleFallback: z.boolean(),
  /** The body only, in order. */
  passages: z.array(passageSchema),
});
export type RewriteContent = z.infer<typeof rewriteContentSchema>;

export const rewriteResponseSchema = z.discriminatedUnion("status", [
  rewriteContentSchema.extend({
    status: z.literal("ready"),
    text: z.string(),
    entitlement: entitlementSchema,
  }),
  z.object({
    status: z.literal("failed"),
    reason: z.enum(["unsafe", "timeout", "unavailable"]),
  }),
]);
export type RewriteResponse = z.infer<typeof rewriteResponseSchema>;
