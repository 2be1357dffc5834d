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
  const headline = {
    original: collapseWhitespace(title),
    startsParagraph: true,
    isVerbatim: false,
  };
  const passages = splitPassages(text);
  const rewrites = new Map<SourcePassage, string | undefined>();
  const maxFallbackWordCount = (countWords(title) + countWords(text)) * MAX_FALLBACK_SHARE;
  let fallbackWordCount = 0;
  const controller = new AbortController();

  async function runBatch(kind: RewriteTask["kind"], batch: SourcePassage[]): Promise<void> {
    const signal = AbortSignal.any([deadlineSignal, controller.signal]);
    const originals = batch.map((passage) => passage.original);
    try {
      const result = await rewriteBatch({ model, mood, maxRetryCount, signal }, kind, originals);
      if (result) batch.forEach((passage, index) => rewrites.set(passage, result[index]));
      else fallbackWordCount += countPassageWords(batch);
      if (fallbackWordCount > maxFallbackWordCount) {
        throw new UnsafeRewriteError(`${fallbackWordCount} words failed the fact check`);
      }
    } catch (error) {
      controller.abort(error);
      throw error;
    }
  }

  const limitConcurrency = pLimit(maxConcurrentCalls);
  const batches = batchPassages(passages.filter((passage) => !passage.isVerbatim));
  await Promise.all([
    limitConcurrency(runBatch, "headline", [headline]),
    ...batches.map((batch) => limitConcurrency(runBatch, "passage", batch)),
  ]);
  return {
    title: rewrites.get(headline) ?? title,
    isTitleFallback: !rewrites.has(headline),
    passages: passages.map((passage) => toPassage(passage, rewrites.get(passage))),
  };
}

function toPassage(source: SourcePassage, rewrite: string | undefined): Passage {
  return {
    original: source.original,
    rewrite: rewrite ?? source.original,
    startsParagraph: source.startsParagraph,
    isFallback: rewrite === undefined && !source.isVerbatim,
  };
}
