import { z } from "zod";
import { narratorIdSchema } from "../narrators";

export const MAX_NARRATION_WORD_COUNT = 4000;

export const narrateRequestSchema = z.object({
  sourceId: z.string().min(1).max(256),
  narratorId: narratorIdSchema,
  /** The headline, a blank line, then the body. */
  text: z.string().trim().min(1),
});
export type NarrateRequest = z.infer<typeof narrateRequestSchema>;
