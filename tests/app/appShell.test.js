import { render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import App from '../../src/app/App';
import { advanceTime, changeAppState, createTestServices, launchApp } from '../support/launchApp';
import { createCompletedRun } from '../support/records';
import { getButton, pressButton } from '../support/userActions';

test('the splash stays until the records are read', async () => {
  const services = createTestServices();
  services.storage.getAllKeys = () => new Promise((resolve) => setTimeout(resolve, 1000, []));
  render(<App services={services} />);

  await advanceTime(900);
  expect(SplashScreen.hide).not.toHaveBeenCalled();
  await advanceTime(200);

  expect(SplashScreen.hide).toHaveBeenCalledTimes(1);
});

test('a failed write shows no error and keeps the step done', async () => {
  const { storage } = await launchApp();
  storage.failsWrites = true;

  await pressButton(/^Element card/);
  await pressButton('Back');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getButton(/^Element card, Done/)).toBeOnTheScreen();
});

test('backgrounding writes the keys that failed earlier', async () => {
  const { storage } = await launchApp();
  storage.failsWrites = true;
  await pressButton(/^Element card/);
  storage.failsWrites = false;

  await changeAppState('background');

  expect([...storage.values.keys()]).toEqual(['atomanac:day:2027-01-10', 'atomanac:collection']);
});

describe('a screen that throws while rendering', () => {
  let consoleErrorSpy;

  beforeEach(async () => {
    // React logs each error that a boundary catches.
    consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    await launchApp({
      records: createCompletedRun(5, '2027-01-09'),
      getCalendars() {
        throw new Error('Simulated render error');
      },
    });
    await pressButton('History');
  });

  afterEach(() => consoleErrorSpy.mockRestore());

  test('is replaced by the error screen', () => {
    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  test('leaves the records intact after a retry', async () => {
    await pressButton('Try again');

    expect(getButton('Streak: 5 days')).toBeOnTheScreen();
  });
});
