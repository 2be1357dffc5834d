import type { ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { toast, Toaster } from "sonner-native";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "./useAnnouncement";
import { useKeyboardHeight } from "./useKeyboardHeight";

const VISIBLE_DURATION_MS = 6000;
/** Clears the tab bar or a screen's footer. */
const BOTTOM_OFFSET = 108;

interface ToastAction {
  label: string;
  onPress: () => void;
}

function Toast({ message, action }: { message: string; action?: ToastAction }): ReactNode {
  useAnnouncement(message);
  return (
    <View
      role="status"
      className="mx-gutter min-h-[52px] flex-row items-center gap-3 rounded-control bg-text px-4"
    >
      <Text variant="smallMedium" color="background" className="flex-1 py-3">
        {message}
      </Text>
      {action && (
        <Touchable
          label={action.label}
          onPress={action.onPress}
          className="min-h-11 min-w-11 items-center justify-center"
        >
          <Text variant="smallStrong" color="background" className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

export function showToast(message: string, action?: ToastAction): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<Toast message={message} action={dismissingAction} />);
}

export function dismissToasts(): void {
  toast.dismiss();
}

/** Draws above modal screens on iOS. The library's default overlay confines VoiceOver to the toast. */
function ToastOverlay({ children }: { children: ReactNode }): ReactNode {
  if (Platform.OS !== "ios") return children;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();
  return (
    <Toaster
      position="bottom-center"
      offset={insets.bottom + keyboardHeight + BOTTOM_OFFSET}
      ToasterOverlayWrapper={ToastOverlay}
      duration={VISIBLE_DURATION_MS}
      visibleToasts={2}
    />
  );
}
