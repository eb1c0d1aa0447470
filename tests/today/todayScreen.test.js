import { screen } from '@testing-library/react-native';
import {
  createAnsweredRecord,
  createCompletedRecord,
  createOpenedRecord,
} from '../../dev/scenarios/sampleRecords';
import { advanceTime, launchApp } from '../support/launchApp';
import { createCompletedRun, TODAY_KEY } from '../support/records';
import { getButton, pressButton, queryButton } from '../support/userActions';

test('an opened card unlocks the quiz but not the reaction', async () => {
  await launchApp({ records: [createOpenedRecord(TODAY_KEY)] });

  expect(getButton(/^Quiz, Ready/)).toBeEnabled();
  expect(getButton(/^Reaction, Locked/)).toBeDisabled();
});

test('"See result" is absent until the day is complete', async () => {
  await launchApp({ records: [createAnsweredRecord(TODAY_KEY)] });

  expect(queryButton('See result')).toBeNull();
});

test('"See result" opens the result of a completed day', async () => {
  await launchApp({ records: [createCompletedRecord(TODAY_KEY)] });

  await pressButton('See result');

  expect(screen.getByText('Day 740 complete')).toBeOnTheScreen();
});

test('the countdown follows the clock', async () => {
  await launchApp({ now: '2027-01-10T22:59', records: [createCompletedRecord(TODAY_KEY)] });
  expect(screen.getByText('Next element in 1 h 1 min')).toBeOnTheScreen();

  await advanceTime(120_000);

  expect(screen.getByText('Next element in 59 min')).toBeOnTheScreen();
});

test('Today moves to the new day at midnight without being backgrounded', async () => {
  await launchApp({ now: '2027-01-10T23:59' });

  await advanceTime(60_000);

  expect(screen.getByText('Day 741')).toBeOnTheScreen();
});

test.each([
  ['2027-01-09', 'Streak: 5 days'],
  ['2027-01-08', 'Streak: 5 days, At risk'],
  ['2027-01-07', 'Streak: 0 days'],
])('five days ending on %s show "%s"', async (endDayKey, expectedLabel) => {
  await launchApp({ records: createCompletedRun(5, endDayKey) });

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('the mascot is worried while the streak is at risk', async () => {
  await launchApp({ records: createCompletedRun(5, '2027-01-08') });

  expect(screen.getByTestId('mascot-worried', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a lost streak invites the learner to start a new one', async () => {
  await launchApp({ records: createCompletedRun(5, '2027-01-07') });

  expect(screen.getByText('Welcome back! Start a new streak today.')).toBeOnTheScreen();
});
