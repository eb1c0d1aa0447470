import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createReminderStore } from '../../src/features/reminder/stores/createReminderStore';
import { serializeValue } from '../../src/progress/storage/storedValue';
import { delayMethod } from '../support/delayMethod';
import { readStoredData } from '../support/records';
import { listScheduledTimes } from './listScheduledTimes';

const SETTINGS_KEY = 'atomanac:settings';
const DISABLED_SETTINGS = {
  reminderEnabled: false,
  reminderTime: '21:15',
  scheduledNotificationId: null,
};

async function loadReminder({ storedText, failsReads = false } = {}) {
  const storage = createMemoryStorage(storedText ? [[SETTINGS_KEY, storedText]] : []);
  const notifier = createFakeNotifier({ status: 'granted' });
  const reminder = createReminderStore({ storage, notifier }).getState();
  storage.failsReads = failsReads;
  await reminder.setNotificationText({ title: 'Title', body: 'Body' });
  return { storage, notifier, reminder };
}

test('three time changes while scheduling is pending leave one reminder at the last time', async () => {
  const { notifier, reminder } = await loadReminder();
  delayMethod(notifier, 'scheduleDaily');

  for (const time of ['06:00', '07:00', '09:30']) {
    reminder.setReminderTime(time);
    await jest.advanceTimersByTimeAsync(300);
  }
  await jest.runAllTimersAsync();

  expect(listScheduledTimes(notifier)).toEqual(['09:30']);
});

test.each([
  ['malformed', '{"version":'],
  ['out of range', serializeValue({ ...DISABLED_SETTINGS, reminderTime: '25:99' })],
])('settings that are %s fall back to the defaults', async (_name, storedText) => {
  const { notifier } = await loadReminder({ storedText });

  expect(listScheduledTimes(notifier)).toEqual(['08:00']);
});

test('a failed read does not schedule the default reminder', async () => {
  const { notifier } = await loadReminder({
    storedText: serializeValue(DISABLED_SETTINGS),
    failsReads: true,
  });

  expect(listScheduledTimes(notifier)).toEqual([]);
});

test('a change after a failed read keeps the other stored settings', async () => {
  const { storage, reminder } = await loadReminder({
    storedText: serializeValue(DISABLED_SETTINGS),
    failsReads: true,
  });
  storage.failsReads = false;

  await reminder.setReminderEnabled(true);

  expect(readStoredData(storage, SETTINGS_KEY)).toMatchObject({
    reminderEnabled: true,
    reminderTime: '21:15',
  });
});
