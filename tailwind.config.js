const palette = require('./src/theme/palette.json');

// ThemeScope sets one CSS variable per colour role.
const colors = Object.fromEntries(
  Object.keys(palette.light).map((role) => [role, `var(--color-${role})`]),
);

/** @type {import('tailwindcss').Config} */
module.exports = {
  darkMode: 'class',
  content: { relative: true, files: ['./src/**/*.{ts,tsx}'] },
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    extend: {
      borderRadius: { card: '20px', tile: '13px', sheet: '28px' },
      maxWidth: { content: '720px' },
    },
  },
};
