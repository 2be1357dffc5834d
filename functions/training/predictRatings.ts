import type { Embeddings } from "./readEmbeddings";
import { addScaled, computeDotProduct } from "./vectorMath";

const KERNEL_GAMMA = 1;
const RIDGE_PENALTY = 0.5;
const SOLVER_ITERATION_COUNT = 100;
const SOLVER_TOLERANCE = 1e-4;

export type Lexicon = Map<string, number>;

/** The RBF kernel between a unit `vector` and each of the unit `supportVectors`. */
function computeKernelRow(vector: Float32Array, supportVectors: Float32Array[]): Float32Array {
  const row = new Float32Array(supportVectors.length);
  supportVectors.forEach((supportVector, index) => {
    row[index] = Math.exp(2 * KERNEL_GAMMA * (computeDotProduct(vector, supportVector) - 1));
  });
  return row;
}

/** Solves (kernel + RIDGE_PENALTY * I) x = targets by conjugate gradients. */
function solveRidgeSystem(kernel: Float32Array[], targets: Float32Array): Float32Array {
  const solution = new Float32Array(targets.length);
  const residual = targets.slice();
  let direction = targets.slice();
  let squaredError = computeDotProduct(residual, residual);
  for (let step = 0; step < SOLVER_ITERATION_COUNT && squaredError > SOLVER_TOLERANCE; step++) {
    const product = Float32Array.from(kernel, (row) => computeDotProduct(row, direction));
    addScaled(product, direction, RIDGE_PENALTY);
    const stepSize = squaredError / computeDotProduct(direction, product);
    addScaled(solution, direction, stepSize);
    addScaled(residual, product, -stepSize);
    const nextSquaredError = computeDotProduct(residual, residual);
    const nextDirection = residual.slice();
    addScaled(nextDirection, direction, nextSquaredError / squaredError);
    direction = nextDirection;
    squaredError = nextSquaredError;
  }
  return solution;
}

/** Returns one coefficient per support word; the words that `lexicon` does not rate get 0. */
function fitCoefficients(lexicon: Lexicon, supportEntries: [string, Float32Array][]): Float32Array {
  const ratedEntries = supportEntries.filter(([word]) => lexicon.has(word));
  const ratedVectors = ratedEntries.map(([, vector]) => vector);
  const solution = solveRidgeSystem(
    ratedVectors.map((vector) => computeKernelRow(vector, ratedVectors)),
    Float32Array.from(ratedEntries, ([word]) => lexicon.get(word) ?? 0),
  );
  const coefficientByWord = new Map(ratedEntries.map(([word], index) => [word, solution[index]]));
  return Float32Array.from(supportEntries, ([word]) => coefficientByWord.get(word) ?? 0);
}

/**
 * Predicts each lexicon's rating of every word of `embeddings` by kernel ridge regression. The
 * lexicons overlap, so they share one kernel row per word, which is most of the training time.
 */
export function predictRatings(lexicons: Lexicon[], embeddings: Embeddings): Map<Lexicon, Lexicon> {
  const supportEntries = [...embeddings].filter(([word]) =>
    lexicons.some((lexicon) => lexicon.has(word)),
  );
  const supportVectors = supportEntries.map(([, vector]) => vector);
  const fits = lexicons.map((lexicon) => ({
    lexicon,
    coefficients: fitCoefficients(lexicon, supportEntries),
    predictions: new Map<string, number>(),
  }));
  for (const [word, vector] of embeddings) {
    const kernelRow = computeKernelRow(vector, supportVectors);
    for (const { coefficients, predictions } of fits) {
      predictions.set(word, computeDotProduct(kernelRow, coefficients));
    }
  }
  return new Map(fits.map(({ lexicon, predictions }) => [lexicon, predictions]));
}
