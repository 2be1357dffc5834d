import type { MoodPreset, Tone } from "@softspoken/domain";
import tokens from "./tokens.json";

export type ColorScheme = "light" | "dark";
export type ColorName = keyof typeof tokens.colors.light;
export type Colors = Record<ColorName, string>;

/** A foreground color that has a matching background named `${accent}Muted`. */
export type Accent =
  | "primary"
  | "accentGreen"
  | "accentAmber"
  | "accentRed"
  | "accentPurple"
  | "accentBlue"
  | "accentTeal"
  | "accentGray";

export const COLORS: Record<ColorScheme, Colors> = tokens.colors;

const MOOD_ACCENTS: Record<MoodPreset, Accent> = {
  anxious: "accentPurple",
  low: "accentBlue",
  tired: "accentAmber",
  neutral: "accentGray",
  curious: "accentTeal",
  upbeat: "accentRed",
  focused: "accentGreen",
};

/** `preset` is null for a custom mood. */
export function getMoodAccent(preset: MoodPreset | null): Accent {
  return preset ? MOOD_ACCENTS[preset] : "primary";
}

export const TONE_ACCENTS: Record<Tone, Accent> = {
  distressing: "accentRed",
  serious: "accentAmber",
  neutral: "accentGray",
  hopeful: "accentTeal",
  uplifting: "accentGreen",
};

export function parseHexColor(hex: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(hex.slice(offset, offset + 2), 16));
}
