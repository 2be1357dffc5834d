import { readFileSync } from "node:fs";
import { z } from "zod";

const ratedTextSchema = z.object({
  text: z.string(),
  valence: z.number().min(-1).max(1),
  /** Rated distress; null in sets that rate valence only. */
  intensity: z.number().min(0).max(1).nullable(),
  /** 1 when the dominant emotion is anger, disgust, fear or sadness, in sets without ratings. */
  distress: z.number().optional(),
});
export type RatedText = z.infer<typeof ratedTextSchema>;

export function readLines(path: string): string[] {
  return readFileSync(path, "utf8")
    .split(/\r?\n/)
    .filter((line) => line.trim() !== "");
}

function parseRows<Row>(path: string, lines: string[], parseLine: (line: string) => Row): Row[] {
  return lines.map((line, index) => {
    try {
      return parseLine(line);
    } catch (error) {
      throw new Error(`Invalid row ${index + 1} in ${path}: ${line}`, { cause: error });
    }
  });
}

/** Reads a JSON Lines file of rated texts. */
export function readRatedTexts(path: string): RatedText[] {
  return parseRows(path, readLines(path), (line) => ratedTextSchema.parse(JSON.parse(line)));
}

/** Reads a tab-separated file with a header line, passing each row to `schema` as an object. */
export function readTable<Row>(path: string, schema: z.ZodType<Row>): Row[] {
  const [header = "", ...lines] = readLines(path);
  const columnNames = header.split("\t");
  return parseRows(path, lines, (line) => {
    const cells = line.split("\t");
    return schema.parse(Object.fromEntries(columnNames.map((name, index) => [name, cells[index]])));
  });
}

/** The two score columns of the model-labelled files, which are written in tenths. */
export const modelLabelSchema = z.object({
  valence: z.coerce
    .number()
    .min(-10)
    .max(10)
    .transform((tenths) => tenths / 10),
  distress: z.coerce
    .number()
    .min(0)
    .max(10)
    .transform((tenths) => tenths / 10),
});
