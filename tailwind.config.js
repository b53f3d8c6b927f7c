const { PALETTES } = require('./src/theme/colors');

const colors = Object.fromEntries(
  Object.keys(PALETTES.light).map(name => [
    name,
    `rgb(var(--color-${name}) / <alpha-value>)`,
  ]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: { relative: true, files: ['./App.tsx', './src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  darkMode: 'class',
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { card: '14px', control: '12px', tile: '10px' },
      opacity: { tint: '0.16' },
    },
  },
};
