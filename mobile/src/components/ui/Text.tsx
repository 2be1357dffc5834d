import type { ReactNode } from "react";
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native";
import type { ColorName } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { getDirectionStyle } from "./textDirection";

/** A phone clips text to its box, and the serif's accented capitals rise above its line height. */
const SERIF_HEADING_CLASS = "font-serif-medium -mt-1 pt-1";

const VARIANT_CLASSES = {
  title: `${SERIF_HEADING_CLASS} text-title`,
  headline: `${SERIF_HEADING_CLASS} text-headline`,
  cardTitle: `${SERIF_HEADING_CLASS} text-card-title`,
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
