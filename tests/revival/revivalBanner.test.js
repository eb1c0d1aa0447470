import { act, fireEvent, screen } from '@testing-library/react-native';
import { createFakeRewardedAd } from '../../dev/fakes/createFakeRewardedAd';
import { advanceTime, launchApp, relaunchApp } from '../support/launchApp';
import { createCompletedRun, readStoredData } from '../support/records';
import { getButton, pressButton, queryButton, resetRecords } from '../support/userActions';

const WATCH_LABEL = 'Watch video to restore streak';

function launchRevivableApp({ now, ...adOptions } = {}) {
  return launchApp({
    now,
    records: createCompletedRun(5, '2027-01-08'),
    rewardedAd: createFakeRewardedAd(adOptions),
  });
}

test('the banner says to restore the streak before finishing today', async () => {
  await launchRevivableApp();

  expect(
    screen.getByText('Watch an ad to restore your 5-day streak before you finish today’s steps.'),
  ).toBeOnTheScreen();
});

test.each([
  ['no missed day', '2027-01-09'],
  ['two missed days', '2027-01-07'],
])('there is no banner after %s', async (_name, endDayKey) => {
  await launchApp({ records: createCompletedRun(5, endDayKey) });

  expect(queryButton(WATCH_LABEL)).toBeNull();
});

test('the button reports loading, then playing', async () => {
  await launchRevivableApp({ delayMs: 1000 });

  await pressButton(WATCH_LABEL);
  expect(getButton('Loading video…')).toBeBusy();
  await advanceTime(1000);

  expect(getButton('Playing video…')).toBeBusy();
});

test('a completed video is confirmed', async () => {
  await launchRevivableApp();

  await pressButton(WATCH_LABEL);

  expect(screen.getByText('Streak restored')).toBeOnTheScreen();
});

test('a revival survives a relaunch', async () => {
  const services = await launchRevivableApp();
  await pressButton(WATCH_LABEL);

  await relaunchApp(services);

  expect(getButton('Streak: 5 days')).toBeOnTheScreen();
  expect(queryButton(WATCH_LABEL)).toBeNull();
});

describe.each([
  ['skipped', /^The video was closed early/],
  ['failed', /^No video could be played/],
  ['loadError', /^No video could be played/],
  ['timeout', /^The video took too long to load/],
  ['offline', 'Needs a connection'],
])('the ad outcome "%s"', (outcome, expectedMessage) => {
  test('shows its message', async () => {
    await launchRevivableApp({ outcome });

    await pressButton(WATCH_LABEL);
    await advanceTime(10_000);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('changes no stored value', async () => {
    const { storage } = await launchRevivableApp({ outcome });
    const initialValues = new Map(storage.values);

    await pressButton(WATCH_LABEL);
    await advanceTime(10_000);

    expect(storage.values).toEqual(initialValues);
  });
});

test('an ad that loads after the timeout is not shown', async () => {
  const { rewardedAd } = await launchRevivableApp({ delayMs: 10_500 });

  await pressButton(WATCH_LABEL);
  await advanceTime(30_000);

  expect(rewardedAd.showCount).toBe(0);
});

test('an ad that loads after the learner left Today is not shown', async () => {
  const { rewardedAd } = await launchRevivableApp({ delayMs: 3000 });
  await pressButton(WATCH_LABEL);

  await pressButton(/^Element card/);
  await advanceTime(10_000);

  expect(rewardedAd.showCount).toBe(0);
});

test('a second attempt can succeed after a failure', async () => {
  const { rewardedAd } = await launchRevivableApp({ outcome: 'failed' });
  await pressButton(WATCH_LABEL);

  rewardedAd.outcome = 'completed';
  await pressButton(WATCH_LABEL);

  expect(getButton('Streak: 5 days')).toBeOnTheScreen();
});

test('two quick taps play one video', async () => {
  const { rewardedAd } = await launchRevivableApp();
  const watchButton = getButton(WATCH_LABEL);

  await act(async () => {
    fireEvent.press(watchButton);
    fireEvent.press(watchButton);
  });
  await advanceTime();

  expect(rewardedAd.showCount).toBe(1);
});

test('a video that ends after midnight revives only the day that was offered', async () => {
  const { storage } = await launchRevivableApp({ now: '2027-01-10T23:59:50', delayMs: 8000 });

  await pressButton(WATCH_LABEL);
  await advanceTime(20_000);

  expect(readStoredData(storage, 'atomanac:day:2027-01-09').revived).toBe(true);
  expect(storage.values.has('atomanac:day:2027-01-10')).toBe(false);
});

test('a video that ends after a reset leaves storage empty', async () => {
  const { storage } = await launchRevivableApp({ delayMs: 5000 });
  await pressButton(WATCH_LABEL);
  await advanceTime(5000);

  await resetRecords();
  await advanceTime(20_000);

  expect([...storage.values.keys()]).toEqual([]);
});
