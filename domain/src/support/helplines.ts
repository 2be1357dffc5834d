export interface Helpline {
  name: string;
  /** As it is written in that country. */
  phoneNumber: string;
  acceptsTexts: boolean;
}

export const HELPLINE_DIRECTORY_URL = "https://findahelpline.com";

const SAMARITANS: Helpline = { name: "Samaritans", phoneNumber: "116 123", acceptsTexts: false };

const HELPLINES_BY_COUNTRY: Record<string, Helpline> = {
  US: { name: "988 Suicide & Crisis Lifeline", phoneNumber: "988", acceptsTexts: true },
  CA: { name: "988 Suicide Crisis Helpline", phoneNumber: "988", acceptsTexts: true },
  GB: SAMARITANS,
  IE: SAMARITANS,
  AU: { name: "Lifeline", phoneNumber: "13 11 14", acceptsTexts: false },
  NZ: { name: "1737 Need to Talk?", phoneNumber: "1737", acceptsTexts: true },
};

/** `country` is an ISO 3166-1 alpha-2 code. */
export function findHelpline(country: string | null): Helpline | null {
  return HELPLINES_BY_COUNTRY[country ?? ""] ?? null;
}
