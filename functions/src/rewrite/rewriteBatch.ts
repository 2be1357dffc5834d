import { checkFacts, collapseWhitespace, splitParagraphs } from "@softspoken/domain";
import type { LanguageModel } from "../adapters";
import { findReplyProblems } from "./findReplyProblems";
import { reviewMeaning } from "./reviewMeaning";
import { buildRewritePrompt, type RewriteTask } from "./rewritePrompt";

export interface Generation {
  model: LanguageModel;
  mood: string;
  maxRetryCount: number;
  signal: AbortSignal;
}

/**
 * Resolves to one checked rewrite for each of `originals`, or to null when every attempt fails.
 * Each retry names the problems of the attempt before it.
 */
export async function rewriteBatch(
  generation: Generation,
  kind: RewriteTask["kind"],
  originals: string[],
): Promise<string[] | null> {
  const { model, mood, maxRetryCount, signal } = generation;
  const text = originals.join("\n\n");
  let problems: string[] = [];
  for (let retryCount = 0; retryCount <= maxRetryCount; retryCount++) {
    signal.throwIfAborted();
    const prompt = buildRewritePrompt({ kind, text, mood, problems });
    const rewrites = splitParagraphs((await model.completeChat({ ...prompt, signal })) ?? "");
    problems = await findProblems(generation, originals, rewrites);
    if (problems.length === 0) return rewrites;
  }
  return null;
}

/** Runs the checks from cheapest to most expensive, and stops at the first that fails. */
async function findProblems(
  { model, mood, signal }: Generation,
  originals: string[],
  rewrites: string[],
): Promise<string[]> {
  if (rewrites.length === 0) return ["The reply was empty or cut off."];
  if (rewrites.length !== originals.length) {
    return [`The reply had ${rewrites.length} paragraphs instead of ${originals.length}.`];
  }
  const original = originals.join("\n\n");
  const rewrite = rewrites.join("\n\n");
  if (collapseWhitespace(rewrite) === collapseWhitespace(original)) return [];

  const ruleProblems = originals.flatMap((passage, index) =>
    findRuleProblems(passage, rewrites[index] ?? "", mood),
  );
  if (ruleProblems.length > 0) return [...new Set(ruleProblems)];
  return (await reviewMeaning(model, original, rewrite, signal)).problems;
}

function findRuleProblems(original: string, rewrite: string, mood: string): string[] {
  const violations = checkFacts(original, rewrite).violations.map(
    ({ rule, change, text }) => `${rule}: ${change} "${text}"`,
  );
  return [...findReplyProblems(original, rewrite, mood), ...violations];
}
