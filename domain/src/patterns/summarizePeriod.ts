import { addDays, formatISO, parseISO } from "date-fns";
import { groupBy } from "../collections";
import type { History } from "../history/exportFile";
import type { MoodEntry, ReadEvent } from "../history/records";
import { getLocalDay } from "../history/timestamps";
import type { MoodPreset } from "../mood";
import { compareMoods, selectFindings, type Finding } from "./findings";

export interface DaySummary {
  /** yyyy-MM-dd on the reader's calendar. */
  day: string;
  /** The day's preset moods, oldest first. */
  presets: MoodPreset[];
  customMoodCount: number;
  /** Null when nothing was read. */
  averageIntensity: number | null;
}

export interface PeriodSummary {
  /** Oldest first, including days without data. */
  days: DaySummary[];
  /** The mean over the stories read, or null when there are none. */
  averageIntensity: number | null;
  findings: Finding[];
  comparedReflectionCount: number;
}

/** Summarizes the `dayCount` local days up to `today` (yyyy-MM-dd). `entries` are newest first. */
export function summarizePeriod(
  { entries, reads }: History,
  today: string,
  dayCount: number,
): PeriodSummary {
  const entriesByDay = groupBy(entries, getLocalDay);
  const readsByDay = groupBy(reads, getLocalDay);
  // After a flight west, the newest records can be dated a day ahead of the phone.
  const tomorrow = shiftDay(today, 1);
  const lastDay = entriesByDay.has(tomorrow) || readsByDay.has(tomorrow) ? tomorrow : today;
  const days = Array.from({ length: dayCount }, (_, index) =>
    shiftDay(lastDay, index + 1 - dayCount),
  );

  const reflections = days
    .flatMap((day) => entriesByDay.get(day) ?? [])
    .filter((entry) => entry.source === "reflection");
  const comparisons = compareMoods(reflections, entries);

  return {
    days: days.map((day) => summarizeDay(day, entriesByDay.get(day), readsByDay.get(day))),
    averageIntensity: computeAverageIntensity(days.flatMap((day) => readsByDay.get(day) ?? [])),
    findings: selectFindings(comparisons),
    comparedReflectionCount: comparisons.length,
  };
}

function summarizeDay(day: string, entries: MoodEntry[] = [], reads: ReadEvent[] = []): DaySummary {
  const presets = entries.flatMap(({ preset }) => preset ?? []).reverse();
  return {
    day,
    presets,
    customMoodCount: entries.length - presets.length,
    averageIntensity: computeAverageIntensity(reads),
  };
}

function computeAverageIntensity(reads: readonly ReadEvent[]): number | null {
  if (reads.length === 0) return null;
  return reads.reduce((sum, { storyIntensity }) => sum + storyIntensity, 0) / reads.length;
}

function shiftDay(day: string, dayCount: number): string {
  return formatISO(addDays(parseISO(day), dayCount), { representation: "date" });
}
