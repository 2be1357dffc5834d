import { NARRATORS } from "@softspoken/domain";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconBadge } from "../../components/ui/IconBadge";
import { IconButton } from "../../components/ui/IconButton";
import { Spinner } from "../../components/ui/Spinner";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useAnnouncement } from "../../components/ui/useAnnouncement";
import { useSession } from "../../session/SessionContext";
import { describeFailure, formatDuration } from "./describeItem";
import { NARRATOR_ACCENTS } from "./narrators";
import { getDurationSec, type PlayerItem } from "./playerState";
import { useMainAction } from "./useMainAction";
import { usePlayerItem } from "./usePlayer";

/** The bar takes its height from the screen's content, so its text grows less than the rest. */
const MAX_FONT_SCALE = 1.4;

/** Renders nothing while the player is empty. Lay it out in a column: it must not cover content. */
export function MiniPlayer(): ReactNode {
  const item = usePlayerItem();
  return item && <MiniBar item={item} />;
}

function MiniBar({ item }: { item: PlayerItem }): ReactNode {
  const { player } = useSession();
  const positionSec = useStore(player, (state) => state.positionSec);
  const mainAction = useMainAction(item);
  const hasFailed = item.status === "failed";
  const statusText = describeStatus(item, positionSec);
  const durationSec = getDurationSec(item);
  useAnnouncement(hasFailed ? statusText : null);

  return (
    <View
      testID="mini-player"
      className="mx-3 my-2 overflow-hidden rounded-control border border-border bg-surface"
    >
      <View className="flex-row items-center pr-1">
        <Touchable
          label={`Open player: ${item.source.title}`}
          accessibilityHint={hasFailed ? statusText : undefined}
          onPress={() => router.navigate("/player")}
          className="min-h-14 flex-1 flex-row items-center gap-3 py-2 pl-2.5"
        >
          <IconBadge
            icon={hasFailed ? "alert-circle" : "mic"}
            accent={hasFailed ? "accentAmber" : NARRATOR_ACCENTS[item.narratorId]}
            size={38}
          />
          <View className="flex-1">
            <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {item.source.title}
            </Text>
            <Text
              variant="caption"
              color={hasFailed ? "accentAmber" : "textMuted"}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={{ fontVariant: ["tabular-nums"] }}
            >
              {statusText}
            </Text>
          </View>
        </Touchable>
        {item.status === "preparing" && (
          <View className="h-11 w-11 items-center justify-center">
            <Spinner />
          </View>
        )}
        {mainAction && <IconButton {...mainAction} />}
        <IconButton
          label="Stop listening"
          icon="close"
          color="textMuted"
          onPress={player.getState().close}
        />
      </View>
      {durationSec > 0 && (
        <View
          aria-hidden
          className="absolute bottom-0 left-0 h-[3px] bg-primary"
          style={{ width: `${Math.min(1, positionSec / durationSec) * 100}%` }}
        />
      )}
    </View>
  );
}

function describeStatus(item: PlayerItem, positionSec: number): string {
  const { name } = NARRATORS[item.narratorId];
  switch (item.status) {
    case "preparing":
      return `${name} is getting ready…`;
    case "failed":
      return describeFailure(item.failure);
    case "ended":
      return `${name} · Finished`;
    default:
      return `${name} · ${formatDuration(item.audio.durationSec - positionSec)} left`;
  }
}
