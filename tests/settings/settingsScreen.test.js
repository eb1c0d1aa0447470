import { screen } from '@testing-library/react-native';
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { launchApp, relaunchApp } from '../support/launchApp';
import { createCompletedRun, TODAY_KEY } from '../support/records';
import { getButton, openTab, pressButton, resetRecords } from '../support/userActions';

let services;

beforeEach(async () => {
  services = await launchApp({
    records: createCompletedRun(5, TODAY_KEY),
    notifier: createFakeNotifier({ status: 'granted' }),
    appVersion: '2.3.4',
  });
  await openTab('Settings');
});

test('the version is shown', () => {
  expect(screen.getByLabelText('Version, 2.3.4')).toBeOnTheScreen();
});

test('About sources says that a model wrote the text', async () => {
  await pressButton('About sources');

  expect(screen.getByText(/^An AI model wrote the text/)).toBeOnTheScreen();
});

test('the reset dialog says what is lost', async () => {
  await pressButton('Reset all records');

  expect(screen.getByText(/deletes your history, your collected elements and/)).toBeOnTheScreen();
});

test('cancelling the reset keeps the records', async () => {
  await pressButton('Reset all records');

  await pressButton('Cancel');
  await openTab('Today');

  expect(getButton('Streak: 5 days')).toBeOnTheScreen();
});

test('a reset returns Today to a fresh install', async () => {
  await resetRecords();
  await openTab('Today');

  expect(getButton('Streak: 0 days')).toBeOnTheScreen();
  expect(screen.getByText('0 / 118')).toBeOnTheScreen();
  expect(getButton(/^Element card, Ready/)).toBeOnTheScreen();
});

test('a reset leaves only the settings in storage', async () => {
  await resetRecords();
  await relaunchApp(services);

  expect([...services.storage.values.keys()]).toEqual(['atomanac:settings']);
});

test('a reset keeps the reminder', async () => {
  await resetRecords();

  expect(services.notifier.schedules.size).toBe(1);
});
