/** Every Firestore collection. Documents with a `deleteAt` timestamp have a TTL policy. */
export const COLLECTIONS = {
  /** By HMAC of the email address: the uid. */
  accounts: "accounts",
  /** By HMAC of the email address: the pending code's HMAC and its attempt count. */
  signInCodes: "signInCodes",
  /** By HMAC of a limit's subject: the times of recent code sends and wrong guesses. */
  rateLimits: "rateLimits",
  /** By uid: the plan, today's counters and reservations. */
  entitlements: "entitlements",
  /** By cache id: a checked rewrite. A custom mood's entry also has `ownerUid`. */
  rewrites: "rewrites",
  /** By section or region: the cached articles. */
  feeds: "feeds",
  /** By article id: the emotional label. */
  labels: "labels",
  /** By region code: the cached weather. */
  weather: "weather",
} as const;
