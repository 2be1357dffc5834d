import type { Weather } from "@softspoken/domain";

type WeatherDescription = Pick<Weather, "condition" | "category">;

const DESCRIPTIONS_BY_CODE: Record<number, WeatherDescription> = {
  0: { condition: "Clear", category: "clear" },
  1: { condition: "Mostly clear", category: "clear" },
  2: { condition: "Partly cloudy", category: "partlyCloudy" },
  3: { condition: "Overcast", category: "cloudy" },
  45: { condition: "Fog", category: "fog" },
  48: { condition: "Freezing fog", category: "fog" },
  51: { condition: "Light drizzle", category: "rain" },
  53: { condition: "Drizzle", category: "rain" },
  55: { condition: "Heavy drizzle", category: "rain" },
  56: { condition: "Light freezing drizzle", category: "rain" },
  57: { condition: "Freezing drizzle", category: "rain" },
  61: { condition: "Light rain", category: "rain" },
  63: { condition: "Rain", category: "rain" },
  65: { condition: "Heavy rain", category: "rain" },
  66: { condition: "Light freezing rain", category: "rain" },
  67: { condition: "Freezing rain", category: "rain" },
  71: { condition: "Light snow", category: "snow" },
  73: { condition: "Snow", category: "snow" },
  75: { condition: "Heavy snow", category: "snow" },
  77: { condition: "Snow grains", category: "snow" },
  80: { condition: "Light showers", category: "rain" },
  81: { condition: "Showers", category: "rain" },
  82: { condition: "Heavy showers", category: "rain" },
  85: { condition: "Light snow showers", category: "snow" },
  86: { condition: "Heavy snow showers", category: "snow" },
  95: { condition: "Thunderstorm", category: "thunder" },
  96: { condition: "Thunderstorm with hail", category: "thunder" },
  97: { condition: "Heavy thunderstorm", category: "thunder" },
  99: { condition: "Thunderstorm with heavy hail", category: "thunder" },
};

const UNKNOWN_WEATHER: WeatherDescription = {
  condition: "Conditions unavailable",
  category: "unknown",
};

/** `code` is a WMO weather interpretation code. */
export function describeWeatherCode(code: number | null): WeatherDescription {
  return code === null ? UNKNOWN_WEATHER : (DESCRIPTIONS_BY_CODE[code] ?? UNKNOWN_WEATHER);
}
