import { z } from "zod";
import regionData from "./regions.json" with { type: "json" };

export interface Region {
  code: string;
  name: string;
  /** ISO 3166-1 alpha-2 code. */
  country: string;
  /** The city at `latitude` and `longitude` (GeoNames, CC BY 4.0), used for the weather. */
  mainCity: string;
  latitude: number;
  longitude: number;
  timeZone: string;
}

export const REGIONS: readonly Region[] = regionData;

export function findRegion(code: string | null | undefined): Region | undefined {
  return REGIONS.find((region) => region.code === code);
}

export const regionCodeSchema = z
  .string()
  .refine((code) => findRegion(code) !== undefined, "regionCode is not a supported region");
