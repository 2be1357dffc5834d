import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { isYear, type Quantity } from "../analysis/extractQuantities";
import { indexPhrases, matchPhrase, type PhraseMatch } from "../analysis/phrases";
import { isAttached } from "../analysis/tokenize";
import { DIRECTIONS } from "../vocabulary/directions";
import { CHANGE_PREPOSITIONS } from "../vocabulary/grammar";
import { toFindings, type Finding } from "./rule";

const DIRECTION_INDEX = indexPhrases(Object.entries(DIRECTIONS));

/** Reads the direction in "fell 5%", "a drop of about 5%" or "5% lower". */
function readDirection({ tokens }: AnalyzedText, quantity: Quantity): PhraseMatch<string>[] {
  if (quantity.isOptional || isYear(quantity, tokens)) return [];
  const { startIndex, endIndex, bound, unit } = quantity;
  let index = Math.min(startIndex, bound?.startIndex ?? startIndex);
  if (CHANGE_PREPOSITIONS.has(tokens[index - 1]?.key ?? "")) index--;
  const before = isAttached(tokens[index]) && matchPhrase(tokens, index - 1, DIRECTION_INDEX);
  // Without a unit, the next word may be what is counted: "12 more homes", "3 falls".
  const after =
    unit !== undefined &&
    isAttached(tokens[endIndex]) &&
    matchPhrase(tokens, endIndex, DIRECTION_INDEX);
  const direction = before || after;
  return direction ? [direction] : [];
}

/** An amount moves the same way in both texts: "down by 30" is not "will rise by 30". */
export function checkDirections(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const reversed = [...original.quantitiesByKey].flatMap(([key, quantities]) => {
    const before = quantities.flatMap((quantity) => readDirection(original, quantity));
    if (before.length === 0) return [];
    const counterparts = rewrite.quantitiesByKey.get(key) ?? [];
    const after = counterparts.flatMap((quantity) => readDirection(rewrite, quantity));
    const labels = new Set(after.map(({ label }) => label));
    return labels.size > 0 && !before.some(({ label }) => labels.has(label)) ? before : [];
  });
  return toFindings(
    "changed",
    reversed.map((direction) => getSourceText(original, direction)),
  );
}
