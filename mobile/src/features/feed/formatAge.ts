import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { minutesInDay, minutesInHour } from "date-fns/constants";
import { formatCount } from "../../formatCount";

const UNITS = [
  { name: "day", minuteCount: minutesInDay },
  { name: "hour", minuteCount: minutesInHour },
  { name: "minute", minuteCount: 1 },
];

/** Returns null for an age under a minute, which includes a `time` after `now`. */
function measureAge(time: string, now: Date): { count: number; unit: string } | null {
  const ageMinutes = differenceInMinutes(now, time);
  const unit = UNITS.find(({ minuteCount }) => ageMinutes >= minuteCount);
  return unit ? { count: Math.floor(ageMinutes / unit.minuteCount), unit: unit.name } : null;
}

/** Returns the short form, such as "24m". */
export function formatAge(time: string, now: Date): string {
  const age = measureAge(time, now);
  return age ? `${age.count}${age.unit.charAt(0)}` : "Just now";
}

/** Returns the form for speech, such as "24 minutes ago". */
export function describeAge(time: string, now: Date): string {
  const age = measureAge(time, now);
  return age ? `${formatCount(age.count, age.unit)} ago` : "just now";
}
