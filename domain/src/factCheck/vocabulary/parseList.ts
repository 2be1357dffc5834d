/** Splits a comma-separated list, the notation of every vocabulary in this directory. */
export function parseList(list: string): string[] {
  return list.split(",").map((entry) => entry.trim().replace(/\s+/g, " "));
}

export function parseSet(list: string): ReadonlySet<string> {
  return new Set(parseList(list));
}

/** Parses entries such as "rise rose risen" into a map from each later word to the first. */
export function parseVariants(list: string): ReadonlyMap<string, string> {
  return new Map(
    parseList(list).flatMap((entry) => {
      const [base = "", ...variants] = entry.split(" ");
      return variants.map((variant): [string, string] => [variant, base]);
    }),
  );
}
