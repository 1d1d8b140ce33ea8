const { kebabCase, mapKeys, mapValues } = require('es-toolkit');

const { COLORS, FONTS, LAYOUT, RADII } = require('./src/constants/tokens');

const convertKeysToKebabCase = (tokens) => mapKeys(tokens, (_, name) => kebabCase(name));

module.exports = {
  content: { relative: true, files: ['./src/**/*.{ts,tsx}', './dev/{browser,panel}/**/*.tsx'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    // ThemedView sets these variables, so one class name serves both colour schemes.
    colors: {
      transparent: 'transparent',
      ...mapValues(convertKeysToKebabCase(COLORS.dark), (_, name) => `var(--color-${name})`),
    },
    fontFamily: convertKeysToKebabCase(FONTS),
    extend: {
      borderRadius: mapValues(RADII, (radius) => `${radius}px`),
      maxWidth: { column: `${LAYOUT.columnWidth}px` },
    },
  },
};
