import {
  feedRequestSchema,
  labelRequestSchema,
  narrateRequestSchema,
  requestCodeRequestSchema,
  rewriteRequestSchema,
  verifyCodeRequestSchema,
  weatherRequestSchema,
} from "@softspoken/domain";
import { z } from "zod";
import type { ServerContext } from "./context";
import { createPublicEndpoint, createReaderEndpoint, type RequestHandler } from "./http/endpoint";

export type FunctionName =
  | "requestCode"
  | "verifyCode"
  | "deleteAccount"
  | "getEntitlement"
  | "feed"
  | "label"
  | "rewrite"
  | "narrate"
  | "getWeather";

const ARTICLE_MAX_BODY_BYTES = 512 * 1024;
const emptyRequestSchema = z.object({});

/** Each handler is imported at its first request, so a cold start loads one feature only. */
export function createRequestHandlers(
  context: ServerContext,
): Record<FunctionName, RequestHandler> {
  return {
    requestCode: createPublicEndpoint(context, {
      schema: requestCodeRequestSchema,
      handle: async (...args) => (await import("./auth/requestCode")).requestCode(...args),
    }),
    verifyCode: createPublicEndpoint(context, {
      schema: verifyCodeRequestSchema,
      handle: async (...args) => (await import("./auth/verifyCode")).verifyCode(...args),
    }),
    deleteAccount: createReaderEndpoint(context, {
      schema: emptyRequestSchema,
      handle: async (...args) => (await import("./auth/deleteAccount")).deleteAccount(...args),
    }),
    getEntitlement: createReaderEndpoint(context, {
      schema: emptyRequestSchema,
      handle: async (...args) =>
        (await import("./entitlement/getEntitlement")).getEntitlement(...args),
    }),
    feed: createReaderEndpoint(context, {
      schema: feedRequestSchema,
      handle: async (context, body) => (await import("./feed/getFeed")).getFeed(context, body),
    }),
    label: createReaderEndpoint(context, {
      schema: labelRequestSchema,
      handle: async (context, body) => (await import("./label/getLabel")).getLabel(context, body),
    }),
    rewrite: createReaderEndpoint(context, {
      schema: rewriteRequestSchema,
      maxBodyBytes: ARTICLE_MAX_BODY_BYTES,
      handle: async (...args) => (await import("./rewrite/rewriteArticle")).rewriteArticle(...args),
    }),
    narrate: createReaderEndpoint(context, {
      schema: narrateRequestSchema,
      maxBodyBytes: ARTICLE_MAX_BODY_BYTES,
      handle: async (...args) => (await import("./narration/narrateText")).narrateText(...args),
    }),
    getWeather: createReaderEndpoint(context, {
      schema: weatherRequestSchema,
      handle: async (context, body) =>
        (await import("./weather/getWeather")).getWeather(context, body),
    }),
  };
}
