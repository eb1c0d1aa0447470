import { act, screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { createCompletedRecord } from '../../dev/scenarios/sampleRecords';
import { advanceTime, backgroundAndResumeApp, launchApp, relaunchApp } from '../support/launchApp';
import { TODAY_KEY } from '../support/records';
import { openTab, playDay, pressButton, setReminderSwitch } from '../support/userActions';
import { listScheduledTimes } from './listScheduledTimes';

function launchWithStatus(status, options) {
  return launchApp({ notifier: createFakeNotifier({ status }), ...options });
}

test('a launch does not request permission', async () => {
  const { notifier } = await launchWithStatus('undetermined');

  expect(notifier.calls).toEqual([]);
});

test('the first completion requests permission and schedules 08:00', async () => {
  const { notifier } = await launchWithStatus('undetermined');

  await playDay();

  expect(listScheduledTimes(notifier)).toEqual(['08:00']);
});

test('a completion does not ask again after a refusal', async () => {
  const { notifier } = await launchWithStatus('denied');

  await playDay();

  expect(notifier.calls).toEqual([]);
});

test('the first completion shows no prompt while the reminder is off', async () => {
  const { notifier } = await launchWithStatus('undetermined');
  await openTab('Settings');
  await setReminderSwitch(false);
  await openTab('Today');

  await playDay();

  expect(notifier.calls).toEqual([]);
});

test('five relaunches leave exactly one reminder', async () => {
  const services = await launchWithStatus('granted');

  for (let launchCount = 0; launchCount < 5; launchCount += 1) await relaunchApp(services);

  expect(listScheduledTimes(services.notifier)).toEqual(['08:00']);
});

test('a schedule that the system dropped is restored on foreground', async () => {
  const { notifier } = await launchWithStatus('granted');
  notifier.schedules.clear();

  await backgroundAndResumeApp();

  expect(listScheduledTimes(notifier)).toEqual(['08:00']);
});

test.each([
  ['denied', 'granted', ['08:00']],
  ['granted', 'denied', []],
])(
  'a system change from %s to %s is followed on foreground',
  async (status, nextStatus, expectedTimes) => {
    const { notifier } = await launchWithStatus(status);

    notifier.status = nextStatus;
    await backgroundAndResumeApp();

    expect(listScheduledTimes(notifier)).toEqual(expectedTimes);
  },
);

test('the reminder text is still true after the day is completed', async () => {
  const { notifier } = await launchWithStatus('granted', {
    records: [createCompletedRecord(TODAY_KEY)],
  });

  expect([...notifier.schedules.values()]).toMatchObject([{ title: 'Today’s element is here' }]);
});

test('tapping the notification opens Today', async () => {
  const { notifier } = await launchWithStatus('granted');
  await openTab('Settings');
  await pressButton('About sources');

  await act(async () => notifier.emitTap());
  await advanceTime();

  expect(screen.getByTestId('tab-Today')).toBeSelected();
});
