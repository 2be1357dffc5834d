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

/** Returns the numbers that the rewrite gives a unit which the original never uses. */
function findInventedUnits(original: AnalyzedText, rewrite: AnalyzedText): Quantity[] {
  const units = getValues(original.quantities, "unit");
  return rewrite.quantities.filter(
    (quantity) =>
      quantity.unit !== undefined &&
      !units.has(quantity.unit) &&
      !isDuration(quantity) &&
      !quantity.isOptional &&
      original.quantitiesByKey.has(quantity.key),
  );
}

/** A number keeps its unit, currency and rate period, and gains none. */
export function checkUnits(original: AnalyzedText, rewrite: AnalyzedText): Finding[] {
  const changed = [...original.quantitiesByKey].flatMap(([key, before]) => {
    const after = rewrite.quantitiesByKey.get(key);
    if (!after) return [];
    return [...findChanged(before, after, "unit"), ...findChanged(before, after, "ratePeriod")];
  });
  const invented = findInventedUnits(original, rewrite);
  return [
    ...toFindings(
      "changed",
      changed.map((quantity) => describeQuantity(original, quantity)),
    ),
    ...toFindings(
      "added",
      invented.map((quantity) => describeQuantity(rewrite, quantity)),
    ),
  ];
}
