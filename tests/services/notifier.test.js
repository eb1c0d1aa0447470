import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createNotifier, subscribeToReminderTaps } from '../../src/services/notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  IosAuthorizationStatus: { PROVISIONAL: 3 },
  SchedulableTriggerInputTypes: { DAILY: 'daily' },
  setNotificationHandler: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(async ({ identifier }) => identifier),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
}));

const TEXT = { title: 'Title', body: 'Body', channelName: 'Channel' };
const ANDROID_13_UNGRANTED = { status: 'denied', canAskAgain: true };
let notifier;

beforeEach(() => {
  Notifications.getNotificationChannelAsync.mockResolvedValue(null);
  notifier = createNotifier(createMemoryStorage());
  Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_13_UNGRANTED);
});

test.each([
  ['a grant', 'granted', { status: 'granted', canAskAgain: true }],
  ['a final refusal', 'denied', { status: 'denied', canAskAgain: false }],
  [
    'iOS before the prompt',
    'undetermined',
    { status: 'undetermined', canAskAgain: true, ios: { status: 0 } },
  ],
  ['provisional iOS permission', 'granted', { status: 'undetermined', ios: { status: 3 } }],
  ['Android 13 before the prompt', 'undetermined', ANDROID_13_UNGRANTED],
])('%s reads as %s', async (_name, expectedStatus, response) => {
  Notifications.getPermissionsAsync.mockResolvedValue(response);

  expect(await notifier.getStatus()).toBe(expectedStatus);
});

test('one refusal on Android 13 reads as denied', async () => {
  expect(await notifier.requestPermission(TEXT)).toBe('denied');
});

test('a blocked channel reads as denied, on Android only', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await notifier.getStatus()).toBe(Platform.select({ android: 'denied', ios: 'granted' }));
});

test('a reminder is shown while the app is open', async () => {
  const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handleNotification()).toMatchObject({ shouldShowBanner: true });
});

test('a channel exists before the prompt, on Android only', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(() => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await notifier.requestPermission(TEXT);

  expect(channelCount).toBe(Platform.select({ android: 1, ios: 0 }));
});

test('the reminder is scheduled with a daily trigger', async () => {
  await notifier.scheduleDaily('07:05', TEXT);

  expect(Notifications.scheduleNotificationAsync.mock.lastCall[0]).toMatchObject({
    content: { title: 'Title', body: 'Body' },
    trigger: { type: 'daily', hour: 7, minute: 5, channelId: 'daily-reminder' },
  });
});

test('each schedule has the same id, so it replaces the earlier one', async () => {
  const ids = [
    await notifier.scheduleDaily('07:05', TEXT),
    await notifier.scheduleDaily('09:00', TEXT),
  ];

  expect(ids).toEqual(['daily-reminder', 'daily-reminder']);
});

test('cancel removes the schedule with the given id', async () => {
  await notifier.cancel('daily-reminder');

  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('daily-reminder');
});

test('unsubscribing from taps removes the response listener', () => {
  const subscription = { remove: jest.fn() };
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  const unsubscribe = subscribeToReminderTaps(jest.fn());

  unsubscribe();

  expect(subscription.remove).toHaveBeenCalledTimes(1);
});
