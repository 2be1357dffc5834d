import type { SecretName } from "../src/config";
import type { ServerContext } from "../src/context";
import type { FunctionName } from "../src/createRequestHandlers";
import { FUNCTION_SECRETS } from "../src/functionSecrets";

/**
 * Returns a context whose adapters throw when their production version needs a secret that
 * `functionName` does not declare. The emulators do not enforce that, but a deployment does.
 */
export function restrictSecrets(context: ServerContext, functionName: FunctionName): ServerContext {
  function requireSecret<Adapter>(
    secretName: SecretName,
    getAdapter: () => Adapter,
  ): () => Adapter {
    if (FUNCTION_SECRETS[functionName].includes(secretName)) return getAdapter;
    return () => {
      throw new Error(`${functionName} does not declare the secret ${secretName}`);
    };
  }
  return {
    ...context,
    getServerSecret: requireSecret("SERVER_SECRET", context.getServerSecret),
    getMailer: requireSecret("SMTP_URL", context.getMailer),
    getLanguageModel: requireSecret("LANGUAGE_MODEL_API_KEY", context.getLanguageModel),
    getSpeechSynthesizer: requireSecret("SPEECH_API_KEY", context.getSpeechSynthesizer),
    getWeatherProvider: requireSecret("WEATHER_API_KEY", context.getWeatherProvider),
  };
}
