const { COLOURS, FONTS, TARGET } = require("./constants/theme");

module.exports = {
  content: { relative: true, files: ["./{app,components}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: COLOURS,
      fontFamily: Object.fromEntries(Object.entries(FONTS).map(([token, family]) => [token, [family]])),
      spacing: { target: `${TARGET}px` },
    },
  },
};
