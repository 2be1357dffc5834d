import type { WebClient } from "../adapters";
import type { SourceState } from "./cachedFeed";
import type { FeedOptions } from "./options";
import { parseFeed, type FeedItem } from "./parseFeed";

type Validators = Pick<SourceState, "etag" | "lastModified">;

export type SourceResult =
  | { status: "changed"; items: FeedItem[]; validators: Validators }
  | { status: "unchanged" }
  | { status: "failed"; reason: string; httpStatus?: number; retryAfter?: string };

interface SourceRequest extends Validators {
  url: string;
  fetchedAt: Date;
}

const FEED_MEDIA_TYPES = "application/rss+xml, application/atom+xml, application/xml, */*;q=0.5";

/** Requests and parses one feed. It never rejects, so one source cannot fail another. */
export async function fetchSource(
  webClient: WebClient,
  options: FeedOptions,
  { url, etag, lastModified, fetchedAt }: SourceRequest,
): Promise<SourceResult> {
  try {
    const response = await webClient.fetchResource({
      url,
      maxBytes: options.maxSourceBytes,
      signal: AbortSignal.timeout(options.sourceTimeoutMs),
      headers: {
        Accept: FEED_MEDIA_TYPES,
        ...(etag && { "If-None-Match": etag }),
        ...(lastModified && { "If-Modified-Since": lastModified }),
      },
    });
    const { status: httpStatus, headers } = response;
    if (httpStatus === 304) return { status: "unchanged" };
    if (httpStatus !== 200) {
      const reason = `request returned status ${httpStatus}`;
      return { status: "failed", reason, httpStatus, retryAfter: headers["retry-after"] };
    }
    const items = parseFeed(response.bytes, {
      feedUrl: response.url,
      contentType: headers["content-type"],
      fetchedAt,
      maxItemCount: options.maxItemsPerSource,
    });
    const validators = { etag: headers.etag, lastModified: headers["last-modified"] };
    return { status: "changed", items, validators };
  } catch (error) {
    return { status: "failed", reason: error instanceof Error ? error.message : "unknown error" };
  }
}
