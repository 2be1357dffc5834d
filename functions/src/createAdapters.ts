import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import type { Adapters } from "./adapters";
import { readConfigValue, type Environment } from "./config";
import type { OptionOverrides } from "./options";

/** Builds the production adapters. Call firebase-admin's `initializeApp` before using them. */
export function createAdapters(environment: Environment): Adapters {
  return {
    getAuth: () => getAuth(),
    getFirestore: () => getFirestore(),
    getServerSecret: () => readConfigValue(environment, "SERVER_SECRET"),
    getCurrentTime: () => new Date(),

    getMailer: async () =>
      (await import("./auth/smtpMailer")).createSmtpMailer({
        smtpUrl: readConfigValue(environment, "SMTP_URL"),
        from: readConfigValue(environment, "MAIL_FROM"),
      }),

    getLanguageModel: async () =>
      (await import("./rewrite/chatCompletionsModel")).createChatCompletionsModel({
        baseUrl: readConfigValue(environment, "LANGUAGE_MODEL_URL"),
        model: readConfigValue(environment, "LANGUAGE_MODEL_NAME"),
        apiKey: readConfigValue(environment, "LANGUAGE_MODEL_API_KEY"),
      }),

    getSpeechSynthesizer: async () =>
      (await import("./narration/speechSynthesizer")).createSpeechSynthesizer({
        baseUrl: readConfigValue(environment, "SPEECH_URL"),
        model: readConfigValue(environment, "SPEECH_MODEL"),
        apiKey: readConfigValue(environment, "SPEECH_API_KEY"),
        voices: {
          wren: readConfigValue(environment, "SPEECH_VOICE_WREN"),
          alder: readConfigValue(environment, "SPEECH_VOICE_ALDER"),
          fergus: readConfigValue(environment, "SPEECH_VOICE_FERGUS"),
          sol: readConfigValue(environment, "SPEECH_VOICE_SOL"),
        },
      }),

    getFeedCatalog: async () => (await import("./feed/publisherCatalog")).PUBLISHER_CATALOG,

    getWebClient: async () =>
      (await import("./feed/webClient")).createWebClient({
        userAgent: readConfigValue(environment, "FEED_USER_AGENT"),
      }),

    getWeatherProvider: async () =>
      (await import("./weather/openMeteoProvider")).createOpenMeteoProvider({
        baseUrl: readConfigValue(environment, "WEATHER_URL"),
        apiKey: readConfigValue(environment, "WEATHER_API_KEY"),
      }),
  };
}

export function readOptionOverrides(environment: Environment): OptionOverrides {
  const trustedProxyCount = readConfigValue(environment, "TRUSTED_PROXY_COUNT");
  const maxConcurrentCalls = readConfigValue(environment, "LANGUAGE_MODEL_CONCURRENCY");
  return {
    auth: trustedProxyCount === undefined ? {} : { trustedProxyCount },
    rewrite: maxConcurrentCalls === undefined ? {} : { maxConcurrentCalls },
  };
}
