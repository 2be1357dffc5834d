/** Every Firestore collection. Documents with a `deleteAt` timestamp have a TTL policy. */
export const COLLECTIONS = {
  /** By HMAC of the email address: the uid. */
  accounts: "accounts",
  /** By HMAC of the email address: the pending code's HMAC and the failure counters. */
  signInCodes: "signInCodes",
  /** By HMAC of a limit's subject: recent request times. */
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
