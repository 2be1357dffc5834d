import type { TermScores } from "./modelTypes";
import type { ScopedTerm } from "./resolveScopes";
import { FATAL_EVENT_TERMS } from "./wordLists";

/** The newsDistress above which a term denotes violence, death or disaster. */
const SEVERE_DISTRESS = 0.55;
/** Unrelated words get a lightTopic of up to about this from the regression. */
const TOPIC_NOISE_FLOOR = 0.3;

interface Summary {
  positiveSum: number;
  negativeSum: number;
  max: number;
  min: number;
}

/** Scales sums so that more evidence counts for more, but length alone does not saturate them. */
export function computeLengthScale(termCount: number): number {
  return 1 / Math.max(3, termCount) ** 0.75;
}

export function selectScope(terms: ScopedTerm[], scope: ScopedTerm["scope"]): ScopedTerm[] {
  return terms.filter((term) => term.scope === scope);
}

function summarizeScores(terms: ScopedTerm[], getValue: (scores: TermScores) => number): Summary {
  const summary = { positiveSum: 0, negativeSum: 0, max: 0, min: 0 };
  for (const { scores } of terms) {
    const value = getValue(scores);
    if (value > 0) summary.positiveSum += value;
    else summary.negativeSum += value;
    summary.max = Math.max(summary.max, value);
    summary.min = Math.min(summary.min, value);
  }
  return summary;
}

/** Returns the regression inputs of one sentence. Changing them requires retraining. */
export function extractFeatures(terms: ScopedTerm[]): number[] {
  const scale = computeLengthScale(terms.length);
  const plainTerms = selectScope(terms, "plain");
  const news = summarizeScores(plainTerms, (scores) => scores.newsValence);
  const opinion = summarizeScores(plainTerms, (scores) => scores.opinionValence);
  const norm = summarizeScores(plainTerms, (scores) => scores.normValence);
  const distress = summarizeScores(plainTerms, (scores) => scores.newsDistress);
  const severity = summarizeScores(plainTerms, (scores) => scores.newsDistress - SEVERE_DISTRESS);
  const topic = summarizeScores(terms, (scores) => scores.lightTopic - TOPIC_NOISE_FLOOR);
  const negated = summarizeScores(selectScope(terms, "negated"), (scores) => scores.newsValence);
  const reduced = summarizeScores(selectScope(terms, "reduced"), (scores) => scores.newsValence);
  const topicSum = topic.positiveSum * scale;
  const fatalEvent = plainTerms.some(({ token }) => FATAL_EVENT_TERMS.has(token)) ? 1 : 0;

  const features = [1];
  for (const { positiveSum, negativeSum, max, min } of [news, opinion, norm]) {
    features.push(positiveSum * scale, negativeSum * scale, max, min);
  }
  features.push(
    distress.positiveSum * scale,
    distress.max,
    severity.positiveSum * scale,
    severity.max,
    fatalEvent,
    negated.max,
    negated.min,
    reduced.min,
    topicSum,
    // Violent words count for less in sport, entertainment and business.
    topicSum * distress.max,
    // Pleasant words do not offset a tragedy: "beloved teacher dies on holiday".
    news.max * distress.max,
    news.max * severity.max,
    // Other unpleasant words count for less beside a reduction: "cancer drug cuts deaths".
    reduced.min * distress.max,
    // A disaster counts for less when its harm is denied: "no one hurt in fire".
    negated.min * distress.max,
  );
  return features;
}
