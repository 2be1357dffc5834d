import type { ErrorCode } from "@softspoken/domain";

/** A server error code, or "unreachable" when no response arrived. */
export type ApiErrorCode = ErrorCode | "unreachable";

interface ApiErrorDetails {
  attemptsLeft?: number;
  retryAfterSeconds?: number;
}

export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = "ApiError";
  }
}

export function getErrorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : "internal";
}
