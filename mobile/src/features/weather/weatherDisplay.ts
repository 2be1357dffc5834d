import type { Weather } from "@softspoken/domain";
import { millisecondsInHour } from "date-fns/constants";
import type { DeviceLocale } from "../../services/types";

const WEATHER_LIFETIME_MS = 3 * millisecondsInHour;

export function isWeatherOutdated({ fetchedAt }: Weather, now: Date): boolean {
  return now.getTime() - Date.parse(fetchedAt) > WEATHER_LIFETIME_MS;
}

/** Weather is hidden when it is of another region, or over 3 hours old while offline. */
export function isWeatherVisible(
  weather: Weather,
  { regionCode, isOnline, now }: { regionCode: string | null; isOnline: boolean; now: Date },
): boolean {
  return weather.regionCode === regionCode && (isOnline || !isWeatherOutdated(weather, now));
}

export function formatTemperature(tempC: number, unit: DeviceLocale["temperatureUnit"]): string {
  const degrees = Math.round(unit === "fahrenheit" ? tempC * 1.8 + 32 : tempC);
  return `${degrees < 0 ? "−" : ""}${Math.abs(degrees)}°`;
}
