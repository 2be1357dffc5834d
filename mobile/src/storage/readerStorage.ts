import type { z } from "zod";
import type { KeyValueStorage } from "../services/types";
import { decodeValue, encodeValue } from "./storedValue";
import { createTaskQueue } from "./taskQueue";

/** A key that starts with this holds data that can be fetched again, and may be evicted. */
export const CACHE_PREFIX = "cache/";
const UNREADABLE_PREFIX = "unreadable/";
const READER_PREFIX = "reader/";

export interface StorageSlot<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

/** One reader's stored values. Operations run one at a time, in the order of the calls. */
export interface ReaderStorage {
  /** Resolves to null when the value is absent or unreadable. */
  readValue<Value>(slot: StorageSlot<Value>): Promise<Value | null>;
  /** Replaces the value with the result of `update`, and resolves to it once it is persisted. */
  updateValue<Value>(
    slot: StorageSlot<Value>,
    update: (current: Value | null) => Value,
  ): Promise<Value>;
  removeValues(keys: readonly string[]): Promise<void>;
  listKeys(prefix: string): Promise<string[]>;
  /** Resolves to the number of values, other than cached ones, that are known to be unreadable. */
  countUnreadableValues(): Promise<number>;
  /** Calls `listener` each time another such value is found. Returns a function that unsubscribes. */
  observeUnreadableValues(listener: () => void): () => void;
  /** Rejects later writes, so that a late response cannot write after a sign-out. Resolves once the earlier ones have finished. */
  close(): Promise<void>;
}

/** `evictFiles` frees the space of cached files when a write fails. */
export function createReaderStorage(
  storage: KeyValueStorage,
  uid: string,
  evictFiles: () => Promise<void>,
): ReaderStorage {
  const scope = `${READER_PREFIX}${uid}/`;
  const enqueueTask = createTaskQueue();
  const unreadableKeys = new Set<string>();
  const unreadableListeners = new Set<() => void>();
  let isClosed = false;

  function enqueueWrite<Result>(write: () => Promise<Result>): Promise<Result> {
    return isClosed ? Promise.reject(new Error("Reader storage is closed")) : enqueueTask(write);
  }

  async function listKeys(prefix: string): Promise<string[]> {
    const keys = await storage.getAllKeys();
    return keys
      .filter((key) => key.startsWith(scope + prefix))
      .map((key) => key.slice(scope.length));
  }

  async function readValue<Value>({ key, schema }: StorageSlot<Value>): Promise<Value | null> {
    try {
      const text = await storage.getItem(scope + key);
      const value = text === null ? null : decodeValue(text, schema);
      unreadableKeys.delete(key);
      return value;
    } catch {
      if (!key.startsWith(CACHE_PREFIX) && !unreadableKeys.has(key)) {
        unreadableKeys.add(key);
        unreadableListeners.forEach((listener) => listener());
      }
      return null;
    }
  }

  async function evictCaches(): Promise<void> {
    const keys = await storage.getAllKeys();
    await storage.multiRemove(
      keys.filter((key) => key.startsWith(READER_PREFIX) && key.includes(`/${CACHE_PREFIX}`)),
    );
    await evictFiles();
  }

  async function writeText(key: string, text: string): Promise<void> {
    try {
      await storage.setItem(scope + key, text);
    } catch (error) {
      if (key.startsWith(CACHE_PREFIX)) throw error;
      await evictCaches();
      await storage.setItem(scope + key, text);
    }
  }

  /** Copies an unreadable value to a key of its own. Throws, blocking the write, if it cannot. */
  async function preserveUnreadableValue<Value>({
    key,
    schema,
  }: StorageSlot<Value>): Promise<void> {
    const text = await storage.getItem(scope + key);
    if (text !== null && !isDecodable(text, schema)) {
      await writeText(`${UNREADABLE_PREFIX}${key}@${Date.now()}`, text);
      unreadableKeys.delete(key);
      return;
    }
    throw new Error(`Reading "${key}" failed, so it was not overwritten`);
  }

  return {
    readValue: (slot) => enqueueTask(() => readValue(slot)),

    updateValue: (slot, update) =>
      enqueueWrite(async () => {
        const value = slot.schema.parse(update(await readValue(slot)));
        if (unreadableKeys.has(slot.key)) await preserveUnreadableValue(slot);
        await writeText(slot.key, encodeValue(value));
        return value;
      }),

    removeValues: (keys) =>
      enqueueWrite(async () => {
        if (keys.length > 0) await storage.multiRemove(keys.map((key) => scope + key));
      }),

    listKeys: (prefix) => enqueueTask(() => listKeys(prefix)),

    countUnreadableValues: () =>
      enqueueTask(async () => unreadableKeys.size + (await listKeys(UNREADABLE_PREFIX)).length),

    observeUnreadableValues(listener) {
      unreadableListeners.add(listener);
      return () => unreadableListeners.delete(listener);
    },

    close() {
      isClosed = true;
      return enqueueTask(() => Promise.resolve());
    },
  };
}

/** Removes every value of `uid`. Close that reader's storage first. */
export async function eraseReaderStorage(storage: KeyValueStorage, uid: string): Promise<void> {
  const keys = (await storage.getAllKeys()).filter((key) =>
    key.startsWith(`${READER_PREFIX}${uid}/`),
  );
  if (keys.length > 0) await storage.multiRemove(keys);
}

function isDecodable<Value>(text: string, schema: z.ZodType<Value>): boolean {
  try {
    decodeValue(text, schema);
    return true;
  } catch {
    return false;
  }
}
