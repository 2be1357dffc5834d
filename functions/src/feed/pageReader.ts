import robotsParser from "robots-parser";
import type { WebClient, WebResponse } from "../adapters";
import { isUsableBody } from "./bodyRules";
import { decodeText } from "./decodeText";
import { extractArticleBody } from "./extractArticleBody";
import type { FeedOptions } from "./options";
import { hasPaywallMarkup } from "./paywallMarkup";

const ROBOTS_PRODUCT_TOKEN = "Softspoken";

/** Resolves to null when the story is summary-only. Rejects when a later attempt may succeed. */
type PageReader = (story: {
  link: string;
  title: string;
  summary: string;
}) => Promise<string | null>;

/** The reader lasts for one refresh, during which it fetches each origin's robots.txt once. */
export function createPageReader(
  webClient: WebClient,
  options: FeedOptions,
  budgetSignal: AbortSignal,
): PageReader {
  const robotsByUrl = new Map<string, Promise<ReturnType<typeof robotsParser>>>();

  async function fetchPage(url: string): Promise<WebResponse> {
    // AbortSignal.timeout can be garbage-collected before it fires when only `any` refers to it.
    const timeoutController = new AbortController();
    const timer = setTimeout(() => timeoutController.abort(), options.pageTimeoutMs);
    const signal = AbortSignal.any([budgetSignal, timeoutController.signal]);
    const response = await webClient
      .fetchResource({ url, maxBytes: options.maxPageBytes, signal })
      .finally(() => clearTimeout(timer));
    if (response.status === 429 || response.status >= 500) {
      throw new Error(`request returned status ${response.status}`);
    }
    return response;
  }

  async function isAllowedByRobots(url: string): Promise<boolean> {
    const robotsUrl = new URL("/robots.txt", url).href;
    // RFC 9309: a missing file allows everything, and an unreachable one allows nothing.
    const robots =
      robotsByUrl.get(robotsUrl) ??
      fetchPage(robotsUrl).then(({ status, bytes }) =>
        robotsParser(robotsUrl, status === 200 ? decodeText(bytes) : ""),
      );
    robotsByUrl.set(robotsUrl, robots);
    return (await robots).isAllowed(url, ROBOTS_PRODUCT_TOKEN) === true;
  }

  return async (story) => {
    if (!(await isAllowedByRobots(story.link))) return null;
    const page = await fetchPage(story.link);
    const contentType = page.headers["content-type"] ?? "text/html";
    if (page.status !== 200 || !/html/i.test(contentType)) return null;
    // A redirect can lead to a path or a host with other rules.
    if (!(await isAllowedByRobots(page.url))) return null;
    const html = decodeText(page.bytes, contentType);
    if (hasPaywallMarkup(html)) return null;
    const bodyText = extractArticleBody(html, page.url);
    return bodyText !== null && isUsableBody(bodyText, story) ? bodyText : null;
  };
}
