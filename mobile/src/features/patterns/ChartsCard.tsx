import { MOOD_NAMES, MOOD_PRESETS, type DaySummary, type PeriodSummary } from "@softspoken/domain";
import { useState, type ReactNode } from "react";
import { View } from "react-native";
import { MoodGlyph } from "../../components/brand/MoodGlyph";
import { Card } from "../../components/ui/Card";
import { Text } from "../../components/ui/Text";
import { getMoodAccent } from "../../theme/colors";
import { useColors } from "../../theme/Theme";
import { CUSTOM_MOOD_NAME, describeIntensityChart, describeMoodChart } from "./descriptions";
import { IntensityChart } from "./IntensityChart";
import { MoodChart } from "./MoodChart";

const MAX_DETAILED_DAY_COUNT = 7;

export function ChartsCard({ summary }: { summary: PeriodSummary }): ReactNode {
  const { days, averageIntensity } = summary;
  const [width, setWidth] = useState(0);
  const isDetailed = days.length <= MAX_DETAILED_DAY_COUNT;
  const isAveraged = days.some(({ presets }) => presets.length > (isDetailed ? 2 : 1));

  return (
    <Card className="gap-4 p-4">
      <View
        accessible
        role="img"
        aria-label={describeMoodChart(days)}
        // A hidden tab measures 0, which must not collapse the charts.
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}
        className="gap-1.5 overflow-hidden"
      >
        <ChartHeading title="Your mood" detail={isAveraged ? "Average and range" : null} />
        <MoodChart days={days} width={width} isDetailed={isDetailed} />
        <MoodLegend days={days} isDetailed={isDetailed} />
      </View>
      <View
        accessible
        role="img"
        aria-label={describeIntensityChart(summary)}
        className="overflow-hidden"
      >
        <ChartHeading
          title="Intensity of what you read"
          detail={averageIntensity === null ? null : `Average ${averageIntensity.toFixed(1)}`}
        />
        <IntensityChart days={days} width={width} isDetailed={isDetailed} />
      </View>
    </Card>
  );
}

function ChartHeading({ title, detail }: { title: string; detail: string | null }): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3">
      <Text variant="smallStrong" className="shrink">
        {title}
      </Text>
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

/** Names each dot's color. Glyphs need no legend, except the custom one, which no tile shows. */
function MoodLegend({ days, isDetailed }: { days: DaySummary[]; isDetailed: boolean }): ReactNode {
  const colors = useColors();
  const presets = isDetailed
    ? []
    : MOOD_PRESETS.filter((preset) => days.some((day) => day.presets.includes(preset)));
  const hasCustomMoods = days.some((day) => day.customMoodCount > 0);
  if (presets.length === 0 && !hasCustomMoods) return null;

  return (
    <View className="flex-row flex-wrap gap-x-3 gap-y-1">
      {(hasCustomMoods ? [...presets, null] : presets).map((preset) => {
        const color = colors[getMoodAccent(preset)];
        return (
          <View key={preset ?? "custom"} className="flex-row items-center gap-1.5">
            {isDetailed ? (
              <MoodGlyph preset={preset} width={20} />
            ) : (
              <View
                className="h-2 w-2 rounded-full border-[1.5px]"
                style={{ borderColor: color, backgroundColor: preset ? color : colors.surface }}
              />
            )}
            <Text variant="caption" color="textMuted">
              {preset ? MOOD_NAMES[preset] : CUSTOM_MOOD_NAME}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
