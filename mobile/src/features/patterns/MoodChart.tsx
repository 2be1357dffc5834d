import {
  buildTimeline,
  MAX_MOOD_SCORE,
  type DaySummary,
  type MoodMarker,
  type MoodPreset,
} from "@softspoken/domain";
import type { ReactNode } from "react";
import Svg, { Circle, G, Line, Path, Rect } from "react-native-svg";
import { getMoodAccent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import tokens from "../../theme/tokens.json";
import { ChartLabel } from "./ChartLabel";

const PLOT_HEIGHT = 136;
const PLOT_PADDING = 16;
/** Custom moods have no score, so they are drawn in a lane under the scale. */
const CUSTOM_LANE_HEIGHT = 30;
const MAX_GLYPH_RADIUS = 12;
const DOT_RADIUS = 3.25;
const GLYPH_SIZE = { width: 48, height: 24 };
/** The share of its circle that a glyph spans. */
const GLYPH_WIDTH_RATIO = 0.82;

function getY(score: number): number {
  const ratio = (MAX_MOOD_SCORE - score) / (2 * MAX_MOOD_SCORE);
  return PLOT_PADDING + ratio * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

/** Joins the markers with curves that are level at both ends, so that none overshoots a mood. */
function buildLinePath(markers: readonly MoodMarker[], dayWidth: number): string {
  return markers
    .map(({ position, score }, index) => {
      const end = `${position * dayWidth} ${getY(score)}`;
      const previous = markers[index - 1];
      if (!previous) return `M${end}`;
      const middleX = ((previous.position + position) / 2) * dayWidth;
      return `C${middleX} ${getY(previous.score)} ${middleX} ${getY(score)} ${end}`;
    })
    .join(" ");
}

interface MarkerProps {
  x: number;
  y: number;
  preset: MoodPreset | null;
  /** Null draws a plain dot. */
  glyphRadius: number | null;
}

function Marker({ x, y, preset, glyphRadius }: MarkerProps): ReactNode {
  const colors = useColors();
  const accent = getMoodAccent(preset);
  if (glyphRadius === null) {
    const fill = preset ? colors[accent] : colors.surface;
    return (
      <Circle cx={x} cy={y} r={DOT_RADIUS} fill={fill} stroke={colors[accent]} strokeWidth={1.5} />
    );
  }
  const { width, height } = GLYPH_SIZE;
  const scale = (2 * glyphRadius * GLYPH_WIDTH_RATIO) / width;
  return (
    <G>
      <Circle
        cx={x}
        cy={y}
        r={glyphRadius}
        fill={colors[`${accent}Muted`]}
        stroke={colors.surface}
      />
      <Path
        d={tokens.moodGlyphs.paths[preset ?? "custom"]}
        transform={`translate(${x} ${y}) scale(${scale}) translate(${-width / 2} ${-height / 2})`}
        stroke={colors[accent]}
        strokeWidth={3.4}
        strokeLinecap="round"
        strokeLinejoin="round"
        fill="none"
      />
    </G>
  );
}

interface MoodChartProps {
  days: readonly DaySummary[];
  width: number;
  /** Draws glyphs, two a day at most, in place of one dot a day. */
  isDetailed: boolean;
}

export function MoodChart({ days, width, isDetailed }: MoodChartProps): ReactNode {
  const colors = useColors();
  const dayWidth = width / days.length;
  const runs = buildTimeline(days, isDetailed ? 2 : 1);
  const hasCustomMoods = days.some((day) => day.customMoodCount > 0);
  const glyphRadius = isDetailed ? Math.min(MAX_GLYPH_RADIUS, dayWidth / 4) : null;
  const customLaneY = PLOT_HEIGHT + CUSTOM_LANE_HEIGHT / 2;

  return (
    <Svg width={width} height={PLOT_HEIGHT + (hasCustomMoods ? CUSTOM_LANE_HEIGHT : 0)}>
      {[MAX_MOOD_SCORE, 0, -MAX_MOOD_SCORE].map(getY).map((y) => (
        <Line
          key={y}
          x1={0}
          x2={width}
          y1={y}
          y2={y}
          stroke={colors.border}
          strokeDasharray="2 4"
        />
      ))}
      {runs.length === 0 && !hasCustomMoods && (
        <ChartLabel x={width / 2} y={getY(1) + 4}>
          No check-ins in these days
        </ChartLabel>
      )}
      {runs.flat().map(({ position, minScore, maxScore }) => (
        <Line
          key={position}
          x1={position * dayWidth}
          x2={position * dayWidth}
          y1={getY(minScore)}
          y2={getY(maxScore)}
          stroke={colors.border}
          strokeOpacity={0.6}
          strokeWidth={isDetailed ? 8 : 5}
          strokeLinecap="round"
        />
      ))}
      <Path
        d={runs.map((markers) => buildLinePath(markers, dayWidth)).join(" ")}
        stroke={colors.primary}
        strokeOpacity={0.4}
        strokeWidth={isDetailed ? 2 : 1.5}
        fill="none"
      />
      {runs.flat().map(({ position, score, preset }) => (
        <Marker
          key={position}
          x={position * dayWidth}
          y={getY(score)}
          preset={preset}
          glyphRadius={glyphRadius}
        />
      ))}
      {hasCustomMoods && (
        <Rect
          y={PLOT_HEIGHT}
          width={width}
          height={CUSTOM_LANE_HEIGHT}
          rx={10}
          fill={colors.background}
        />
      )}
      {days.map(
        ({ day, customMoodCount }, index) =>
          customMoodCount > 0 && (
            <Marker
              key={day}
              x={(index + 0.5) * dayWidth}
              y={customLaneY}
              preset={null}
              glyphRadius={glyphRadius}
            />
          ),
      )}
    </Svg>
  );
}
