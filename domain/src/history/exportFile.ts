import { z } from "zod";
import { moodEntrySchema, readEventSchema, type MoodEntry, type ReadEvent } from "./records";

const EXPORT_FORMAT = "softspoken-history";
const EXPORT_VERSION = 1;

const headerSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.int() });
const contentSchema = z.object({
  entries: z.array(moodEntrySchema),
  reads: z.array(readEventSchema),
});

export interface History {
  entries: MoodEntry[];
  reads: ReadEvent[];
}

export type ExportFileProblem =
  | { status: "notJson" | "notAnExport" | "newerVersion" }
  /** `path` locates the first invalid value, such as entries[3].intensity. */
  | { status: "invalidValue"; path: string };

export function serializeExportFile(history: History, now: Date): string {
  const header = { format: EXPORT_FORMAT, version: EXPORT_VERSION, exportedAt: now.toISOString() };
  return JSON.stringify({ ...header, ...history }, null, 2);
}

/** Validates the whole file, so that a caller writes all of it or none. */
export function parseExportFile(
  text: string,
): { status: "valid"; history: History } | ExportFileProblem {
  let json: unknown;
  try {
    // trim() also removes a byte order mark, which JSON.parse rejects.
    json = JSON.parse(text.trim());
  } catch {
    return { status: "notJson" };
  }
  const header = headerSchema.safeParse(json);
  if (!header.success) return { status: "notAnExport" };
  if (header.data.version > EXPORT_VERSION) return { status: "newerVersion" };

  const content = contentSchema.safeParse(json);
  if (!content.success) {
    return { status: "invalidValue", path: z.core.toDotPath(content.error.issues[0]?.path ?? []) };
  }
  const index = findReflectionBeforeCheckIn(content.data.entries);
  if (index >= 0) return { status: "invalidValue", path: `entries[${index}].createdAt` };
  return { status: "valid", history: content.data };
}

/** Returns the index of the first reflection that is dated before its check-in, or -1. */
function findReflectionBeforeCheckIn(entries: readonly MoodEntry[]): number {
  const timesById = new Map(entries.map(({ id, createdAt }) => [id, createdAt]));
  return entries.findIndex((entry) => {
    if (entry.source !== "reflection" || entry.checkInId === null) return false;
    const checkInTime = timesById.get(entry.checkInId);
    return checkInTime !== undefined && entry.createdAt < checkInTime;
  });
}
