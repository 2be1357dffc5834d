import { z } from "zod";
import { articleSectionSchema } from "./sections";
import { countWords } from "./text";

/** Ordered from the heaviest tone to the lightest. */
export const TONES = ["distressing", "serious", "neutral", "hopeful", "uplifting"] as const;
export type Tone = (typeof TONES)[number];

export const articleIdSchema = z.string().min(1).max(128);
const scoreSchema = z.int().min(0).max(10);

export const nutritionLabelSchema = z.object({
  articleId: articleIdSchema,
  intensity: scoreSchema,
  tone: z.enum(TONES),
  mentalLoad: scoreSchema,
  computedAt: z.iso.datetime(),
});
export type NutritionLabel = z.infer<typeof nutritionLabelSchema>;

export const articleSchema = z.object({
  id: articleIdSchema,
  section: articleSectionSchema,
  isLocal: z.boolean(),
  /** The publisher's name. */
  source: z.string(),
  title: z.string(),
  summary: z.string(),
  link: z.string().regex(/^https?:\/\//),
  publishedAt: z.iso.datetime(),
  fetchedAt: z.iso.datetime(),
  /** Plain text with a blank line between paragraphs; null for a summary-only story. */
  bodyText: z.string().nullable(),
  label: nutritionLabelSchema,
});
export type Article = z.infer<typeof articleSchema>;

export function getArticleText(article: Pick<Article, "bodyText" | "summary">): string {
  return article.bodyText ?? article.summary;
}

const MAX_MENTAL_LOAD = 10;
const WORDS_PER_LOAD_POINT = 150;

export function computeMentalLoad(text: string, intensity: number): number {
  const wordCount = countWords(text, MAX_MENTAL_LOAD * WORDS_PER_LOAD_POINT);
  return Math.round(Math.min(MAX_MENTAL_LOAD, wordCount / WORDS_PER_LOAD_POINT + intensity / 2));
}
