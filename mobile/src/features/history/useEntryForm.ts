import { isSupportNeeded, type MoodEntry } from "@softspoken/domain";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { goBack } from "../../navigation";
import { playHaptic } from "../../services/haptics";
import { useLeaveGuard, type LeavePrompt } from "../../useLeaveGuard";

export interface EntryForm {
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Runs `saveEntry` and closes the screen, offering support when the entry calls for it. */
  submit: (saveEntry: () => Promise<MoodEntry>) => void;
  /** Set while the reader is being asked whether to discard their text. */
  discardPrompt: LeavePrompt | null;
}

/** The saving and closing of a screen that writes one entry. */
export function useEntryForm({ hasUnsavedText }: { hasUnsavedText: boolean }): EntryForm {
  const [status, setStatus] = useState<"editing" | "saving" | "failed">("editing");
  const [savedEntry, setSavedEntry] = useState<MoodEntry | null>(null);
  /** A second tap can arrive before `status` has disabled the button. */
  const isSubmitted = useRef(false);
  const discardPrompt = useLeaveGuard(hasUnsavedText && savedEntry === null);

  // Closing in an effect lets the guard above lift first, and does nothing if the reader has left.
  useEffect(() => {
    if (savedEntry === null) return;
    if (isSupportNeeded(savedEntry)) router.replace("/support");
    else goBack();
  }, [savedEntry]);

  async function submit(saveEntry: () => Promise<MoodEntry>): Promise<void> {
    if (isSubmitted.current) return;
    isSubmitted.current = true;
    setStatus("saving");
    try {
      setSavedEntry(await saveEntry());
      playHaptic("saved");
    } catch {
      isSubmitted.current = false;
      setStatus("failed");
      playHaptic("failed");
    }
  }

  return {
    isSaving: status === "saving",
    hasSaveFailed: status === "failed",
    submit: (saveEntry) => void submit(saveEntry),
    discardPrompt,
  };
}
