import type { ReactNode } from "react";
import { View } from "react-native";
import { goBack } from "../../navigation";
import { IconButton } from "./IconButton";

interface TopBarProps {
  onBack?: () => void;
  /** Fills the space after the back button, aligned to its end. */
  children?: ReactNode;
}

export function TopBar({ onBack = goBack, children }: TopBarProps): ReactNode {
  return (
    <View className="flex-row items-center px-2">
      <IconButton label="Back" icon="chevron-back" onPress={onBack} />
      <View className="flex-1 flex-row items-center justify-end">{children}</View>
    </View>
  );
}
