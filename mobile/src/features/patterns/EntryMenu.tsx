import { findReflections, isSupportNeeded, type MoodEntry } from "@softspoken/domain";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "../../components/ui/Button";
import { DoubleTapGuard } from "../../components/ui/DoubleTapGuard";
import { ListGroup } from "../../components/ui/ListGroup";
import { ListRow } from "../../components/ui/ListRow";
import { ModalSheet } from "../../components/ui/ModalSheet";
import { Text } from "../../components/ui/Text";
import { showToast } from "../../components/ui/Toast";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { formatCount } from "../../formatCount";
import { useSession } from "../../session/SessionContext";
import { useFormatTime } from "../../useFormatTime";
import type { HistoryStore } from "../history/historyStore";
import { describeEntryMood, describeEntryTime } from "./descriptions";

const ENTRY_NAMES = { checkin: "Check-in", reflection: "Reflection" };

function restoreEntries(history: HistoryStore, entries: MoodEntry[]): void {
  history
    .getState()
    .restoreEntries(entries)
    .catch(() =>
      showToast("That wasn’t restored. Free some space on your phone.", {
        label: "Try again",
        onPress: () => restoreEntries(history, entries),
      }),
    );
}

async function deleteWithUndo(history: HistoryStore, entry: MoodEntry): Promise<void> {
  try {
    const entries = await history.getState().deleteEntry(entry);
    const others =
      entries.length > 1 ? ` and ${formatCount(entries.length - 1, "reflection")}` : "";
    showToast(`${ENTRY_NAMES[entry.source]}${others} deleted`, {
      label: "Undo",
      onPress: () => restoreEntries(history, entries),
    });
  } catch {
    showToast("That wasn’t deleted. Free some space on your phone and try again.");
  }
}

interface EntryMenuProps {
  entry: MoodEntry;
  today: string;
  onClose: () => void;
}

export function EntryMenu({ entry, today, onClose }: EntryMenuProps): ReactNode {
  const { history } = useSession();
  const reflectionCount = useStore(
    history,
    ({ entries }) => findReflections(entries, entry.id).length,
  );
  const time = describeEntryTime(entry, today, useFormatTime());
  const [isConfirming, setIsConfirming] = useState(false);
  const reflections = reflectionCount === 1 ? "reflection" : `${reflectionCount} reflections`;
  const warning = `The ${reflections} you made after it will be deleted too.`;
  const title = isConfirming ? "Delete this check-in?" : describeEntryMood(entry);
  useAnnouncement(isConfirming ? `${title} ${warning}` : null);

  function openRoute(path: string): void {
    onClose();
    router.navigate(path);
  }

  function deleteEntry(): void {
    onClose();
    void deleteWithUndo(history, entry);
  }

  return (
    <ModalSheet label={title} onClose={onClose}>
      <View className="gap-1.5 pb-5">
        <Text role="heading" variant="headline" numberOfLines={2}>
          {title}
        </Text>
        <Text color="textMuted">
          {isConfirming ? warning : `${ENTRY_NAMES[entry.source]} · ${time}`}
        </Text>
      </View>
      {isConfirming ? (
        <View className="gap-2">
          <Button
            label={reflectionCount === 1 ? "Delete both" : `Delete all ${reflectionCount + 1}`}
            variant="danger"
            onPress={deleteEntry}
          />
          <Button label="Keep them" variant="quiet" onPress={onClose} />
          <DoubleTapGuard />
        </View>
      ) : (
        <ListGroup>
          <ListRow
            icon="create-outline"
            label="Edit"
            onPress={() => openRoute(`/entry/${encodeURIComponent(entry.id)}`)}
          />
          {isSupportNeeded(entry) && (
            <ListRow
              icon="heart-outline"
              accent="accentTeal"
              label="Find support"
              onPress={() => openRoute("/support")}
            />
          )}
          <ListRow
            icon="trash-outline"
            accent="accentRed"
            label="Delete"
            onPress={reflectionCount > 0 ? () => setIsConfirming(true) : deleteEntry}
          />
        </ListGroup>
      )}
    </ModalSheet>
  );
}
