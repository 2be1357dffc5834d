import { z } from "zod";
import type { WeatherProvider } from "../adapters";
import { createUpstreamClient } from "../upstream/createUpstreamClient";
import { describeWeatherCode } from "./weatherCodes";

interface OpenMeteoConfig {
  /** An origin: https://customer-api.open-meteo.com on the commercial plan. */
  baseUrl: string;
  apiKey?: string;
  timeoutMs?: number;
}

const DEFAULT_TIMEOUT_MS = 8_000;
const MAX_RESPONSE_BYTES = 64 * 1024;

const forecastSchema = z.object({
  current: z.object({
    temperature_2m: z.number(),
    weather_code: z.number().nullable(),
    is_day: z.number().nullable(),
  }),
});

export function createOpenMeteoProvider({
  baseUrl,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: OpenMeteoConfig): WeatherProvider {
  const client = createUpstreamClient({ baseUrl, maxResponseBytes: MAX_RESPONSE_BYTES });
  return {
    fetchWeather: async ({ latitude, longitude }) => {
      const response = await client.get("/v1/forecast", {
        params: {
          latitude,
          longitude,
          current: "temperature_2m,weather_code,is_day",
          ...(apiKey && { apikey: apiKey }),
        },
        signal: AbortSignal.timeout(timeoutMs),
      });
      const current = forecastSchema.safeParse(response.data).data?.current;
      if (!current) throw new Error("Open-Meteo response has no current weather");
      return {
        tempC: current.temperature_2m,
        isDay: current.is_day !== 0,
        ...describeWeatherCode(current.weather_code),
      };
    },
  };
}
