import { IRREGULAR_FORMS } from "../vocabulary/grammar";

/** Maps the inflections of a lowercase word to one string: "rises", "rising" and "rose" to "ris". */
export function stemWord(word: string): string {
  const base = IRREGULAR_FORMS.get(word) ?? word;
  if (base.length <= 3) return base;
  return base
    .replace(/(?<=..)ie[sd]$/, "y")
    .replace(/(?<=..[^su])s$/, "")
    .replace(/(?<=...)(?:ed|ing|e)$/, "")
    .replace(/(?<=..)([b-df-hj-np-tv-z])\1$/, "$1");
}
