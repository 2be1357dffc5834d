import type { Article } from "../article";
import type { MoodPreset } from "../mood";
import { interleaveLists, interleavePublishers, sortStoriesNewestFirst } from "./storyOrder";

const MAX_STORY_COUNT = 60;
const MIN_HEAVY_STORY_INTENSITY = 8;
const MIN_DEFERRING_MOOD_INTENSITY = 4;

interface RankingMood {
  preset: MoodPreset | null;
  intensity: number | null;
}

export interface RankedStories {
  mainStories: Article[];
  /** The heavy stories that follow the divider; empty unless the mood defers them. */
  deferredStories: Article[];
}

/** Reports whether the mood is Anxious or Low with an intensity of 4 or more. */
export function isDeferringHeavyStories({ preset, intensity }: RankingMood): boolean {
  const isSensitiveMood = preset === "anxious" || preset === "low";
  return isSensitiveMood && intensity !== null && intensity >= MIN_DEFERRING_MOOD_INTENSITY;
}

/** Selects at most 60 stories and orders them newest first. `mood` is null before a check-in. */
export function rankStories(articles: readonly Article[], mood: RankingMood | null): RankedStories {
  const stories = sortStoriesNewestFirst(selectEqualShares(articles));
  const isDeferring = mood !== null && isDeferringHeavyStories(mood);
  const isDeferred = ({ label }: Article): boolean =>
    isDeferring && label.intensity >= MIN_HEAVY_STORY_INTENSITY;
  return {
    mainStories: stories.filter((story) => !isDeferred(story)),
    deferredStories: stories.filter(isDeferred),
  };
}

/** Round-robin over sections, and over publishers within each, so that none displaces the rest. */
function selectEqualShares(articles: readonly Article[]): Article[] {
  const sections = [...new Set(articles.map((article) => article.section))];
  const storiesBySection = sections.map((section) =>
    interleavePublishers(articles.filter((article) => article.section === section)),
  );
  return interleaveLists(storiesBySection).slice(0, MAX_STORY_COUNT);
}
