import {
  createTimestamp,
  getLocalDay,
  parseCheckInDraft,
  type ArticleSection,
  type History,
  type MoodPreset,
} from "@softspoken/domain";
import { addMinutes, set, subDays } from "date-fns";

const STORIES = {
  comet: ["science", 2, "Probe finds water ice on a passing comet"],
  crows: ["science", 1, "Crows remember a helpful face for nine years"],
  reef: ["science", 2, "Survey maps an unknown deep-sea reef"],
  moths: ["science", 2, "Moths steer by the Milky Way, study finds"],
  fossil: ["science", 3, "Quarry workers uncover a sea reptile’s skeleton"],
  battery: ["science", 4, "Salt battery passes its first winter trial"],
  lichen: ["science", 2, "Lichens return to the city as its air clears"],
  landslide: ["world", 7, "Landslide buries a mile of the coast railway"],
  mine: ["world", 9, "Rescuers dig through the night at a flooded mine"],
  quake: ["world", 9, "Aid reaches villages cut off by the earthquake"],
  talks: ["world", 7, "Ceasefire talks pause for a second week"],
  floods: ["world", 8, "Floods force thousands to leave the delta"],
  wildfire: ["environment", 8, "Wildfire closes the only road into the valley"],
  rates: ["business", 4, "Lenders trim mortgage rates for a third month"],
  closures: ["business", 6, "Retailer will close 40 shops by spring"],
  housing: ["politics", 5, "Housing bill passes by three votes"],
  library: ["good-news", 1, "Bicycle library lends its 10,000th book"],
  symphony: ["culture", 2, "Lost symphony is played after 90 years"],
} satisfies Record<string, [section: ArticleSection, intensity: number, headline: string]>;

/** A story that was read, with the mood and the note of the reflection on it, if any. */
type Reading = [story: keyof typeof STORIES, preset?: MoodPreset, note?: string];
type Visit = [daysAgo: number, hour: number, mood: string, intensity: number | null, ...Reading[]];

/** The last visit is always over 6 hours ago, so that the check-in opens at sign-in. */
const VISITS: Visit[] = [
  [29, 8, "Tired", 3, ["housing"], ["talks", "anxious", "Too much before breakfast."]],
  [28, 8, "Anxious", 4, ["closures"], ["library", "neutral"]],
  [27, 21, "Low", 3, ["closures"], ["housing"]],
  [26, 7, "Neutral", null, ["quake", "low", "I keep thinking about the school."]],
  [25, 8, "Tired", 2, ["rates"], ["lichen", "curious"]],
  [24, 12, "Neutral", null, ["housing", "neutral"]],
  [22, 9, "Curious", 3, ["symphony", "upbeat", "Found a recording and played it twice."]],
  [21, 8, "Neutral", 2, ["floods", "anxious"], ["rates"]],
  [20, 22, "wired but worn out", null, ["floods"], ["closures"]],
  [19, 8, "Tired", 4, ["rates"]],
  [18, 8, "Tired", 2, ["wildfire", "anxious", "My sister used to live near there."], ["library"]],
  [17, 13, "Neutral", null, ["battery", "focused"], ["housing"]],
  [16, 8, "Focused", 3, ["rates", "focused"]],
  [15, 10, "Upbeat", 3, ["symphony"], ["library"]],
  [12, 8, "Neutral", null, ["housing"], ["closures"]],
  [11, 8, "Tired", 3, ["talks", "tired"]],
  [10, 19, "Neutral", 2, ["rates"], ["symphony", "curious"]],
  [9, 8, "Focused", 2, ["housing"], ["library"]],
  [8, 9, "Curious", null, ["lichen"], ["rates"]],
  [7, 8, "Neutral", null, ["closures"]],
  [6, 8, "Tired", 3, ["mine", "low"], ["housing"]],
  [5, 8, "Anxious", 4, ["landslide", "neutral", "Relieved that the train was empty."], ["mine"]],
  [4, 7, "Tired", 2, ["comet", "curious"], ["closures"]],
  [4, 20, "Neutral", null, ["fossil", "neutral"], ["talks"]],
  [3, 8, "Neutral", null, ["reef", "curious", "So much we haven’t seen yet."], ["housing"]],
  [3, 21, "quietly hopeful", null, ["rates"]],
  [2, 9, "Neutral", 2, ["moths", "upbeat"], ["rates"]],
  [1, 8, "Curious", 3, ["crows", "upbeat", "Told everyone at lunch about the crows."], ["library"]],
];

const MINUTES_PER_STORY = 6;

function createVisitHistory(
  [daysAgo, hour, text, intensity, ...readings]: Visit,
  now: Date,
): History {
  const history: History = { entries: [], reads: [] };
  const startedAt = set(subDays(now, daysAgo), { hours: hour, minutes: (daysAgo * 17) % 45 });
  const checkInId = `sample-${daysAgo}-${hour}`;
  const mood = parseCheckInDraft({ preset: null, text, intensity });
  if (mood === null) throw new Error(`Visit ${checkInId} has an empty mood`);
  history.entries.push({
    id: checkInId,
    ...createTimestamp(startedAt),
    source: "checkin",
    ...mood,
  });

  readings.forEach(([name, preset, note = null], index) => {
    const [section, storyIntensity, headline] = STORIES[name];
    const timestamp = createTimestamp(addMinutes(startedAt, (index + 1) * MINUTES_PER_STORY));
    const read = { ...timestamp, articleId: `sample-${name}`, section, storyIntensity };
    history.reads.push({ id: `${getLocalDay(timestamp)}/${read.articleId}`, ...read });
    if (!preset) return;
    const id = `${checkInId}-${name}`;
    history.entries.push({ id, ...read, source: "reflection", preset, note, headline, checkInId });
  });
  return history;
}

/** Returns the month before `now` of a fictional reader. */
export function createSampleHistory(now: Date): History {
  const visits = VISITS.map((visit) => createVisitHistory(visit, now));
  return {
    entries: visits.flatMap(({ entries }) => entries),
    reads: visits.flatMap(({ reads }) => reads),
  };
}
