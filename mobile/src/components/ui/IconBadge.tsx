import type { ReactNode } from "react";
import { View } from "react-native";
import type { Accent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { Icon, type IconName } from "./Icon";

interface IconBadgeProps {
  icon: IconName;
  accent?: Accent;
  size?: number;
}

export function IconBadge({ icon, accent = "primary", size = 36 }: IconBadgeProps): ReactNode {
  const backgroundColor = useColors()[`${accent}Muted`];
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor }}
    >
      <Icon name={icon} size={size / 2} color={accent} />
    </View>
  );
}
