import { expect, it } from "vitest";
import { predictRatings } from "./predictRatings";

it("matches the closed-form kernel ridge prediction for one rated word", () => {
  const lexicon = new Map([["good", 0.9]]);
  const embeddings = new Map([
    ["good", Float32Array.of(1, 0)],
    ["fine", Float32Array.of(0.8, 0.6)],
  ]);
  const expectedRating = (Math.exp(-0.4) * 0.9) / (1 + 0.5);
  expect(predictRatings([lexicon], embeddings).get(lexicon)?.get("fine")).toBeCloseTo(
    expectedRating,
  );
});
