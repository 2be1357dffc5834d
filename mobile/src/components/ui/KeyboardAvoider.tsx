import type { ReactNode } from "react";
import { KeyboardAvoidingView, Platform } from "react-native";
import { useKeyboardHeight } from "./useKeyboardHeight";

interface KeyboardAvoiderProps {
  /** The padding at the bottom of `children`, which the keyboard may cover. */
  bottomInset?: number;
  children: ReactNode;
}

/** Fills a parent that starts at the top of the window, and keeps `children` above the keyboard. */
export function KeyboardAvoider({ bottomInset = 0, children }: KeyboardAvoiderProps): ReactNode {
  const isKeyboardVisible = useKeyboardHeight() > 0;
  return (
    <KeyboardAvoidingView
      testID="keyboard-avoider"
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      // Android's hide event omits the system bars from screenY, which would leave their height as padding.
      enabled={Platform.OS === "ios" || isKeyboardVisible}
      style={{ flex: 1 }}
    >
      {children}
    </KeyboardAvoidingView>
  );
}
