const path = require('node:path');

const { darkColors, lightColors, radii } = require('./src/theme/tokens');

function mapEntries(object, mapEntry) {
  return Object.fromEntries(Object.entries(object).map(mapEntry));
}

function createVariables(colors) {
  return mapEntries(colors, ([name, value]) => [`--color-${name}`, value]);
}

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: [path.join(__dirname, 'src/**/*.tsx')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      ...mapEntries(lightColors, ([name]) => [name, `var(--color-${name})`]),
      black: '#000000',
      white: '#FFFFFF',
      transparent: 'transparent',
    },
    extend: { borderRadius: mapEntries(radii, ([name, radius]) => [name, `${radius}px`]) },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': createVariables(lightColors),
        '@media (prefers-color-scheme: dark)': { ':root': createVariables(darkColors) },
      }),
  ],
};
