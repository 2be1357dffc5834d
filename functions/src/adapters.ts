import type { NarratorId, Region, SectionId, Weather } from "@softspoken/domain";
import type { Auth } from "firebase-admin/auth";
import type { Firestore } from "firebase-admin/firestore";

export interface EmailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  sendEmail(message: EmailMessage): Promise<void>;
}

export interface CompletionRequest {
  systemPrompt: string;
  userPrompt: string;
  maxTokens: number;
  temperature: number;
  /** Constrains the reply to JSON that matches this schema. */
  jsonSchema?: { name: string; schema: Record<string, unknown> };
  signal: AbortSignal;
}

export interface LanguageModel {
  /** Resolves to the reply, or to null when the reply is truncated or empty. */
  completeChat(request: CompletionRequest): Promise<string | null>;
}

export interface SpeechSynthesizer {
  /** Resolves to MP3 bytes. */
  synthesizeSpeech(text: string, narratorId: NarratorId, signal: AbortSignal): Promise<Buffer>;
}

export interface FeedSource {
  publisher: string;
  url: string;
}

export interface FeedCatalog {
  getSectionSources(sectionId: SectionId): FeedSource[];
  getRegionSources(regionCode: string): FeedSource[];
}

export interface WebRequest {
  url: string;
  maxBytes: number;
  signal: AbortSignal;
  headers?: Record<string, string>;
}

export interface WebResponse {
  status: number;
  /** The address after redirects. */
  url: string;
  headers: Record<string, string | undefined>;
  bytes: Buffer;
}

/** Fetches publishers' feeds and pages, and refuses private addresses. */
export interface WebClient {
  fetchResource(request: WebRequest): Promise<WebResponse>;
}

export interface WeatherProvider {
  fetchWeather(region: Region): Promise<Omit<Weather, "regionCode" | "fetchedAt">>;
}

/**
 * The external dependencies of the functions. Each getter runs at the first request that needs
 * it, because secrets are readable only at run time and only in the functions that declare them.
 */
export interface Adapters {
  getAuth: () => Auth;
  getFirestore: () => Firestore;
  /** The key of every HMAC that the server stores. */
  getServerSecret: () => string;
  getCurrentTime: () => Date;
  getMailer: () => Promise<Mailer>;
  getLanguageModel: () => Promise<LanguageModel>;
  getSpeechSynthesizer: () => Promise<SpeechSynthesizer>;
  getFeedCatalog: () => Promise<FeedCatalog>;
  getWebClient: () => Promise<WebClient>;
  getWeatherProvider: () => Promise<WeatherProvider>;
}
