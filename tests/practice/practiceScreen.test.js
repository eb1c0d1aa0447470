import { screen } from '@testing-library/react-native';
import { createAnsweredRecord, createCompletedRecord } from '../../dev/scenarios/sampleRecords';
import { listPracticeEquations } from '../../src/features/practice/lib/practiceEquations';
import { advanceTime, launchApp } from '../support/launchApp';
import { TODAY_KEY } from '../support/records';
import {
  checkCoefficients,
  pressButton,
  readCoefficients,
  setCoefficients,
} from '../support/userActions';

// On day 28, level 1 starts with 2 H₂ + O₂ → 2 H₂O.
async function openLevelOne(dayKey = '2025-01-28', time = '12:00') {
  const services = await launchApp({
    now: `${dayKey}T${time}`,
    records: [createCompletedRecord(dayKey)],
  });
  await pressButton('Practice');
  await pressButton('Level 1');
  return services;
}

function listLevelTwoIndexes(todayRecord) {
  return listPracticeEquations(2, todayRecord).map((equation) => equation.index);
}

test('the atom counts follow the steppers', async () => {
  await openLevelOne();

  setCoefficients([1, 1, 2]);

  expect(
    screen.getByLabelText('Hydrogen: 2 on the left, 4 on the right, not equal'),
  ).toBeOnTheScreen();
});

test('an equation can be solved after more than three wrong checks', async () => {
  await openLevelOne();
  for (const value of [2, 3, 4, 5]) await checkCoefficients([value, 1, 1]);

  await checkCoefficients([2, 1, 2]);

  expect(screen.getByText('Balanced!')).toBeOnTheScreen();
});

test('"Show answer" reveals the coefficients', async () => {
  await openLevelOne();

  await pressButton('Show answer');

  expect(screen.getByTestId('equation')).toHaveTextContent('2 H₂ + O₂→ 2 H₂O');
});

test('"Next equation" starts another equation with untouched steppers', async () => {
  await openLevelOne();
  await checkCoefficients([2, 1, 2]);

  await pressButton('Next equation');

  expect(screen.queryByText('H₂ + O₂')).toBeNull();
  expect(new Set(readCoefficients())).toEqual(new Set([1]));
});

test('practice writes nothing', async () => {
  const { storage } = await openLevelOne();
  const setItemSpy = jest.spyOn(storage, 'setItem');

  await checkCoefficients([2, 1, 2]);

  expect(setItemSpy).not.toHaveBeenCalled();
});

test('today’s unfinished equation is not offered', () => {
  expect(listLevelTwoIndexes(createAnsweredRecord(TODAY_KEY))).not.toContain(54);
});

test('today’s equation is offered once it is finished', () => {
  expect(listLevelTwoIndexes(createCompletedRecord(TODAY_KEY))).toContain(54);
});

test('an open equation is withdrawn when midnight makes it the daily one', async () => {
  await openLevelOne('2025-01-23', '23:59');
  expect(screen.getByText('NaBr + Cl₂')).toBeOnTheScreen();

  await advanceTime(60_000);

  expect(screen.queryByText('NaBr + Cl₂')).toBeNull();
});
