import { z } from "zod";
import { regionCodeSchema } from "../regions";

export const weatherRequestSchema = z.object({ regionCode: regionCodeSchema });

export const weatherSchema = z.object({
  regionCode: z.string(),
  tempC: z.number(),
  /** Display text, such as "Partly cloudy". */
  condition: z.string(),
  category: z.enum([
    "clear",
    "partlyCloudy",
    "cloudy",
    "fog",
    "rain",
    "snow",
    "thunder",
    "unknown",
  ]),
  isDay: z.boolean(),
  fetchedAt: z.iso.datetime(),
});
export type Weather = z.infer<typeof weatherSchema>;
