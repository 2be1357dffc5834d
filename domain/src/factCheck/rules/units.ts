import type { AnalyzedText } from "../analysis/analyzeText";
import { describeQuantity } from "../analysis/describeQuantity";
import { isDuration, type Quantity } from "../analysis/extractQuantities";
import { toFindings, type Finding } from "./rule";

type Property = "unit" | "ratePeriod";

function getValues(quantities: readonly Quantity[], property: Property): Set<string> {
  return new Set(quantities.flatMap((quantity) => quantity[property] ?? []));
}

function findChanged(before: Quantity[], after: Quantity[], property: Property): Quantity[] {
  const valuesBefore = getValues(before, property);
  const valuesAfter = getValues(after, property);
  const hasNewValue = [...valuesAfter].some((value) => !valuesBefore.has(value));
  return before.filter((quantity) => {
    const value = quantity[property];
    if (value === undefined || valuesAfter.has(value)) return false;
    // A period can move away from its number: "a 24-year-old" becomes "aged 24".
    const canBeImplied = property === "ratePeriod" || isDuration(quantity) || quantity.isOptional;
    return hasNewValue || !canBeImplied;
  });
}

/** A number keeps its unit, currency and rate period. */
export function checkUnits(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const changed = [...original.quantitiesByKey].flatMap(([key, before]) => {
    const after = rewrite.quantitiesByKey.get(key);
    if (!after) return [];
    return [...findChanged(before, after, "unit"), ...findChanged(before, after, "ratePeriod")];
  });
  return toFindings(
    "changed",
    changed.map((quantity) => describeQuantity(original, quantity)),
  );
}
