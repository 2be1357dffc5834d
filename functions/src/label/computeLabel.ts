import {
  type Article,
  computeMentalLoad,
  countWords,
  getArticleText,
  type NutritionLabel,
} from "@softspoken/domain";
import { classifyText } from "./classifyText";

export function computeLabel(
  article: Pick<Article, "id" | "title" | "summary" | "bodyText">,
  computedAt: Date,
): NutritionLabel {
  const { intensity, tone } = classifyText(`${article.title} ${article.summary}`);
  return {
    articleId: article.id,
    intensity,
    tone,
    mentalLoad: computeMentalLoad(countWords(getArticleText(article)), intensity),
    computedAt: computedAt.toISOString(),
  };
}
