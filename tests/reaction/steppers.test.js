import { screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';
import { advanceTime } from '../support/launchApp';
import { swipeHorizontally } from '../support/swipe';
import {
  openReaction,
  pressButton,
  pressElement,
  readCoefficients,
  setCoefficients,
} from '../support/userActions';

let services;

beforeEach(async () => {
  services = await openReaction();
});

test('steppers start at 1', () => {
  expect(readCoefficients()).toEqual([1, 1, 1, 1]);
});

test('the minus button is disabled at 1', () => {
  expect(screen.getByTestId('coefficient-decrement-0')).toBeDisabled();
});

test('the equation follows the steppers', () => {
  setCoefficients([2, 3, 1, 1]);

  expect(screen.getByText('2 Fe₂O₃ + 3 CO')).toBeOnTheScreen();
});

test('a swipe to the right raises the value by its distance', async () => {
  await swipeHorizontally('coefficient-swipe-1', 100);

  expect(readCoefficients()).toEqual([1, 5, 1, 1]);
});

test('a swipe to the left lowers the value', async () => {
  setCoefficients([1, 4, 1, 1]);

  await swipeHorizontally('coefficient-swipe-1', -50);

  expect(readCoefficients()).toEqual([1, 2, 1, 1]);
});

test('a long swipe stops at 20', async () => {
  await swipeHorizontally('coefficient-swipe-0', 900);

  expect(readCoefficients()).toEqual([20, 1, 1, 1]);
});

test('tapping the number opens a grid that sets the value', async () => {
  await pressElement(screen.getByTestId('coefficient-value-2'));

  await pressButton('17');

  expect(
    screen.getByTestId('coefficient-value-2', { includeHiddenElements: true }),
  ).toHaveTextContent('17');
});

test('a change plays a haptic', () => {
  setCoefficients([2, 1, 1, 1]);

  expect(
    Platform.select({ ios: Haptics.selectionAsync, android: Haptics.performAndroidHapticsAsync }),
  ).toHaveBeenCalledTimes(1);
});

test('a change writes one storage key', async () => {
  const setItemSpy = jest.spyOn(services.storage, 'setItem');

  setCoefficients([2, 1, 1, 1]);
  await advanceTime();

  expect(setItemSpy.mock.calls.map(([key]) => key)).toEqual(['atomanac:day:2027-01-10']);
});
