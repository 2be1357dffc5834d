import { findRegion, type Weather } from "@softspoken/domain";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon, type IconName } from "../../components/ui/Icon";
import { Text } from "../../components/ui/Text";
import { Touchable } from "../../components/ui/Touchable";
import { useSession } from "../../session/SessionContext";
import { useOpenUrl } from "../../useOpenUrl";
import { describeAge } from "../feed/formatAge";
import { formatTemperature, isWeatherOutdated } from "./weatherDisplay";

const PROVIDER_NAME = "Open-Meteo.com";
const PROVIDER_URL = "https://open-meteo.com/";
/** In a narrower window the icon alone shows the condition, so the chip fits beside the mood. */
const MIN_WIDTH_FOR_CONDITION = 360;
/** At the default text size. With large text the chip moves to a row of its own. */
const MIN_CHIP_WIDTH = 140;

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

/** The chip links to Open-Meteo, whose licence (CC BY 4.0) requires a link beside its data. */
export function WeatherChip({ weather, now }: { weather: Weather; now: Date }): ReactNode {
  const { temperatureUnit } = useSession().services.device.getLocale();
  const openUrl = useOpenUrl();
  const { width, fontScale } = useWindowDimensions();
  const isNarrow = width < MIN_WIDTH_FOR_CONDITION;

  const temperature = formatTemperature(weather.tempC, temperatureUnit);
  const summary =
    weather.category === "unknown" ? temperature : `${temperature} ${weather.condition}`;
  const city = findRegion(weather.regionCode)?.mainCity;
  const age = isWeatherOutdated(weather, now) ? describeAge(weather.fetchedAt, now) : null;
  const icons = weather.isDay ? DAY_ICONS : NIGHT_ICONS;
  return (
    <Touchable
      role="link"
      label={`${[summary, city, age].filter(Boolean).join(", ")}. Weather data by ${PROVIDER_NAME}`}
      onPress={() => openUrl(PROVIDER_URL)}
      style={{ minWidth: MIN_CHIP_WIDTH * Math.min(fontScale, 2) }}
      className="min-h-11 grow basis-[8.75rem] flex-row items-center gap-1.5 rounded-card bg-surface px-2.5 py-1"
    >
      <Icon name={icons[weather.category]} size={18} color="accentAmber" />
      <View className="flex-1">
        <Text variant="smallMedium" numberOfLines={1}>
          {[isNarrow ? temperature : summary, city].filter(Boolean).join(" · ")}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.4}>
          {[age, PROVIDER_NAME].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </Touchable>
  );
}
