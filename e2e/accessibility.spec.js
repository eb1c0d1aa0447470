const { enlargeText } = require('../scripts/lib/enlargeText');
const { openState } = require('../scripts/lib/previewActions');
const { PREVIEW_STATES } = require('../scripts/lib/previewStates');
const { expect, test } = require('./fixtures');
const { listOverflowingTexts } = require('./pageActions');

const LARGE_TEXT_STATES = [
  'today-done',
  'revival-offline',
  'card-new',
  'quiz-unanswered',
  'quiz-wrong',
  'reaction-first',
  'reaction-grid',
  'reaction-repeated',
  'reaction-six-species-hint',
  'reaction-failed',
  'result-new-best',
  'collection-no-match',
  'history-current-month',
  'guide-last-step',
  'practice-levels',
  'practice-counts',
  'settings-blocked',
  'settings-reset',
];

test.use({ viewport: { width: 320, height: 568 } });

for (const stateName of LARGE_TEXT_STATES) {
  test(`${stateName} stays usable at 200% text size`, async ({ page, baseURL }) => {
    await enlargeText(page);

    await openState(page, baseURL, PREVIEW_STATES[stateName]);
    const scope = stateName === 'settings-reset' ? page.getByRole('dialog') : page;
    const buttons = scope.getByRole('button', { disabled: false });
    await buttons.first().waitFor();

    // A trial click scrolls to the button and fails if anything covers it.
    for (const button of await buttons.all()) await button.click({ trial: true });
    expect(await listOverflowingTexts(page)).toEqual([]);
  });
}

test('Check stays visible beside the hint of a six-species equation', async ({ page, baseURL }) => {
  await openState(page, baseURL, PREVIEW_STATES['reaction-six-species-hint']);

  await expect(page.getByText('Not balanced yet')).toBeInViewport();
  await expect(page.getByTestId('check-reaction')).toBeInViewport({ ratio: 1 });
});

for (const [reducedMotion, expectsAnimation] of [
  ['no-preference', true],
  ['reduce', false],
]) {
  test(`the mascot follows the motion preference "${reducedMotion}"`, async ({ page }) => {
    await page.emulateMedia({ reducedMotion });
    await page.goto('/');
    await page.getByTestId('mascot-content').waitFor();

    await expect
      .poll(() => page.evaluate(() => document.getAnimations().length > 0))
      .toBe(expectsAnimation);
  });
}
