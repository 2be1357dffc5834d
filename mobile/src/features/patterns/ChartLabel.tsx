import type { ReactNode } from "react";
import { Text as SvgText, type TextProps } from "react-native-svg";
import { useColors } from "../../theme/Theme";
import tokens from "../../theme/tokens.json";

/** Text inside a chart, centered on `x` unless `textAnchor` is given. */
export function ChartLabel(props: TextProps): ReactNode {
  return (
    <SvgText
      fill={useColors().textMuted}
      fontFamily={tokens.fonts.sans}
      fontSize={12}
      textAnchor="middle"
      {...props}
    />
  );
}
