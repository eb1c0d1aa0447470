import { screen } from '@testing-library/react-native';
import { createCompletedRecord } from '../../dev/scenarios/sampleRecords';
import { launchApp } from '../support/launchApp';
import { createCompletedRun, TODAY_KEY } from '../support/records';
import { pressButton } from '../support/userActions';

async function openResult(records) {
  const services = await launchApp({ records });
  await pressButton('See result');
  return services;
}

test.each([
  [{ isQuizCorrect: true, wrongCheckCount: 1 }, 'Day 740 · Fe · Quiz ✓ · Reaction 2/3 · Streak 1'],
  [{ isQuizCorrect: false, wrongCheckCount: 2 }, 'Day 740 · Fe · Quiz ✗ · Reaction 3/3 · Streak 1'],
  [{ isQuizCorrect: true, wrongCheckCount: 3 }, 'Day 740 · Fe · Quiz ✓ · Reaction ✗ · Streak 1'],
])('%j is shared as "%s"', async (outcome, expectedText) => {
  const { shareText } = await openResult([createCompletedRecord(TODAY_KEY, outcome)]);

  await pressButton('Share');

  expect(shareText).toHaveBeenCalledWith(expectedText);
});

test('a share sheet that fails to open is reported', async () => {
  const { shareText } = await openResult([createCompletedRecord(TODAY_KEY)]);
  shareText.mockRejectedValue(new Error('No activity'));

  await pressButton('Share');

  expect(screen.getByText('Sharing didn’t work. Please try again.')).toBeOnTheScreen();
});

test('the summary shows both outcomes', async () => {
  await openResult([
    createCompletedRecord(TODAY_KEY, { isQuizCorrect: false, wrongCheckCount: 1 }),
  ]);

  expect(screen.getByLabelText('Quiz, Wrong')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reaction, Solved on try 2 of 3')).toHaveTextContent(/2\/3/);
});

test.each([
  [2, 'Best streak, 3'],
  [3, 'Best streak, 3'],
  [4, 'New best streak!, 4'],
])('a streak of %i after an earlier run of 3 shows "%s"', async (dayCount, expectedLabel) => {
  await openResult([
    ...createCompletedRun(3, '2026-12-01'),
    ...createCompletedRun(dayCount, TODAY_KEY),
  ]);

  expect(screen.getByLabelText(expectedLabel)).toBeOnTheScreen();
});

test('the day of the 118th element is celebrated', async () => {
  await openResult(createCompletedRun(118, TODAY_KEY));

  expect(screen.getByText('You collected all 118 elements!')).toBeOnTheScreen();
});

test('the day after the 118th element is not celebrated again', async () => {
  await openResult(createCompletedRun(119, TODAY_KEY));

  expect(screen.queryByText('You collected all 118 elements!')).toBeNull();
});
