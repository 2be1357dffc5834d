import { z } from "zod";
import { articleIdSchema, articleSchema } from "../article";
import { regionCodeSchema } from "../regions";
import { SECTION_IDS, sectionIdSchema } from "../sections";

export const feedRequestSchema = z.object({
  sections: z.array(sectionIdSchema).max(SECTION_IDS.length),
  regionCode: regionCodeSchema.nullish(),
});
export type FeedRequest = z.infer<typeof feedRequestSchema>;

export const feedResponseSchema = z.object({
  articles: z.array(articleSchema),
  /** True when every source of a requested section failed, so its stories may be old or missing. */
  isStale: z.boolean(),
});
export type FeedResponse = z.infer<typeof feedResponseSchema>;

export const labelRequestSchema = z.object({ articleId: articleIdSchema });
