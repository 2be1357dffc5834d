import { milliseconds } from "date-fns/milliseconds";

export const DEFAULT_FEED_OPTIONS = {
  cacheLifetimeMs: milliseconds({ minutes: 10 }),
  /** During another reader's refresh, a cache that expired less than this ago is served at once. */
  cacheGracePeriodMs: milliseconds({ hours: 1 }),
  /** Must exceed sourceTimeoutMs + extractionBudgetMs. */
  refreshLeaseMs: 30_000,
  /** Exceeds refreshLeaseMs. With a refresh after it, it stays within the app's 60-second timeout. */
  refreshWaitTimeoutMs: 35_000,
  refreshPollIntervalMs: 200,

  sourceTimeoutMs: 8_000,
  maxSourceBytes: 5 * 1024 * 1024,
  maxItemsPerSource: 200,
  /** The first delay after a source fails. It doubles with each consecutive failure. */
  failureBackoffMs: 30_000,
  /** The first delay after status 401, 403 or 429. */
  refusalBackoffMs: milliseconds({ minutes: 15 }),
  maxBackoffMs: milliseconds({ hours: 2 }),
  maxStoryAgeMs: milliseconds({ days: 7 }),

  extractionBudgetMs: 10_000,
  maxPagesPerRefresh: 20,
  pageConcurrency: 5,
  pageTimeoutMs: 6_000,
  maxPageBytes: 3 * 1024 * 1024,
  maxPageAttempts: 3,

  /** Per section or region. Firestore allows 1 MiB in a document. */
  cacheLimit: { maxCount: 40, maxBytes: 900_000 },
  /** The two response limits add up to half of the 2 MB that an Android storage row can hold. */
  sectionsResponseLimit: { maxCount: 100, maxBytes: 750_000 },
  regionResponseLimit: { maxCount: 30, maxBytes: 250_000 },
};

export type FeedOptions = typeof DEFAULT_FEED_OPTIONS;
