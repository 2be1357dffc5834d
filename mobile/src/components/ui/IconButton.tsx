import type { ReactNode } from "react";
import type { ColorName } from "../../theme/colors";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  label: string;
  icon: IconName;
  onPress: () => void;
  color?: ColorName;
  className?: string;
}

export function IconButton({
  label,
  icon,
  onPress,
  color,
  className = "",
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} size={22} color={color} />
    </Touchable>
  );
}
