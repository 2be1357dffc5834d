import { nutritionLabelSchema, type Article, type NutritionLabel } from "@softspoken/domain";
import { addDays } from "date-fns/addDays";
import { Timestamp, type DocumentReference } from "firebase-admin/firestore";
import { z } from "zod";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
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
  const references = stories
    .filter((story) => !story.label)
    .map((story) => getLabelReference(context, story.id));

  return context.getFirestore().runTransaction(async (transaction) => {
    const snapshots = references.length > 0 ? await transaction.getAll(...references) : [];
    const documents = snapshots.map((snapshot) => labelDocumentSchema.safeParse(snapshot.data()));
    const labelsByTextHash = new Map(documents.map(({ data }) => [data?.textHash, data?.label]));

    return stories.map((story) => {
      if (story.label) return { ...story, label: story.label };
      const { id, title, summary, bodyText } = story;
      const textHash = computeSha256(JSON.stringify([id, title, summary, bodyText]));
      const label = labelsByTextHash.get(textHash) ?? computeLabel(story, now);
      const deleteAt = addDays(now, RETENTION_DAYS);
      transaction.set(getLabelReference(context, id), { label, textHash, deleteAt });
      return { ...story, label };
    });
  });
}
