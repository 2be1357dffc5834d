import { nutritionLabelSchema, type Article, type NutritionLabel } from "@softspoken/domain";
import { addDays } from "date-fns/addDays";
import { Timestamp, type DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { writeUnlessConflict } from "../firestore/conditionalWrites";
import { computeSha256 } from "../hashing";

const RETENTION_DAYS = 30;

const labelDocumentSchema = z.object({
  label: nutritionLabelSchema,
  textHash: z.string(),
  deleteAt: z.instanceof(Timestamp),
});

type StoryText = Pick<Article, "id" | "title" | "summary" | "bodyText">;

function getLabelReference(context: ServerContext, articleId: string): DocumentReference {
  // A caller's id may hold "/" or be a name that Firestore reserves; its hash is always valid.
  return context.getFirestore().collection(COLLECTIONS.labels).doc(computeSha256(articleId));
}

export async function findLabel(
  context: ServerContext,
  articleId: string,
): Promise<NutritionLabel | null> {
  const snapshot = await getLabelReference(context, articleId).get();
  const document = labelDocumentSchema.safeParse(snapshot.data()).data;
  return document && document.deleteAt.toDate() > context.getCurrentTime() ? document.label : null;
}

/**
 * Gives a label to each story that has none, and stores it. Text that another section has labelled
 * keeps that label. `computeLabel` is a parameter so that a lookup does not load the weights.
 */
export async function labelStories<Story extends StoryText & { label?: NutritionLabel }>(
  context: ServerContext,
  stories: Story[],
  computeLabel: (story: StoryText, computedAt: Date) => NutritionLabel,
): Promise<(Story & { label: NutritionLabel })[]> {
  const now = context.getCurrentTime();
  const firestore = context.getFirestore();
  const references = stories
    .filter((story) => !story.label)
    .map((story) => getLabelReference(context, story.id));
  const snapshots = references.length > 0 ? await firestore.getAll(...references) : [];
  const snapshotsById = new Map(snapshots.map((snapshot) => [snapshot.id, snapshot]));
  const batch = firestore.batch();

  const labelledStories = stories.map((story) => {
    if (story.label) return { ...story, label: story.label };
    const reference = getLabelReference(context, story.id);
    const snapshot = snapshotsById.get(reference.id);
    const stored = labelDocumentSchema.safeParse(snapshot?.data()).data;
    const textHash = computeSha256(JSON.stringify([story.title, story.summary, story.bodyText]));
    const label = stored?.textHash === textHash ? stored.label : computeLabel(story, now);
    const fields = { label, textHash, deleteAt: addDays(now, RETENTION_DAYS) };
    const lastUpdateTime = snapshot?.updateTime;
    if (lastUpdateTime) batch.update(reference, fields, { lastUpdateTime });
    else batch.create(reference, fields);
    return { ...story, label };
  });

  // A conflict means that another section's refresh has just stored one of these labels.
  const isStored = references.length === 0 || (await writeUnlessConflict(batch.commit())) !== null;
  return isStored ? labelledStories : labelStories(context, stories, computeLabel);
}
