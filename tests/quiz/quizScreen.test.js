import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { createOpenedRecord } from '../../dev/scenarios/sampleRecords';
import { launchApp, relaunchApp } from '../support/launchApp';
import { TODAY_KEY } from '../support/records';
import { getButton, pressButton, queryButton } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await launchApp({ records: [createOpenedRecord(TODAY_KEY)] });
  await pressButton(/^Quiz/);
});

test('an unanswered quiz does not lead to the reaction', () => {
  expect(queryButton('Next: Reaction')).toBeNull();
});

test('a correct answer is confirmed', async () => {
  await pressButton('Fallen meteorites');

  expect(screen.getByText('That’s right!')).toBeOnTheScreen();
});

test('an answer plays a haptic', async () => {
  await pressButton('Fallen meteorites');

  expect(Haptics.notificationAsync).toHaveBeenCalledWith('success');
});

test('of two quick taps, only the first is the answer', async () => {
  const options = [getButton('Swamp deposits'), getButton('Fallen meteorites')];

  await act(async () => options.forEach((option) => fireEvent.press(option)));

  expect(getButton('Swamp deposits, Your answer')).toBeSelected();
});

test('a relaunch restores the answer', async () => {
  await pressButton('Swamp deposits');

  await relaunchApp(services);
  await pressButton(/^Quiz, Done/);

  expect(getButton('Swamp deposits, Your answer')).toBeSelected();
});
