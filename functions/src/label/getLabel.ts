import type { NutritionLabel } from "@softspoken/domain";
import type { ServerContext } from "../context";
import { HttpError } from "../http/HttpError";
import { findLabel } from "./labelStore";

/** Returns the label that `feed` returned with the article. */
export async function getLabel(
  context: ServerContext,
  { articleId }: { articleId: string },
): Promise<NutritionLabel> {
  const label = await findLabel(context, articleId);
  if (!label) throw new HttpError("not_found", "articleId names no recent article");
  return label;
}
