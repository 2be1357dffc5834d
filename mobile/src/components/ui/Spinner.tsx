import type { ReactNode } from "react";
import { ActivityIndicator } from "react-native";
import type { ColorName } from "../../theme/colors";
import { useColors } from "../../theme/Theme";

export function Spinner({ color = "primary" }: { color?: ColorName }): ReactNode {
  return <ActivityIndicator accessibilityLabel="Loading" color={useColors()[color]} />;
}
