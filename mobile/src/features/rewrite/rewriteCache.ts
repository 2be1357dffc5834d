import { checkedRewriteSchema, type CheckedRewrite } from "@softspoken/domain";
import { millisecondsInWeek } from "date-fns/constants";
import { z } from "zod";
import type { ReaderContext } from "../../session/readerContext";
import { CACHE_PREFIX } from "../../storage/readerStorage";

const KEY_PREFIX = `${CACHE_PREFIX}rewrite/`;

/** A premium reader's full day fits. Every entry is loaded at launch, which bounds these values. */
export const CACHE_LIMITS = {
  entryCount: 120,
  totalLength: 1_500_000,
  lifetimeMs: millisecondsInWeek,
};

const entrySchema = z.object({ savedAt: z.number(), rewrite: checkedRewriteSchema });
type CacheEntry = z.infer<typeof entrySchema>;

interface CacheRow extends CacheEntry {
  key: string;
  length: number;
}

export type RewritesById = Record<string, CheckedRewrite | undefined>;

export interface RewriteCache {
  getRewrites(): RewritesById;
  /** Never rejects: when storage is full, the rewrite is kept in memory until the app closes. */
  saveRewrite(rewriteId: string, rewrite: CheckedRewrite): Promise<void>;
}

/** Loads the stored rewrites. Each has a row of its own, and the oldest are evicted first. */
export async function openRewriteCache({ storage }: ReaderContext): Promise<RewriteCache> {
  const keys = await storage.listKeys(KEY_PREFIX).catch(() => []);
  const storedRows = await Promise.all(
    keys.map(async (key) => {
      const entry = await storage.readValue({ key, schema: entrySchema });
      return entry ? [createRow(key, entry)] : [];
    }),
  );
  let rows = selectRowsWithinLimits(storedRows.flat().sort((a, b) => b.savedAt - a.savedAt));

  /** A row that cannot be removed now is evicted again at the next launch. */
  async function removeEvictedRows(candidateKeys: string[]): Promise<void> {
    const evictedKeys = candidateKeys.filter((key) => !rows.some((row) => row.key === key));
    await storage.removeValues(evictedKeys).catch(() => undefined);
  }

  await removeEvictedRows(keys);
  return {
    getRewrites: () =>
      Object.fromEntries(rows.map((row) => [row.key.slice(KEY_PREFIX.length), row.rewrite])),

    async saveRewrite(rewriteId, rewrite) {
      const key = KEY_PREFIX + rewriteId;
      const entry = { savedAt: Date.now(), rewrite };
      const otherRows = rows.filter((row) => row.key !== key);
      rows = selectRowsWithinLimits([createRow(key, entry), ...otherRows]);
      await removeEvictedRows(otherRows.map((row) => row.key));
      await storage.updateValue({ key, schema: entrySchema }, () => entry).catch(() => undefined);
    },
  };
}

function createRow(key: string, entry: CacheEntry): CacheRow {
  return { ...entry, key, length: JSON.stringify(entry).length };
}

/** `rows` are ordered from newest to oldest. */
function selectRowsWithinLimits(rows: CacheRow[]): CacheRow[] {
  let totalLength = 0;
  return rows.slice(0, CACHE_LIMITS.entryCount).filter((row) => {
    totalLength += row.length;
    const hasExpired = Date.now() - row.savedAt > CACHE_LIMITS.lifetimeMs;
    return totalLength <= CACHE_LIMITS.totalLength && !hasExpired;
  });
}
