import { z } from "zod";

export const SECTION_IDS = [
  "world",
  "politics",
  "business",
  "technology",
  "science",
  "health",
  "environment",
  "culture",
  "sport",
  "travel",
  "food",
  "good-news",
] as const;
export const sectionIdSchema = z.enum(SECTION_IDS);
export type SectionId = z.infer<typeof sectionIdSchema>;

/** An article from a region's sources has the section "local". */
export const articleSectionSchema = z.enum([...SECTION_IDS, "local"]);
export type ArticleSection = z.infer<typeof articleSectionSchema>;

export const SECTION_NAMES: Record<ArticleSection, string> = {
  world: "World",
  politics: "Politics",
  business: "Business",
  technology: "Technology",
  science: "Science",
  health: "Health",
  environment: "Environment",
  culture: "Culture",
  sport: "Sport",
  travel: "Travel",
  food: "Food",
  "good-news": "Good news",
  local: "Local",
};

export const MAX_INTEREST_COUNT = 8;
