import { DURATION_HEADER, TIME_ZONE_HEADER } from "@softspoken/domain";
import type { Response } from "express";
import type { Request } from "firebase-functions/https";
import type { z } from "zod";
import type { ServerContext } from "../context";
import { authenticateReader } from "./authenticateReader";
import { HttpError } from "./HttpError";
import { parseBody } from "./parseBody";
import { resolveClientIp } from "./resolveClientIp";
import { resolveTimeZone } from "./resolveTimeZone";
import { sendError, sendResult } from "./sendResponse";
import type { Reader } from "./types";

export type RequestHandler = (request: Request, response: Response) => Promise<void>;

interface Endpoint<Body, Caller> {
  schema: z.ZodType<Body>;
  maxBodyBytes?: number;
  handle: (context: ServerContext, body: Body, caller: Caller) => Promise<object>;
}

const DEFAULT_MAX_BODY_BYTES = 4096;

/** Wraps a handler that needs no sign-in. Its third parameter comes from `resolveClientIp`. */
export function createPublicEndpoint<Body>(
  context: ServerContext,
  endpoint: Endpoint<Body, string>,
): RequestHandler {
  return createEndpoint(context, endpoint, (request) =>
    resolveClientIp(
      request.get("X-Forwarded-For"),
      request.socket.remoteAddress,
      context.options.auth.trustedProxyCount,
    ),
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
        response.set("Allow", "POST");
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
