import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon } from "../../components/ui/Icon";
import { Spinner } from "../../components/ui/Spinner";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useSession } from "../../session/SessionContext";
import { SKIP_INTERVAL_SEC, type PlayerItem } from "./playerState";
import { useMainAction } from "./useMainAction";

const MAIN_BUTTON_CLASS = "h-[72px] w-[72px] items-center justify-center rounded-full";

export function PlaybackControls({ item }: { item: PlayerItem }): ReactNode {
  const mainAction = useMainAction(item);
  return (
    <View className="flex-row items-center justify-center gap-7 pt-2">
      <SkipButton direction="back" isDisabled={mainAction === null} />
      {mainAction ? (
        <Touchable
          label={mainAction.label}
          onPress={mainAction.onPress}
          className={`${MAIN_BUTTON_CLASS} bg-primary ${mainAction.icon === "play" ? "pl-1" : ""}`}
        >
          <Icon name={mainAction.icon} size={32} color="onPrimary" />
        </Touchable>
      ) : (
        <View className={`${MAIN_BUTTON_CLASS} bg-primaryMuted`}>
          <Spinner />
        </View>
      )}
      <SkipButton direction="forward" isDisabled={mainAction === null || item.status === "ended"} />
    </View>
  );
}

interface SkipButtonProps {
  direction: "back" | "forward";
  isDisabled: boolean;
}

function SkipButton({ direction, isDisabled }: SkipButtonProps): ReactNode {
  const { skipBy } = useSession().player.getState();
  return (
    <Touchable
      label={`Skip ${direction} ${SKIP_INTERVAL_SEC} seconds`}
      disabled={isDisabled}
      onPress={() => skipBy(direction === "back" ? -SKIP_INTERVAL_SEC : SKIP_INTERVAL_SEC)}
      className={`min-h-14 min-w-14 items-center justify-center ${isDisabled ? "opacity-40" : "opacity-100"}`}
    >
      <Icon name={`play-${direction}-outline`} size={28} />
      <Text variant="captionStrong">{SKIP_INTERVAL_SEC}s</Text>
    </Touchable>
  );
}
