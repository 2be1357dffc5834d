/** schema.org's property in JSON-LD, which publishers write as a boolean or as a string. */
const PAID_JSON_LD = /"isAccessibleForFree"\s*:\s*"?(?:https?:\/\/schema\.org\/)?false/i;
const META_TAG = /<meta\s[^<>]*>/gi;
const PAID_META_ATTRIBUTES = [
  { name: /isAccessibleForFree/i, content: /content\s*=\s*["']?false/i },
  { name: /article:content_tier/i, content: /content\s*=\s*["']?(?:locked|metered)/i },
];

/** True when the page declares that its text is for subscribers, even if the HTML includes it. */
export function hasPaywallMarkup(html: string): boolean {
  const metaTags = html.match(META_TAG) ?? [];
  return (
    PAID_JSON_LD.test(html) ||
    PAID_META_ATTRIBUTES.some(({ name, content }) =>
      metaTags.some((tag) => name.test(tag) && content.test(tag)),
    )
  );
}
