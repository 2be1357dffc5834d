import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Slider } from "../../components/ui/Slider";
import { Text } from "../../components/ui/Text";
import { useSession } from "../../session/SessionContext";
import { formatDuration } from "./describeItem";
import { SKIP_INTERVAL_SEC } from "./playerState";

export function ProgressBar({ durationSec }: { durationSec: number }): ReactNode {
  const { player } = useSession();
  const positionSec = useStore(player, (state) => state.positionSec);
  /** During a drag the slider keeps its start value, so that playback does not move the thumb. */
  const [drag, setDrag] = useState<{ startSec: number; currentSec: number } | null>(null);
  const { seekTo, skipBy } = player.getState();
  const elapsedSec = Math.round(drag?.currentSec ?? positionSec);
  const valueText = `${formatDuration(elapsedSec)} of ${formatDuration(durationSec)}`;

  // A screen reader's swipe never completes a slide, so this view handles it as a skip.
  return (
    <View
      accessible
      role="slider"
      aria-label="Position"
      aria-valuetext={valueText}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        skipBy(nativeEvent.actionName === "increment" ? SKIP_INTERVAL_SEC : -SKIP_INTERVAL_SEC)
      }
    >
      <View aria-hidden>
        <Slider
          testID="progress-slider"
          label="Position"
          valueText={valueText}
          minimumValue={0}
          maximumValue={durationSec}
          value={drag?.startSec ?? positionSec}
          onSlidingStart={() => setDrag({ startSec: positionSec, currentSec: positionSec })}
          onValueChange={(currentSec) =>
            setDrag((current) => current && { ...current, currentSec })
          }
          onSlidingComplete={(targetSec) => {
            seekTo(targetSec);
            setDrag(null);
          }}
        />
      </View>
      <View className="pointer-events-none -mt-2 flex-row justify-between">
        <TimeLabel>{formatDuration(elapsedSec)}</TimeLabel>
        <TimeLabel>{`−${formatDuration(durationSec - elapsedSec)}`}</TimeLabel>
      </View>
    </View>
  );
}

function TimeLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textMuted" style={{ fontVariant: ["tabular-nums"] }}>
      {children}
    </Text>
  );
}
