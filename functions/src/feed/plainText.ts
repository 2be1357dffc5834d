import { parseHTML } from "linkedom";

/** One pass for the markup itself and two for publishers that escape it again. */
const MAX_DECODING_PASSES = 3;
const PARAGRAPH_BREAK = "\u2029";

const BLOCK_TAGS = `address article blockquote br center dd details div dl dt footer h1 h2 h3 h4 h5
  h6 header hr li main ol p pre section summary table tr ul`.split(/\s+/);
const NON_PROSE_TAGS = `aside audio button canvas embed figcaption figure iframe img input nav
  noscript object picture script select source style svg template textarea title video`.split(
  /\s+/,
);
const INLINE_TAGS = `a abbr b big body caption cite code del em font form html i ins label mark q s
  small span strike strong sub sup tbody td tfoot th thead time u wbr`.split(/\s+/);
const EMBED_CLASS = /\b(?:instagram-media|tiktok-embed|wp-caption|wp-block-embed)\b/;

const KNOWN_TAG_NAME = [...BLOCK_TAGS, ...NON_PROSE_TAGS, ...INLINE_TAGS].join("|");
const TAG_STARTS = [
  "!--|![a-z[]|\\?xml",
  "/[a-z][\\w:-]*\\s*>",
  `(?:${KNOWN_TAG_NAME}|[a-z]+[:-][\\w:-]+)(?:\\s+[\\w-]+)?\\s*/?>`,
  `(?:${KNOWN_TAG_NAME})(?:\\s+[\\w:-]+){1,5}=`,
  "[a-z][\\w:-]*(?:\\s+[\\w:-]+){1,5}\\s*=\\s*[\"']",
];
const LITERAL_LESS_THAN = new RegExp(`<(?!${TAG_STARTS.join("|")})`, "gi");
const LITERAL_AMPERSAND = /&(?!#?\w+;)/g;
/** Any whitespace except a single no-break space, which the publisher may have chosen. */
const COLLAPSIBLE_SPACE = /\s{2,}|[^\S\u00A0]/g;
const INVISIBLE_CHARACTERS = /(?!\s)\p{Cc}|[\u00AD\u200B\u2060]/gu;

/** Converts a feed's field, which may be plain text, HTML or escaped HTML, to paragraphs. */
export function convertToParagraphs(markup: string, passCount = MAX_DECODING_PASSES): string[] {
  const html = markup.replace(LITERAL_AMPERSAND, "&amp;").replace(LITERAL_LESS_THAN, "&lt;");
  if (passCount === 0 || !/<|&#?\w+;/.test(markup)) return splitAtBreaks(markup, /\n\s*\n/);
  const { document } = parseHTML("<html><body></body></html>");
  document.body.innerHTML = /<(?:p|br|div)\b/i.test(html) ? html : html.replace(/\n\s*\n/g, "<br>");
  return readParagraphs(document.body).flatMap((text) => convertToParagraphs(text, passCount - 1));
}

/** Returns the prose under `root`, without embeds, scripts and figures. */
export function readParagraphs(root: Node): string[] {
  return splitAtBreaks(readText(root), PARAGRAPH_BREAK);
}

function readText(node: Node): string {
  if (node.nodeType === node.TEXT_NODE) return node.textContent?.replace(/\s+/g, " ") ?? "";
  if (node.nodeType !== node.ELEMENT_NODE) return "";
  const element = node as Element;
  const tagName = element.localName.toLowerCase();
  if (NON_PROSE_TAGS.includes(tagName) || EMBED_CLASS.test(element.getAttribute("class") ?? ""))
    return "";
  const text = [...element.childNodes].map(readText).join("");
  if (BLOCK_TAGS.includes(tagName)) return PARAGRAPH_BREAK + text + PARAGRAPH_BREAK;
  return tagName === "td" || tagName === "th" ? `${text} ` : text;
}

function splitAtBreaks(text: string, separator: string | RegExp): string[] {
  return text
    .split(separator)
    .map((paragraph) =>
      paragraph.replace(INVISIBLE_CHARACTERS, "").replace(COLLAPSIBLE_SPACE, " ").trim(),
    )
    .filter((paragraph) => paragraph !== "");
}
