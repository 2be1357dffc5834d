import pLimit from "p-limit";
import type { FeedSource, WebClient } from "../adapters";
import { fetchSource } from "./fetchSource";
import type { FeedOptions } from "./options";

interface SourceProblem extends FeedSource {
  kind: "dead" | "stale";
  reason: string;
}

const CHECK_CONCURRENCY = 8;

/** Fetches each source as a refresh would, and returns those that would supply no story. */
export async function checkSources(
  webClient: WebClient,
  options: FeedOptions,
  sources: FeedSource[],
  now: Date,
): Promise<SourceProblem[]> {
  async function checkSource(source: FeedSource): Promise<SourceProblem | null> {
    const result = await fetchSource(webClient, options, { url: source.url, fetchedAt: now });
    if (result.status === "failed") return { ...source, kind: "dead", reason: result.reason };
    const items = result.status === "changed" ? result.items : [];
    const newestDate = items
      .map((item) => item.publishedAt)
      .sort()
      .at(-1);
    if (!newestDate) return { ...source, kind: "dead", reason: "feed has no items" };
    if (now.getTime() - Date.parse(newestDate) <= options.maxStoryAgeMs) return null;
    return { ...source, kind: "stale", reason: `newest item is dated ${newestDate}` };
  }

  const limitConcurrency = pLimit(CHECK_CONCURRENCY);
  const problems = await Promise.all(
    sources.map((source) => limitConcurrency(checkSource, source)),
  );
  return problems.filter((problem) => problem !== null);
}
