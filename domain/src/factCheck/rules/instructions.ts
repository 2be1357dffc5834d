import { getSourceText, type AnalyzedText } from "../analysis/analyzeText";
import { groupBy } from "../../collections";
import { findPhrases, indexPhrases } from "../analysis/phrases";
import type { TokenRange } from "../analysis/tokenize";
import { INSTRUCTION_STRENGTHS, PROTECTIVE_ACTIONS } from "../vocabulary/instructions";
import { toFindings, type Finding } from "./rule";

interface Instruction extends TokenRange {
  /** The stem of the protective action. */
  action: string;
  /** An index into `INSTRUCTION_STRENGTHS`. */
  strength: number;
}

const INSTRUCTION_INDEX = indexPhrases<number | "action">([
  ...INSTRUCTION_STRENGTHS.entries(),
  ["action", PROTECTIVE_ACTIONS],
]);
/** The most tokens between the two parts of "urged all residents to leave". */
const MAX_DISTANCE = 6;

function findInstructions(text: AnalyzedText): Instruction[] {
  const { tokens } = text;
  return findPhrases(text, INSTRUCTION_INDEX).flatMap(({ label, startIndex }, index, matches) => {
    const next = matches[index + 1];
    const action = next?.label === "action" ? tokens[next.startIndex] : undefined;
    if (label === "action" || !next || !action) return [];
    const isNearby =
      action.index - startIndex <= MAX_DISTANCE &&
      action.sentenceIndex === tokens[startIndex]?.sentenceIndex;
    if (!isNearby) return [];
    return [{ action: action.stem, strength: label, startIndex, endIndex: next.endIndex }];
  });
}

/** A safety instruction is not weakened: "ordered to leave" is not "invited to leave". */
export function checkInstructions(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const instructions = findInstructions(original);
  if (instructions.length === 0) return [];
  const rewritten = groupBy(findInstructions(rewrite), ({ action }) => action);
  const weakened = instructions.filter(({ action, strength }) =>
    rewritten.get(action)?.every((counterpart) => counterpart.strength < strength),
  );
  return toFindings(
    "changed",
    weakened.map((instruction) => getSourceText(original, instruction)),
  );
}
