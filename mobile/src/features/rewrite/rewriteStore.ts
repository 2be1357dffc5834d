import { isRewriteOf, type Article, type CheckIn, type RewriteSource } from "@softspoken/domain";
import { createStore, type StoreApi } from "zustand";
import type { ReaderContext } from "../../session/readerContext";
import type { HistoryStore } from "../history/historyStore";
import type { EntitlementStore } from "../paywall/entitlementStore";
import { readCardPreferences, writeCardPreference, type CardPreferences } from "./cardPreferences";
import {
  fetchRewrite,
  getRewriteSource,
  hasRewritesLeft,
  type RewriteFailure,
} from "./fetchRewrite";
import { openRewriteCache, type RewritesById } from "./rewriteCache";
import { createRewriteMood, type RewriteMood } from "./rewriteMood";

/** A request that is running, or that has failed. A successful one leaves only its rewrite. */
export interface RewriteAttempt {
  source: RewriteSource;
  /** Null while the request is running. */
  failure: RewriteFailure | null;
  completion: Promise<RewriteFailure | null>;
}

interface RewriteState {
  /** The active mood. It is held here because its key is computed asynchronously. */
  mood: RewriteMood | null;
  rewrites: RewritesById;
  attempts: Record<string, RewriteAttempt | undefined>;
  cardPreferences: CardPreferences;
  /** Reuses a stored or running rewrite. Resolves to the failure, or to null. Never rejects. */
  requestRewrite: (article: Article, mood: RewriteMood) => Promise<RewriteFailure | null>;
  /** Rejects when the choice was not persisted; it then holds until the app closes. */
  setCardPreference: (articleId: string, showRewritten: boolean) => Promise<void>;
}

export type RewriteStore = StoreApi<RewriteState>;

export function getRewriteId(articleId: string, mood: RewriteMood): string {
  return `${mood.key}/${articleId}`;
}

export function isAttemptFor(attempt: RewriteAttempt, source: RewriteSource): boolean {
  return attempt.source.title === source.title && attempt.source.text === source.text;
}

export async function createRewriteStore(
  context: ReaderContext,
  { entitlement, history }: { entitlement: EntitlementStore; history: HistoryStore },
): Promise<RewriteStore> {
  const hashText = (text: string): Promise<string> => context.services.device.hashText(text);
  const [initialMood, cache, cardPreferences] = await Promise.all([
    createRewriteMood(history.getState().activeCheckIn, hashText),
    openRewriteCache(context),
    readCardPreferences(context.storage),
  ]);

  const store = createStore<RewriteState>((set, get) => ({
    mood: initialMood,
    rewrites: cache.getRewrites(),
    attempts: {},
    cardPreferences,

    requestRewrite(article, mood) {
      const rewriteId = getRewriteId(article.id, mood);
      const source = getRewriteSource(article);
      const rewrite = get().rewrites[rewriteId];
      if (rewrite && isRewriteOf(rewrite, source)) return Promise.resolve(null);
      const attempt = get().attempts[rewriteId];
      if (attempt && isAttemptFor(attempt, source) && isReusable(attempt)) {
        return attempt.completion;
      }

      const completion = runAttempt(article, mood, source);
      setAttempt(rewriteId, { source, failure: null, completion });
      return completion;
    },

    async setCardPreference(articleId, showRewritten) {
      try {
        await writeCardPreference(context.storage, articleId, showRewritten);
      } finally {
        // Full storage must not keep the reader from the other version.
        set({ cardPreferences: { ...get().cardPreferences, [articleId]: showRewritten } });
      }
    },
  }));

  /** A refusal at the limit holds until the allowance changes, so repeating it only adds a wait. */
  function isReusable({ failure }: RewriteAttempt): boolean {
    if (failure === "limit") return !hasRewritesLeft(entitlement.getState().current);
    return failure === null;
  }

  function setAttempt(rewriteId: string, attempt: RewriteAttempt | undefined): void {
    store.setState(({ attempts }) => ({ attempts: { ...attempts, [rewriteId]: attempt } }));
  }

  async function runAttempt(
    article: Article,
    mood: RewriteMood,
    source: RewriteSource,
  ): Promise<RewriteFailure | null> {
    const rewriteId = getRewriteId(article.id, mood);
    const result = await fetchRewrite(context, entitlement, article, mood);
    const attempt = store.getState().attempts[rewriteId];
    // A request for the publisher's corrected text has replaced this one.
    if (attempt?.source !== source) return null;

    if ("failure" in result) {
      setAttempt(rewriteId, { ...attempt, failure: result.failure });
      return result.failure;
    }
    await cache.saveRewrite(rewriteId, result.rewrite);
    store.setState({ rewrites: cache.getRewrites() });
    if (store.getState().attempts[rewriteId] === attempt) setAttempt(rewriteId, undefined);
    return null;
  }

  async function updateMood(checkIn: CheckIn | null): Promise<void> {
    const mood = await createRewriteMood(checkIn, hashText);
    if (history.getState().activeCheckIn === checkIn) store.setState({ mood });
  }

  const unsubscribeFromHistory = history.subscribe(({ activeCheckIn }, previous) => {
    if (activeCheckIn !== previous.activeCheckIn) void updateMood(activeCheckIn);
  });
  context.signal.addEventListener("abort", unsubscribeFromHistory);

  // An upgrade or a new day ends the limit state of every story.
  const unsubscribeFromEntitlement = entitlement.subscribe(({ current }, previous) => {
    if (current === previous.current || !hasRewritesLeft(current)) return;
    for (const [rewriteId, attempt] of Object.entries(store.getState().attempts)) {
      if (attempt?.failure === "limit") setAttempt(rewriteId, undefined);
    }
  });
  context.signal.addEventListener("abort", unsubscribeFromEntitlement);

  return store;
}
