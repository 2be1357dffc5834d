export const DEFAULT_REWRITE_OPTIONS = { timeoutMs: 30_000 };
