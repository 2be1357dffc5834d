import type { MoodPreset } from "@softspoken/domain";
import type { ReactNode } from "react";
import Svg, { Path } from "react-native-svg";
import { getMoodAccent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import tokens from "../../theme/tokens.json";

const { viewBox, paths, strokeWidth } = tokens.moodGlyphs;
/** Small glyphs need a relatively thicker line to stay legible. */
const SMALL_WIDTH = 32;

/** `preset` is null for a custom mood, which is drawn as handwritten loops. */
export function MoodGlyph({
  preset,
  width,
}: {
  preset: MoodPreset | null;
  width: number;
}): ReactNode {
  return (
    <Svg aria-hidden width={width} height={width / 2} viewBox={viewBox}>
      <Path
        d={paths[preset ?? "custom"]}
        stroke={useColors()[getMoodAccent(preset)]}
        strokeWidth={width <= SMALL_WIDTH ? strokeWidth * 1.35 : strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </Svg>
  );
}
