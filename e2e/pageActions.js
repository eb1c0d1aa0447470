const { listStepperTaps, tapTestIds } = require('../scripts/lib/previewActions');

function openReaction(page) {
  return tapTestIds(page, ['step-card', 'next-quiz', 'quiz-option-1', 'next-reaction']);
}

/** Plays from Today to Result. The default `answer` is that of 2027-01-10. */
async function playDay(page, answer = [1, 3, 2, 3]) {
  await openReaction(page);
  await tapTestIds(page, [...listStepperTaps(answer), 'check-reaction', 'next-result']);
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

module.exports = { openReaction, playDay, shareResult, listOverflowingTexts };
