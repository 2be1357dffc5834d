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
  const parts = [
    weather.category === "unknown" ? temperature : `${temperature} ${weather.condition}`,
    findRegion(weather.regionCode)?.mainCity,
    isWeatherOutdated(weather, now) && describeAge(weather.fetchedAt, now),
  ].filter(Boolean);
  return (
    <View
      accessible
      role="img"
      aria-label={`Weather: ${parts.join(", ")}`}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-card bg-surface px-3 py-2"
    >
      <Icon
        name={(weather.isDay ? DAY_ICONS : NIGHT_ICONS)[weather.category]}
        size={18}
        color="accentAmber"
      />
      <Text variant="smallMedium" className="shrink">
        {parts.join(" · ")}
      </Text>
    </View>
  );
}
