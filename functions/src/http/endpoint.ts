import { DURATION_HEADER, ERROR_STATUSES, TIME_ZONE_HEADER } from "@softspoken/domain";
import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import { logger } from "firebase-functions/logger";
import { promisify } from "node:util";
import { gzip } from "node:zlib";
import type { z } from "zod";
import type { ServerContext } from "../context";
import { authenticateReader } from "./authenticateReader";
import { HttpError } from "./HttpError";
import { BinaryResponse, type Reader } from "./types";

export type RequestHandler = (request: Request, response: Response) => Promise<void>;

interface Endpoint<Body, Caller> {
  schema: z.ZodType<Body>;
  maxBodyBytes?: number;
  handle: (context: ServerContext, body: Body, caller: Caller) => Promise<object>;
}

const DEFAULT_MAX_BODY_BYTES = 4096;
const MIN_COMPRESSED_BYTES = 1024;

/** Wraps a handler that needs no sign-in. Its third parameter is the client's IP address. */
export function createPublicEndpoint<Body>(
  context: ServerContext,
  endpoint: Endpoint<Body, string>,
): RequestHandler {
  return createEndpoint(context, endpoint, (request) =>
    getClientIp(request, context.options.auth.trustedProxyCount),
  );
}

/** Wraps a handler that needs a signed-in reader. */
export function createReaderEndpoint<Body>(
  context: ServerContext,
  endpoint: Endpoint<Body, Reader>,
): RequestHandler {
  return createEndpoint(context, endpoint, async (request) => ({
    uid: await authenticateReader(context.getAuth(), request.get("Authorization")),
    timeZone: resolveTimeZone(request.get(TIME_ZONE_HEADER)),
  }));
}

function createEndpoint<Body, Caller>(
  context: ServerContext,
  { schema, maxBodyBytes = DEFAULT_MAX_BODY_BYTES, handle }: Endpoint<Body, Caller>,
  identifyCaller: (request: Request) => Caller | Promise<Caller>,
): RequestHandler {
  return async (request, response) => {
    response.set("Cache-Control", "no-store");
    response.set("Access-Control-Expose-Headers", `Retry-After, ${DURATION_HEADER}`);
    try {
      if (request.method !== "POST") {
        throw new HttpError(
          "method_not_allowed",
          `method must be POST, received ${request.method}`,
        );
      }
      const caller = await identifyCaller(request);
      const body = parseBody(request, schema, maxBodyBytes);
      await sendResult(request, response, await handle(context, body, caller));
    } catch (error) {
      sendError(response, error);
    }
  };
}

function parseBody<Body>(request: Request, schema: z.ZodType<Body>, maxBodyBytes: number): Body {
  if ((request.rawBody?.length ?? 0) > maxBodyBytes) {
    throw new HttpError("payload_too_large", `request body exceeds ${maxBodyBytes} bytes`);
  }
  const result = schema.safeParse(request.body);
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) => `${issue.path.join(".") || "body"}: ${issue.message}`,
  );
  throw new HttpError("invalid_request", problems.join("; "));
}

function getClientIp(request: Request, trustedProxyCount: number): string {
  const addresses = request.get("X-Forwarded-For")?.split(",") ?? [];
  return addresses.at(-1 - trustedProxyCount)?.trim() ?? request.socket.remoteAddress ?? "unknown";
}

function resolveTimeZone(timeZone: string | undefined): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone: timeZone ?? "UTC" }).resolvedOptions()
      .timeZone;
  } catch {
    return "UTC";
  }
}

async function sendResult(request: Request, response: Response, result: object): Promise<void> {
  if (result instanceof BinaryResponse) {
    response.set(result.headers).type(result.contentType).end(result.bytes);
    return;
  }
  const json = JSON.stringify(result);
  response.type("json").vary("Accept-Encoding");
  if (json.length >= MIN_COMPRESSED_BYTES && request.acceptsEncodings("gzip")) {
    response.set("Content-Encoding", "gzip").end(await promisify(gzip)(json));
  } else {
    response.end(json);
  }
}

function sendError(response: Response, error: unknown): void {
  if (!(error instanceof HttpError)) {
    logger.error("Unhandled error", error);
    sendError(response, new HttpError("internal", "Internal server error"));
    return;
  }
  const { retryAfterSeconds, attemptsLeft } = error.details;
  if (retryAfterSeconds !== undefined) response.set("Retry-After", String(retryAfterSeconds));
  response
    .status(ERROR_STATUSES[error.code])
    .json({ error: { code: error.code, message: error.message, attemptsLeft } });
}
