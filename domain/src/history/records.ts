import { z } from "zod";
import { articleIdSchema, nutritionLabelSchema } from "../article";
import { customMoodSchema, moodPresetSchema } from "../mood";
import { articleSectionSchema } from "../sections";
import { countCharacters } from "../text";

export const NOTE_MAX_LENGTH = 500;
export const MAX_MOOD_INTENSITY = 5;
const MAX_UTC_OFFSET_MINUTES = 14 * 60;

const idSchema = z.string().min(1).max(160);

const recordSchema = z.object({
  id: idSchema,
  /** Normalized to UTC with milliseconds, so that comparing the strings compares the times. */
  createdAt: z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString()),
  /** The phone's offset east of UTC at `createdAt`, so that travel moves no record to another day. */
  utcOffsetMinutes: z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
});
export type HistoryRecord = z.infer<typeof recordSchema>;

const storyShape = {
  articleId: articleIdSchema,
  section: articleSectionSchema,
  storyIntensity: nutritionLabelSchema.shape.intensity,
};

const checkInSchema = recordSchema
  .extend({
    source: z.literal("checkin"),
    preset: moodPresetSchema.nullable(),
    customText: customMoodSchema.nullable(),
    intensity: z.int().min(1).max(MAX_MOOD_INTENSITY).nullable(),
  })
  .refine(({ preset, customText }) => (preset === null) !== (customText === null), {
    path: ["preset"],
    error: "exactly one of preset and customText must be set",
  });
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInMood = Pick<CheckIn, "preset" | "customText" | "intensity">;

/** Copies the story's headline and label, so that it outlives the article cache. */
const reflectionSchema = recordSchema.extend({
  source: z.literal("reflection"),
  preset: moodPresetSchema,
  note: z
    .string()
    .refine(
      (note) => countCharacters(note) <= NOTE_MAX_LENGTH,
      `note must not exceed ${NOTE_MAX_LENGTH} characters`,
    )
    .nullable(),
  ...storyShape,
  headline: z.string(),
  /** The check-in that was active, which is never later than the reflection. */
  checkInId: idSchema.nullable(),
});
export type Reflection = z.infer<typeof reflectionSchema>;
export type ReflectionAnswer = Pick<Reflection, "preset" | "note">;

export const moodEntrySchema = z.discriminatedUnion("source", [checkInSchema, reflectionSchema]);
export type MoodEntry = CheckIn | Reflection;

export const readEventSchema = recordSchema.extend(storyShape);
export type ReadEvent = z.infer<typeof readEventSchema>;
