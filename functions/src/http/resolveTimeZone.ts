const OFFSET_PATTERN = /^(?:GMT|UTC)?([+-])(\d{1,2})(?::?([0-5]\d))?$/;

/** Returns a valid IANA zone for the zone that a phone reports; "UTC" for an unknown one. */
export function resolveTimeZone(reportedZone = "UTC"): string {
  const timeZone = convertOffsetToZone(reportedZone) ?? reportedZone;
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    return "UTC";
  }
}

/**
 * Converts an offset such as "GMT+1" to the nearest fixed-offset IANA zone. Those exist for whole
 * hours only, and their sign is inverted: "Etc/GMT-1" is one hour ahead of UTC.
 */
function convertOffsetToZone(offset: string): string | null {
  const match = OFFSET_PATTERN.exec(offset);
  if (!match) return null;
  const [, sign, hours, minutes = "0"] = match;
  const roundedHours = Math.round(Number(hours) + Number(minutes) / 60);
  return `Etc/GMT${sign === "+" ? "-" : "+"}${roundedHours}`;
}
