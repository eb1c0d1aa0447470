const { test: baseTest, expect } = require('@playwright/test');
const { listStepperTaps } = require('../scripts/lib/previewStates');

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

async function tapAll(page, testIds) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

function openReaction(page) {
  return tapAll(page, ['step-card', 'next-quiz', 'quiz-option-1', 'next-reaction']);
}

/** Plays from Today to Result. The default `answer` is that of 2027-01-10. */
async function playDay(page, answer = [1, 3, 2, 3]) {
  await openReaction(page);
  await tapAll(page, [...listStepperTaps(answer), 'check-reaction', 'next-result']);
}

/** Returns the text of the browser's stand-in for the share sheet. */
async function shareResult(page) {
  let sharedText;
  page.once('dialog', (dialog) => {
    sharedText = dialog.message().split('\n').at(-1);
    dialog.dismiss();
  });
  await page.getByTestId('share-result').click();
  return sharedText;
}

/** Returns the texts that extend beyond the screen's sides or their own box. */
function listOverflowingTexts(page) {
  return page.locator('[dir="auto"]:visible').evaluateAll((elements) =>
    elements
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        const isClipped = element.scrollWidth > element.clientWidth + 2;
        return isClipped || left < -1 || right > window.innerWidth + 1;
      })
      .map((element) => element.textContent),
  );
}

module.exports = { test, expect, tapAll, openReaction, playDay, shareResult, listOverflowingTexts };
