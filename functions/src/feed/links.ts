import { computeSha256 } from "../hashing";

const MAX_LINK_LENGTH = 2048;
const ARTICLE_ID_LENGTH = 32;
const TRACKING_PREFIXES = /^(?:utm|at|ns|mc|pk|mtm|itm|wt|ga|_ga|_hs|hsa)[_.]/i;
const TRACKING_NAMES = new Set(
  `_ga cmp cmpid dclid emc fbclid ftag gbraid gclid icid igshid ito maca mbid mkt_tok msclkid ncid
   ocid smid smtyp srnd taid traffic_source twclid wbraid wprss xtor yclid`.split(/\s+/),
);
/** Names such as `source` or `ref` can identify an article, so their value decides. */
const TRACKING_VALUE = /^(?:rss|feed|atom)(?:$|[\d_-])/i;

/** Returns the absolute HTTP(S) address of `reference`, or null when it has none. */
export function resolveLink(reference: string | undefined, baseUrl: string): string | null {
  if (!reference?.trim() || !URL.canParse(reference, baseUrl)) return null;
  const url = new URL(reference, baseUrl);
  const isWebLink = url.protocol === "http:" || url.protocol === "https:";
  const hasCredentials = url.username !== "" || url.password !== "";
  return isWebLink && !hasCredentials && url.href.length <= MAX_LINK_LENGTH ? url.href : null;
}

/** Removes the fragment and tracking parameters. Other parameters keep their exact spelling. */
export function normalizeLink(link: string): string {
  const url = new URL(link);
  url.hash = "";
  url.search = url.search
    .slice(1)
    .split("&")
    .filter((parameter) => parameter !== "" && !isTrackingParameter(parameter))
    .join("&");
  return url.href;
}

function isTrackingParameter(parameter: string): boolean {
  const [name = "", value = ""] = parameter.toLowerCase().split("=");
  if (TRACKING_PREFIXES.test(name) || TRACKING_NAMES.has(name)) return true;
  return /^(?:source|src|ref|from|mod|partner|origin)$/.test(name) && TRACKING_VALUE.test(value);
}

/** The id ignores the scheme, "www.", a trailing slash and the order of parameters. */
export function computeArticleId(link: string): string {
  const url = new URL(normalizeLink(link));
  url.searchParams.sort();
  const address = url.host.replace(/^www\./, "") + url.pathname.replace(/\/$/, "") + url.search;
  return computeSha256(address).slice(0, ARTICLE_ID_LENGTH);
}
