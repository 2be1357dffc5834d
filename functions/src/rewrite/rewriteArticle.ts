import {
  collapseWhitespace,
  computeMoodKey,
  countWords,
  joinPassages,
  MAX_REWRITE_WORD_COUNT,
  type Entitlement,
  type RewriteContent,
  type RewriteRequest,
  type RewriteResponse,
} from "@softspoken/domain";
import { logger } from "firebase-functions/logger";
import type { ServerContext } from "../context";
import { authorizeCacheHit, runWithQuota } from "../entitlement/quota";
import { computeSha256 } from "../hashing";
import { HttpError } from "../http/HttpError";
import type { Reader } from "../http/types";
import { resolveCacheEntry } from "./cacheEntry";
import { generateRewrite, UnsafeRewriteError } from "./generateRewrite";
import { waitForContentOrLease } from "./rewriteCache";

/** Bounds text whose "words" are very long. English averages about 6 characters a word. */
const MAX_TEXT_LENGTH = MAX_REWRITE_WORD_COUNT * 10;

export async function rewriteArticle(
  context: ServerContext,
  body: RewriteRequest,
  reader: Reader,
): Promise<RewriteResponse> {
  assertTextWithinLimits(body.text);
  const deadlineSignal = AbortSignal.timeout(context.options.rewrite.timeoutMs);
  const request = { ...body, moodKey: await computeMoodKey(body.mood, computeSha256) };
  try {
    const { value, entitlement } = await getOrGenerate(context, request, reader, deadlineSignal);
    const text = joinPassages(value.passages, "rewrite");
    return { status: "ready", ...value, text, entitlement };
  } catch (error) {
    if (error instanceof UnsafeRewriteError) return { status: "failed", reason: "unsafe" };
    if (deadlineSignal.aborted) return { status: "failed", reason: "timeout" };
    if (error instanceof HttpError && error.code === "upstream_failed") {
      logger.warn("Language model call failed", { cause: error.message });
      return { status: "failed", reason: "unavailable" };
    }
    throw error;
  }
}

function assertTextWithinLimits(text: string): void {
  if (text.length > MAX_TEXT_LENGTH || countWords(text) > MAX_REWRITE_WORD_COUNT) {
    throw new HttpError(
      "text_too_long",
      `text must not exceed ${MAX_REWRITE_WORD_COUNT} words or ${MAX_TEXT_LENGTH} characters`,
    );
  }
}

/** The lease comes before the quota, so a request that only waits reserves nothing. */
async function getOrGenerate(
  context: ServerContext,
  request: RewriteRequest,
  reader: Reader,
  signal: AbortSignal,
): Promise<{ value: RewriteContent; entitlement: Entitlement }> {
  const quotaRequest = {
    kind: "rewrite" as const,
    requestParts: [request.articleId, request.moodKey, request.title, request.text],
  };
  const entry = resolveCacheEntry(context, request, reader.uid);
  const cached = await waitForContentOrLease(context, entry, signal);
  if ("content" in cached) {
    const entitlement = await authorizeCacheHit(context, reader, quotaRequest);
    return { value: cached.content, entitlement };
  }

  let content: RewriteContent | null = null;
  try {
    // Before the reservation, so that a configuration error does not use up the rate limit.
    const model = await context.getLanguageModel();
    const result = await runWithQuota(context, reader, quotaRequest, async () => {
      const value = await generateRewrite(model, request, context.options.rewrite, signal);
      return { value, isChargeable: differsFromOriginal(value, request) };
    });
    content = result.value;
    return result;
  } finally {
    await cached.lease.release(content);
  }
}

function differsFromOriginal(content: RewriteContent, request: RewriteRequest): boolean {
  const rewrite = `${content.title} ${joinPassages(content.passages, "rewrite")}`;
  return collapseWhitespace(rewrite) !== collapseWhitespace(`${request.title} ${request.text}`);
}
