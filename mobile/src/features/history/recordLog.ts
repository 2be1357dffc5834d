import { groupBy, sortRecordsNewestFirst, type HistoryRecord } from "@softspoken/domain";
import { z } from "zod";
import type { ReaderStorage } from "../../storage/readerStorage";

/**
 * Records stored as one row, or partition, per UTC day, so that the cost of a write does not grow
 * with the log. The newest partitions are also held in memory. Run one operation at a time.
 */
export interface RecordLog<Item> {
  /** Returns the records in memory, newest first. None that is newer than the last is missing. */
  getLoadedRecords(): Item[];
  hasUnloadedPartitions(): boolean;
  /** Loads partitions, newest first, until `isComplete` returns true or none is left. */
  loadUntil(isComplete: (loadedRecords: Item[]) => boolean): Promise<void>;
  /** Resolves to every stored record, newest first, without keeping them in memory. */
  readAllRecords(): Promise<Item[]>;
  /** Adds `records`, replacing any with the same id. Writes the oldest partition first. */
  putRecords(records: readonly Item[]): Promise<void>;
  /** Writes the newest partition first. */
  removeRecords(records: readonly Item[]): Promise<void>;
}

/** Android cannot read back a row near 2 MB, and a UTF-16 code unit takes up to 3 bytes. */
const MAX_PARTITION_LENGTH = 600_000;

function assertPartitionFits(partition: string, records: readonly HistoryRecord[]): void {
  if (JSON.stringify(records).length > MAX_PARTITION_LENGTH) {
    throw new Error(`Partition ${partition} would exceed ${MAX_PARTITION_LENGTH} characters`);
  }
}

/** Returns the UTC date. Unlike the local date, it does not decrease when the reader travels west. */
function getPartition(createdAt: string): string {
  return createdAt.slice(0, 10);
}

/** Returns the records of each partition, newest partition first. */
function groupByPartition<Item extends HistoryRecord>(
  records: readonly Item[],
): [string, Item[]][] {
  return [...groupBy(sortRecordsNewestFirst(records), ({ createdAt }) => getPartition(createdAt))];
}

/** Returns the `records` whose id is not among those of `excluded`. */
export function excludeRecords<Item extends HistoryRecord>(
  records: readonly Item[],
  excluded: readonly Item[],
): Item[] {
  const excludedIds = new Set(excluded.map(({ id }) => id));
  return records.filter(({ id }) => !excludedIds.has(id));
}

/** Resolves once the records from `loadSince` onwards are in memory. */
export async function openRecordLog<Item extends HistoryRecord>(
  storage: ReaderStorage,
  keyPrefix: string,
  recordSchema: z.ZodType<Item>,
  loadSince: Date,
): Promise<RecordLog<Item>> {
  const schema = z.array(recordSchema);
  /** Every partition from this one onwards is in `loadedRecords`. */
  let oldestLoadedPartition = getPartition(loadSince.toISOString());
  const initialPartitions = await listPartitions();
  let hasUnloadedPartitions = initialPartitions.some(isUnloaded);
  let loadedRecords = await readPartitions(
    initialPartitions.filter((partition) => !isUnloaded(partition)),
  );

  /** An unreadable partition yields no records; `storage` reports it and keeps its text. */
  async function readPartition(partition: string): Promise<Item[]> {
    return (await storage.readValue({ key: keyPrefix + partition, schema })) ?? [];
  }

  async function listPartitions(): Promise<string[]> {
    return (await storage.listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length));
  }

  async function readPartitions(partitions: string[]): Promise<Item[]> {
    return sortRecordsNewestFirst((await Promise.all(partitions.map(readPartition))).flat());
  }

  function isUnloaded(partition: string): boolean {
    return partition < oldestLoadedPartition;
  }

  async function updatePartition(
    partition: string,
    update: (records: Item[]) => Item[],
  ): Promise<void> {
    const records = await storage.updateValue({ key: keyPrefix + partition, schema }, (stored) =>
      sortRecordsNewestFirst(update(stored ?? [])),
    );
    if (isUnloaded(partition)) {
      hasUnloadedPartitions = true;
      return;
    }
    const otherRecords = loadedRecords.filter(
      ({ createdAt }) => getPartition(createdAt) !== partition,
    );
    loadedRecords = sortRecordsNewestFirst([...records, ...otherRecords]);
  }

  return {
    getLoadedRecords: () => loadedRecords,

    hasUnloadedPartitions: () => hasUnloadedPartitions,

    async loadUntil(isComplete) {
      if (!hasUnloadedPartitions || isComplete(loadedRecords)) return;
      for (const partition of (await listPartitions()).filter(isUnloaded).sort().reverse()) {
        if (isComplete(loadedRecords)) return;
        loadedRecords = [...loadedRecords, ...(await readPartition(partition))];
        oldestLoadedPartition = partition;
      }
      hasUnloadedPartitions = false;
    },

    readAllRecords: async () => readPartitions(await listPartitions()),

    async putRecords(records) {
      for (const [partition, added] of groupByPartition(records).reverse()) {
        await updatePartition(partition, (stored) => {
          const merged = [...added, ...excludeRecords(stored, added)];
          assertPartitionFits(partition, merged);
          return merged;
        });
      }
    },

    async removeRecords(records) {
      for (const [partition, removed] of groupByPartition(records)) {
        await updatePartition(partition, (stored) => excludeRecords(stored, removed));
      }
    },
  };
}
