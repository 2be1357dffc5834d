import type { Weather } from "@softspoken/domain";

export function createWeather(overrides: Partial<Weather> = {}): Weather {
  return {
    regionCode: "GB-LDS",
    tempC: 9.2,
    condition: "Partly cloudy",
    category: "partlyCloudy",
    isDay: true,
    fetchedAt: new Date().toISOString(),
    ...overrides,
  };
}
