import type { Article, Entitlement, NutritionLabel } from "@softspoken/domain";

const HOUR_MS = 3_600_000;

export function createEntitlement(overrides: Partial<Entitlement> = {}): Entitlement {
  return {
    tier: "free",
    expiresAt: null,
    rewritesUsedToday: 0,
    narrationsUsedToday: 0,
    dayKey: new Date().toISOString().slice(0, 10),
    resetsAt: new Date(Date.now() + 12 * HOUR_MS).toISOString(),
    ...overrides,
  };
}

type ArticleOverrides = Partial<Omit<Article, "label">> & { label?: Partial<NutritionLabel> };

export function createArticle({
  id = "storm",
  label,
  ...overrides
}: ArticleOverrides = {}): Article {
  const publishedAt = new Date(Date.now() - HOUR_MS).toISOString();
  return {
    id,
    section: "world",
    isLocal: false,
    source: "Coast Courier",
    title: "Ferocious gale batters Tarn Bay, cutting power to 3,100 homes",
    summary: "Crews expect to finish repairs by Friday.",
    link: `https://example.test/${id}`,
    publishedAt,
    fetchedAt: publishedAt,
    bodyText:
      "A ferocious gale battered Tarn Bay on Monday, cutting power to 3,100 homes.\n\nCrews expect to finish repairs by Friday.",
    label: {
      articleId: id,
      intensity: 5,
      tone: "serious",
      mentalLoad: 3,
      computedAt: publishedAt,
      ...label,
    },
    ...overrides,
  };
}

export function createDeferred<Value = void>() {
  let resolve!: (value: Value) => void;
  let reject!: (error: unknown) => void;
  const promise = new Promise<Value>((resolvePromise, rejectPromise) => {
    resolve = resolvePromise;
    reject = rejectPromise;
  });
  return { promise, resolve, reject };
}
