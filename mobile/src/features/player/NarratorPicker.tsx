import { NARRATOR_IDS, type NarratorId } from "@softspoken/domain";
import { useEffect, type ReactNode } from "react";
import { View } from "react-native";
import { Banner } from "../../components/ui/Banner";
import { playHaptic } from "../../services/haptics";
import { useSession } from "../../session/SessionContext";
import { useOpenPaywall, useTier, useUsage } from "../paywall/useEntitlement";
import { useSaveSettings } from "../settings/useSettings";
import { NarratorRow } from "./NarratorRow";
import { isNarratorLocked } from "./narrators";
import { useNarrationRequests } from "./useNarrationRequests";
import { useNarratorId, usePlayerItem, useStoredNarrations } from "./usePlayer";

/** Saves the reader's narrator, and restarts the player's story in that voice. */
export function NarratorPicker({ onChosen }: { onChosen?: () => void }): ReactNode {
  const { player } = useSession();
  const item = usePlayerItem();
  const tier = useTier();
  const selectedId = useNarratorId();
  const { storedNarratorIds } = useStoredNarrations(item?.source ?? null);
  const { changeNarrator } = useNarrationRequests();
  const saveSettings = useSaveSettings();
  const openPaywall = useOpenPaywall();

  useEffect(() => player.getState().stopPreview, [player]);

  async function chooseNarrator(narratorId: NarratorId): Promise<void> {
    if (!(await saveSettings({ narratorId }))) return;
    changeNarrator(narratorId);
    onChosen?.();
  }

  function handlePress(narratorId: NarratorId): void {
    playHaptic("selection");
    if (isNarratorLocked(narratorId, tier)) {
      player.getState().stopPreview();
      openPaywall("narrator", () => void chooseNarrator(narratorId));
    } else {
      void chooseNarrator(narratorId);
    }
  }

  return (
    <View className="gap-3">
      {item && tier === "free" && <QuotaNotice />}
      <View role="radiogroup" aria-label="Narrator" className="gap-2.5">
        {NARRATOR_IDS.map((narratorId) => (
          <NarratorRow
            key={narratorId}
            narratorId={narratorId}
            isSelected={narratorId === selectedId}
            isLocked={isNarratorLocked(narratorId, tier)}
            isStored={storedNarratorIds.includes(narratorId)}
            onPress={() => handlePress(narratorId)}
          />
        ))}
      </View>
    </View>
  );
}

function QuotaNotice(): ReactNode {
  const usage = useUsage("narration");
  const remainder = usage ? ` (${usage.remainingCount} left)` : "";
  return (
    <Banner
      icon="information-circle-outline"
      accent="primary"
      message={`Changing voice uses one of today’s narrations${remainder}, unless it’s saved.`}
    />
  );
}
