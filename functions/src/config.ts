import { z } from "zod";

export type Environment = Record<string, string | undefined>;

const requiredText = z.string({ error: "is not set" }).trim().min(1, "is empty");
const httpUrl = requiredText.pipe(z.url({ protocol: /^https?$/, error: "is not an HTTP(S) URL" }));
const optionalCount = z.coerce.number({ error: "is not a number" }).int().min(0).optional();

/** Values that are not secret. A deployment reads them from functions/.env. */
const SETTING_SCHEMAS = {
  MAIL_FROM: requiredText,
  LANGUAGE_MODEL_URL: httpUrl,
  LANGUAGE_MODEL_NAME: requiredText,
  LANGUAGE_MODEL_CONCURRENCY: optionalCount.refine((count) => count !== 0, "must be at least 1"),
  SPEECH_URL: httpUrl,
  SPEECH_MODEL: requiredText,
  SPEECH_VOICE_WREN: requiredText,
  SPEECH_VOICE_ALDER: requiredText,
  SPEECH_VOICE_FERGUS: requiredText,
  SPEECH_VOICE_SOL: requiredText,
  WEATHER_URL: httpUrl,
  FEED_USER_AGENT: requiredText,
  TRUSTED_PROXY_COUNT: optionalCount,
};

/** Values that a deployment keeps in Secret Manager. */
const SECRET_SCHEMAS = {
  SERVER_SECRET: requiredText.min(32, "must have at least 32 characters"),
  SMTP_URL: requiredText.pipe(z.url({ protocol: /^smtps?$/, error: "is not an SMTP URL" })),
  LANGUAGE_MODEL_API_KEY: z.string().optional(),
  SPEECH_API_KEY: z.string().optional(),
  WEATHER_API_KEY: z.string().optional(),
};

export type SecretName = keyof typeof SECRET_SCHEMAS;

const SCHEMAS = { ...SETTING_SCHEMAS, ...SECRET_SCHEMAS };
type Config = { [Name in keyof typeof SCHEMAS]: z.infer<(typeof SCHEMAS)[Name]> };

/** Its message names variables and never holds a value, so it is safe to log. */
export class ConfigError extends Error {
  override name = "ConfigError";
}

export function readConfigValue<Name extends keyof Config>(
  environment: Environment,
  name: Name,
): Config[Name] {
  const result = SCHEMAS[name].safeParse(environment[name] || undefined);
  if (!result.success) throw new ConfigError(`${name} ${result.error.issues[0]?.message}`);
  return result.data as Config[Name];
}

/** Throws a ConfigError that names every missing or invalid setting. */
export function validateSettings(environment: Environment): void {
  const problems = Object.entries(SETTING_SCHEMAS).flatMap(([name, schema]) => {
    const issue = schema.safeParse(environment[name] || undefined).error?.issues[0];
    return issue ? [`${name} ${issue.message}`] : [];
  });
  if (problems.length > 0) throw new ConfigError(problems.join("; "));
}
