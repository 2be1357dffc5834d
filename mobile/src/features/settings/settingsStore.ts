import { DEFAULT_SETTINGS, settingsSchema, type Settings } from "@softspoken/domain";
import { createStore, type StoreApi } from "zustand";
import type { ReaderContext } from "../../session/readerContext";

const SETTINGS_SLOT = { key: "settings", schema: settingsSchema };

export type SettingsChange = Partial<Settings> | ((current: Settings) => Partial<Settings>);

interface SettingsState {
  values: Settings;
  /** Resolves once the change is persisted; on a rejection nothing has changed. */
  updateSettings: (change: SettingsChange) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function createSettingsStore({ storage }: ReaderContext): Promise<SettingsStore> {
  const storedValues = await storage.readValue(SETTINGS_SLOT);
  return createStore<SettingsState>((set) => ({
    values: storedValues ?? DEFAULT_SETTINGS,

    async updateSettings(change) {
      const values = await storage.updateValue(SETTINGS_SLOT, (stored) => {
        const current = stored ?? DEFAULT_SETTINGS;
        return { ...current, ...(typeof change === "function" ? change(current) : change) };
      });
      set({ values });
    },
  }));
}
