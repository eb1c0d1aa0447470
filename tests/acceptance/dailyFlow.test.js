import { screen } from '@testing-library/react-native';
import { createFakeRewardedAd } from '../../dev/fakes/createFakeRewardedAd';
import { createOpenedRecord } from '../../dev/scenarios/sampleRecords';
import { backgroundAndResumeApp, launchApp, relaunchApp } from '../support/launchApp';
import { createCompletedRun, TODAY_KEY } from '../support/records';
import {
  checkCoefficients,
  getButton,
  openReaction,
  openTab,
  playDayToResult,
  pressButton,
  readCoefficients,
  setCoefficients,
} from '../support/userActions';

test('check 1: a fresh install has no streak, no elements and only the card ready', async () => {
  await launchApp();

  expect(getButton('Streak: 0 days')).toHaveTextContent('0');
  expect(screen.getByText('0 / 118')).toBeOnTheScreen();
  expect(getButton(/^Element card, Ready/)).toBeEnabled();
  expect(getButton(/^Quiz, Locked/)).toBeDisabled();
  expect(getButton(/^Reaction, Locked/)).toBeDisabled();
});

test('check 2: opening the card colors its cell in the collection', async () => {
  await launchApp();

  await pressButton(/^Element card/);
  await pressButton('Back');
  await openTab('Collection');

  expect(screen.getByText('1 / 118')).toBeOnTheScreen();
  expect(screen.getByTestId('table-cell-Fe')).toHaveAccessibleName('Iron, 26, collected');
  expect(screen.getByTestId('collected-cells-transition-metal').props.d.match(/M/g)).toHaveLength(
    1,
  );
});

test.each([
  ['a fresh device in the morning', { now: '2027-01-10T00:05' }],
  [
    'a used device at night',
    { now: '2027-01-10T23:30', records: createCompletedRun(9, '2027-01-09') },
  ],
])('check 3: %s shows the element and equation of the date', async (_name, options) => {
  await launchApp(options);

  expect(screen.getByText('Fe · Iron')).toBeOnTheScreen();
  expect(screen.getByText('Fe₂O₃ + CO → Fe + CO₂')).toBeOnTheScreen();
});

test('check 4: a wrong option locks the quiz and reveals the answer', async () => {
  await launchApp({ records: [createOpenedRecord(TODAY_KEY)] });
  await pressButton(/^Quiz/);

  await pressButton('Swamp deposits');
  await pressButton('Fallen meteorites');

  expect(getButton('Swamp deposits, Your answer')).toBeSelected();
  expect(getButton('Fallen meteorites, Correct')).not.toBeSelected();
  expect(screen.getByText(/their iron is rich in nickel/)).toBeOnTheScreen();
});

test('check 5: a wrong check uses a try and marks the mismatches', async () => {
  await openReaction();

  await checkCoefficients([1, 2, 2, 2]);

  expect(screen.getByText('2 tries left')).toBeOnTheScreen();
  expect(
    screen.getByLabelText('Oxygen: 5 on the left, 4 on the right, not equal'),
  ).toHaveTextContent(/5≠4/);
  expect(screen.getByLabelText('Iron: 2 on the left, 2 on the right, equal')).toHaveTextContent(
    /2=2/,
  );
});

test('check 6: checking the same wrong set again uses no try', async () => {
  await openReaction();
  await checkCoefficients([1, 2, 2, 2]);

  await pressButton('Check');

  expect(screen.getByText('2 tries left')).toBeOnTheScreen();
});

describe('check 7: three distinct wrong checks', () => {
  beforeEach(async () => {
    await openReaction();
    await checkCoefficients([1, 1, 2, 1]);
    await checkCoefficients([1, 2, 2, 1]);
    await checkCoefficients([1, 2, 2, 2]);
  });

  test('reveal the answer and the explanation', () => {
    expect(screen.getByText('No tries left. Here is the answer.')).toBeOnTheScreen();
    expect(screen.getByText('Fe₂O₃ + 3 CO')).toBeOnTheScreen();
    expect(screen.getByText('→ 2 Fe + 3 CO₂')).toBeOnTheScreen();
    expect(screen.getByText(/^In a blast furnace/)).toBeOnTheScreen();
  });

  test('complete the day', async () => {
    await pressButton('See result');

    expect(screen.getByText('Day 740 complete')).toBeOnTheScreen();
  });
});

test('check 8: a relaunch restores the steppers and the tries', async () => {
  const services = await openReaction();
  await checkCoefficients([1, 2, 2, 2]);
  setCoefficients([1, 4, 2, 3]);

  await relaunchApp(services);
  await pressButton(/^Reaction/);

  expect(readCoefficients()).toEqual([1, 4, 2, 3]);
  expect(screen.getByText('2 tries left')).toBeOnTheScreen();
});

test('check 11: a whole day can be played and shared offline', async () => {
  const fetchSpy = jest
    .spyOn(global, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const { shareText } = await launchApp({
    rewardedAd: createFakeRewardedAd({ outcome: 'offline' }),
  });

  await playDayToResult();
  await pressButton('Share');

  expect(shareText).toHaveBeenCalledWith('Day 740 · Fe · Quiz ✓ · Reaction 1/3 · Streak 1');
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('check 13: returning to the app after midnight shows the next day', async () => {
  const { clock } = await launchApp({ now: '2027-01-10T23:59' });

  clock.setNow(new Date('2027-01-11T00:01'));
  await backgroundAndResumeApp();

  expect(screen.getByText('Day 741')).toBeOnTheScreen();
  expect(screen.getByText('Te · Tellurium')).toBeOnTheScreen();
  expect(screen.getByText('N₂H₄ → NH₃ + N₂')).toBeOnTheScreen();
});
