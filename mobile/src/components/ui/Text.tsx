import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { getDirectionStyle } from "./textDirection";

const VARIANT_CLASSES = {
  title: "font-serif-medium text-title",
  headline: "font-serif-medium text-headline",
  cardTitle: "font-serif-medium text-card-title",
  articleBody: "font-serif text-article",
  quote: "font-serif text-body",
  digit: "font-sans-medium text-headline",
  body: "font-sans text-body",
  bodyMedium: "font-sans-medium text-body",
  bodyStrong: "font-sans-semibold text-body",
  small: "font-sans text-small",
  smallMedium: "font-sans-medium text-small",
  smallStrong: "font-sans-semibold text-small",
  caption: "font-sans text-caption",
  captionStrong: "font-sans-semibold text-caption",
  overline: "font-sans-semibold text-caption uppercase tracking-[0.8px]",
};

interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANT_CLASSES;
  color?: ColorName;
}

export function Text({
  variant = "body",
  color = "text",
  className = "",
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const directionStyle = typeof props.children === "string" && getDirectionStyle(props.children);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color] }, directionStyle, style]}
      {...props}
    />
  );
}
