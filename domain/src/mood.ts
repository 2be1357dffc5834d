import { z } from "zod";
import { collapseWhitespace, countCharacters } from "./text";

export const MOOD_PRESETS = [
  "anxious",
  "low",
  "tired",
  "neutral",
  "curious",
  "upbeat",
  "focused",
] as const;
export const moodPresetSchema = z.enum(MOOD_PRESETS);
export type MoodPreset = z.infer<typeof moodPresetSchema>;

export const MOOD_NAMES: Record<MoodPreset, string> = {
  anxious: "Anxious",
  low: "Low",
  tired: "Tired",
  neutral: "Neutral",
  curious: "Curious",
  upbeat: "Upbeat",
  focused: "Focused",
};

export const CUSTOM_MOOD_MAX_LENGTH = 120;
export const customMoodSchema = z
  .string()
  .transform(collapseWhitespace)
  .refine((text) => text !== "", "custom mood must not be empty")
  .refine(
    (text) => countCharacters(text) <= CUSTOM_MOOD_MAX_LENGTH,
    `custom mood must not exceed ${CUSTOM_MOOD_MAX_LENGTH} characters`,
  );

/** Returns the preset whose name equals `mood`, ignoring case, or null for a custom mood. */
export function findMoodPreset(mood: string): MoodPreset | null {
  return moodPresetSchema.safeParse(mood.trim().toLowerCase()).data ?? null;
}

export type HashText = (text: string) => string | Promise<string>;

/** Returns the preset id, or the SHA-256 hex digest that `hashText` computes for a custom mood. */
export async function computeMoodKey(mood: string, hashText: HashText): Promise<string> {
  return findMoodPreset(mood) ?? (await hashText(collapseWhitespace(mood).toLowerCase()));
}

const MOOD_LIFETIME_MS = 6 * 60 * 60 * 1000;

/** Reports whether a check-in made at `createdAt` is less than 6 hours old at `now`. */
export function isMoodRecent(createdAt: string, now: Date): boolean {
  return now.getTime() - Date.parse(createdAt) < MOOD_LIFETIME_MS;
}
