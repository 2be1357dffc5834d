import { expect, it } from "vitest";
import { fitRegression } from "./fitRegression";

it("recovers the dense and sparse coefficients that generated the targets", () => {
  const rows = [-1, -0.5, 0.5, 1].flatMap((input) =>
    [0, 1].map((sparseInput) => ({
      denseInputs: Float32Array.of(input),
      sparseIndexes: [1],
      sparseInput,
      target: Math.tanh(0.8 * input - 0.3 * sparseInput),
      weight: 1,
    })),
  );
  expect([...fitRegression(rows, new Float32Array(2), Math.tanh)]).toEqual([
    expect.closeTo(0.8),
    expect.closeTo(-0.3),
  ]);
});
