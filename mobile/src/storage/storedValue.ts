import { z } from "zod";

/** Raise this with a migration in `decodeValue` when a stored schema changes incompatibly. */
const SCHEMA_VERSION = 1;

const envelopeSchema = z.object({ version: z.literal(SCHEMA_VERSION), data: z.unknown() });

export function encodeValue(data: unknown): string {
  return JSON.stringify({ version: SCHEMA_VERSION, data });
}

/** Throws when `text` is not JSON, has another version or does not match `schema`. */
export function decodeValue<Value>(text: string, schema: z.ZodType<Value>): Value {
  return schema.parse(envelopeSchema.parse(JSON.parse(text)).data);
}
