export const DEFAULT_NARRATION_OPTIONS = { timeoutMs: 30_000 };
