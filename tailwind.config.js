const defaultTheme = require('tailwindcss/defaultTheme');
const {colors, fonts, radii, typeScale} = require('./src/theme/tokens.json');

const REM_IN_PIXELS = 16;

function mapValues(object, transform) {
  return Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, transform(value, key)]),
  );
}

function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, hex]) => [
      `--color-${name}`,
      hex
        .match(/\w\w/g)
        .map(channel => parseInt(channel, 16))
        .join(' '),
    ]),
  );
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: ['./src/**/*.{ts,tsx}', './dev/**/*.tsx'],
  presets: [require('nativewind/preset')],
  // Each Inter weight is a separate font family, so `font-bold` selects a family.
  corePlugins: {fontWeight: false},
  theme: {
    // Only type uses rem: as on a phone, a larger text size leaves spacing unchanged.
    spacing: mapValues(defaultTheme.spacing, size =>
      size.endsWith('rem') ? `${parseFloat(size) * REM_IN_PIXELS}px` : size,
    ),
    extend: {
      colors: mapValues(colors.light, (_hex, name) => `rgb(var(--color-${name}) / <alpha-value>)`),
      fontFamily: mapValues(fonts, family => [family]),
      fontSize: mapValues(typeScale, sizes => sizes.map(size => `${size / REM_IN_PIXELS}rem`)),
      borderRadius: mapValues(radii, radius => `${radius}px`),
    },
  },
  plugins: [
    ({addBase}) =>
      addBase({
        ':root': createColorVariables(colors.light),
        '@media (prefers-color-scheme: dark)': {':root': createColorVariables(colors.dark)},
      }),
  ],
};
