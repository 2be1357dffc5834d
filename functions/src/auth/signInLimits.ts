import type { ServerContext } from "../context";
import type { RateLimit } from "../rateLimits/slidingWindow";

interface SignInLimits {
  clientSends: RateLimit[];
  emailSends: RateLimit[];
  failures: RateLimit[];
}

/** The limits outlive an account, so that deleting it does not reset those of its address. */
export function getSignInLimits(
  { options: { auth } }: ServerContext,
  email: string,
  clientIp: string,
): SignInLimits {
  const createLimit = (subject: string[], maxCount: number): RateLimit => ({
    subject,
    maxCount,
    windowMs: auth.limitWindowMs,
  });
  return {
    clientSends: [createLimit(["clientSends", clientIp], auth.maxSendsPerClient)],
    emailSends: [
      { subject: ["resendCooldown", email], maxCount: 1, windowMs: auth.resendCooldownMs },
      createLimit(["emailSends", email], auth.maxSendsPerEmail),
      createLimit(["emailSends", email, clientIp], auth.maxSendsPerEmailAndClient),
    ],
    failures: [
      createLimit(["codeFailures", email], auth.maxFailuresPerEmail),
      createLimit(["codeFailures", email, clientIp], auth.maxFailuresPerEmailAndClient),
    ],
  };
}
