const { test: baseTest, expect } = require('@playwright/test');

/** Each test also fails on a console error, an uncaught exception or a request to another host. */
const test = baseTest.extend({
  async page({ page }, runTest) {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    await page.route(
      (url) => url.hostname !== '127.0.0.1',
      (route) => {
        faults.push(`Outside request: ${route.request().url()}`);
        return route.abort();
      },
    );
    await runTest(page);
    expect(faults).toEqual([]);
  },
});

module.exports = { test, expect };
