import { parseISO } from "date-fns/parseISO";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
/** An earlier date is a publishing system's default value, such as the Unix epoch. */
const MIN_YEAR = 1990;
/** IST is read as India's and BST as Britain's, the commonest meanings in English-language feeds. */
// prettier-ignore
const ZONE_OFFSETS: Record<string, string> = {
  Z: "+0000", UT: "+0000", UTC: "+0000", GMT: "+0000", WET: "+0000", WEST: "+0100", BST: "+0100",
  CET: "+0100", CEST: "+0200", EET: "+0200", EEST: "+0300", MSK: "+0300", WAT: "+0100",
  SAST: "+0200", EAT: "+0300", PKT: "+0500", IST: "+0530", SGT: "+0800", HKT: "+0800",
  PHT: "+0800", JST: "+0900", KST: "+0900", AWST: "+0800", ACST: "+0930", ACDT: "+1030",
  AEST: "+1000", AEDT: "+1100", NZST: "+1200", NZDT: "+1300", NST: "-0330", NDT: "-0230",
  AST: "-0400", ADT: "-0300", EST: "-0500", EDT: "-0400", CST: "-0600", CDT: "-0500",
  MST: "-0700", MDT: "-0600", PST: "-0800", PDT: "-0700", AKST: "-0900", AKDT: "-0800",
  HST: "-1000",
};

const MONTH = `(?<month>${MONTHS.join("|")})[a-z]*\\.?`;
const DAY = "(?<day>\\d{1,2})(?:st|nd|rd|th)?";
const YEAR = "(?<year>\\d{4}|\\d{2})";
const DATE_FORMATS = [
  "(?<year>\\d{4})[-/](?<month>\\d{1,2})[-/](?<day>\\d{1,2})",
  `${DAY}[ -]${MONTH}[ -]${YEAR}`,
  `${MONTH} ${DAY} ${YEAR}`,
];
const TIME =
  "(?<hour>\\d{1,2}):(?<minute>\\d{2})(?::(?<second>\\d{2}(?:\\.\\d+)?))?(?: ?(?<period>[ap])\\.?m\\.?)?";
const ZONE = "(?<zoneName>[a-z]{1,4})? ?(?<offset>[+-]\\d{1,2}(?::?\\d{2})?)?(?: ?\\(.*\\))?";
const DATE_PATTERNS = DATE_FORMATS.map(
  (format) => new RegExp(`^(?:[a-z]+\\.? )?${format}(?:(?:T| | at | - )${TIME})? ?${ZONE}$`, "i"),
);

type DateFields = Record<string, string | undefined>;

/**
 * Parses ISO 8601 and the RFC 822 variants that publishers write. A date without a zone is UTC.
 * `Date.parse` is unsuitable: it applies the server's zone and reads "Issue 12" as a date.
 */
export function parseFeedDate(text: string): Date | null {
  const spacedText = text.replace(/[\s,]+/g, " ").trim();
  const fields = DATE_PATTERNS.map((pattern) => pattern.exec(spacedText)?.groups).find(Boolean);
  if (!fields) return null;
  const date = parseISO(`${formatDay(fields)}T${formatTime(fields)}${formatOffset(fields)}`);
  return date.getUTCFullYear() >= MIN_YEAR ? date : null;
}

function formatDay({ year = "", month = "", day = "" }: DateFields): string {
  const century = Number(year) < 70 ? "20" : "19";
  const monthNumber = Number(month) || MONTHS.indexOf(month.toLowerCase()) + 1;
  return `${year.padStart(4, century)}-${padNumber(monthNumber)}-${padNumber(day)}`;
}

function formatTime({ hour = "0", minute = "00", second = "00", period }: DateFields): string {
  const periodStart = period?.toLowerCase() === "p" ? 12 : 0;
  return `${padNumber(period ? (Number(hour) % 12) + periodStart : hour)}:${minute}:${second}`;
}

function formatOffset({ zoneName = "Z", offset }: DateFields): string {
  const paddedOffset = offset?.replace(/^([+-])(\d(?::?\d{2})?)$/, "$10$2");
  return paddedOffset ?? ZONE_OFFSETS[zoneName.toUpperCase()] ?? "Z";
}

function padNumber(value: string | number): string {
  return String(value).padStart(2, "0");
}
