import { weatherSchema, type Weather } from "@softspoken/domain";
import { createStore, type StoreApi } from "zustand";
import type { ReaderContext } from "../../session/readerContext";
import { CACHE_PREFIX } from "../../storage/readerStorage";

const WEATHER_SLOT = { key: `${CACHE_PREFIX}weather`, schema: weatherSchema };

interface WeatherState {
  /** The last answer, which may belong to a previous region. */
  current: Weather | null;
  /** Keeps the last answer when the request fails. */
  loadWeather: (regionCode: string) => Promise<void>;
}

export type WeatherStore = StoreApi<WeatherState>;

export async function createWeatherStore({
  storage,
  callAsReader,
}: ReaderContext): Promise<WeatherStore> {
  const storedWeather = await storage.readValue(WEATHER_SLOT);
  let latestRequestId = 0;

  return createStore<WeatherState>((set) => ({
    current: storedWeather,

    async loadWeather(regionCode) {
      const requestId = ++latestRequestId;
      const weather = await callAsReader({ name: "getWeather", body: { regionCode } })
        .then(({ data }) => weatherSchema.parse(data))
        .catch(() => null);
      if (weather === null || requestId !== latestRequestId) return;
      // A failed cache write costs only the offline copy.
      await storage.updateValue(WEATHER_SLOT, () => weather).catch(() => undefined);
      set({ current: weather });
    },
  }));
}
