import { expect, test } from "vitest";
import { simulateWeather } from "./simulateWeather";

function getTemperature(latitude: number, time: string): number {
  return simulateWeather(latitude, 0, new Date(time)).temperature_2m ?? Number.NaN;
}

test.each([
  { latitude: 50, warmMonth: "07", coldMonth: "01" },
  { latitude: -35, warmMonth: "01", coldMonth: "07" },
])("month $warmMonth is warm at latitude $latitude", ({ latitude, warmMonth, coldMonth }) => {
  expect(getTemperature(latitude, `2026-${warmMonth}-15T12:00Z`)).toBeGreaterThan(
    getTemperature(latitude, `2026-${coldMonth}-15T12:00Z`) + 10,
  );
});

test("the afternoon is warmer than the night", () => {
  expect(getTemperature(50, "2026-04-15T15:00Z")).toBeGreaterThan(
    getTemperature(50, "2026-04-15T03:00Z"),
  );
});

test.each([
  { longitude: 0, isDay: 1 },
  { longitude: 175, isDay: 0 },
])("is_day is $isDay at longitude $longitude at noon UTC", ({ longitude, isDay }) => {
  expect(simulateWeather(40, longitude, new Date("2026-04-15T12:00Z")).is_day).toBe(isDay);
});
