import { NARRATORS, type NarratorId } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import alderPreview from "../../../assets/previews/alder.mp3";
import fergusPreview from "../../../assets/previews/fergus.mp3";
import solPreview from "../../../assets/previews/sol.mp3";
import wrenPreview from "../../../assets/previews/wren.mp3";
import { Icon } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useSession } from "../../session/SessionContext";
import { useColors } from "../../theme/Theme";
import { NARRATOR_ACCENTS } from "./narrators";

const PREVIEW_ASSETS: Record<NarratorId, number> = {
  wren: wrenPreview,
  alder: alderPreview,
  fergus: fergusPreview,
  sol: solPreview,
};

interface NarratorRowProps {
  narratorId: NarratorId;
  isSelected: boolean;
  isLocked: boolean;
  /** Whether the player's story is on the phone in this voice. */
  isStored: boolean;
  onPress: () => void;
}

export function NarratorRow({
  narratorId,
  isSelected,
  isLocked,
  isStored,
  onPress,
}: NarratorRowProps): ReactNode {
  const { name, description } = NARRATORS[narratorId];
  const details = isStored ? `${description} · Saved` : description;
  return (
    <View
      className={`flex-row items-center rounded-card bg-surface ${isSelected ? "border-2 border-primary pl-3.5" : "border border-border py-px pl-[15px] pr-px"}`}
    >
      <PreviewButton narratorId={narratorId} />
      <Touchable
        role="radio"
        label={isLocked ? `${name}, Premium` : name}
        aria-checked={isSelected}
        accessibilityHint={details}
        onPress={onPress}
        className="min-h-[74px] flex-1 flex-row items-center gap-2 py-3 pl-3 pr-3.5"
      >
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1.5">
          <View className="shrink grow">
            <Text variant="cardTitle">{name}</Text>
            <Text variant="small" color="textMuted">
              {details}
            </Text>
          </View>
          {isLocked && <PremiumBadge />}
        </View>
        {!isLocked && (
          <Icon
            name={isSelected ? "checkmark-circle" : "ellipse-outline"}
            size={24}
            color={isSelected ? "primary" : "textMuted"}
          />
        )}
      </Touchable>
    </View>
  );
}

function PreviewButton({ narratorId }: { narratorId: NarratorId }): ReactNode {
  const { player } = useSession();
  const isPlaying = useStore(player, (state) => state.previewNarratorId === narratorId);
  const { playPreview, stopPreview } = player.getState();
  const colors = useColors();
  const accent = NARRATOR_ACCENTS[narratorId];
  const backgroundColor = colors[`${accent}Muted`];
  const { name } = NARRATORS[narratorId];
  return (
    <Touchable
      label={isPlaying ? `Stop the preview of ${name}` : `Preview ${name}`}
      onPress={() =>
        isPlaying ? stopPreview() : playPreview(narratorId, PREVIEW_ASSETS[narratorId])
      }
      className="h-12 w-12 items-center justify-center rounded-full border-2"
      style={{ backgroundColor, borderColor: isPlaying ? colors[accent] : backgroundColor }}
    >
      <Icon name={isPlaying ? "pause" : "play"} color={accent} />
    </Touchable>
  );
}

function PremiumBadge(): ReactNode {
  return (
    <View className="flex-row items-center gap-1 rounded-full bg-accentAmberMuted px-2.5 py-1">
      <Icon name="lock-closed" size={12} color="accentAmber" />
      <Text variant="captionStrong" color="accentAmber">
        Premium
      </Text>
    </View>
  );
}
