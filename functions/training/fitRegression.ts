import { addScaled, computeDotProduct } from "./vectorMath";

const ITERATION_COUNT = 400;
const LEARNING_RATE = 0.05;
const FIRST_MOMENT_DECAY = 0.9;
const SECOND_MOMENT_DECAY = 0.99;
const DERIVATIVE_STEP = 1e-4;

export interface RegressionRow {
  /** The inputs of the first coefficients. */
  denseInputs: Float32Array;
  /** The indexes of the further coefficients whose input is `sparseInput`; the rest have 0. */
  sparseIndexes: number[];
  sparseInput: number;
  target: number;
  weight: number;
}

type Activation = (score: number) => number;

function addRowGradient(
  gradient: Float32Array,
  row: RegressionRow,
  coefficients: Float32Array,
  activate: Activation,
): void {
  const score = row.sparseIndexes.reduce(
    (sum, index) => sum + (coefficients[index] ?? 0) * row.sparseInput,
    computeDotProduct(row.denseInputs, coefficients),
  );
  const prediction = activate(score);
  const derivative = (activate(score + DERIVATIVE_STEP) - prediction) / DERIVATIVE_STEP;
  const scoreGradient = row.weight * (prediction - row.target) * derivative;
  addScaled(gradient, row.denseInputs, scoreGradient);
  for (const index of row.sparseIndexes) {
    gradient[index] = (gradient[index] ?? 0) + scoreGradient * row.sparseInput;
  }
}

/**
 * Minimises the weighted squared error of `activate(score)` with one L2 penalty per coefficient.
 * Full-batch Adam from zero uses no random numbers, so equal inputs give equal coefficients.
 */
export function fitRegression(
  rows: RegressionRow[],
  penalties: Float32Array,
  activate: Activation,
): Float32Array {
  const coefficients = new Float32Array(penalties.length);
  const firstMoments = new Float32Array(penalties.length);
  const secondMoments = new Float32Array(penalties.length);
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    const gradient = coefficients.map((value, index) => value * (penalties[index] ?? 0));
    for (const row of rows) addRowGradient(gradient, row, coefficients, activate);

    const stepSize = LEARNING_RATE * (1 - iteration / ITERATION_COUNT);
    gradient.forEach((value, index) => {
      const first = value + FIRST_MOMENT_DECAY * ((firstMoments[index] ?? 0) - value);
      const second = value ** 2 + SECOND_MOMENT_DECAY * ((secondMoments[index] ?? 0) - value ** 2);
      firstMoments[index] = first;
      secondMoments[index] = second;
      coefficients[index] =
        (coefficients[index] ?? 0) - (stepSize * first) / (Math.sqrt(second) + 1e-8);
    });
  }
  return coefficients;
}
