import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { KeyboardAvoider } from "./KeyboardAvoider";
import { useOverflowDivider } from "./useOverflowDivider";

interface ScreenProps {
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. */
  footer?: ReactNode;
  /** False when `children` scroll by themselves; they then get no gutter. */
  isScrollable?: boolean;
  /** True in a tab, where the tab bar already clears the home bar. */
  isInTab?: boolean;
  children: ReactNode;
}

export function Screen({
  header,
  footer,
  isScrollable = true,
  isInTab = false,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  const { dividerClass, scrollProps } = useOverflowDivider();
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top + 8, paddingBottom: isInTab ? 0 : insets.bottom }}
    >
      <KeyboardAvoider>
        {header}
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow px-gutter pb-6 pt-2"
            {...scrollProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className={`gap-2 px-gutter pb-4 pt-2 ${dividerClass}`}>{footer}</View>}
      </KeyboardAvoider>
    </View>
  );
}
