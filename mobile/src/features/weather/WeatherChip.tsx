import { findRegion, type Weather } from "@softspoken/domain";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { useSession } from "../../session/SessionContext";
import { describeAge } from "../feed/formatAge";
import { formatTemperature, isWeatherOutdated } from "./weatherDisplay";

const DAY_ICONS: Record<Weather["category"], IconName> = {
  clear: "sunny-outline",
  partlyCloudy: "partly-sunny-outline",
  cloudy: "cloudy-outline",
  fog: "reorder-three-outline",
  rain: "rainy-outline",
  snow: "snow-outline",
  thunder: "thunderstorm-outline",
  unknown: "thermometer-outline",
};
const NIGHT_ICONS: typeof DAY_ICONS = {
  ...DAY_ICONS,
  clear: "moon-outline",
  partlyCloudy: "cloudy-night-outline",
};

export function WeatherChip({ weather, now }: { weather: Weather; now: Date }): ReactNode {
  const { temperatureUnit } = useSession().services.device.getLocale();
  const temperature = formatTemperature(weather.tempC, temperatureUnit);
  const summary =
    weather.category === "unknown" ? temperature : `${temperature} ${weather.condition}`;
  const city = findRegion(weather.regionCode)?.mainCity ?? "";
  const caption = isWeatherOutdated(weather, now)
    ? `${city}, ${describeAge(weather.fetchedAt, now)}`
    : city;
  const icons = weather.isDay ? DAY_ICONS : NIGHT_ICONS;
  return (
    <View
      accessible
      role="img"
      aria-label={`Weather: ${summary}, ${caption}`}
      className="min-h-11 grow basis-44 flex-row items-center gap-2 rounded-card bg-surface py-0.5 pl-3 pr-3.5"
    >
      <Icon name={icons[weather.category]} size={18} color="accentAmber" />
      <View className="flex-1 flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Text variant="smallMedium" className="shrink">
          {summary}
        </Text>
        <Text variant="caption" color="textMuted" className="shrink">
          {caption}
        </Text>
      </View>
    </View>
  );
}
