import {
  checkRewrite,
  countWords,
  getArticleText,
  getUsage,
  MAX_REWRITE_WORD_COUNT,
  rewriteResponseSchema,
  type Article,
  type CheckedRewrite,
  type Entitlement,
  type RewriteRequest,
  type RewriteSource,
} from "@softspoken/domain";
import { getErrorCode, type ApiErrorCode } from "../../services/ApiError";
import type { ReaderContext } from "../../session/readerContext";
import type { EntitlementStore } from "../paywall/entitlementStore";
import type { RewriteMood } from "./rewriteMood";

export type RewriteFailure =
  "unsafe" | "timeout" | "unavailable" | "busy" | "unreachable" | "tooLong" | "limit";

type RewriteResult = { rewrite: CheckedRewrite } | { failure: RewriteFailure };

const FAILURES_BY_ERROR_CODE: Partial<Record<ApiErrorCode, RewriteFailure>> = {
  quota_exceeded: "limit",
  rate_limited: "busy",
  timeout: "timeout",
  unreachable: "unreachable",
  text_too_long: "tooLong",
  payload_too_large: "tooLong",
};

export function getRewriteSource(article: Article): RewriteSource {
  return { title: article.title, text: getArticleText(article) };
}

export function hasRewritesLeft(entitlement: Entitlement | null): boolean {
  return entitlement === null || getUsage(entitlement, "rewrite", new Date()).remainingCount > 0;
}

/**
 * Calls the server and checks its answer. Never rejects. The server is called even at the daily
 * limit, because it repeats a rewrite that was already charged today for free.
 */
export async function fetchRewrite(
  { callAsReader }: ReaderContext,
  entitlement: EntitlementStore,
  article: Article,
  mood: RewriteMood,
): Promise<RewriteResult> {
  const source = getRewriteSource(article);
  if (countWords(source.text) > MAX_REWRITE_WORD_COUNT) return { failure: "tooLong" };
  try {
    const body: RewriteRequest = {
      articleId: article.id,
      ...source,
      moodKey: mood.key,
      mood: mood.name,
    };
    const { data } = await callAsReader({ name: "rewrite", body });
    const response = rewriteResponseSchema.parse(data);
    if (response.status === "failed") return { failure: response.reason };

    entitlement.getState().setEntitlement(response.entitlement);
    const rewrite = checkRewrite(source, response);
    return rewrite ? { rewrite } : { failure: "unsafe" };
  } catch (error) {
    const failure = FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? "unavailable";
    // The refusal carries no entitlement, and the limit state needs the current tier and reset time.
    if (failure === "limit" && hasRewritesLeft(entitlement.getState().current)) {
      await entitlement.getState().refreshEntitlement();
    }
    return { failure };
  }
}
