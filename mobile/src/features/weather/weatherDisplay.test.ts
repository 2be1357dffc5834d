import { addMinutes } from "date-fns/addMinutes";
import { expect, it } from "vitest";
import { createWeather } from "./test/createWeather";
import { formatTemperature, isWeatherVisible } from "./weatherDisplay";

it.each([
  [9.4, "celsius", "9°"],
  [-0.3, "celsius", "0°"],
  [-6.7, "celsius", "−7°"],
  [20, "fahrenheit", "68°"],
] as const)("formats %d °C in %s as %s", (tempC, unit, expected) => {
  expect(formatTemperature(tempC, unit)).toBe(expected);
});

it.each([
  { ageMinutes: 180, isOnline: false, expected: true },
  { ageMinutes: 181, isOnline: false, expected: false },
  { ageMinutes: 181, isOnline: true, expected: true },
])(
  "visibility is $expected at $ageMinutes minutes with isOnline $isOnline",
  ({ ageMinutes, isOnline, expected }) => {
    const weather = createWeather();
    const now = addMinutes(weather.fetchedAt, ageMinutes);

    expect(isWeatherVisible(weather, { regionCode: weather.regionCode, isOnline, now })).toBe(
      expected,
    );
  },
);

it("hides the weather of a previous region", () => {
  const status = { regionCode: "GB-LND", isOnline: true, now: new Date() };

  expect(isWeatherVisible(createWeather(), status)).toBe(false);
});
