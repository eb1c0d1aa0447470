import { screen } from '@testing-library/react-native';
import { createOpenedRecord } from '../../dev/scenarios/sampleRecords';
import { findNextDayKey } from '../../src/content/schedule';
import { launchApp } from '../support/launchApp';
import { TODAY_KEY } from '../support/records';
import { pressButton } from '../support/userActions';

async function openDailyCard(options) {
  await launchApp(options);
  await pressButton(/^Element card/);
}

test('the card shows the basic data', async () => {
  await openDailyCard();

  for (const text of ['26', 'Fe', 'Iron', 'Transition metal', '55.845', '8', '4', '[Ar] 3d⁶ 4s²']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the card has four text sections', async () => {
  await openDailyCard();

  for (const name of ['Discovery', 'Name origin', 'Uses', 'Did you know?']) {
    expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  }
});

test('the shell diagram is computed from the electron configuration', async () => {
  await openDailyCard();

  expect(screen.getByLabelText('Electrons per shell: 2, 8, 14, 2')).toBeOnTheScreen();
});

test('a first opening is marked as new', async () => {
  await openDailyCard();

  expect(screen.getByText('New in your collection')).toBeOnTheScreen();
});

test('an element from an earlier cycle is marked as already collected', async () => {
  await openDailyCard({ records: [createOpenedRecord('2026-09-14')] });

  expect(screen.getByText('Already in your collection')).toBeOnTheScreen();
});

test.each([
  ['a bracketed mass', 43, /brackets give the mass number/],
  ['no group', 58, /has no group number/],
  ['a predicted configuration', 112, /calculated, not measured/],
  ['a predicted category', 118, /category is predicted/],
])('an element with %s has a note', async (_name, atomicNumber, expectedNote) => {
  await openDailyCard({ now: `${findNextDayKey(atomicNumber, TODAY_KEY)}T12:00` });

  expect(screen.getByText(expectedNote)).toBeOnTheScreen();
});
