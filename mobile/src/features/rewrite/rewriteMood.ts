import {
  computeMoodKey,
  getDisplayMood,
  type CheckIn,
  type DisplayMood,
  type HashText,
} from "@softspoken/domain";

export interface RewriteMood extends DisplayMood {
  /** The preset's id or a hash, so that no stored rewrite holds the words of a custom mood. */
  key: string;
  createdAt: string;
}

export async function createRewriteMood(
  checkIn: CheckIn | null,
  hashText: HashText,
): Promise<RewriteMood | null> {
  if (checkIn === null) return null;
  const mood = getDisplayMood(checkIn);
  return { ...mood, key: await computeMoodKey(mood.name, hashText), createdAt: checkIn.createdAt };
}
