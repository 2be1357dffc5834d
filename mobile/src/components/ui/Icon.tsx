import Ionicons from "@expo/vector-icons/Ionicons";
import type { ReactNode } from "react";
import type { ColorName } from "../../theme/colors";
import { useColors } from "../../theme/Theme";

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the surrounding control or text carries the accessible name. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useColors()[color]} />;
}
