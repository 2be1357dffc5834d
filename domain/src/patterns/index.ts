export {
  MAX_LOW_INTENSITY,
  MIN_FINDING_SAMPLE_SIZE,
  MIN_HIGH_INTENSITY,
  type Finding,
} from "./findings";
export { MAX_MOOD_SCORE } from "./moodScale";
export * from "./summarizePeriod";
export * from "./timeline";
