import type { Article } from "../../article";

const LATEST_TIME_MS = Date.parse("2027-01-11T09:00:00Z");

type StoryOverrides = Partial<Article> & { ageMinutes?: number; intensity?: number };

export function createStory({
  id = "story",
  ageMinutes = 0,
  intensity = 3,
  ...overrides
}: StoryOverrides = {}): Article {
  const publishedAt = new Date(LATEST_TIME_MS - ageMinutes * 60_000).toISOString();
  return {
    id,
    section: "world",
    isLocal: false,
    source: "Coast Courier",
    title: "Harbour reopens",
    summary: "",
    link: `https://example.test/${id}`,
    publishedAt,
    fetchedAt: publishedAt,
    bodyText: null,
    label: { articleId: id, intensity, tone: "neutral", mentalLoad: 2, computedAt: publishedAt },
    ...overrides,
  };
}
