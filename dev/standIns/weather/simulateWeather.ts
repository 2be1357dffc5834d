import { createHash } from "node:crypto";

/** The fields of Open-Meteo's `current` object. */
export interface CurrentWeather {
  temperature_2m: number | null;
  weather_code: number | null;
  is_day: number | null;
}

const HOUR_MS = 3_600_000;
const AXIAL_TILT_DEGREES = 23.44;
const JUNE_SOLSTICE_DAY = 171;
const WARMEST_NORTHERN_DAY = 200;
const WARMEST_HOUR = 15;
const CONDITION_DURATION_HOURS = 6;
/** WMO codes, repeated in proportion to their likelihood. */
const MILD_CODES = [0, 0, 1, 1, 2, 2, 2, 3, 3, 51, 61, 80];
const FREEZING_CODES = [0, 0, 1, 1, 2, 2, 2, 3, 3, 45, 71, 73];

/** A rough climate model: the same place and time always give the same weather. */
export function simulateWeather(latitude: number, longitude: number, time: Date): CurrentWeather {
  const dayOfYear = (time.getTime() - Date.UTC(time.getUTCFullYear(), 0)) / (24 * HOUR_MS);
  const solarHour = time.getTime() / HOUR_MS + longitude / 15;

  const annualMeanC = 27 - 0.007 * latitude ** 2;
  const seasonalC = 0.2 * latitude * computeCycle(dayOfYear - WARMEST_NORTHERN_DAY, 365);
  const temperatureC = annualMeanC + seasonalC + 4 * computeCycle(solarHour - WARMEST_HOUR, 24);

  const periodIndex = Math.floor(solarHour / CONDITION_DURATION_HOURS);
  const digest = createHash("sha256").update(`${latitude},${longitude},${periodIndex}`).digest();
  const codes = temperatureC > 0 ? MILD_CODES : FREEZING_CODES;

  return {
    temperature_2m: Math.round(temperatureC * 10) / 10,
    weather_code: codes[digest.readUInt16BE() % codes.length] ?? null,
    is_day: isSunUp(latitude, dayOfYear, solarHour) ? 1 : 0,
  };
}

/** 1 at `offset` 0 and -1 half a `period` later. */
function computeCycle(offset: number, period: number): number {
  return Math.cos((2 * Math.PI * offset) / period);
}

function isSunUp(latitude: number, dayOfYear: number, solarHour: number): boolean {
  const declination = AXIAL_TILT_DEGREES * computeCycle(dayOfYear - JUNE_SOLSTICE_DAY, 365);
  const computeTangent = (degrees: number): number => Math.tan((degrees * Math.PI) / 180);
  return computeCycle(solarHour - 12, 24) > -computeTangent(latitude) * computeTangent(declination);
}
