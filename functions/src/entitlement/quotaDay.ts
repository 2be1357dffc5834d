import { tz } from "@date-fns/tz";
import { addDays, addHours, format, max, parseISO, startOfDay } from "date-fns";

/** The period that one daily allowance covers. */
export interface QuotaDay {
  dayKey: string;
  resetsAt: Date;
}

const DAY_KEY_FORMAT = "yyyy-MM-dd";
/** The length of the day on which daylight saving time begins. */
const MIN_DAY_LENGTH_HOURS = 23;

export function getEndOfDay(dayKey: string, timeZone: string): Date {
  return new Date(startOfDay(addDays(parseISO(dayKey, { in: tz(timeZone) }), 1)).getTime());
}

/**
 * Returns the day that begins at or before `now`, once `previousDay` has ended. The client chooses
 * `timeZone`, so the result has a later date than `previousDay` and ends at least 23 hours after it.
 */
export function startQuotaDay(previousDay: QuotaDay | null, now: Date, timeZone: string): QuotaDay {
  const localDayKey = format(now, DAY_KEY_FORMAT, { in: tz(timeZone) });
  if (!previousDay) return { dayKey: localDayKey, resetsAt: getEndOfDay(localDayKey, timeZone) };

  const dayKey =
    localDayKey > previousDay.dayKey
      ? localDayKey
      : format(addDays(parseISO(previousDay.dayKey), 1), DAY_KEY_FORMAT);
  const earliestReset = addHours(previousDay.resetsAt, MIN_DAY_LENGTH_HOURS);
  return { dayKey, resetsAt: max([getEndOfDay(dayKey, timeZone), earliestReset]) };
}
