import {
  joinPassages,
  rewriteRequestSchema,
  splitParagraphs,
  type Article,
  type MoodPreset,
  type RewriteResponse,
} from "@softspoken/domain";
import { createSignedInPhone, type FakePhone } from "../../../../test/fakePhone";
import { createArticle, createDeferred, createEntitlement } from "../../../../test/fixtures";
import { openTestSession } from "../../../../test/openTestSession";
import { ApiError } from "../../../services/ApiError";
import type { FunctionRequest } from "../../../services/types";
import type { RewriteMood } from "../rewriteMood";

export const ORIGINAL_TITLE = createArticle().title;
export const REWRITTEN_TITLE = "Strong gale batters Tarn Bay, cutting power to 3,100 homes";

export const ANXIOUS_MOOD: RewriteMood = {
  name: "Anxious",
  preset: "anxious",
  key: "anxious",
  createdAt: new Date().toISOString(),
};

type ReadyResponse = Extract<RewriteResponse, { status: "ready" }>;

function softenText(text: string): string {
  return text.replace("Ferocious", "Strong").replace("ferocious", "strong");
}

/** Answers as the server would, replacing "ferocious" with "strong". */
export function createReadyResponse({ body }: FunctionRequest): ReadyResponse {
  const { title, text } = rewriteRequestSchema.parse(body);
  const passages = splitParagraphs(text).map((original) => ({
    original,
    rewrite: softenText(original),
    startsParagraph: true,
    isFallback: false,
  }));
  return {
    status: "ready",
    title: softenText(title),
    isTitleFallback: false,
    passages,
    text: joinPassages(passages, "rewrite"),
    entitlement: createEntitlement({ rewritesUsedToday: 1 }),
  };
}

export function answerRewrites(phone: FakePhone): void {
  phone.handlers.rewrite = (request) => ({ data: createReadyResponse(request) });
}

/** Holds rewrite responses until the returned function is called. */
export function delayRewrites(phone: FakePhone): () => void {
  const { promise, resolve } = createDeferred();
  const handleRewrite = phone.handlers.rewrite;
  phone.handlers.rewrite = (request) => promise.then(() => handleRewrite?.(request) ?? {});
  return resolve;
}

export function failRewrites(phone: FakePhone, code: ApiError["code"]): void {
  phone.handlers.rewrite = () => Promise.reject(new ApiError(code, code));
}

export function exhaustRewrites(phone: FakePhone, tier: "free" | "premium"): void {
  const entitlement = createEntitlement({ tier, rewritesUsedToday: tier === "free" ? 5 : 100 });
  phone.handlers.getEntitlement = () => ({ data: entitlement });
  failRewrites(phone, "quota_exceeded");
}

export async function createRewritingPhone(): Promise<FakePhone> {
  const phone = await createSignedInPhone();
  answerRewrites(phone);
  return phone;
}

/** Returns a phone that has stored `articles` and, unless `preset` is null, a recent check-in. */
export async function createReadingPhone(
  preset: MoodPreset | null = "anxious",
  articles: Article[] = [createArticle()],
): Promise<FakePhone> {
  const phone = await createRewritingPhone();
  phone.handlers.feed = () => ({ data: { articles, isStale: false } });
  const session = await openTestSession(phone);
  await session.feed.getState().refreshFeed();
  if (preset) {
    await session.history.getState().saveCheckIn({ preset, customText: null, intensity: null });
  }
  await session.close();
  return phone;
}
