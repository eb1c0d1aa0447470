import { deviceServices } from '../src/services/deviceServices';
import { createVastAdServices } from '../src/services/vast/createVastAdServices';
import { getDayKey } from '../src/shared/lib/dayKey';
import { browserServices } from './browser/browserServices';
import { createFakeLocales } from './fakes/createFakeLocales';
import { createFakeNotifier } from './fakes/createFakeNotifier';
import { createFakeRewardedAd } from './fakes/createFakeRewardedAd';
import { createMemoryStorage } from './fakes/createMemoryStorage';
import { createOffsetClock } from './fakes/createOffsetClock';
import { isBrowser } from './launchOptions';
import { createScenarioEntries } from './scenarios/scenarios';

const FAKE_AD_DELAY_MS = 1200;
const LOCAL_AD_TAG_URL = 'http://127.0.0.1:8790/vast.xml';

function createAdServices({ scenario, ad = 'completed' }) {
  if (scenario === 'vast-ad') return createVastAdServices(LOCAL_AD_TAG_URL);
  return {
    rewardedAd: createFakeRewardedAd({ outcome: ad, delayMs: FAKE_AD_DELAY_MS }),
    AdPlayer: () => null,
  };
}

function throwRenderError() {
  throw new Error('Simulated render error');
}

export function createDevServices(options) {
  const { date, time = '09:41', language, permission, scenario } = options;
  const clock = createOffsetClock(date ? new Date(`${date}T${time}`) : new Date());
  const notifier = createFakeNotifier({ status: permission });
  const services = {
    ...deviceServices,
    ...(isBrowser && browserServices),
    ...createAdServices(options),
    clock,
    notifier,
    subscribeToReminderTaps: notifier.subscribeToTaps,
  };

  if (language) services.useLocales = createFakeLocales([language]).useLocales;
  if (scenario) {
    const entries = createScenarioEntries(scenario, getDayKey(clock.getNow()));
    // AsyncStorage runs calls in order, so the app's first read follows this write.
    if (options.persist !== undefined)
      entries.forEach(([key, value]) => services.storage.setItem(key, value));
    else services.storage = createMemoryStorage(entries);
  }
  if (scenario === 'render-error') services.getCalendars = throwRenderError;
  return services;
}
