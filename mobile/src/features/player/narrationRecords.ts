import { narratorIdSchema, type NarratorId } from "@softspoken/domain";
import { z } from "zod";

export const MAX_AUDIO_BYTES = 100_000_000;
const MAX_RECORD_COUNT = 200;

export const narrationRecordSchema = z.object({
  /** Identifies the record as well as its file. */
  fileName: z.string(),
  narratorId: narratorIdSchema,
  status: z.enum(["pending", "ready", "failed"]),
  durationSec: z.number().min(0),
  sizeBytes: z.int().min(0),
});
export type NarrationRecord = z.infer<typeof narrationRecordSchema>;

/** Named by the text, not the article, so that a publisher's correction gets a new narration. */
export function getFileName(textHash: string, narratorId: NarratorId): string {
  return `${textHash}-${narratorId}.mp3`;
}

export function findRecord(
  records: readonly NarrationRecord[],
  textHash: string,
  narratorId: NarratorId,
): NarrationRecord | undefined {
  return records.find(({ fileName }) => fileName === getFileName(textHash, narratorId));
}

/** Returns the narrators in whose voice the text is on the phone, most recently played first. */
export function listStoredNarratorIds(
  records: readonly NarrationRecord[],
  textHash: string,
): NarratorId[] {
  return records
    .filter(({ status }) => status === "ready")
    .filter(({ fileName, narratorId }) => fileName === getFileName(textHash, narratorId))
    .map(({ narratorId }) => narratorId);
}

/** Puts `record` first, and drops the least recently used records that exceed the bounds. */
export function insertRecord(
  records: readonly NarrationRecord[],
  record: NarrationRecord,
): NarrationRecord[] {
  const keptRecords = [record];
  let totalBytes = record.sizeBytes;
  for (const other of records.filter(({ fileName }) => fileName !== record.fileName)) {
    totalBytes += other.sizeBytes;
    if (totalBytes > MAX_AUDIO_BYTES || keptRecords.length === MAX_RECORD_COUNT) break;
    keptRecords.push(other);
  }
  return keptRecords;
}

/** At launch, a pending record was interrupted, and a ready one without its file is useless. */
export function recoverRecords(
  records: readonly NarrationRecord[],
  fileNames: readonly string[],
): NarrationRecord[] {
  return records
    .filter(({ status, fileName }) => status !== "ready" || fileNames.includes(fileName))
    .map((record) => (record.status === "pending" ? { ...record, status: "failed" } : record));
}
