import { articleIdSchema } from "@softspoken/domain";
import { z } from "zod";
import type { ReaderStorage } from "../../storage/readerStorage";

export const MAX_CARD_PREFERENCE_COUNT = 1000;

/** Ordered from oldest to newest. The key has no cache prefix, so it is never evicted. */
const PREFERENCES_SLOT = {
  key: "cardPreferences",
  schema: z.array(z.object({ articleId: articleIdSchema, showRewritten: z.boolean() })),
};

/** Whether the reader chose the rewritten version, by article id. */
export type CardPreferences = Record<string, boolean | undefined>;

export async function readCardPreferences(storage: ReaderStorage): Promise<CardPreferences> {
  const preferences = (await storage.readValue(PREFERENCES_SLOT)) ?? [];
  return Object.fromEntries(
    preferences.map(({ articleId, showRewritten }) => [articleId, showRewritten]),
  );
}

export async function writeCardPreference(
  storage: ReaderStorage,
  articleId: string,
  showRewritten: boolean,
): Promise<void> {
  await storage.updateValue(PREFERENCES_SLOT, (preferences) => {
    const others = (preferences ?? []).filter((preference) => preference.articleId !== articleId);
    return [...others, { articleId, showRewritten }].slice(-MAX_CARD_PREFERENCE_COUNT);
  });
}
