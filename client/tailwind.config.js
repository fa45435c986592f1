const colourClasses = require("./src/theme/colourClasses.json");

/** @type {import("tailwindcss").Config} */
module.exports = {
  content: ["./src/**/*.{ts,tsx}", "!./src/**/*.test.{ts,tsx}"],
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      // ThemeScope fills these variables, so a class is right in light and dark alike.
      colors: Object.fromEntries(
        Object.keys(colourClasses).map((name) => [name, `var(--${name})`]),
      ),
    },
  },
};
