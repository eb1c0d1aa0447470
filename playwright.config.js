const { defineConfig } = require('@playwright/test');
const chromiumOptions = require('./scripts/lib/chromiumOptions');

module.exports = defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/globalSetup.js',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'dot',
  timeout: 90_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: chromiumOptions,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
  },
});
