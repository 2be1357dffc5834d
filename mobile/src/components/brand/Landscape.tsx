import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Path } from "react-native-svg";
import type { Accent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";

const HILLS_HEIGHT = 72;

interface LandscapeProps {
  accent: Accent;
  /** Ends in a curve of the screen's background color, for use as a screen's header. */
  hasForeground?: boolean;
  /** The sun's diameter and its distance from the top right corner. */
  sun?: { size: number; top: number; right: number };
}

/** A tinted sky with hills that fills its parent, behind the parent's other children. */
export function Landscape({ accent, hasForeground = true, sun }: LandscapeProps): ReactNode {
  const colors = useColors();
  return (
    <View
      aria-hidden
      className="pointer-events-none absolute inset-0 justify-end"
      style={{ backgroundColor: colors[`${accent}Muted`] }}
    >
      {sun && (
        <View
          className="absolute rounded-full bg-illustrationAccent"
          style={{ width: sun.size, height: sun.size, top: sun.top, right: sun.right }}
        />
      )}
      <View className="-mb-px">
        <Svg width="100%" height={HILLS_HEIGHT} viewBox="0 0 390 72" preserveAspectRatio="none">
          <Path
            d="M0 28C55 6 110 38 180 30S300 -14 390 12V72H0Z"
            fill={colors[accent]}
            opacity={0.1}
          />
          <Path
            d="M0 50C70 58 130 32 200 36S320 60 390 40V72H0Z"
            fill={colors[accent]}
            opacity={0.14}
          />
          {hasForeground && <Path d="M0 66C90 48 230 76 390 60V72H0Z" fill={colors.background} />}
        </Svg>
      </View>
    </View>
  );
}
