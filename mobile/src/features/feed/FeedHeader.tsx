import { format } from "date-fns/format";
import type { ReactNode } from "react";
import { View, type ViewProps } from "react-native";
import { Landscape } from "../../components/brand/Landscape";
import { Text } from "../../components/ui/Text";
import type { Accent } from "../../theme/colors";
import { useVisibleWeather } from "../weather/useVisibleWeather";
import { WeatherChip } from "../weather/WeatherChip";
import { formatGreeting } from "./feedWording";
import { MoodChip } from "./MoodChip";
import { useCurrentTime } from "./useCurrentTime";

const SUN = { size: 46, top: 20, right: 28 };

interface FeedHeaderProps {
  accent: Accent;
  onLayout: ViewProps["onLayout"];
}

export function FeedHeader({ accent, onLayout }: FeedHeaderProps): ReactNode {
  const now = useCurrentTime();
  const weather = useVisibleWeather(now);
  return (
    <View onLayout={onLayout} className="px-gutter pb-9 pt-4">
      <Landscape accent={accent} sun={SUN} />
      <View className="gap-0.5 pr-14">
        <Text variant="overline" color="textMuted">
          {format(now, "EEEE, d MMMM")}
        </Text>
        <Text role="heading" variant="title" maxFontSizeMultiplier={1.5}>
          {formatGreeting(now)}
        </Text>
      </View>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <MoodChip isSharingRow={weather !== null} />
        {weather && <WeatherChip weather={weather} now={now} />}
      </View>
    </View>
  );
}
