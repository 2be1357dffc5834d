import type { AnalyzedText } from "../analysis/analyzeText";
import { describeQuantity } from "../analysis/describeQuantity";
import type { Quantity } from "../analysis/extractQuantities";
import { isAttached } from "../analysis/tokenize";
import { toFindings, type Finding } from "./rule";

/** A rewrite may count what the original lists: "Ana and Ben" can become "the two friends". */
const MAX_DERIVED_COUNT = 4;

/** Whether `text` has the amount in the same digits. "250,000" has those of "250 thousand". */
function hasDigits(text: AnalyzedText, { key, number }: Quantity): boolean {
  const counterparts = text.quantitiesByKey.get(key) ?? [];
  return counterparts.some((counterpart) => counterpart.number.literal.startsWith(number.literal));
}

function isDerivedCount({ number, key, unit }: Quantity): boolean {
  return number.form === "cardinal" && unit === undefined && Number(key) <= MAX_DERIVED_COUNT;
}

function getCountedStem({ tokens }: AnalyzedText, { endIndex }: Quantity): string | undefined {
  const next = tokens[endIndex];
  return isAttached(next) && next.isContentWord ? next.stem : undefined;
}

function countStatements(text: AnalyzedText, key: string): number {
  return text.quantitiesByKey.get(key)?.length ?? 0;
}

/** Returns the stems beside a number, which identify its place in a statement. */
function getSlot({ tokens }: AnalyzedText, { startIndex, endIndex }: Quantity): string {
  return `${tokens[startIndex - 1]?.stem} ${tokens[endIndex]?.stem}`;
}

/** Returns the repeated numbers of `original` that another number replaced in one place. */
function findReplacedRepetitions(original: AnalyzedText, rewrite: AnalyzedText): Quantity[] {
  const getSurplus = ({ key }: Quantity): number =>
    countStatements(rewrite, key) - countStatements(original, key);
  const gainedSlots = new Set(
    rewrite.quantities
      .filter((quantity) => getSurplus(quantity) > 0)
      .map((quantity) => getSlot(rewrite, quantity)),
  );
  return original.quantities.filter(
    (quantity) =>
      !quantity.isOptional &&
      rewrite.quantitiesByKey.has(quantity.key) &&
      getSurplus(quantity) < 0 &&
      gainedSlots.has(getSlot(original, quantity)),
  );
}

/** Every number keeps its value, digits stay digits, and no number is added. */
export function checkNumbers(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const missing = original.quantities.filter((quantity) =>
    quantity.number.form === "digits"
      ? !hasDigits(rewrite, quantity)
      : !quantity.isOptional && !rewrite.quantitiesByKey.has(quantity.key),
  );
  const unknown = rewrite.quantities.filter(
    ({ key, isOptional }) => !isOptional && !original.quantitiesByKey.has(key),
  );
  const countedStems = new Set(
    original.quantities.map((quantity) => getCountedStem(original, quantity)),
  );
  const added = unknown.filter((quantity) => {
    const stem = getCountedStem(rewrite, quantity);
    return !isDerivedCount(quantity) || (stem !== undefined && countedStems.has(stem));
  });
  const replaced = findReplacedRepetitions(original, rewrite);
  return [
    ...toFindings(
      "missing",
      missing.map((quantity) => describeQuantity(original, quantity)),
    ),
    ...toFindings(
      "added",
      added.map((quantity) => describeQuantity(rewrite, quantity)),
    ),
    ...toFindings(
      "changed",
      replaced.map((quantity) => describeQuantity(original, quantity)),
    ),
  ];
}
