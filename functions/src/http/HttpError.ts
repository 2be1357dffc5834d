import type { ErrorCode } from "@softspoken/domain";

interface HttpErrorDetails {
  retryAfterSeconds?: number;
  attemptsLeft?: number;
}

/** An error whose `code` and `message` are safe to send to the client. */
export class HttpError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: HttpErrorDetails = {},
  ) {
    super(message);
    this.name = "HttpError";
  }
}
