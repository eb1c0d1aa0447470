/** Returns the `date` launch option for day `dayIndex` + 1. */
function getDateOption(dayIndex) {
  return new Date(Date.UTC(2025, 0, 1 + dayIndex)).toISOString().slice(0, 10);
}

/** Returns the test ids whose taps raise untouched steppers to `coefficients`. */
function listStepperTaps(coefficients) {
  return coefficients.flatMap((value, index) =>
    new Array(value - 1).fill(`coefficient-increment-${index}`),
  );
}

async function tapTestIds(page, testIds) {
  for (const testId of testIds) await page.getByTestId(testId).click();
}

/** Opens one of PREVIEW_STATES. */
async function openState(
  page,
  baseUrl,
  { query, taps, searchText, targetTestId },
  language = 'en-US',
) {
  await page.goto(`${baseUrl}/?${new URLSearchParams({ ...query, language })}`);
  await page.getByTestId('step-card').waitFor();
  await tapTestIds(page, taps);
  if (searchText) await page.getByRole('searchbox').fill(searchText);
  if (targetTestId) await page.getByTestId(targetTestId).scrollIntoViewIfNeeded();
}

module.exports = { getDateOption, listStepperTaps, tapTestIds, openState };
