/** Request header with the phone's IANA time zone. */
export const TIME_ZONE_HEADER = "X-Time-Zone";

/** Response header with a narration's length in seconds. */
export const DURATION_HEADER = "X-Duration-Sec";
