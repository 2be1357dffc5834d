import { useEffect, useState, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { z } from "zod";
import { Banner } from "../../components/ui/Banner";
import { useSession } from "../../session/SessionContext";
import type { ReaderStorage } from "../../storage/readerStorage";

/** Clears the tab bar or a screen's main button. */
const BOTTOM_OFFSET = 84;
const REPORTED_COUNT_SLOT = { key: "reportedUnreadableCount", schema: z.int() };

/** Resolves to the number of unreadable values, or to null when the reader has been told of them all. */
async function findUnreportedCount(storage: ReaderStorage): Promise<number | null> {
  const count = await storage.countUnreadableValues();
  return count > ((await storage.readValue(REPORTED_COUNT_SLOT)) ?? 0) ? count : null;
}

export function UnreadableDataNotice(): ReactNode {
  const { storage } = useSession();
  const insets = useSafeAreaInsets();
  const [unreadableCount, setUnreadableCount] = useState<number | null>(null);

  useEffect(() => {
    function refreshCount(): void {
      // When the keys cannot be listed, the next launch counts again.
      findUnreportedCount(storage).then(setUnreadableCount, () => undefined);
    }
    refreshCount();
    return storage.observeUnreadableValues(refreshCount);
  }, [storage]);

  if (unreadableCount === null) return null;

  const dismissNotice = (): void => {
    setUnreadableCount(null);
    // If this write fails, the notice only appears again at the next launch.
    storage.updateValue(REPORTED_COUNT_SLOT, () => unreadableCount).catch(() => undefined);
  };

  return (
    <View
      className="absolute inset-x-gutter rounded-control border border-accentAmber/40"
      style={{ bottom: insets.bottom + BOTTOM_OFFSET }}
    >
      <Banner
        icon="file-tray-outline"
        title="Some saved data couldn’t be read"
        message="It’s still on this phone, untouched. Everything else works as usual."
        action={{ label: "OK", onPress: dismissNotice }}
      />
    </View>
  );
}
