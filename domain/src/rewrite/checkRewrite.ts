import { z } from "zod";
import { rewriteContentSchema, type RewriteContent } from "../api/rewrite";
import { checkFacts } from "../factCheck/checkFacts";
import type { Fact } from "../factCheck/types";
import { joinPassages } from "../passages";
import { collapseWhitespace } from "../text";

/** The headline and text that a rewrite was requested for. */
export interface RewriteSource {
  title: string;
  text: string;
}

export const checkedRewriteSchema = rewriteContentSchema.extend({
  originalTitle: z.string(),
  /** The distinct facts that the rules found in the original and in the rewrite. */
  facts: z.array(z.object({ kind: z.enum(["number", "name", "date", "quote"]), text: z.string() })),
});
export type CheckedRewrite = z.infer<typeof checkedRewriteSchema>;

/** Repeats the server's rule check. Returns null when `content` must not be shown for `source`. */
export function checkRewrite(
  source: RewriteSource,
  { title, isTitleFallback, passages }: RewriteContent,
): CheckedRewrite | null {
  const rewrite = { originalTitle: source.title, title, isTitleFallback, passages };
  if (!isRewriteOf(rewrite, source)) return null;

  const pairs = [...passages, { original: collapseWhitespace(source.title), rewrite: title }];
  if (pairs.some((pair) => pair.rewrite.trim() === "")) return null;
  const results = pairs.map((pair) => checkFacts(pair.original, pair.rewrite));
  if (results.some((result) => !result.isPreserved)) return null;

  return { ...rewrite, facts: deduplicateFacts(results.flatMap((result) => result.facts)) };
}

/** Reports whether the originals of `rewrite` make up `source`. False after a publisher's correction. */
export function isRewriteOf(
  rewrite: Pick<CheckedRewrite, "originalTitle" | "passages">,
  source: RewriteSource,
): boolean {
  return (
    hasSameWords(rewrite.originalTitle, source.title) &&
    hasSameWords(joinPassages(rewrite.passages, "original"), source.text)
  );
}

export function hasSameWords(first: string, second: string): boolean {
  return first === second || collapseWhitespace(first) === collapseWhitespace(second);
}

/** Passages repeat facts, and later ones shorten a name: "Ines Varga" becomes "Varga". */
function deduplicateFacts(facts: Fact[]): Fact[] {
  const names = facts.filter((fact) => fact.kind === "name");
  const isShortenedName = (fact: Fact): boolean =>
    fact.kind === "name" && names.some((name) => name.text.endsWith(` ${fact.text}`));
  const factsByText = new Map(facts.map((fact) => [fact.text.toLowerCase(), fact]));
  return [...factsByText.values()].filter((fact) => !isShortenedName(fact));
}
