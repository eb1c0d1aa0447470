import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform, Switch } from 'react-native';
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { advanceTime, launchApp, relaunchApp } from '../support/launchApp';
import { readStoredData } from '../support/records';
import { getButton, openTab, pressButton, setReminderSwitch } from '../support/userActions';
import { listScheduledTimes } from './listScheduledTimes';

async function openSettings(status, options) {
  const services = await launchApp({ notifier: createFakeNotifier({ status }), ...options });
  await openTab('Settings');
  return services;
}

/** Sets the platform's picker to 19:30, then confirms or dismisses it. */
async function pickEveningTime({ isConfirmed }) {
  const date = new Date(2025, 0, 15, 19, 30);
  await pressButton(/^Time/);
  if (Platform.OS === 'android') {
    const [{ onValueChange, onDismiss }] = DateTimePickerAndroid.open.mock.lastCall;
    await act(async () => (isConfirmed ? onValueChange({}, date) : onDismiss()));
    await advanceTime();
  } else {
    fireEvent(screen.getByTestId('time-wheels'), 'valueChange', {}, date);
    await pressButton(isConfirmed ? 'Save' : 'Close');
  }
}

test.each([
  [false, /^Time, 8:00\sAM$/],
  [true, /^Time, 08:00$/],
])('with uses24hourClock %s, the time row matches %s', async (uses24hourClock, expectedLabel) => {
  await openSettings('granted', { getCalendars: () => [{ uses24hourClock }] });

  expect(getButton(expectedLabel)).toBeOnTheScreen();
});

test('a picked time reschedules the reminder', async () => {
  const { notifier } = await openSettings('granted');

  await pickEveningTime({ isConfirmed: true });

  expect(listScheduledTimes(notifier)).toEqual(['19:30']);
});

test('a dismissed picker keeps the time', async () => {
  const { notifier } = await openSettings('granted');

  await pickEveningTime({ isConfirmed: false });

  expect(listScheduledTimes(notifier)).toEqual(['08:00']);
});

test('a reminder that is turned off stays cancelled after a relaunch', async () => {
  const services = await openSettings('granted');

  await setReminderSwitch(false);
  await relaunchApp(services);

  expect(listScheduledTimes(services.notifier)).toEqual([]);
});

test('turning the reminder on requests permission', async () => {
  const { notifier } = await openSettings('undetermined');
  await setReminderSwitch(false);

  await setReminderSwitch(true);

  expect(notifier.calls).toEqual(['requestPermission', 'scheduleDaily']);
});

test('an undetermined permission is not called blocked', async () => {
  await openSettings('undetermined');

  expect(screen.getByText('Not yet requested')).toBeOnTheScreen();
  expect(screen.queryByText(/Blocked/)).toBeNull();
});

test('"Allow notifications" requests the permission', async () => {
  await openSettings('undetermined');

  await pressButton('Allow notifications');

  expect(screen.getByLabelText('Notifications, Allowed')).toBeOnTheScreen();
});

test('a denied permission links to the system settings', async () => {
  const { openSystemSettings } = await openSettings('denied');

  await pressButton('Open system settings');

  expect(openSystemSettings).toHaveBeenCalledTimes(1);
});

test('when scheduling throws, the switch shows off and no id is stored', async () => {
  const { notifier, storage } = await openSettings('granted');
  await setReminderSwitch(false);
  notifier.failsScheduling = true;

  await setReminderSwitch(true);

  expect(screen.UNSAFE_getByType(Switch).props.value).toBe(false);
  expect(readStoredData(storage, 'atomanac:settings').scheduledNotificationId).toBeNull();
});
