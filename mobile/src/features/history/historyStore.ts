import {
  createTimestamp,
  deduplicateBy,
  findActiveCheckIn,
  findReflections,
  getLocalDay,
  isMoodRecent,
  moodEntrySchema,
  readEventSchema,
  type Article,
  type CheckIn,
  type CheckInMood,
  type History,
  type HistoryRecord,
  type MoodEntry,
  type ReadEvent,
  type ReflectionAnswer,
} from "@softspoken/domain";
import { subDays } from "date-fns";
import { createStore, type StoreApi } from "zustand";
import type { ReaderStorage } from "../../storage/readerStorage";
import { createTaskQueue } from "../../storage/taskQueue";
import { excludeRecords, openRecordLog } from "./recordLog";

/** The 30 days of Patterns, and a margin because a local day overlaps two UTC days. */
const PRELOADED_DAY_COUNT = 32;
const PAGE_SIZE = 50;

interface LoadedHistory {
  /** Newest first: at least the last 30 days and the active check-in. */
  entries: MoodEntry[];
  /** Newest first: at least the last 30 days. */
  reads: ReadEvent[];
  activeCheckIn: CheckIn | null;
  hasOlderEntries: boolean;
}

/** Each action resolves once its change is persisted, and rejects when storage refuses it. */
interface HistoryState extends LoadedHistory {
  /** True when the launch found no recent check-in, until the check-in screen has opened. */
  isCheckInPromptPending: boolean;
  clearCheckInPrompt: () => void;
  saveCheckIn: (mood: CheckInMood) => Promise<MoodEntry>;
  saveReflection: (article: Article, answer: ReflectionAnswer) => Promise<MoodEntry>;
  updateEntry: (entry: MoodEntry) => Promise<MoodEntry>;
  /** Also deletes a check-in's reflections. Resolves to all that it deleted, for `restoreEntries`. */
  deleteEntry: (entry: MoodEntry) => Promise<MoodEntry[]>;
  restoreEntries: (entries: MoodEntry[]) => Promise<void>;
  loadOlderEntries: () => Promise<void>;
  /** Counts a story once per local day. Never rejects, since reading does not depend on it. */
  recordRead: (article: Article) => Promise<void>;
  exportHistory: () => Promise<History>;
  /** Adds the records whose id is new, and resolves to them. */
  importHistory: (history: History) => Promise<History>;
}

export type HistoryStore = StoreApi<HistoryState>;

interface HistoryContext {
  storage: ReaderStorage;
  services: { device: { createId(): string } };
}

export async function createHistoryStore({
  storage,
  services,
}: HistoryContext): Promise<HistoryStore> {
  const loadSince = subDays(new Date(), PRELOADED_DAY_COUNT);
  const entryLog = await openRecordLog(storage, "history/entries/", moodEntrySchema, loadSince);
  const readLog = await openRecordLog(storage, "history/reads/", readEventSchema, loadSince);
  const enqueueTask = createTaskQueue();
  const deletedEntryIds = new Set<string | null>();

  async function loadHistory(): Promise<LoadedHistory> {
    await entryLog.loadUntil((entries) => findActiveCheckIn(entries, new Date()) !== null);
    const entries = entryLog.getLoadedRecords();
    return {
      entries,
      reads: readLog.getLoadedRecords(),
      activeCheckIn: findActiveCheckIn(entries, new Date()),
      hasOlderEntries: entryLog.hasUnloadedPartitions(),
    };
  }

  /** Publishes the state after a failure too, because a change may span partitions and stop midway. */
  function enqueueChange<Result>(change: () => Promise<Result>): Promise<Result> {
    return enqueueTask(async () => {
      try {
        return await change();
      } finally {
        store.setState(await loadHistory());
      }
    });
  }

  function createRecord(): HistoryRecord {
    return { id: services.device.createId(), ...createTimestamp(new Date()) };
  }

  async function putEntry(entry: MoodEntry): Promise<MoodEntry> {
    await entryLog.putRecords([entry]);
    return entry;
  }

  /** An undone reflection must not point to a check-in that was deleted after it. */
  function detachFromDeletedCheckIn(entry: MoodEntry): MoodEntry {
    const isOrphan = entry.source === "reflection" && deletedEntryIds.has(entry.checkInId);
    return isOrphan ? { ...entry, checkInId: null } : entry;
  }

  const initialHistory = await loadHistory();
  const store: HistoryStore = createStore<HistoryState>((set) => ({
    ...initialHistory,

    isCheckInPromptPending:
      initialHistory.activeCheckIn === null ||
      !isMoodRecent(initialHistory.activeCheckIn.createdAt, new Date()),

    clearCheckInPrompt: () => set({ isCheckInPromptPending: false }),

    saveCheckIn: (mood) =>
      enqueueChange(() => putEntry({ ...createRecord(), source: "checkin", ...mood })),

    saveReflection: (article, answer) =>
      enqueueChange(() =>
        putEntry({
          ...createRecord(),
          source: "reflection",
          ...answer,
          ...getStoryFields(article),
          headline: article.title,
          checkInId: findActiveCheckIn(entryLog.getLoadedRecords(), new Date())?.id ?? null,
        }),
      ),

    updateEntry: (entry) => enqueueChange(() => putEntry(entry)),

    // A reflection is never older than its check-in. So it is loaded whenever the check-in is, and
    // the log removes it first and restores it last: a crash between partitions leaves no orphan.
    deleteEntry: (entry) =>
      enqueueChange(async () => {
        const entries = [...findReflections(entryLog.getLoadedRecords(), entry.id), entry];
        await entryLog.removeRecords(entries);
        deletedEntryIds.add(entry.id);
        return entries;
      }),

    restoreEntries: (entries) =>
      enqueueChange(() => {
        for (const { id } of entries) deletedEntryIds.delete(id);
        return entryLog.putRecords(entries.map(detachFromDeletedCheckIn));
      }),

    loadOlderEntries: () =>
      enqueueChange(() => {
        const targetCount = entryLog.getLoadedRecords().length + PAGE_SIZE;
        return entryLog.loadUntil((entries) => entries.length >= targetCount);
      }),

    recordRead: (article) =>
      enqueueChange(() => {
        const timestamp = createTimestamp(new Date());
        const id = `${getLocalDay(timestamp)}/${article.id}`;
        const read = { id, ...timestamp, ...getStoryFields(article) };
        return readLog.putRecords(excludeRecords([read], readLog.getLoadedRecords()));
      }).catch(() => undefined),

    exportHistory: () =>
      enqueueTask(async () => ({
        entries: await entryLog.readAllRecords(),
        reads: await readLog.readAllRecords(),
      })),

    importHistory: (history) =>
      enqueueChange(async () => {
        const entries = findNewRecords(history.entries, await entryLog.readAllRecords());
        const reads = findNewRecords(history.reads, await readLog.readAllRecords());
        for (const { id } of entries) deletedEntryIds.delete(id);
        await entryLog.putRecords(entries);
        await readLog.putRecords(reads);
        return { entries, reads };
      }),
  }));
  return store;
}

function getStoryFields({ id, section, label }: Article): Omit<ReadEvent, keyof HistoryRecord> {
  return { articleId: id, section, storyIntensity: label.intensity };
}

function findNewRecords<Item extends HistoryRecord>(imported: Item[], stored: Item[]): Item[] {
  return excludeRecords(
    deduplicateBy(imported, ({ id }) => id),
    stored,
  );
}
