import { useEffect, type ReactNode } from "react";
import { View, type DimensionValue } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

const PULSE_DURATION_MS = 900;

interface SkeletonProps {
  lineWidths: readonly DimensionValue[];
  lineHeight?: number;
}

/** Pulsing lines in place of text that is loading. */
export function Skeleton({ lineWidths, lineHeight = 14 }: SkeletonProps): ReactNode {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(
    () => opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );

  return (
    <Animated.View aria-hidden style={pulseStyle}>
      <View className="gap-3">
        {lineWidths.map((width, index) => (
          <View
            key={index}
            className="rounded-full bg-border/70"
            style={{ width, height: lineHeight }}
          />
        ))}
      </View>
    </Animated.View>
  );
}
