const { listStepperTaps, tapTestIds } = require('../scripts/lib/previewActions');
const equations = require('../src/content/equations.json');
const { expect, test } = require('./fixtures');
const { openReaction, playDay, shareResult } = require('./pageActions');

test('a whole day can be played, with a reload in mid-puzzle', async ({ page }) => {
  await page.goto('/?date=2027-01-10');
  await openReaction(page);
  await tapTestIds(page, [
    ...listStepperTaps([1, 2, 2, 2]),
    'check-reaction',
    'coefficient-increment-1',
  ]);

  await page.reload();
  await tapTestIds(page, ['step-reaction']);
  await expect(page.getByTestId(/^coefficient-value-/)).toHaveText(['1', '3', '2', '2']);
  await tapTestIds(page, ['coefficient-increment-3', 'check-reaction', 'next-result']);

  expect(await shareResult(page)).toBe('Day 740 · Fe · Quiz ✓ · Reaction 2/3 · Streak 1');
});

test('dragging a stepper changes its value', async ({ page }) => {
  await page.goto('/?date=2027-01-10');
  await openReaction(page);
  const { x, y } = await page.getByRole('slider').first().boundingBox();

  await page.mouse.move(x + 200, y + 20);
  await page.mouse.down();
  await page.mouse.move(x + 290, y + 20, { steps: 30 });
  await page.mouse.up();

  await expect(page.getByTestId('coefficient-value-0')).toHaveText('4');
});

test('choosing a number closes the grid', async ({ page }) => {
  await page.goto('/?date=2027-01-10');
  await openReaction(page);

  await tapTestIds(page, ['coefficient-value-0', 'coefficient-option-12']);

  await expect(page.getByText('Choose a coefficient')).toBeHidden();
  await expect(page.getByRole('slider').first()).toHaveAttribute('aria-valuenow', '12');
});

test('the dev panel relaunches the app with a scenario', async ({ page }) => {
  await page.goto('/?panel');

  await page.getByRole('button', { name: 'full-collection' }).click();
  await page.getByRole('button', { name: 'Relaunch' }).click();

  await expect(page.getByText('118 / 118')).toBeVisible();
});

test('a wide window shows the app at phone width', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 900 });

  await page.goto('/');

  const { width } = await page.frameLocator('iframe').getByTestId('step-card').boundingBox();
  expect(width).toBe(350);
});

test.describe('in Cairo', () => {
  test.use({ timezoneId: 'Africa/Cairo' });

  test('the streak continues across the midnight that does not exist', async ({ page }) => {
    await page.goto('/?date=2027-04-30&scenario=five-day-streak&persist');
    await playDay(page, equations[27].answer);

    await page.goto('/?date=2027-05-01');
    await expect(page.getByLabel('Streak: 6 days', { exact: true })).toBeVisible();
    await playDay(page, equations[28].answer);

    await expect(page.getByLabel('Current streak, 7')).toBeVisible();
  });
});
