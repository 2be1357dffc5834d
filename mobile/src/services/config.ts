import { z } from "zod";

const configSchema = z.object({
  EXPO_PUBLIC_FUNCTIONS_URL: z.url({ protocol: /^https$/ }),
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
});

/** Throws an error that names each missing or invalid variable. */
export function readAppConfig(): z.infer<typeof configSchema> {
  // Expo inlines a variable only where the source spells out its whole name.
  const result = configSchema.safeParse({
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  });
  if (!result.success)
    throw new Error(`Invalid app configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}
