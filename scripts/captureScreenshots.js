const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('@playwright/test');
const chromiumOptions = require('./lib/chromiumOptions');
const { enlargeText } = require('./lib/enlargeText');
const { openState } = require('./lib/previewActions');
const { PREVIEW_STATES } = require('./lib/previewStates');
const { startAdServer, startPreviewServer } = require('./lib/servers');

const ANIMATION_TIME_MS = 1000;
const REGULAR_PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };
const VARIANTS = {
  '390-light': { ...REGULAR_PHONE, colorScheme: 'light' },
  '390-dark': { ...REGULAR_PHONE, colorScheme: 'dark' },
  '320-light': { ...SMALL_PHONE, colorScheme: 'light' },
  '320-dark': { ...SMALL_PHONE, colorScheme: 'dark' },
  '320-large-text': { ...SMALL_PHONE, colorScheme: 'light', hasLargeText: true },
};

const { values: options } = parseArgs({
  options: {
    state: { type: 'string', default: '' },
    variant: { type: 'string', default: '' },
    language: { type: 'string', default: 'en-US' },
    output: { type: 'string', default: 'dist/screenshots' },
  },
});

function filterNames(object, pattern) {
  return Object.keys(object).filter((name) => new RegExp(pattern).test(name));
}

async function captureVariant(browser, baseUrl, variantName, stateNames) {
  const { viewport, insets, colorScheme, hasLargeText } = VARIANTS[variantName];
  const page = await browser.newPage({ viewport, colorScheme, deviceScaleFactor: 2 });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  if (hasLargeText) await enlargeText(page);

  for (const stateName of stateNames) {
    await openState(page, baseUrl, PREVIEW_STATES[stateName], options.language);
    await page.waitForTimeout(ANIMATION_TIME_MS);
    await page.screenshot({
      animations: 'disabled',
      path: path.join(options.output, options.language, variantName, `${stateName}.png`),
    });
  }
}

async function captureScreenshots() {
  const stateNames = filterNames(PREVIEW_STATES, options.state);
  const variantNames = filterNames(VARIANTS, options.variant);
  const previewServer = await startPreviewServer();
  const adServer = stateNames.includes('revival-playing') ? await startAdServer() : null;
  const browser = await chromium.launch(chromiumOptions);

  await Promise.all(
    variantNames.map((name) => captureVariant(browser, previewServer.url, name, stateNames)),
  );

  await browser.close();
  previewServer.stop();
  adServer?.stop();
  console.log(`Wrote ${stateNames.length * variantNames.length} screenshots to ${options.output}`);
}

captureScreenshots();
