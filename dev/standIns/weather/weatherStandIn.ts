import { Router } from "express";
import { setTimeout as delay } from "node:timers/promises";
import { simulateWeather, type CurrentWeather } from "./simulateWeather";

interface WeatherBehavior {
  delayMs?: number;
  /** Answers every request with this error status. */
  errorStatus?: number;
  /** Refuses requests that lack this key, as the commercial host does. */
  requiredApiKey?: string;
  /** Replaces simulated values. */
  current?: Partial<CurrentWeather>;
}

interface WeatherStandIn {
  router: Router;
  /** Replaces the previous behavior; `{}` restores the default. */
  setBehavior: (behavior: WeatherBehavior) => void;
}

const UPDATE_INTERVAL_SECONDS = 900;

/** Serves the current-weather part of Open-Meteo's forecast API. */
export function createWeatherStandIn(): WeatherStandIn {
  let behavior: WeatherBehavior = {};
  const router = Router();

  router.get("/v1/forecast", async (request, response) => {
    const { delayMs = 0, errorStatus, requiredApiKey, current } = behavior;
    const sendError = (status: number, reason: string): void => {
      response.status(status).json({ error: true, reason });
    };
    await delay(delayMs);
    if (errorStatus) return sendError(errorStatus, "Simulated failure");
    if (requiredApiKey && request.query.apikey !== requiredApiKey) {
      return sendError(400, "apikey is missing or invalid");
    }
    const latitude = Number(request.query.latitude);
    const longitude = Number(request.query.longitude);
    if (!(Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180)) {
      return sendError(400, "latitude must be within ±90 and longitude within ±180");
    }

    const now = new Date();
    response.json({
      latitude,
      longitude,
      timezone: "GMT",
      utc_offset_seconds: 0,
      current_units: {
        time: "iso8601",
        interval: "seconds",
        temperature_2m: "°C",
        weather_code: "wmo code",
        is_day: "",
      },
      current: {
        time: now.toISOString().slice(0, "YYYY-MM-DDTHH:mm".length),
        interval: UPDATE_INTERVAL_SECONDS,
        ...simulateWeather(latitude, longitude, now),
        ...current,
      },
    });
  });

  return {
    router,
    setBehavior: (nextBehavior) => {
      behavior = nextBehavior;
    },
  };
}
