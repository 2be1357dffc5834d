import { RESEND_COOLDOWN_SECONDS } from "@softspoken/domain";

/**
 * A client is an IPv4 address or an IPv6 /64. Each "PerEmailAndClient" limit is lower than its
 * "PerEmail" limit, so that one client cannot use up the allowance of another person's address.
 */
export const DEFAULT_AUTH_OPTIONS = {
  /** The number of X-Forwarded-For entries that our own proxies append after the client's. */
  trustedProxyCount: 0,
  resendCooldownMs: RESEND_COOLDOWN_SECONDS * 1000,
  maxAttemptsPerCode: 5,
  /** The window of the send and failure limits, and so the longest lockout. */
  limitWindowMs: 60 * 60 * 1000,
  maxSendsPerClient: 30,
  maxSendsPerEmail: 8,
  maxSendsPerEmailAndClient: 5,
  maxFailuresPerEmail: 15,
  maxFailuresPerEmailAndClient: 10,
};
