// Renders the PNG files in assets/ from assets/mascot.svg.
const fs = require('node:fs');
const path = require('node:path');
const { chromium } = require('@playwright/test');
const { light } = require('../src/shared/styles/palettes.json');
const chromiumOptions = require('./lib/chromiumOptions');

const ASSET_DIRECTORY = path.resolve(__dirname, '../assets');
const ON_ACCENT_CSS = '#rim { fill: white }';
const SILHOUETTE_CSS = '#color { display: none } #silhouette { display: inline }';

// `scale` is the mascot's share of the image height. Android masks the edges of adaptive icons.
const ICONS = [
  {
    name: 'icon',
    size: 1024,
    scale: 0.8,
    css: `${ON_ACCENT_CSS} body { background: ${light.accent} }`,
  },
  { name: 'adaptive-icon', size: 1024, scale: 0.54, css: ON_ACCENT_CSS },
  { name: 'adaptive-icon-monochrome', size: 1024, scale: 0.54, css: SILHOUETTE_CSS },
  { name: 'notification-icon', size: 96, scale: 0.96, css: SILHOUETTE_CSS },
  { name: 'splash', size: 1024, scale: 0.9, css: '' },
];

async function renderIcons() {
  const svg = fs.readFileSync(path.join(ASSET_DIRECTORY, 'mascot.svg'), 'utf8');
  const browser = await chromium.launch(chromiumOptions);
  for (const { name, size, scale, css } of ICONS) {
    const page = await browser.newPage({ viewport: { width: size, height: size } });
    await page.setContent(`<style>
      body { margin: 0; height: 100vh; display: grid; place-items: center }
      svg { height: ${scale * 100}vh }
      ${css}
    </style>${svg}`);
    await page.screenshot({
      path: path.join(ASSET_DIRECTORY, `${name}.png`),
      omitBackground: name !== 'icon',
    });
  }
  await browser.close();
}

renderIcons();
