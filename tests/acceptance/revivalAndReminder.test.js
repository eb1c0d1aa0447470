import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { createFakeRewardedAd } from '../../dev/fakes/createFakeRewardedAd';
import { launchApp } from '../support/launchApp';
import { createCompletedRun } from '../support/records';
import {
  getButton,
  openTab,
  playDayToResult,
  pressButton,
  setReminderSwitch,
} from '../support/userActions';

const records = createCompletedRun(5, '2027-01-08');

test('check 9: a fully watched video and a completed day continue the streak', async () => {
  await launchApp({ records });

  await pressButton('Watch video to restore streak');
  await playDayToResult();

  expect(screen.getByLabelText('Current streak, 6')).toBeOnTheScreen();
});

test('check 10: a video closed early does not save the streak', async () => {
  await launchApp({ records, rewardedAd: createFakeRewardedAd({ outcome: 'skipped' }) });

  await pressButton('Watch video to restore streak');
  expect(getButton('Streak: 5 days, At risk')).toBeOnTheScreen();
  await playDayToResult();

  expect(screen.getByLabelText('Current streak, 1')).toBeOnTheScreen();
});

test('check 12: turning the reminder on while notifications are denied schedules nothing', async () => {
  const { notifier } = await launchApp({ notifier: createFakeNotifier({ status: 'denied' }) });
  await openTab('Settings');
  await setReminderSwitch(false);

  await setReminderSwitch(true);

  expect(screen.getByText('Blocked in system settings')).toBeOnTheScreen();
  expect(notifier.calls).not.toContain('scheduleDaily');
});
