import { add, type Duration } from "date-fns";
import { expect, onTestFinished, test } from "vitest";
import { listenOnLoopback } from "../../../dev/standIns/listenOnLoopback";
import { createWeatherStandIn } from "../../../dev/standIns/weather/weatherStandIn";
import { createTestContext } from "../../test/testServer";
import { getWeather } from "./getWeather";
import { createOpenMeteoProvider } from "./openMeteoProvider";

const START_TIME = "2026-09-10T12:00:00.000Z";

/** Returns a fixture whose cache holds 20 °C for US-AL, fetched at START_TIME. */
async function createWeatherFixture() {
  const { router, setBehavior } = createWeatherStandIn();
  const server = await listenOnLoopback([router]);
  onTestFinished(() => server.close());
  const context = createTestContext({
    getWeatherProvider: async () =>
      createOpenMeteoProvider({ baseUrl: server.url, timeoutMs: 80_000 }),
  });
  const requestWeather = (elapsed: Duration, regionCode = "US-AL") =>
    getWeather({ ...context, getCurrentTime: () => add(START_TIME, elapsed) }, { regionCode });
  setBehavior({ current: { temperature_2m: 20, weather_code: 2, is_day: 1 } });
  const cachedWeather = await requestWeather({});
  setBehavior({ current: { temperature_2m: 25 } });
  return { setBehavior, requestWeather, cachedWeather };
}

test("returns the region's weather with the time of the fetch", async () => {
  const { cachedWeather } = await createWeatherFixture();
  expect(cachedWeather).toEqual({
    regionCode: "US-AL",
    tempC: 20,
    condition: "Partly cloudy",
    category: "partlyCloudy",
    isDay: true,
    fetchedAt: START_TIME,
  });
});

test("serves the cache for 15 minutes", async () => {
  const { requestWeather, cachedWeather } = await createWeatherFixture();
  expect(await requestWeather({ minutes: 14 })).toEqual(cachedWeather);
});

test("fetches again after 15 minutes", async () => {
  const { requestWeather } = await createWeatherFixture();
  expect((await requestWeather({ minutes: 15 })).tempC).toBe(25);
});

test("caches each region separately", async () => {
  const { requestWeather } = await createWeatherFixture();
  expect((await requestWeather({}, "US-AK")).tempC).toBe(25);
});

test("falls back to the cache when the provider fails", async () => {
  const { setBehavior, requestWeather, cachedWeather } = await createWeatherFixture();
  setBehavior({ errorStatus: 500 });
  expect(await requestWeather({ hours: 3 })).toEqual(cachedWeather);
});

test("answers upstream_failed when the provider fails and the cache is over 3 hours old", async () => {
  const { setBehavior, requestWeather } = await createWeatherFixture();
  setBehavior({ errorStatus: 500 });
  await expect(requestWeather({ hours: 4 })).rejects.toMatchObject({ code: "upstream_failed" });
});
