import {
  collapseWhitespace,
  countWords,
  type Passage,
  type RewriteContent,
  type RewriteRequest,
} from "@softspoken/domain";
import pLimit from "p-limit";
import type { LanguageModel } from "../adapters";
import { batchPassages, countPassageWords } from "./batchPassages";
import type { RewriteOptions } from "./options";
import { rewriteBatch } from "./rewriteBatch";
import type { RewriteTask } from "./rewritePrompt";
import { splitPassages, type SourcePassage } from "./splitPassages";

const MAX_FALLBACK_SHARE = 1 / 3;

/** More than a third of the article's words have no rewrite that passed the fact check. */
export class UnsafeRewriteError extends Error {}

/** Rewrites and checks the headline and every passage. The first error aborts all other calls. */
export async function generateRewrite(
  model: LanguageModel,
  { title, text, mood }: Pick<RewriteRequest, "title" | "text" | "mood">,
  { maxConcurrentCalls, maxRetryCount }: RewriteOptions,
  deadlineSignal: AbortSignal,
): Promise<RewriteContent> {
  const limitConcurrency = pLimit(maxConcurrentCalls);
  const controller = new AbortController();
  const maxFallbackWordCount = (countWords(title) + countWords(text)) * MAX_FALLBACK_SHARE;
  let fallbackWordCount = 0;

  async function rewritePassages(
    kind: RewriteTask["kind"],
    batch: SourcePassage[],
  ): Promise<Passage[]> {
    const signal = AbortSignal.any([deadlineSignal, controller.signal]);
    const originals = batch.map((passage) => passage.original);
    const rewrites = await rewriteBatch({ model, mood, maxRetryCount, signal }, kind, originals);
    if (!rewrites) fallbackWordCount += countPassageWords(batch);
    if (fallbackWordCount > maxFallbackWordCount) {
      throw new UnsafeRewriteError(`${fallbackWordCount} words failed the fact check`);
    }
    return batch.map((passage, index) => ({
      ...passage,
      rewrite: rewrites?.[index] ?? passage.original,
      isFallback: !rewrites,
    }));
  }

  try {
    const [[headline], ...batches] = await Promise.all([
      limitConcurrency(rewritePassages, "headline", [
        { original: collapseWhitespace(title), startsParagraph: true },
      ]),
      ...batchPassages(splitPassages(text)).map((batch) =>
        limitConcurrency(rewritePassages, "passage", batch),
      ),
    ]);
    const isTitleFallback = !headline || headline.isFallback;
    return {
      title: isTitleFallback ? title : headline.rewrite,
      isTitleFallback,
      passages: batches.flat(),
    };
  } finally {
    controller.abort();
  }
}
