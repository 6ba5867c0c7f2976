const { COLOURS, FONTS, TARGET } = require("./constants/theme");

module.exports = {
  content: { relative: true, files: ["./{app,components}/**/*.{ts,tsx}"] },
  presets: [require("nativewind/preset")],
  darkMode: "class",
  theme: {
    extend: {
      colors: COLOURS,
      fontFamily: Object.fromEntries(Object.entries(FONTS).map(([token, family]) => [token, [family]])),
      keyframes: { drawer: { from: { transform: "translateX(48px)" } } },
      animation: { drawer: "drawer 200ms ease-out" },
      spacing: { target: `${TARGET}px` },
    },
  },
};
