import { onRequest, type HttpsFunction, type HttpsOptions } from "firebase-functions/https";
import type { Adapters } from "./adapters";
import type { SecretName } from "./config";
import { createRequestHandlers, type FunctionName } from "./createRequestHandlers";
import { resolveOptions, type OptionOverrides } from "./options";

const RUNTIME_OPTIONS: Record<FunctionName, HttpsOptions> = {
  requestCode: { memory: "256MiB", timeoutSeconds: 45, maxInstances: 5 },
  verifyCode: { memory: "256MiB", timeoutSeconds: 30, maxInstances: 5 },
  deleteAccount: { memory: "256MiB", timeoutSeconds: 55, maxInstances: 2 },
  getEntitlement: { memory: "256MiB", timeoutSeconds: 30, maxInstances: 10 },
  feed: { memory: "1GiB", timeoutSeconds: 90, maxInstances: 10, concurrency: 40 },
  label: { memory: "256MiB", timeoutSeconds: 30, maxInstances: 2 },
  rewrite: { memory: "512MiB", timeoutSeconds: 55, maxInstances: 20, concurrency: 40 },
  // A narration holds up to 31 MB of audio in memory twice.
  narrate: { memory: "1GiB", timeoutSeconds: 55, maxInstances: 20, concurrency: 10 },
  getWeather: { memory: "256MiB", timeoutSeconds: 30, maxInstances: 5 },
};

interface FunctionsOptions extends OptionOverrides {
  /** The Secret Manager secrets that each function may read. */
  secrets?: Partial<Record<FunctionName, SecretName[]>>;
  /** Allows calls from web pages. The phone app does not need it. */
  cors?: boolean;
}

export function createFunctions(
  adapters: Adapters,
  { secrets = {}, cors = false, ...overrides }: FunctionsOptions,
): Record<FunctionName, HttpsFunction> {
  const handlers = createRequestHandlers({ ...adapters, options: resolveOptions(overrides) });
  const functionNames = Object.keys(handlers) as FunctionName[];
  const entries = functionNames.map((name) => {
    const options = {
      ...RUNTIME_OPTIONS[name],
      region: "us-central1",
      secrets: secrets[name] ?? [],
      cors,
    };
    return [name, onRequest(options, handlers[name])];
  });
  return Object.fromEntries(entries) as Record<FunctionName, HttpsFunction>;
}
