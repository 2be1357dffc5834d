import { articleSchema } from "@softspoken/domain";
import { z } from "zod";

const sourceStateSchema = z.object({
  etag: z.string().optional(),
  lastModified: z.string().optional(),
  /** Consecutive failures. */
  failureCount: z.int(),
  /** Epoch milliseconds before which the source is not requested. */
  retryAtMs: z.number(),
  /**
   * The first known date of each item in the source's last response, by article id. It includes
   * items that are not cached, so that an undated or re-dated one never returns as new.
   */
  publishedAtById: z.record(z.string(), z.string()),
});
export type SourceState = z.infer<typeof sourceStateSchema>;

const storySchema = articleSchema.omit({ section: true, isLocal: true }).extend({
  sourceUrl: z.string(),
  /** 0 once the story has a body or is known to be summary-only. */
  remainingPageAttempts: z.int(),
});
type Story = z.infer<typeof storySchema>;

/** A story during a refresh. It has no label while its text is new or changed. */
export type DraftStory = Omit<Story, "label"> & Partial<Pick<Story, "label">>;

export const cachedFeedSchema = z.object({
  expiresAtMs: z.number(),
  /** True when no source answered in the last refresh. */
  hasFailed: z.boolean(),
  /** By feed URL. */
  sources: z.record(z.string(), sourceStateSchema),
  /** In order of priority: each publisher's newest first. */
  stories: z.array(storySchema),
});
/** The cache of one section or region. */
export type CachedFeed = z.infer<typeof cachedFeedSchema>;
