import type { ReactNode } from "react";
import type { ColorName } from "../../theme/colors";
import { Icon, type IconName } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

const VARIANTS = {
  primary: { backgroundClass: "bg-primary", color: "onPrimary" },
  secondary: { backgroundClass: "bg-primaryMuted", color: "primary" },
  danger: { backgroundClass: "bg-accentRed", color: "onPrimary" },
  link: { backgroundClass: "", color: "primary" },
  quiet: { backgroundClass: "", color: "textMuted" },
} satisfies Record<string, { backgroundClass: string; color: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: "large" | "small";
  icon?: IconName;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  /** Spoken after the label. */
  hint?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isDisabled = false,
  isLoading = false,
  hint,
  className = "",
}: ButtonProps): ReactNode {
  const enabled = VARIANTS[variant];
  const color = isDisabled ? "textMuted" : enabled.color;
  const backgroundClass =
    isDisabled && enabled.backgroundClass ? "bg-surfaceMuted" : enabled.backgroundClass;
  const sizeClass =
    size === "large" ? "min-h-[54px] rounded-control" : "min-h-11 min-w-11 rounded-full";
  const paddingClass = enabled.backgroundClass ? "px-5 py-2" : "";
  return (
    <Touchable
      label={label}
      accessibilityHint={hint}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 ${sizeClass} ${paddingClass} ${backgroundClass} ${className}`}
    >
      {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={18} color={color} />}
      <Text
        variant={size === "large" ? "bodyStrong" : "smallStrong"}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Touchable>
  );
}
