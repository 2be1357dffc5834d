import { addMinutes } from "date-fns";
import type { HistoryRecord } from "./records";

type Timestamp = Omit<HistoryRecord, "id">;

export function createTimestamp(now: Date): Timestamp {
  return { createdAt: now.toISOString(), utcOffsetMinutes: 0 - now.getTimezoneOffset() };
}

/** Returns what the reader's clock showed at `createdAt`, as yyyy-MM-ddTHH:mm:ss. */
export function getLocalDateTime({ createdAt, utcOffsetMinutes }: Timestamp): string {
  return addMinutes(createdAt, utcOffsetMinutes).toISOString().slice(0, 19);
}

/** Returns the date on the reader's calendar at `createdAt`, as yyyy-MM-dd. */
export function getLocalDay(timestamp: Timestamp): string {
  return getLocalDateTime(timestamp).slice(0, 10);
}

/** Records with equal times keep their order. */
export function sortRecordsNewestFirst<Item extends Timestamp>(records: readonly Item[]): Item[] {
  return [...records].sort(
    (a, b) => Number(a.createdAt < b.createdAt) - Number(a.createdAt > b.createdAt),
  );
}
