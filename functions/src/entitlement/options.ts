export const DEFAULT_QUOTA_OPTIONS = { reservationLifetimeMs: 60_000 };
