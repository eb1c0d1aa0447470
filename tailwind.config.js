const path = require('node:path');
const palettes = require('./src/shared/styles/palettes.json');

// [font size, line height] in points.
const TYPE_SCALE = {
  symbol: [72, 80],
  figure: [32, 40],
  title: [24, 32],
  heading: [20, 28],
  body: [16, 24],
  detail: [14, 20],
  caption: [12, 18],
};
const TALL_LINE_HEIGHT_RATIO = 1.8;

const fontSize = {};
for (const [name, [size, lineHeight]] of Object.entries(TYPE_SCALE)) {
  fontSize[name] = [`${size}px`, `${lineHeight}px`];
  fontSize[`${name}-tall`] = [`${size}px`, `${Math.round(size * TALL_LINE_HEIGHT_RATIO)}px`];
}

const colors = Object.fromEntries(
  Object.keys(palettes.light).map((name) => [name, `var(--color-${name})`]),
);

function createColorVariables(palette) {
  return Object.fromEntries(
    Object.entries(palette).map(([name, color]) => [`--color-${name}`, color]),
  );
}

function addThemeVariables({ addBase }) {
  addBase({
    ':root': createColorVariables(palettes.light),
    '@media (prefers-color-scheme: dark)': { ':root': createColorVariables(palettes.dark) },
  });
}

module.exports = {
  content: [path.join(__dirname, 'src/**/*.{js,jsx}')],
  presets: [require('nativewind/preset')],
  theme: {
    colors: { ...colors, transparent: 'transparent' },
    fontSize,
    fontFamily: {
      'brand-regular': ['PretendardStd-Regular'],
      'brand-medium': ['PretendardStd-Medium'],
      'brand-semibold': ['PretendardStd-SemiBold'],
      'brand-bold': ['PretendardStd-Bold'],
    },
    extend: {
      borderRadius: { tile: '12px', button: '16px', card: '20px', chip: '24px' },
      spacing: { margin: '20px' },
    },
  },
  plugins: [addThemeVariables],
};
