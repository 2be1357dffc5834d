import { useNavigation, usePreventRemove, type NavigationAction } from "@react-navigation/native";
import { isSupportNeeded, type MoodEntry } from "@softspoken/domain";
import { router } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { Keyboard } from "react-native";
import { goBack } from "../../navigation";
import { playHaptic } from "../../services/haptics";

export interface EntryForm {
  isSaving: boolean;
  hasSaveFailed: boolean;
  /** Runs `saveEntry` and closes the screen, offering support when the entry calls for it. */
  submit: (saveEntry: () => Promise<MoodEntry>) => void;
  /** Set while the reader is being asked whether to discard their text. */
  discardPrompt: { confirm: () => void; cancel: () => void } | null;
}

/** The saving and closing of a screen that writes one entry. */
export function useEntryForm({ hasUnsavedText }: { hasUnsavedText: boolean }): EntryForm {
  const navigation = useNavigation();
  const [status, setStatus] = useState<"editing" | "saving" | "failed">("editing");
  const [savedEntry, setSavedEntry] = useState<MoodEntry | null>(null);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  /** A second tap can arrive before `status` has disabled the button. */
  const isSubmitted = useRef(false);

  usePreventRemove(hasUnsavedText && savedEntry === null, ({ data }) => {
    Keyboard.dismiss();
    setBlockedAction(data.action);
  });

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
    discardPrompt: blockedAction && {
      confirm: () => navigation.dispatch(blockedAction),
      cancel: () => setBlockedAction(null),
    },
  };
}
