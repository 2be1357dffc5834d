import type { Settings } from "@softspoken/domain";
import { useCallback } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { showToast } from "../../components/ui/Toast";
import { MESSAGES } from "../../messages";
import { useSession } from "../../session/SessionContext";
import type { SettingsChange } from "./settingsStore";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useStore(
    useSession().settings,
    useShallow((state) => state.values[name]),
  );
}

/** Returns a function that saves a change, tells the reader if that fails, and resolves to whether it was saved. */
export function useSaveSettings(): (change: SettingsChange) => Promise<boolean> {
  const { settings } = useSession();
  return useCallback(
    async (change) => {
      try {
        await settings.getState().updateSettings(change);
        return true;
      } catch {
        showToast(MESSAGES.saveFailed);
        return false;
      }
    },
    [settings],
  );
}
