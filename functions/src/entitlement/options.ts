export const DEFAULT_QUOTA_OPTIONS = {
  /** Must exceed the rewrite and narration timeouts, or a running request loses its reservation. */
  reservationLifetimeMs: 60_000,
  /** Generations of one kind that a reader may have running or uncharged in `unchargedWindowMs`. */
  maxUnchargedCount: 30,
  unchargedWindowMs: 3_600_000,
};
