import type { Weather } from "@softspoken/domain";
import { useStore } from "zustand";
import { useIsOnline, useSession } from "../../session/SessionContext";
import { useSetting } from "../settings/useSettings";
import { isWeatherVisible } from "./weatherDisplay";

/** Returns the weather of the saved region, or null when there is none to show at `now`. */
export function useVisibleWeather(now: Date): Weather | null {
  const weatherStore = useStore(useSession().feed, (state) => state.weather);
  const weather = useStore(weatherStore, (state) => state.current);
  const regionCode = useSetting("regionCode");
  const isOnline = useIsOnline();
  return weather && isWeatherVisible(weather, { regionCode, isOnline, now }) ? weather : null;
}
