import { useEffect, type ReactNode } from "react";
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import tokens from "../../theme/tokens.json";

/** Fades `children` in on mount; change its `key` to fade between two contents. */
export function FadeIn({ children }: { children: ReactNode }): ReactNode {
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(
      withTiming(1, { duration: tokens.motion.normalMs, reduceMotion: ReduceMotion.Never }),
    );
  }, [opacity]);

  return <Animated.View style={opacityStyle}>{children}</Animated.View>;
}
