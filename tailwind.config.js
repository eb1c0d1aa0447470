const path = require('node:path');
const palettes = require('./src/shared/styles/palettes.json');
const typeScale = require('./src/shared/styles/typeScale.json');

const fontSize = {};
for (const [name, metrics] of Object.entries(typeScale)) {
  fontSize[name] = [`${metrics.fontSize}px`, `${metrics.lineHeight}px`];
  fontSize[`${name}-tall`] = [`${metrics.fontSize}px`, `${metrics.tallLineHeight}px`];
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
