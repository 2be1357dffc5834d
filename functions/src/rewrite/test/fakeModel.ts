import { z } from "zod";
import type { CompletionRequest, LanguageModel } from "../../adapters";

const rewriteInputSchema = z.object({
  kind: z.string(),
  mood: z.string(),
  text: z.string(),
  factsToKeep: z.array(z.string()),
  problems: z.array(z.string()),
});
export type RewriteInput = z.infer<typeof rewriteInputSchema>;

type Reply = string | null | Promise<string | null>;

interface FakeReplies {
  rewrite?: (input: RewriteInput, signal: AbortSignal) => Reply;
  review?: (userPrompt: string) => Reply;
}

export interface FakeModel extends LanguageModel {
  rewriteInputs: RewriteInput[];
  reviewRequests: CompletionRequest[];
}

export const PASSING_REVIEW = '{"problems":[]}';

export function softenText(text: string): string {
  return text.replaceAll("blaze", "fire");
}

/** An in-process model that by default applies `softenText` and passes every review. */
export function createFakeModel({
  rewrite = ({ text }) => softenText(text),
  review = () => PASSING_REVIEW,
}: FakeReplies = {}): FakeModel {
  const rewriteInputs: RewriteInput[] = [];
  const reviewRequests: CompletionRequest[] = [];
  return {
    rewriteInputs,
    reviewRequests,
    async completeChat(request) {
      if (request.jsonSchema) {
        reviewRequests.push(request);
        return review(request.userPrompt);
      }
      const input = rewriteInputSchema.parse(JSON.parse(request.userPrompt));
      rewriteInputs.push(input);
      return rewrite(input, request.signal);
    },
  };
}
