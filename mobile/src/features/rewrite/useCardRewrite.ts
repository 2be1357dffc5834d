import { splitParagraphs, type Article } from "@softspoken/domain";
import { useStoryVersion } from "./useStoryVersion";

/** Returns the headline and excerpt of the version that the card shows. */
export function useCardRewrite(article: Article): { title: string; excerpt: string } {
  const { version } = useStoryVersion(article);
  if (version.status === "rewritten") {
    const { title, passages } = version.rewrite;
    return { title, excerpt: passages[0]?.rewrite ?? "" };
  }
  const excerpt = article.summary || (splitParagraphs(article.bodyText ?? "")[0] ?? "");
  return { title: article.title, excerpt };
}
