function listRegularForms(word: string): string[] {
  if (word.endsWith("e")) return [`${word}s`, `${word}d`, `${word.slice(0, -1)}ing`];
  if (/[^aeiou]y$/.test(word)) {
    return [`${word.slice(0, -1)}ies`, `${word.slice(0, -1)}ied`, `${word}ing`];
  }
  const plural = /(s|x|z|ch|sh)$/.test(word) ? `${word}es` : `${word}s`;
  // A one-syllable word doubles its final consonant: "rob" gives "robbed", never "robed".
  const stem = /^[^aeiou]*[aeiou][^aeiouwxy]$/.test(word) ? word + word.slice(-1) : word;
  return [plural, `${stem}ed`, `${stem}ing`];
}

/** Returns the -s, -ed and -ing forms of a word, or of a phrase's first or last word. */
export function inflectTerm(term: string, isKnownWord: (word: string) => boolean): string[] {
  const words = term.split("_");
  return [...new Set([0, words.length - 1])].flatMap((index) =>
    listRegularForms(words[index] ?? "")
      .filter((form) => form.length > 3 && isKnownWord(form))
      .map((form) => words.with(index, form).join("_")),
  );
}
