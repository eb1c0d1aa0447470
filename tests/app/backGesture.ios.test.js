import { screen } from '@testing-library/react-native';
import { TODAY_ANSWER } from '../support/records';
import { checkCoefficients, openReaction } from '../support/userActions';

function isBackGestureEnabled() {
  return screen.UNSAFE_getAllByType('RNSScreen').at(-1).props.gestureEnabled;
}

test('the back gesture is off while steppers are shown', async () => {
  await openReaction();

  expect(isBackGestureEnabled()).toBe(false);
});

test('the back gesture is on once the reaction is finished', async () => {
  await openReaction();

  await checkCoefficients(TODAY_ANSWER);

  expect(isBackGestureEnabled()).toBe(true);
});
