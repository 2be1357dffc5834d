import type { TextStyle } from "react-native";

/** Matches text whose first letter is Hebrew, Arabic, Syriac or Thaana. */
const RIGHT_TO_LEFT_START = /^\P{L}*[\u05d0-\u07bf\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** The app is laid out left to right, so a right-to-left paragraph must set its own alignment. */
export function getDirectionStyle(text: string): TextStyle | undefined {
  return RIGHT_TO_LEFT_START.test(text)
    ? { writingDirection: "rtl", textAlign: "right" }
    : undefined;
}
