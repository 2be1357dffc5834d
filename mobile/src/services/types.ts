import type { Entitlement } from "@softspoken/domain";
import type { AudioFiles, AudioPlayer } from "./audio/types";

export interface AuthService {
  /** Calls `listener` with the uid, or null, once the stored sign-in is restored and on each change. */
  observeUid(listener: (uid: string | null) => void): () => void;
  /** Resolves to the uid. */
  signInWithToken(customToken: string): Promise<string>;
  /** Resolves to null when `uid` is not signed in or was revoked; rejects when Auth is unreachable. */
  getIdToken(uid: string, forceRefresh: boolean): Promise<string | null>;
  signOut(): Promise<void>;
}

export interface FunctionRequest {
  name: string;
  body: object;
  idToken?: string;
  responseType?: "json" | "arraybuffer";
}

export interface FunctionResponse {
  data: unknown;
  headers: Record<string, unknown>;
}

export interface FunctionsClient {
  /** Rejects with an ApiError. */
  callFunction(request: FunctionRequest): Promise<FunctionResponse>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

export type PlanId = "monthly" | "yearly";

export interface Plan {
  id: PlanId;
  /** Formatted in the store's currency. */
  price: string;
  pricePerMonth: string;
}

export type PurchaseResult =
  { status: "purchased"; entitlement: Entitlement } | { status: "cancelled" | "unavailable" };

export interface Billing {
  /** Resolves to an empty list when no store is connected. */
  getPlans(): Promise<Plan[]>;
  getEntitlement(): Promise<Entitlement>;
  /** Rejects when the purchase fails. */
  purchase(planId: PlanId): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
}

/** Calls a function as one signed-in reader. */
export type CallAsReader = (request: Omit<FunctionRequest, "idToken">) => Promise<FunctionResponse>;

export interface DeviceLocale {
  /** ISO 3166-1 alpha-2 code of the phone's country setting. */
  country: string | null;
  timeZone: string | null;
  temperatureUnit: "celsius" | "fahrenheit";
  uses24HourClock: boolean;
}

export interface Device {
  getLocale(): DeviceLocale;
  createId(): string;
  /** Resolves to the SHA-256 hex digest. */
  hashText(text: string): Promise<string>;
  /** Calls `listener` with the current state and on each change. */
  observeConnection(listener: (isOnline: boolean) => void): () => void;
  /** Calls `listener` with the current state and on each change. */
  observeForeground(listener: (isForeground: boolean) => void): () => void;
  /** Opens a web page in the in-app browser, and any other URL in the app that handles it. */
  openUrl(url: string): Promise<void>;
  shareUrl(url: string): Promise<void>;
  /** Applies the theme to system dialogs and the keyboard. */
  setColorScheme(scheme: "light" | "dark" | "system"): void;
}

export interface Documents {
  shareJsonFile(fileName: string, content: string): Promise<void>;
  /** Deletes the copies that `shareJsonFile` left on the phone. */
  deleteSharedFiles(): Promise<void>;
  /** Resolves to the chosen file's text, or to null when the reader cancels. */
  pickJsonFile(): Promise<string | null>;
}

/** Everything that the app needs from the phone and the server. An entry point supplies it. */
export interface Services {
  auth: AuthService;
  functions: FunctionsClient;
  storage: KeyValueStorage;
  device: Device;
  documents: Documents;
  audioPlayer: AudioPlayer;
  audioFiles: AudioFiles;
  createBilling: (callAsReader: CallAsReader) => Billing;
}
