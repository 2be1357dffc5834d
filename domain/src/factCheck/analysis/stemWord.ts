import { IRREGULAR_FORMS } from "../vocabulary/grammar";

const SUFFIX = /(?:(?<=...)(?:ings?|ed|es?)|(?<=..[^su])s)$/;

/** Maps the inflections of a lowercase word to one string: "rises", "rising" and "rose" to "ris". */
export function stemWord(word: string): string {
  const base = IRREGULAR_FORMS.get(word) ?? word;
  if (base.length <= 3) return base;
  if (base.length > 4 && (base.endsWith("ies") || base.endsWith("ied")))
    return `${base.slice(0, -3)}y`;
  const stem = base.replace(SUFFIX, "");
  const endsWithDoubleLetter = stem.length > 3 && stem[stem.length - 1] === stem[stem.length - 2];
  return endsWithDoubleLetter ? stem.slice(0, -1) : stem;
}
