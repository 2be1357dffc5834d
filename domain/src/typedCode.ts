import { CODE_LENGTH } from "./api/auth";

/** The zero of each script whose phone keypads type their own digits: Arabic, Persian, Devanagari, Bengali. */
const ZERO_CODE_POINTS = [0x660, 0x6f0, 0x966, 0x9e6];
const WHOLE_CODE = /(?<!\d)\d{3}\D?\d{3}(?!\d)/;

function toAsciiDigits(text: string): string {
  return text.normalize("NFKC").replace(/\p{Nd}/gu, (digit) => {
    const values = ZERO_CODE_POINTS.map((zero) => digit.charCodeAt(0) - zero);
    return String(values.find((value) => value >= 0 && value <= 9) ?? digit);
  });
}

/**
 * Returns the digits that the code field holds after its text changed from `previousCode` to
 * `text`. A pasted code replaces the earlier digits, and typing after a full code starts a new one.
 */
export function parseTypedCode(text: string, previousCode: string): string {
  const asciiText = toAsciiDigits(text);
  const addedText = asciiText.startsWith(previousCode)
    ? asciiText.slice(previousCode.length)
    : asciiText;
  const isRestart = previousCode.length === CODE_LENGTH && /\d/.test(addedText);
  const source = WHOLE_CODE.exec(addedText)?.[0] ?? (isRestart ? addedText : asciiText);
  return source.replace(/\D/g, "").slice(0, CODE_LENGTH);
}
