export const DEFAULT_REWRITE_OPTIONS = {
  /** The deadline of a whole request, including any wait for another reader's generation. */
  timeoutMs: 30_000,
  /** The largest number of simultaneous model calls for one article. */
  maxConcurrentCalls: 16,
  maxRetryCount: 2,
  /** The holder renews its lease, so this bounds only the delay after an instance crashes. */
  leaseLifetimeMs: 9_000,
  leasePollIntervalMs: 200,
  sharedCacheLifetimeMs: 7 * 24 * 60 * 60 * 1000,
  customMoodCacheLifetimeMs: 24 * 60 * 60 * 1000,
};

export type RewriteOptions = typeof DEFAULT_REWRITE_OPTIONS;
