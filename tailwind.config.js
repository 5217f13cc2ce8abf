const { light, dark } = require('./theme/palette.json');

const variables = palette =>
  Object.fromEntries(
    Object.entries(palette).map(([name, value]) => [`--${name}`, value]),
  );

/** @type {import('tailwindcss').Config} */
module.exports = {
  content: {
    relative: true,
    files: [
      './App.tsx',
      './{components,navigation,screens,services,theme}/**/*.{ts,tsx}',
    ],
  },
  presets: [require('nativewind/preset')],
  theme: {
    colors: {
      transparent: 'transparent',
      ...Object.fromEntries(
        Object.keys(light).map(name => [name, `var(--${name})`]),
      ),
    },
    extend: {
      // Each weight is a family of its own, under its PostScript name, so that both phones find it.
      fontFamily: {
        serif: ['Fraunces-Bold'],
        sans: ['PlusJakartaSans-Regular'],
        'sans-medium': ['PlusJakartaSans-Medium'],
        'sans-semibold': ['PlusJakartaSans-SemiBold'],
      },
      borderRadius: { card: '20px', field: '14px', sheet: '28px' },
      maxWidth: { page: '680px' },
    },
  },
  plugins: [
    ({ addBase }) =>
      addBase({
        ':root': variables(light),
        '@media (prefers-color-scheme: dark)': { ':root': variables(dark) },
      }),
  ],
};
