import { isAxiosError } from "axios";
import { getErrorCode } from "../http/describeError";
import { HttpError } from "../http/HttpError";

const BUSY_STATUSES = [429, 503];
const DEFAULT_RETRY_AFTER_SECONDS = 60;

/**
 * Maps a failed call to an external service to the error that the client receives. Only the status
 * or code is copied, because an axios error carries the request's body and API key.
 */
export function toUpstreamError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  if (!response) {
    const code = getErrorCode(error) ?? "no error code";
    return new HttpError("upstream_failed", `upstream request failed (${code})`);
  }

  const message = `upstream service responded with status ${response.status}`;
  if (!BUSY_STATUSES.includes(response.status)) return new HttpError("upstream_failed", message);
  const seconds = Number(response.headers["retry-after"]);
  return new HttpError("rate_limited", message, {
    retryAfterSeconds:
      Number.isSafeInteger(seconds) && seconds > 0 ? seconds : DEFAULT_RETRY_AFTER_SECONDS,
  });
}
