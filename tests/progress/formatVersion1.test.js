import { screen } from '@testing-library/react-native';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { launchApp } from '../support/launchApp';
import { getButton, openTab, pressButton, readCoefficients } from '../support/userActions';
import STORED_VALUES from './formatVersion1.json';

// Every later release must open formatVersion1.json as it is; never edit that file.
beforeEach(async () => {
  const entries = Object.entries(STORED_VALUES).map(([key, value]) => [key, JSON.stringify(value)]);
  await launchApp({ storage: createMemoryStorage(entries) });
});

test('completed and revived days open as a streak', () => {
  expect(getButton('Streak: 2 days')).toBeOnTheScreen();
});

test('the collection has all four stored elements', () => {
  expect(screen.getByText('4 / 118')).toBeOnTheScreen();
});

test('the best streak opens', async () => {
  await pressButton('History');

  expect(screen.getByLabelText('Best streak, 9')).toBeOnTheScreen();
});

test('an unfinished reaction opens with its coefficients', async () => {
  await pressButton(/^Reaction/);

  expect(readCoefficients()).toEqual([1, 3, 2, 2]);
});

test('the settings open', async () => {
  await openTab('Settings');

  expect(getButton(/^Time, 7:30\sPM$/)).toBeOnTheScreen();
});
