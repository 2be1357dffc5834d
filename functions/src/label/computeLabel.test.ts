import { describe, expect, it } from "vitest";
import { computeLabel } from "./computeLabel";

const COMPUTED_AT = new Date("2026-03-01T09:00:00Z");
const FATAL_LEAD = "Twelve people were killed when a bomb exploded in the market.";
const ARTICLE = { id: "article-1", title: "What happened on Tuesday", summary: "", bodyText: null };

describe("computeLabel", () => {
  it("records articleId and computedAt", () => {
    expect(computeLabel(ARTICLE, COMPUTED_AT)).toMatchObject({
      articleId: "article-1",
      computedAt: "2026-03-01T09:00:00.000Z",
    });
  });

  it("detects a distressing summary under a neutral headline", () => {
    expect(computeLabel({ ...ARTICLE, summary: FATAL_LEAD }, COMPUTED_AT).tone).toBe("distressing");
  });

  it("uses the opening of bodyText when summary is empty", () => {
    const label = computeLabel({ ...ARTICLE, bodyText: FATAL_LEAD }, COMPUTED_AT);
    expect(label.tone).toBe("distressing");
  });

  it("keeps the intensity when bodyText is extracted later", () => {
    const article = { ...ARTICLE, summary: "The council met to discuss the budget." };
    expect(computeLabel({ ...article, bodyText: FATAL_LEAD }, COMPUTED_AT).intensity).toBe(
      computeLabel(article, COMPUTED_AT).intensity,
    );
  });

  it("computes mentalLoad from the word count of bodyText", () => {
    const label = computeLabel({ ...ARTICLE, bodyText: "word ".repeat(600) }, COMPUTED_AT);
    expect(label.mentalLoad).toBe(Math.round(4 + label.intensity / 2));
  });
});
