import { z } from "zod";
import { DEFAULT_NARRATOR_ID, narratorIdSchema } from "./narrators";
import { MAX_INTEREST_COUNT, sectionIdSchema } from "./sections";

export const settingsSchema = z
  .object({
    onboardedAt: z.iso.datetime().nullable(),
    interests: z.array(sectionIdSchema).max(MAX_INTEREST_COUNT),
    regionCode: z.string().nullable(),
    mutedWords: z.array(z.string().min(1)),
    narratorId: narratorIdSchema,
    backgroundAudio: z.boolean(),
    theme: z.enum(["system", "light", "dark"]),
    hasSeenToggleHint: z.boolean(),
  })
  .refine((settings) => settings.onboardedAt === null || settings.interests.length > 0, {
    path: ["interests"],
    error: "interests must not be empty once onboardedAt is set",
  });
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  onboardedAt: null,
  interests: [],
  regionCode: null,
  mutedWords: [],
  narratorId: DEFAULT_NARRATOR_ID,
  backgroundAudio: false,
  theme: "system",
  hasSeenToggleHint: false,
};
