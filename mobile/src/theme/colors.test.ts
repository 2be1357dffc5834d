import { describe, expect, it } from "vitest";
import { COLORS, parseHexColor, type Accent, type ColorName } from "./colors";

const ACCENTS: Accent[] = [
  "primary",
  "accentGreen",
  "accentAmber",
  "accentRed",
  "accentPurple",
  "accentBlue",
  "accentTeal",
  "accentGray",
];
const SURFACES: ColorName[] = ["background", "surface", "surfaceMuted"];
const TINTS = ACCENTS.map((accent): ColorName => `${accent}Muted`);

const TEXT_PAIRS: [ColorName, ColorName][] = [
  ["onPrimary", "primary"],
  ["onPrimary", "accentRed"],
  ["background", "text"],
  ...[...SURFACES, ...TINTS].flatMap((background): [ColorName, ColorName][] => [
    ["text", background],
    ["textMuted", background],
  ]),
  ...ACCENTS.flatMap((accent) =>
    [...SURFACES, `${accent}Muted` as const].map((background): [ColorName, ColorName] => [
      accent,
      background,
    ]),
  ),
];

function computeLuminance(hex: string) {
  const [red = 0, green = 0, blue = 0] = parseHexColor(hex)
    .map((channel) => channel / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(first: string, second: string) {
  const luminances = [computeLuminance(first), computeLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(["light", "dark"] as const)("%s theme", (scheme) => {
  it.each(TEXT_PAIRS)("%s on %s has a contrast of at least 4.5", (foreground, background) => {
    expect(
      computeContrast(COLORS[scheme][foreground], COLORS[scheme][background]),
    ).toBeGreaterThanOrEqual(4.5);
  });
});
