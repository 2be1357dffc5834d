import type { DaySummary } from "@softspoken/domain";
import { format, parseISO } from "date-fns";
import type { ReactNode } from "react";
import Svg, { G, Rect } from "react-native-svg";
import type { Accent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { ChartLabel } from "./ChartLabel";

const MAX_INTENSITY = 10;
const MAX_BAR_HEIGHT = 72;
/** Keeps a day with an average of 0 distinct from a day without reading. */
const MIN_BAR_HEIGHT = 4;
const LABEL_HEIGHT = 20;
const BASELINE_Y = LABEL_HEIGHT + MAX_BAR_HEIGHT;
const AXIS_LABEL_Y = BASELINE_Y + LABEL_HEIGHT - 2;
const DAYS_PER_WEEK = 7;

function getIntensityAccent(intensity: number): Accent {
  if (intensity >= 6.5) return "accentRed";
  return intensity >= 4 ? "accentAmber" : "accentGreen";
}

interface IntensityChartProps {
  days: readonly DaySummary[];
  width: number;
  /** Labels every bar and every day, in place of one date a week. */
  isDetailed: boolean;
}

/** Also draws the time axis that it shares with the mood chart above it. */
export function IntensityChart({ days, width, isDetailed }: IntensityChartProps): ReactNode {
  const colors = useColors();
  const dayWidth = width / days.length;
  const barWidth = dayWidth * (isDetailed ? 0.54 : 0.64);

  function renderBar(intensity: number | null, x: number): ReactNode {
    if (intensity === null) {
      return (
        <Rect
          x={x - barWidth / 4}
          y={BASELINE_Y - 2}
          width={barWidth / 2}
          height={2}
          rx={1}
          fill={colors.border}
        />
      );
    }
    const height = Math.max(MIN_BAR_HEIGHT, (intensity / MAX_INTENSITY) * MAX_BAR_HEIGHT);
    return (
      <G>
        <Rect
          x={x - barWidth / 2}
          y={BASELINE_Y - height}
          width={barWidth}
          height={height}
          rx={Math.min(barWidth / 3, height / 2)}
          fill={colors[getIntensityAccent(intensity)]}
          fillOpacity={0.65}
        />
        {isDetailed && (
          <ChartLabel x={x} y={BASELINE_Y - height - 6}>
            {intensity.toFixed(1)}
          </ChartLabel>
        )}
      </G>
    );
  }

  function renderAxisLabel(day: string, index: number, x: number): ReactNode {
    // Weekly labels start on the fifth day, so that none is cut off at an edge.
    if (!isDetailed && index % DAYS_PER_WEEK !== 4) return null;
    return (
      <ChartLabel x={x} y={AXIS_LABEL_Y}>
        {format(parseISO(day), isDetailed ? "EEE" : "d MMM")}
      </ChartLabel>
    );
  }

  return (
    <Svg width={width} height={AXIS_LABEL_Y + 4}>
      {days.every((day) => day.averageIntensity === null) && (
        <ChartLabel x={width / 2} y={BASELINE_Y / 2 + 4}>
          No stories opened in these days
        </ChartLabel>
      )}
      {days.map(({ day, averageIntensity }, index) => (
        <G key={day}>
          {renderBar(averageIntensity, (index + 0.5) * dayWidth)}
          {renderAxisLabel(day, index, (index + 0.5) * dayWidth)}
        </G>
      ))}
    </Svg>
  );
}
