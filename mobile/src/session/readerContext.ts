import type { StoreApi } from "zustand";
import type { CallAsReader, Services } from "../services/types";
import type { ReaderStorage } from "../storage/readerStorage";

export interface AppStatus {
  isOnline: boolean;
  isForeground: boolean;
}

/** What each store of a signed-in reader is built from. Nothing in it can reach another account. */
export interface ReaderContext {
  uid: string;
  services: Services;
  storage: ReaderStorage;
  callAsReader: CallAsReader;
  appStatus: StoreApi<AppStatus>;
  /** Aborts at sign-out: remove listeners and stop work. */
  signal: AbortSignal;
}
