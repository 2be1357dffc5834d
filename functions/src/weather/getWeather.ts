import { findRegion, weatherSchema, type Weather } from "@softspoken/domain";
import { addMilliseconds } from "date-fns/addMilliseconds";
import { milliseconds } from "date-fns/milliseconds";
import { logger } from "firebase-functions/logger";
import { COLLECTIONS } from "../collections";
import type { ServerContext } from "../context";
import { HttpError } from "../http/HttpError";

/** Open-Meteo updates current conditions at this interval. */
const CACHE_LIFETIME_MS = milliseconds({ minutes: 15 });
/** An online phone shows whatever it receives, so older weather is not served during an outage. */
const MAX_FALLBACK_AGE_MS = milliseconds({ hours: 3 });

export async function getWeather(
  context: ServerContext,
  { regionCode }: { regionCode: string },
): Promise<Weather> {
  const region = findRegion(regionCode);
  if (!region) throw new HttpError("invalid_request", "regionCode is not a supported region");
  const now = context.getCurrentTime();
  const reference = context.getFirestore().collection(COLLECTIONS.weather).doc(regionCode);
  const cachedWeather = weatherSchema.safeParse((await reference.get()).data()).data;
  const cacheAgeMs = cachedWeather ? now.getTime() - Date.parse(cachedWeather.fetchedAt) : Infinity;
  if (cachedWeather && cacheAgeMs < CACHE_LIFETIME_MS) return cachedWeather;

  const provider = await context.getWeatherProvider();
  const conditions = await provider.fetchWeather(region).catch((error: Error) => {
    logger.warn("Weather provider failed", { reason: error.message });
    return null;
  });
  if (!conditions) {
    if (cachedWeather && cacheAgeMs <= MAX_FALLBACK_AGE_MS) return cachedWeather;
    throw new HttpError("upstream_failed", "the weather provider failed and no cache is recent");
  }

  const weather = { ...conditions, regionCode, fetchedAt: now.toISOString() };
  const deleteAt = addMilliseconds(now, MAX_FALLBACK_AGE_MS);
  await reference.set({ ...weather, deleteAt });
  return weather;
}
