import { useEffect, type ReactNode } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import tokens from "../../theme/tokens.json";
import { DoubleTapGuard } from "./DoubleTapGuard";
import { KeyboardAvoider } from "./KeyboardAvoider";
import { useOverflowDivider } from "./useOverflowDivider";

const ENTRY_OFFSET = 160;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 900;
const TIMING = { duration: tokens.motion.normalMs };

export interface SheetProps {
  label: string;
  /** Called by the scrim, a downward drag of the handle and the screen reader's escape gesture. */
  onClose: () => void;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A bottom sheet that fills a `transparentModal` route. */
export function Sheet({ label, onClose, footer, children }: SheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { dividerClass, scrollProps } = useOverflowDivider();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => offset.set(withTiming(0, TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      offset.set(withTiming(0, TIMING));
      if (event.translationY > DISMISS_DISTANCE || event.velocityY > DISMISS_VELOCITY) onClose();
    });

  return (
    <KeyboardAvoider bottomInset={insets.bottom}>
      <View
        accessibilityViewIsModal
        aria-label={label}
        role="dialog"
        onAccessibilityEscape={onClose}
        className="flex-1 justify-end overflow-hidden"
        style={{ paddingTop: insets.top + 24 }}
      >
        <Pressable
          role="button"
          aria-label="Close"
          onPress={() => onClose()}
          className="absolute inset-0 bg-scrim/50"
        />
        <Animated.View style={[{ flexShrink: 1 }, offsetStyle]}>
          <View
            className="shrink rounded-t-sheet border-t border-border bg-background"
            style={{ paddingBottom: insets.bottom }}
          >
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false} className="h-8 items-center justify-center">
                <View className="h-1.5 w-10 rounded-full bg-border" />
              </View>
            </GestureDetector>
            <ScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerClassName="px-gutter pb-3"
              {...scrollProps}
            >
              {children}
            </ScrollView>
            {footer && (
              <View className={`gap-2 px-gutter pb-4 pt-2 ${dividerClass}`}>{footer}</View>
            )}
          </View>
        </Animated.View>
        <DoubleTapGuard />
      </View>
    </KeyboardAvoider>
  );
}
