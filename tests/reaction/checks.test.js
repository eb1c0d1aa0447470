import { act, fireEvent, screen } from '@testing-library/react-native';
import { createAnsweredRecord } from '../../dev/scenarios/sampleRecords';
import { advanceTime, launchApp, relaunchApp } from '../support/launchApp';
import { createCompletedRun, readStoredData, TODAY_ANSWER, TODAY_KEY } from '../support/records';
import {
  checkCoefficients,
  getButton,
  openReaction,
  pressButton,
  queryButton,
  setCoefficients,
} from '../support/userActions';

const OXYGEN_MISMATCH_LABEL = 'Oxygen: 5 on the left, 4 on the right, not equal';
const STREAK_RECORDS = [...createCompletedRun(5, '2027-01-09'), createAnsweredRecord(TODAY_KEY)];

describe('after a wrong check', () => {
  let services;

  beforeEach(async () => {
    services = await openReaction();
    await checkCoefficients([1, 2, 2, 2]);
  });

  test('the hint shows the arithmetic of a mismatch', () => {
    expect(screen.getByText('1×3 + 2×1 = 5')).toBeOnTheScreen();
  });

  test('the hint does not follow the steppers', () => {
    setCoefficients(TODAY_ANSWER);

    expect(screen.getByLabelText(OXYGEN_MISMATCH_LABEL)).toBeOnTheScreen();
  });

  test('a repeated check says why it used no try', async () => {
    await pressButton('Check');

    expect(
      screen.getByText('Same numbers as your last check, so no try was used.'),
    ).toBeOnTheScreen();
  });

  test('a relaunch restores the hint', async () => {
    await relaunchApp(services);
    await pressButton(/^Reaction/);

    expect(screen.getByLabelText(OXYGEN_MISMATCH_LABEL)).toBeOnTheScreen();
  });

  test('the same set uses no try after a relaunch', async () => {
    await relaunchApp(services);
    await pressButton(/^Reaction/);

    await pressButton('Check');

    expect(screen.getByText('2 tries left')).toBeOnTheScreen();
  });
});

test('two quick taps on Check use one try', async () => {
  await openReaction();
  const checkButton = getButton('Check');

  await act(async () => {
    fireEvent.press(checkButton);
    fireEvent.press(checkButton);
  });

  expect(screen.getByText('2 tries left')).toBeOnTheScreen();
});

test('the second tap of a double tap on the last Check does not skip the explanation', async () => {
  await openReaction();
  setCoefficients(TODAY_ANSWER);

  fireEvent.press(getButton('Check'));
  await pressButton('See result');

  expect(screen.getByText('Balanced!')).toBeOnTheScreen();
});

test('the second tap of a double tap on "Next: Reaction" uses no try', async () => {
  await launchApp({ records: [createAnsweredRecord(TODAY_KEY)] });
  await pressButton(/^Quiz/);

  fireEvent.press(getButton('Next: Reaction'));
  await pressButton('Check');

  expect(screen.getByText('3 tries left')).toBeOnTheScreen();
});

test('a multiple of the answer is shown in lowest terms, with the divisor', async () => {
  await openReaction({ now: '2025-01-24T12:00', records: [createAnsweredRecord('2025-01-24')] });

  await checkCoefficients([4, 2, 4, 2]);

  expect(screen.getByText('Balanced!')).toBeOnTheScreen();
  expect(screen.getByTestId('equation')).toHaveTextContent('2 NaBr + Cl₂→ 2 NaCl + Br₂');
  expect(screen.getByText(/divided by 2/)).toBeOnTheScreen();
});

test('the first reaction points to the worked example', async () => {
  await openReaction();

  await pressButton('New to balancing? See an example');

  expect(screen.getByText('Count the atoms')).toBeOnTheScreen();
});

test('a later reaction has no pointer for newcomers', async () => {
  await openReaction({ records: STREAK_RECORDS });

  expect(queryButton('New to balancing? See an example')).toBeNull();
});

describe('a reaction opened at 23:59 and solved at 00:01', () => {
  let services;

  beforeEach(async () => {
    services = await openReaction({ now: '2027-01-10T23:59', records: STREAK_RECORDS });
    await advanceTime(120_000);
    await checkCoefficients(TODAY_ANSWER);
    await pressButton('See result');
  });

  test('is saved under the first day', () => {
    expect(readStoredData(services.storage, 'atomanac:day:2027-01-10').completed).toBe(true);
    expect(services.storage.values.has('atomanac:day:2027-01-11')).toBe(false);
  });

  test('is shared as the first day, with its streak', async () => {
    await pressButton('Share');

    expect(services.shareText).toHaveBeenCalledWith(
      'Day 740 · Fe · Quiz ✓ · Reaction 1/3 · Streak 6',
    );
  });

  test('replaces the countdown on Result', () => {
    expect(screen.getByText('A new element is ready')).toBeOnTheScreen();
  });

  test('is followed by the new day on Today', async () => {
    await pressButton('Done');

    expect(getButton('Element card, Ready, Tellurium')).toBeOnTheScreen();
    expect(getButton('Streak: 6 days')).toBeOnTheScreen();
  });
});
