import { countWords, joinPassages, type Article, type RewriteSource } from "@softspoken/domain";
import { formatCount } from "../../formatCount";
import { getRewriteSource } from "../rewrite/fetchRewrite";
import type { StoryVersion } from "../rewrite/useStoryVersion";

const WORDS_PER_MINUTE = 200;

/** Returns the headline and text of the version on screen. */
export function getVisibleText(article: Article, version: StoryVersion): RewriteSource {
  if (version.status !== "rewritten") return getRewriteSource(article);
  const { title, passages } = version.rewrite;
  return { title, text: joinPassages(passages, "rewrite") };
}

export function describeLength({ bodyText, summary }: Article): string {
  if (bodyText === null) return summary === "" ? "Headline only" : "Summary";
  return `${Math.max(1, Math.round(countWords(bodyText) / WORDS_PER_MINUTE))} min read`;
}

export function describeKeptDetails(factCount: number): string {
  return factCount === 0 ? "See what changed" : `${formatCount(factCount, "detail")} kept`;
}
