import {
  type Article,
  computeMentalLoad,
  getArticleText,
  type NutritionLabel,
} from "@softspoken/domain";
import { classifyText } from "./classifyText";

/** Intensity and tone come from the headline and lead; mental load also counts the full text. */
export function computeLabel(
  article: Pick<Article, "id" | "title" | "summary" | "bodyText">,
  computedAt: Date,
): NutritionLabel {
  const lead = article.summary.trim() || (article.bodyText ?? "");
  const { intensity, tone } = classifyText(`${article.title}\n${lead}`);
  return {
    articleId: article.id,
    intensity,
    tone,
    mentalLoad: computeMentalLoad(getArticleText(article), intensity),
    computedAt: computedAt.toISOString(),
  };
}
