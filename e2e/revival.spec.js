const { startAdServer } = require('../scripts/lib/servers');
const { expect, test } = require('./fixtures');

// The ad server has a fixed port, so these tests share one worker.
test.describe.configure({ mode: 'serial' });

let adServer;
let adRequestPaths;

test.beforeAll(async () => {
  adServer = await startAdServer();
});

test.afterAll(() => adServer.stop());

test.beforeEach(async ({ page }) => {
  adRequestPaths = [];
  page.on('request', (request) => {
    if (request.url().startsWith(adServer.url))
      adRequestPaths.push(new URL(request.url()).pathname);
  });
  await page.goto('/?scenario=vast-ad');
});

test('no ad request is made before the tap', async ({ page }) => {
  await expect(page.getByTestId('start-revival')).toBeVisible();

  expect(adRequestPaths).toEqual([]);
});

test('a video played to its end restores the streak and is tracked', async ({ page }) => {
  await page.getByTestId('start-revival').click();

  await expect(page.getByLabel('Streak: 5 days', { exact: true })).toBeVisible();
  expect(adRequestPaths.filter((path) => path.startsWith('/track/'))).toEqual(
    ['impression', 'start', 'firstQuartile', 'midpoint', 'thirdQuartile', 'complete'].map(
      (event) => `/track/${event}`,
    ),
  );
});

test('a video closed early does not restore the streak', async ({ page }) => {
  await page.getByTestId('start-revival').click();
  await page.getByTestId('ad-time-left').waitFor();

  await page.getByLabel('Close video').click();

  await expect(page.getByText('The video was closed early')).toBeVisible();
  await expect(page.getByLabel('Streak: 5 days, At risk')).toBeVisible();
});
