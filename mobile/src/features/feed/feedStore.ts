import { feedResponseSchema, type Article } from "@softspoken/domain";
import { millisecondsInMinute } from "date-fns/constants";
import { createStore, type StoreApi } from "zustand";
import { getErrorCode, type ApiErrorCode } from "../../services/ApiError";
import type { ReaderContext } from "../../session/readerContext";
import { subscribeToResume } from "../../session/subscribeToResume";
import { CACHE_PREFIX } from "../../storage/readerStorage";
import type { SettingsStore } from "../settings/settingsStore";
import { createWeatherStore, type WeatherStore } from "../weather/weatherStore";
import {
  feedSnapshotSchema,
  hasNewStories,
  isSameQuery,
  type FeedQuery,
  type FeedSnapshot,
} from "./feedSnapshot";

/** The server limits a response to 1 MB, so it fits in one row. */
const FEED_SLOT = { key: `${CACHE_PREFIX}feed`, schema: feedSnapshotSchema };
const FEED_LIFETIME_MS = 10 * millisecondsInMinute;
const MAX_RETAINED_ARTICLE_COUNT = 20;

type LoadResult = "updated" | "unchanged" | "failed" | "superseded";

interface FeedState {
  /** The stories on screen; null until the first response. */
  snapshot: FeedSnapshot | null;
  /** A background response that is withheld because it would reorder the stories on screen. */
  pendingSnapshot: FeedSnapshot | null;
  isLoading: boolean;
  /** The reason that the last request failed. */
  errorCode: ApiErrorCode | null;
  /** Recently opened articles, which stay available after a refresh drops them. */
  retainedArticles: Article[];
  weather: WeatherStore;
  /** Reloads the stories and the weather at the reader's request. Never rejects. */
  refreshFeed: () => Promise<LoadResult>;
  /** From this call on, a background response with new stories becomes `pendingSnapshot`. */
  lockStoryOrder: () => void;
  showPendingStories: () => void;
  retainArticle: (article: Article) => void;
}

export type FeedStore = StoreApi<FeedState>;

export async function createFeedStore(
  context: ReaderContext,
  { settings }: { settings: SettingsStore },
): Promise<FeedStore> {
  const { storage, signal } = context;
  const storedSnapshot = await storage.readValue(FEED_SLOT);
  const weather = await createWeatherStore(context);
  let latestRequestId = 0;
  let isOrderLocked = false;

  const store = createStore<FeedState>((set, get) => ({
    snapshot: storedSnapshot,
    pendingSnapshot: null,
    isLoading: false,
    errorCode: null,
    retainedArticles: [],
    weather,

    refreshFeed: () => loadFeed({ isBackground: false }),

    lockStoryOrder() {
      isOrderLocked = true;
    },

    showPendingStories() {
      set({ snapshot: get().pendingSnapshot ?? get().snapshot, pendingSnapshot: null });
    },

    retainArticle(article) {
      const otherArticles = get().retainedArticles.filter(({ id }) => id !== article.id);
      set({ retainedArticles: [article, ...otherArticles].slice(0, MAX_RETAINED_ARTICLE_COUNT) });
    },
  }));

  async function loadFeed({ isBackground }: { isBackground: boolean }): Promise<LoadResult> {
    const query = settings.getState().values;
    const requestId = ++latestRequestId;
    store.setState({ isLoading: true });
    if (query.regionCode !== null) void weather.getState().loadWeather(query.regionCode);
    try {
      const snapshot = await fetchSnapshot(context, query);
      if (requestId !== latestRequestId) return "superseded";
      // A failed cache write costs only the offline copy.
      await storage.updateValue(FEED_SLOT, () => snapshot).catch(() => undefined);
      if (requestId !== latestRequestId) return "superseded";
      return applySnapshot(snapshot, isBackground);
    } catch (error) {
      if (requestId !== latestRequestId) return "superseded";
      store.setState({ isLoading: false, errorCode: getErrorCode(error) });
      return "failed";
    }
  }

  function applySnapshot(next: FeedSnapshot, isBackground: boolean): LoadResult {
    const { snapshot } = store.getState();
    const isUpdated = hasNewStories(next, snapshot);
    const isReading = isOrderLocked && snapshot !== null && isSameQuery(snapshot, next);
    const isWithheld = isBackground && isReading && isUpdated;
    store.setState({
      snapshot: isWithheld ? snapshot : next,
      pendingSnapshot: isWithheld ? next : null,
      isLoading: false,
      errorCode: null,
    });
    return isUpdated ? "updated" : "unchanged";
  }

  const isOnboarded = (): boolean => settings.getState().values.onboardedAt !== null;

  if (isOnboarded()) void loadFeed({ isBackground: true });

  subscribeToResume(context, () => {
    if (isOnboarded() && isReloadDue(store.getState())) void loadFeed({ isBackground: true });
  });

  const unsubscribe = settings.subscribe(({ values }, { values: previous }) => {
    const hasQueryChanged = previous.onboardedAt === null || !isSameQuery(values, previous);
    if (isOnboarded() && hasQueryChanged) void loadFeed({ isBackground: false });
  });
  signal.addEventListener("abort", unsubscribe);

  return store;
}

async function fetchSnapshot(
  { callAsReader }: ReaderContext,
  { interests, regionCode }: FeedQuery,
): Promise<FeedSnapshot> {
  const { data } = await callAsReader({ name: "feed", body: { sections: interests, regionCode } });
  const fetchedAt = new Date().toISOString();
  return { ...feedResponseSchema.parse(data), interests, regionCode, fetchedAt };
}

function isReloadDue({ snapshot, pendingSnapshot, isLoading, errorCode }: FeedState): boolean {
  if (isLoading) return false;
  const latestSnapshot = pendingSnapshot ?? snapshot;
  if (latestSnapshot === null || errorCode !== null) return true;
  return Date.now() - Date.parse(latestSnapshot.fetchedAt) > FEED_LIFETIME_MS;
}
