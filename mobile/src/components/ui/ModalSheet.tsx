import type { ReactNode } from "react";
import { Modal } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Theme, useScheme } from "../../theme/Theme";
import { Sheet, type SheetProps } from "./Sheet";

/** A sheet without a route, for a menu or a confirmation. It is open while it is mounted. */
export function ModalSheet(props: SheetProps): ReactNode {
  const scheme = useScheme();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={props.onClose}
    >
      {/* A Modal is a separate window, so it needs its own gesture root and color variables. */}
      <GestureHandlerRootView style={{ flex: 1 }}>
        <Theme scheme={scheme}>
          <Sheet {...props} />
        </Theme>
      </GestureHandlerRootView>
    </Modal>
  );
}
