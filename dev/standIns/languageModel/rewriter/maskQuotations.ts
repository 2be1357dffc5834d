const PLACEHOLDER = "\uFFFC";

// A passage can start or end inside a quotation, so an unpaired mark extends to the boundary.
const PROTECTED_SPAN = new RegExp(
  [
    "^[^“”]*”",
    '^[^"]*[.,!?]"(?=\\s|$)',
    "“[^”]*(?:”|$)",
    '"[^"]*(?:"|$)',
    "«[^»]*(?:»|$)",
    "(?<![\\p{L}\\p{N}])['‘]\\p{L}.*(?:['’](?!\\p{L})|$)",
    "https?://\\S+",
    PLACEHOLDER,
  ].join("|"),
  "gu",
);

/** Applies `transform` to `line` with its quotations and URLs masked. It must keep their order. */
export function transformOutsideQuotations(
  line: string,
  transform: (maskedLine: string) => string,
): string {
  const spans = [...(line.match(PROTECTED_SPAN) ?? [])];
  return transform(line.replace(PROTECTED_SPAN, PLACEHOLDER)).replaceAll(
    PLACEHOLDER,
    () => spans.shift() ?? "",
  );
}

export function hasMaskedQuotation(maskedText: string): boolean {
  return maskedText.includes(PLACEHOLDER);
}
