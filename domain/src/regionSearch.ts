import { REGIONS, type Region } from "./regions";

const COUNTRY_NAMES: Record<string, string> = {
  AU: "Australia",
  CA: "Canada",
  GB: "United Kingdom",
  GH: "Ghana",
  HK: "Hong Kong",
  IE: "Ireland",
  IN: "India",
  JM: "Jamaica",
  KE: "Kenya",
  MY: "Malaysia",
  NG: "Nigeria",
  NZ: "New Zealand",
  PH: "Philippines",
  PK: "Pakistan",
  SG: "Singapore",
  US: "United States",
  ZA: "South Africa",
};
const COUNTRY_ALIASES: Record<string, string> = { GB: "UK Britain", US: "USA America" };

/** Older identifiers that phones still report for a region's zone. */
const TIME_ZONE_ALIASES: Record<string, string> = { "Asia/Calcutta": "Asia/Kolkata" };

export function getCountryName(region: Region): string {
  return COUNTRY_NAMES[region.country] ?? region.country;
}

function splitSearchWords(text: string): string[] {
  const plainText = text
    .normalize("NFD")
    .replace(/[\p{M}.'’]/gu, "")
    .toLowerCase();
  return plainText.match(/[\p{L}\p{N}]+/gu) ?? [];
}

function matchesQuery(text: string, queryWords: string[]): boolean {
  const words = splitSearchWords(text);
  return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
}

/**
 * Returns the regions whose name, city, code or country matches `query`, ignoring case and
 * accents. Matches on the name come first, then regions in `preferredCountry`.
 */
export function searchRegions(query: string, preferredCountry: string | null): Region[] {
  const queryWords = splitSearchWords(query);
  const getRank = (region: Region): number =>
    (matchesQuery(region.name, queryWords) ? 0 : 2) + (region.country === preferredCountry ? 0 : 1);
  return REGIONS.filter((region) => {
    const terms = [
      region.name,
      region.mainCity,
      region.code,
      getCountryName(region),
      COUNTRY_ALIASES[region.country],
    ];
    return matchesQuery(terms.join(" "), queryWords);
  }).sort((a, b) => getRank(a) - getRank(b) || a.name.localeCompare(b.name));
}

/**
 * Returns the regions that fit the phone's settings, for the reader to choose from. The time zone
 * takes precedence, because many phones abroad are set to the United States.
 */
export function suggestRegions({
  country,
  timeZone,
}: {
  country: string | null;
  timeZone: string | null;
}): Region[] {
  const zone = TIME_ZONE_ALIASES[timeZone ?? ""] ?? timeZone;
  const regions = searchRegions("", country);
  const regionsInZone = regions.filter((region) => region.timeZone === zone);
  return regionsInZone.length > 0
    ? regionsInZone
    : regions.filter((region) => region.country === country);
}
