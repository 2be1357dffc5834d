import type { EmotionScores } from "./modelTypes";
import type { ScopedTerm } from "./resolveScopes";
import { OBITUARY_TERM } from "./tokenize";
import { DEATH_VERBS, KILLING_VERBS, LITERAL_DEATH_TERMS, VICTIM_WORDS } from "./wordLists";

const DEATH_REPORT_BOUNDS = { valence: -0.6, distress: 0.7 };
const OBITUARY_BOUNDS = { valence: -0.3, distress: 0.35 };

/** Whether `terms` state that a person died, as opposed to a bill, a product or a hope. */
function detectDeathReport(terms: ScopedTerm[]): boolean {
  const isVictimAt = (index: number): boolean => VICTIM_WORDS.has(terms[index]?.token ?? "");
  return terms.some(
    ({ token, scope }, index) =>
      scope === "plain" &&
      (LITERAL_DEATH_TERMS.has(token) ||
        (DEATH_VERBS.has(token) && isVictimAt(index - 1)) ||
        (KILLING_VERBS.has(token) && isVictimAt(index + 1))),
  );
}

function findBounds(terms: ScopedTerm[]): EmotionScores | undefined {
  if (detectDeathReport(terms)) return DEATH_REPORT_BOUNDS;
  return terms.some(({ token }) => token === OBITUARY_TERM) ? OBITUARY_BOUNDS : undefined;
}

/**
 * The regression averages a death with its setting, so "player murdered after cup final" would
 * score as sport. A death therefore sets a maximum valence and a minimum distress.
 */
export function applyDeathBounds(terms: ScopedTerm[], scores: EmotionScores): EmotionScores {
  const bounds = findBounds(terms);
  if (!bounds) return scores;
  return {
    valence: Math.min(scores.valence, bounds.valence),
    distress: Math.max(scores.distress, bounds.distress),
  };
}
