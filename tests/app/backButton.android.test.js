import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { advanceTime, launchApp } from '../support/launchApp';
import { getButton, openReaction, openTab, pressElement } from '../support/userActions';

async function pressHardwareBack() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  await advanceTime();
}

test('the back button leaves a step for Today', async () => {
  await openReaction();

  await pressHardwareBack();

  expect(getButton(/^Reaction, Ready/)).toBeOnTheScreen();
});

test('the back button leaves another tab for Today', async () => {
  await launchApp();
  await openTab('Settings');

  await pressHardwareBack();

  expect(screen.getByTestId('tab-Today')).toBeSelected();
});

test('with a sheet open, the back button does not leave the screen', async () => {
  await openReaction();
  await pressElement(screen.getByTestId('coefficient-value-0'));

  await pressHardwareBack();

  expect(screen.getByTestId('check-reaction', { includeHiddenElements: true })).toBeOnTheScreen();
});
