import { createStore } from "zustand";
import { createFeedStore, type FeedStore } from "../features/feed/feedStore";
import { createHistoryStore, type HistoryStore } from "../features/history/historyStore";
import {
  createEntitlementStore,
  type EntitlementStore,
} from "../features/paywall/entitlementStore";
import { createPlayerStore, type PlayerStore } from "../features/player/playerStore";
import { createRewriteStore, type RewriteStore } from "../features/rewrite/rewriteStore";
import { createSettingsStore, type SettingsStore } from "../features/settings/settingsStore";
import type { Services } from "../services/types";
import type { Account } from "../storage/accountStorage";
import { createReaderStorage } from "../storage/readerStorage";
import { createCallAsReader } from "./callAsReader";
import type { AppStatus, ReaderContext } from "./readerContext";

/** The stores of one signed-in reader. A sign-out discards them all. */
export interface Session extends ReaderContext {
  email: string;
  settings: SettingsStore;
  entitlement: EntitlementStore;
  history: HistoryStore;
  feed: FeedStore;
  rewrites: RewriteStore;
  player: PlayerStore;
  close(): Promise<void>;
}

/** Resolves once the stored data is loaded. It waits for no network response. */
export async function openSession(
  services: Services,
  { uid, email }: Account,
  onRevoked: () => void,
): Promise<Session> {
  const controller = new AbortController();
  const { signal } = controller;
  const context: ReaderContext = {
    uid,
    services,
    signal,
    storage: createReaderStorage(services.storage, uid, () =>
      services.audioFiles.deleteAllFiles(uid),
    ),
    callAsReader: createCallAsReader(services, uid, () => {
      if (!signal.aborted) onRevoked();
    }),
    appStatus: createAppStatusStore(services, signal),
  };

  const [settings, entitlement, history] = await Promise.all([
    createSettingsStore(context),
    createEntitlementStore(context),
    createHistoryStore(context),
  ]);
  const [feed, rewrites, player] = await Promise.all([
    createFeedStore(context, { settings }),
    createRewriteStore(context, { entitlement, history }),
    createPlayerStore(context, { settings, entitlement }),
  ]);

  function close(): Promise<void> {
    controller.abort();
    return context.storage.close();
  }

  return { ...context, email, settings, entitlement, history, feed, rewrites, player, close };
}

function createAppStatusStore(
  { device }: Services,
  signal: AbortSignal,
): ReaderContext["appStatus"] {
  const store = createStore<AppStatus>(() => ({ isOnline: true, isForeground: true }));
  signal.addEventListener(
    "abort",
    device.observeConnection((isOnline) => store.setState({ isOnline })),
  );
  signal.addEventListener(
    "abort",
    device.observeForeground((isForeground) => store.setState({ isForeground })),
  );
  return store;
}
