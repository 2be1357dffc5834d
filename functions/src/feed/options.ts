export const DEFAULT_FEED_OPTIONS = { cacheLifetimeMs: 600_000 };
