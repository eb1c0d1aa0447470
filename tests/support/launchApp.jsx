import { act, render, screen } from '@testing-library/react-native';
import { createFakeLocales } from '../../dev/fakes/createFakeLocales';
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { createFakeRewardedAd } from '../../dev/fakes/createFakeRewardedAd';
import { createMemoryStorage } from '../../dev/fakes/createMemoryStorage';
import { createOffsetClock } from '../../dev/fakes/createOffsetClock';
import { createStorageEntries } from '../../dev/scenarios/sampleRecords';
import App from '../../src/app/App';
import { deviceServices } from '../../src/services/deviceServices';
import { hideDialog } from '../../src/shared/stores/dialogStore';
import { hideToast } from '../../src/shared/stores/toastStore';
import { emitAppState } from './appState';
import { TODAY_KEY } from './records';

/** Runs the timers that are due within `durationMs`, and the promises that they resolve. */
export function advanceTime(durationMs = 400) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export function createTestServices({
  now = `${TODAY_KEY}T09:41`,
  records = [],
  notifier = createFakeNotifier(),
  ...overrides
} = {}) {
  return {
    ...deviceServices,
    storage: createMemoryStorage(createStorageEntries(records)),
    clock: createOffsetClock(new Date(now)),
    notifier,
    subscribeToReminderTaps: notifier.subscribeToTaps,
    rewardedAd: createFakeRewardedAd(),
    AdPlayer: () => null,
    useLocales: createFakeLocales(['en-US']).useLocales,
    getCalendars: () => [{ firstWeekday: 1, uses24hourClock: false }],
    shareText: jest.fn(),
    openSystemSettings: jest.fn(),
    ...overrides,
  };
}

async function renderApp(services) {
  render(<App services={services} />);
  // The first wait loads the stores; the second runs the effects of the first screen.
  await advanceTime();
  await advanceTime();
  return services;
}

/** Renders the whole app on fakes, and returns its services. */
export function launchApp(options) {
  hideToast();
  hideDialog();
  return renderApp(createTestServices(options));
}

export function relaunchApp(services) {
  screen.unmount();
  return renderApp(services);
}

export async function changeAppState(state) {
  await act(async () => emitAppState(state));
  await advanceTime();
}

export async function backgroundAndResumeApp() {
  await changeAppState('background');
  await changeAppState('active');
}
