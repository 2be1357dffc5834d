export const HEADLINE = "Harbour bridge reopens after repairs";
export const SUMMARY = "The harbour bridge carries traffic again.";
export const PARAGRAPHS = [
  "The harbour bridge reopened on Monday after eleven weeks of repairs, and the first buses crossed it shortly before six in the morning, the city council said.",
  "Engineers replaced 42 steel cables, resurfaced the deck and widened the cycle lane, which carries about 3,000 riders a day in the summer months.",
  "Traffic had been diverted through the old town, where shopkeepers reported longer queues, fewer visitors and a fall in takings of nearly a fifth.",
];
export const BODY_TEXT = PARAGRAPHS.join("\n\n");

export function renderParagraphs(paragraphs: string[]): string {
  return paragraphs.map((paragraph) => `<p>${paragraph}</p>`).join("\n");
}

export function renderPage(content = renderParagraphs(PARAGRAPHS), head = ""): string {
  return `<!doctype html><html><head>${head}<title>${HEADLINE}</title></head><body>
    <nav><a href="/">Home</a> <a href="/sport">Sport</a></nav>
    <article><h1>${HEADLINE}</h1>${content}</article>
    <footer>About us</footer></body></html>`;
}

/** An RSS item: the XML content of each element, by element name. */
export type ItemElements = Record<string, string | undefined>;

export function renderRss(items: ItemElements[], encoding = "UTF-8"): string {
  const renderItem = (item: ItemElements): string =>
    Object.entries({ title: HEADLINE, description: SUMMARY, link: "/story", ...item })
      .map(([name, content]) => (content === undefined ? "" : `<${name}>${content}</${name}>`))
      .join("");
  return `<?xml version="1.0" encoding="${encoding}"?>
    <rss version="2.0" xmlns:content="http://purl.org/rss/1.0/modules/content/">
    <channel><title>Courier</title>
    ${items.map((item) => `<item>${renderItem(item)}</item>`).join("\n")}
    </channel></rss>`;
}
