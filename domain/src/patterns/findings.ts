import type { MoodEntry, Reflection } from "../history/records";
import { isMoodRecent } from "../mood";
import type { ArticleSection } from "../sections";
import { MOOD_SCORES } from "./moodScale";

export const MIN_FINDING_SAMPLE_SIZE = 5;
export const MIN_HIGH_INTENSITY = 7;
export const MAX_LOW_INTENSITY = 3;
/** A section or an intensity band is singled out only when this share of its reflections agree. */
const MIN_AGREEMENT = 2 / 3;

/** Ordered so that a tie reports no change. */
const MOOD_CHANGES = ["same", "worse", "better"] as const;
type MoodChange = (typeof MOOD_CHANGES)[number];

type StoryGroup = ArticleSection | "highIntensity" | "lowIntensity" | "all";

export interface MoodComparison {
  reflection: Reflection;
  change: MoodChange;
}

/** The mood was `change` after `count` of the `sampleSize` stories in `group`. */
export interface Finding {
  group: StoryGroup;
  change: MoodChange;
  count: number;
  sampleSize: number;
}

/** Compares each reflection with its check-in in `entries`, if that is a preset under 6 hours older. */
export function compareMoods(
  reflections: readonly Reflection[],
  entries: readonly MoodEntry[],
): MoodComparison[] {
  const entriesById = new Map<string | null, MoodEntry>(entries.map((entry) => [entry.id, entry]));
  return reflections.flatMap((reflection): MoodComparison[] => {
    const checkIn = entriesById.get(reflection.checkInId);
    if (!checkIn?.preset) return [];
    if (!isMoodRecent(checkIn.createdAt, new Date(reflection.createdAt))) return [];
    const difference = MOOD_SCORES[reflection.preset] - MOOD_SCORES[checkIn.preset];
    if (difference === 0) return [{ reflection, change: "same" }];
    return [{ reflection, change: difference > 0 ? "better" : "worse" }];
  });
}

/** Returns the clearest section and an intensity band that adds to it, or else the overall tally. */
export function selectFindings(comparisons: readonly MoodComparison[]): Finding[] {
  if (comparisons.length < MIN_FINDING_SAMPLE_SIZE) return [];
  const sections = [...new Set(comparisons.map(({ reflection }) => reflection.section))];
  const [section] = listClearFindings(sections, comparisons);
  const bands = listClearFindings(["highIntensity", "lowIntensity"], comparisons);
  // A band with the section's own change and size most likely describes the same stories.
  const band =
    bands.find(({ change }) => change !== section?.change) ??
    bands.find(({ sampleSize }) => sampleSize !== section?.sampleSize);
  const findings = [section, band].filter((finding) => finding !== undefined);
  return findings.length > 0 ? findings : [tallyGroup("all", comparisons)];
}

/** Returns the groups with enough reflections that agree, the clearest first. */
function listClearFindings(
  groups: readonly StoryGroup[],
  comparisons: readonly MoodComparison[],
): Finding[] {
  return groups
    .map((group) => tallyGroup(group, comparisons))
    .filter(({ sampleSize }) => sampleSize >= MIN_FINDING_SAMPLE_SIZE)
    .filter((finding) => getAgreement(finding) >= MIN_AGREEMENT)
    .sort((a, b) => getAgreement(b) - getAgreement(a) || b.sampleSize - a.sampleSize);
}

function getAgreement({ count, sampleSize }: Finding): number {
  return count / sampleSize;
}

/** Returns the most frequent change in `group`. */
function tallyGroup(group: StoryGroup, comparisons: readonly MoodComparison[]): Finding {
  const sample = comparisons.filter(({ reflection }) => isInGroup(reflection, group));
  return MOOD_CHANGES.map((change) => ({
    group,
    change,
    count: sample.filter((comparison) => comparison.change === change).length,
    sampleSize: sample.length,
  })).reduce((best, finding) => (finding.count > best.count ? finding : best));
}

function isInGroup({ section, storyIntensity }: Reflection, group: StoryGroup): boolean {
  if (group === "highIntensity") return storyIntensity >= MIN_HIGH_INTENSITY;
  if (group === "lowIntensity") return storyIntensity <= MAX_LOW_INTENSITY;
  return group === "all" || group === section;
}
