import { Resvg } from "@resvg/resvg-js";
import { writeFileSync } from "node:fs";
import path from "node:path";
import tokens from "../src/theme/tokens.json";

const { light, dark } = tokens.colors;
const SIZE = 1024;

/** Draws the logo, whose view box is 100 by 44, centred horizontally at `widthRatio` of the image. */
function drawLogo(color: string, widthRatio: number, centerY = SIZE / 2): string {
  const scale = (SIZE * widthRatio) / 100;
  return `<path d="${tokens.logo.path}" fill="none" stroke="${color}" stroke-width="4"
    stroke-linecap="round" stroke-linejoin="round"
    transform="translate(${SIZE / 2 - 50 * scale} ${centerY - 22 * scale}) scale(${scale})"/>`;
}

const IMAGES = {
  "icon.png": `<rect width="${SIZE}" height="${SIZE}" fill="${light.primary}"/>
    <circle cx="740" cy="330" r="104" fill="${light.illustrationAccent}"/>
    ${drawLogo(light.background, 0.76, 560)}`,
  // Android masks an adaptive icon to its central 61%.
  "adaptive-foreground.png": drawLogo(light.background, 0.52),
  "splash-light.png": drawLogo(light.primary, 0.9),
  "splash-dark.png": drawLogo(dark.primary, 0.9),
};

for (const [fileName, content] of Object.entries(IMAGES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE}" height="${SIZE}">${content}</svg>`;
  writeFileSync(path.join(__dirname, "../assets/icons", fileName), new Resvg(svg).render().asPng());
}
