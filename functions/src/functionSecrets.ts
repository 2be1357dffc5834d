import type { SecretName } from "./config";
import type { FunctionName } from "./createRequestHandlers";

/** The Secret Manager secrets that each deployed function can read. */
export const FUNCTION_SECRETS: Record<FunctionName, SecretName[]> = {
  requestCode: ["SERVER_SECRET", "SMTP_URL"],
  verifyCode: ["SERVER_SECRET"],
  deleteAccount: [],
  getEntitlement: [],
  feed: [],
  label: [],
  rewrite: ["SERVER_SECRET", "LANGUAGE_MODEL_API_KEY"],
  narrate: ["SERVER_SECRET", "SPEECH_API_KEY"],
  getWeather: ["WEATHER_API_KEY"],
};
