import {
  getEntryText,
  getLocalDateTime,
  isSupportNeeded,
  MAX_LOW_INTENSITY,
  MIN_HIGH_INTENSITY,
  MOOD_NAMES,
  MOOD_PRESETS,
  SECTION_NAMES,
  type DaySummary,
  type Finding,
  type MoodEntry,
  type PeriodSummary,
} from "@softspoken/domain";
import { differenceInCalendarDays, format, isSameYear, parseISO } from "date-fns";
import { formatCount } from "../../formatCount";

export const CUSTOM_MOOD_NAME = "Your own words";

const CHANGE_WORDS = { better: "better", worse: "worse", same: "about the same" };

function describeStories(group: Finding["group"]): string {
  if (group === "highIntensity")
    return `stories with an intensity of ${MIN_HIGH_INTENSITY} or more`;
  if (group === "lowIntensity") return `stories with an intensity of ${MAX_LOW_INTENSITY} or less`;
  return group === "all" ? "stories" : `${SECTION_NAMES[group]} stories`;
}

/** States what followed a story, never what the story caused. */
export function describeFinding({ group, change, count, sampleSize }: Finding): string {
  return `You felt ${CHANGE_WORDS[change]} after ${count} of ${sampleSize} ${describeStories(group)}.`;
}

/** Returns text such as "Anxious · 4". A custom mood about self-harm is not echoed. */
export function describeEntryMood(entry: MoodEntry): string {
  const customName = isSupportNeeded(entry) ? CUSTOM_MOOD_NAME : getEntryText(entry);
  const name = entry.preset ? MOOD_NAMES[entry.preset] : customName;
  return entry.source === "checkin" && entry.intensity ? `${name} · ${entry.intensity}` : name;
}

/** Uses the clock time at which the entry was made, wherever the phone is now. */
export function describeEntryTime(
  entry: MoodEntry,
  today: string,
  formatTime: (date: Date) => string,
): string {
  const date = parseISO(getLocalDateTime(entry));
  return `${describeDay(date, parseISO(today))}, ${formatTime(date)}`;
}

function describeDay(date: Date, today: Date): string {
  const ageInDays = differenceInCalendarDays(today, date);
  if (ageInDays === 0) return "Today";
  if (ageInDays === 1) return "Yesterday";
  return format(date, isSameYear(date, today) ? "d MMM" : "d MMM yyyy");
}

function formatSpokenDay(day: string): string {
  return format(parseISO(day), "EEEE d MMMM");
}

/** The mood timeline as a screen reader speaks it. */
export function describeMoodChart(days: readonly DaySummary[]): string {
  const presets = days.flatMap((day) => day.presets);
  const counts = [
    ...MOOD_PRESETS.map((preset) => ({
      name: MOOD_NAMES[preset],
      count: presets.filter((other) => other === preset).length,
    })),
    { name: CUSTOM_MOOD_NAME, count: days.reduce((sum, day) => sum + day.customMoodCount, 0) },
  ];
  const phrases = counts
    .filter(({ count }) => count > 0)
    .sort((a, b) => b.count - a.count)
    .map(({ name, count }) => `${name} ${formatCount(count, "time")}`);
  return `Your mood over ${days.length} days: ${phrases.join(", ") || "no entries"}.`;
}

/** The intensity chart as a screen reader speaks it. */
export function describeIntensityChart({ days, averageIntensity }: PeriodSummary): string {
  const title = `Intensity of what you read over ${days.length} days`;
  const ascending = days
    .flatMap(({ day, averageIntensity: value }) => (value === null ? [] : [{ day, value }]))
    .sort((a, b) => a.value - b.value)
    .map(({ day, value }) => `${formatSpokenDay(day)}, ${value.toFixed(1)}`);
  if (averageIntensity === null) return `${title}: no stories read.`;
  const summary = `${title}: average ${averageIntensity.toFixed(1)} out of 10.`;
  if (ascending.length === 1) return summary;
  return `${summary} Highest on ${ascending.at(-1)}. Lowest on ${ascending[0]}.`;
}
