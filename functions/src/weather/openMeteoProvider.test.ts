import { REGIONS, type Region } from "@softspoken/domain";
import { inspect } from "node:util";
import { afterAll, beforeAll, expect, test } from "vitest";
import { listenOnLoopback, type RunningServer } from "../../../dev/standIns/listenOnLoopback";
import { createWeatherStandIn } from "../../../dev/standIns/weather/weatherStandIn";
import { createOpenMeteoProvider } from "./openMeteoProvider";

const WMO_CODES_BY_CATEGORY = {
  clear: [0, 1],
  partlyCloudy: [2],
  cloudy: [3],
  fog: [45, 48],
  rain: [51, 53, 55, 56, 57, 61, 63, 65, 66, 67, 80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunder: [95, 96, 97, 99],
  unknown: [42, null],
};

const { router, setBehavior } = createWeatherStandIn();
let server: RunningServer;

beforeAll(async () => {
  server = await listenOnLoopback([router]);
});
afterAll(() => server.close());

function fetchWeather(config: { apiKey?: string; timeoutMs?: number } = {}) {
  const provider = createOpenMeteoProvider({ baseUrl: server.url, timeoutMs: 60_000, ...config });
  return provider.fetchWeather(REGIONS[0] as Region);
}

test("converts the current conditions", async () => {
  setBehavior({ current: { temperature_2m: -3.5, weather_code: 71, is_day: 0 } });
  expect(await fetchWeather()).toEqual({
    tempC: -3.5,
    condition: "Light snow",
    category: "snow",
    isDay: false,
  });
});

test.each(Object.entries(WMO_CODES_BY_CATEGORY))("maps the %s codes", async (category, codes) => {
  for (const code of codes) {
    setBehavior({ current: { weather_code: code } });
    expect((await fetchWeather()).category, `code ${code}`).toBe(category);
  }
});

test("rejects a response without a temperature", async () => {
  setBehavior({ current: { temperature_2m: null } });
  await expect(fetchWeather()).rejects.toThrow("no current weather");
});

test("sends the API key", async () => {
  setBehavior({ requiredApiKey: "test-key", current: { temperature_2m: 8 } });
  expect((await fetchWeather({ apiKey: "test-key" })).tempC).toBe(8);
});

test("keeps the API key out of errors", async () => {
  setBehavior({ errorStatus: 429 });
  const error = await fetchWeather({ apiKey: "test-key" }).catch((cause: unknown) => cause);
  expect(inspect(error, { depth: null })).toContain("429");
  expect(inspect(error, { depth: null })).not.toContain("test-key");
});

test("times out", async () => {
  setBehavior({ delayMs: 5_000 });
  await expect(fetchWeather({ timeoutMs: 20 })).rejects.toThrow("request failed");
});
