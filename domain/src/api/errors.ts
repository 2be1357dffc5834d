import { z } from "zod";

/** The HTTP status of each error code. Only status 402 may open the Paywall. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  code_incorrect: 400,
  code_expired: 400,
  code_exhausted: 400,
  unauthenticated: 401,
  quota_exceeded: 402,
  premium_required: 402,
  not_found: 404,
  method_not_allowed: 405,
  payload_too_large: 413,
  text_too_long: 413,
  rate_limited: 429,
  internal: 500,
  upstream_failed: 502,
  timeout: 504,
} as const;
export type ErrorCode = keyof typeof ERROR_STATUSES;

export const errorResponseSchema = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    /** Present with code_incorrect. */
    attemptsLeft: z.int().optional(),
  }),
});
