import type { KeyValueStorage } from "../src/services/types";

export interface MemoryStorage extends KeyValueStorage {
  items: Map<string, string>;
  /** A write fails while this returns true. */
  isWriteFailing: (key: string) => boolean;
}

export function createMemoryStorage(): MemoryStorage {
  const items = new Map<string, string>();
  const storage: MemoryStorage = {
    items,
    isWriteFailing: () => false,
    getItem: async (key) => items.get(key) ?? null,
    getAllKeys: async () => [...items.keys()],
    async setItem(key, value) {
      if (storage.isWriteFailing(key)) throw new Error("database or disk is full");
      items.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) items.delete(key);
    },
  };
  return storage;
}
