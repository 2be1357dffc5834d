import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import type { ColorName } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import tokens from "../../theme/tokens.json";

const { viewBox, path, strokeWidth } = tokens.logo;

export function Logo({
  width,
  color = "primary",
}: {
  width: number;
  color?: ColorName;
}): ReactNode {
  return (
    <Svg aria-hidden width={width} height={width * 0.44} viewBox={viewBox}>
      <Path
        d={path}
        stroke={useColors()[color]}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
