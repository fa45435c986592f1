const { borderRadius, spacing } = require("tailwindcss/defaultTheme");
const colourClasses = require("./src/theme/colourClasses.json");

const inPixels = (scale) =>
  Object.fromEntries(
    Object.entries(scale).map(([name, size]) => [
      name,
      size.endsWith("rem") ? `${parseFloat(size) * 16}px` : size,
    ]),
  );

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}", "!./src/**/*.test.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    // As on a phone, a browser's larger font size grows the text and leaves it the room it had.
    spacing: inPixels(spacing),
    borderRadius: inPixels(borderRadius),
    extend: {
      maxWidth: inPixels({ sm: "24rem", md: "28rem", lg: "32rem", "2xl": "42rem" }),
      // ThemeScope fills these variables, so a class is right in light and dark alike.
      colors: Object.fromEntries(
        Object.keys(colourClasses).map((name) => [name, `var(--${name})`]),
      ),
    },
  },
};
