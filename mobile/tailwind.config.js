const path = require("node:path");
const defaultTheme = require("tailwindcss/defaultTheme");
const tokens = require("./src/theme/tokens.json");

const PIXELS_PER_REM = 16;

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

module.exports = {
  // Absolute, because the development entry point loads this file from its own directory.
  content: [path.join(__dirname, "src/**/*.{ts,tsx}")],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    colors: {
      transparent: "transparent",
      ...mapValues(tokens.colors.light, (_hex, name) => `rgb(var(--${name}) / <alpha-value>)`),
    },
    // Under `extend`, or NativeWind's preset for phones replaces "sans" and "serif" with system fonts.
    extend: { fontFamily: mapValues(tokens.fonts, (family) => [family]) },
    // Type is in rem and spacing in pixels, so only type follows the reader's text size.
    fontSize: mapValues(tokens.typeScale, (sizes) =>
      sizes.map((size) => `${size / PIXELS_PER_REM}rem`),
    ),
    spacing: {
      ...mapValues(defaultTheme.spacing, (size) =>
        size.endsWith("rem") ? `${parseFloat(size) * PIXELS_PER_REM}px` : size,
      ),
      gutter: "20px",
    },
    borderRadius: {
      none: "0px",
      full: "9999px",
      ...mapValues(tokens.radii, (radius) => `${radius}px`),
    },
  },
};
