import { ERROR_STATUSES } from "@softspoken/domain";
import type { Request, Response } from "express";
import { logger } from "firebase-functions/logger";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import { describeError } from "./describeError";
import { HttpError } from "./HttpError";
import { BinaryResponse } from "./types";

const MIN_COMPRESSED_BYTES = 1024;

/** Compresses JSON itself, because Cloud Functions does not. */
export async function sendResult(
  request: Request,
  response: Response,
  result: object,
): Promise<void> {
  if (result instanceof BinaryResponse) {
    response.set(result.headers).type(result.contentType).end(result.bytes);
    return;
  }
  const json = JSON.stringify(result);
  response.type("json").vary("Accept-Encoding");
  if (json.length >= MIN_COMPRESSED_BYTES && request.acceptsEncodings("gzip")) {
    const compressedJson = await promisify(gzip)(json);
    response.set("Content-Encoding", "gzip").end(compressedJson);
  } else {
    response.end(json);
  }
}

export function sendError(response: Response, error: unknown): void {
  if (!(error instanceof HttpError)) {
    logger.error("Unhandled error", describeError(error));
    sendError(response, new HttpError("internal", "Internal server error"));
    return;
  }
  const { retryAfterSeconds, attemptsLeft } = error.details;
  if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
  response
    .status(ERROR_STATUSES[error.code])
    .json({ error: { code: error.code, message: error.message, attemptsLeft } });
}
