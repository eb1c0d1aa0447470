import { act, screen, within } from '@testing-library/react-native';
import { createFakeLocales } from '../../dev/fakes/createFakeLocales';
import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import GERMAN_UI from '../../src/content/locales/de/ui.json';
import { advanceTime, launchApp } from '../support/launchApp';
import { createCompletedRun, readStoredData } from '../support/records';
import { pressElement } from '../support/userActions';

async function launchInLanguage(languageTag, options) {
  const { useLocales, setLanguageTags } = createFakeLocales([languageTag]);
  const services = await launchApp({ useLocales, ...options });

  async function changeLanguage(nextLanguageTag) {
    await act(async () => setLanguageTags([nextLanguageTag]));
    await advanceTime();
  }
  return { ...services, changeLanguage };
}

test('the UI, the content and the date follow a language change', async () => {
  const { changeLanguage } = await launchInLanguage('en-US');

  await changeLanguage('de-DE');

  expect(screen.getByText('Tag 740')).toBeOnTheScreen();
  expect(screen.getByText('Fe · Eisen')).toBeOnTheScreen();
  expect(screen.getByText('Sonntag, 10. Januar')).toBeOnTheScreen();
});

test('the reminder text follows a language change', async () => {
  const { notifier, changeLanguage } = await launchInLanguage('en-US', {
    notifier: createFakeNotifier({ status: 'granted' }),
  });

  await changeLanguage('de-DE');

  expect([...notifier.schedules.values()]).toMatchObject([GERMAN_UI.reminder]);
});

test.each(['ar-EG', 'fa-IR', 'th-TH'])('the streak is unchanged in %s', async (languageTag) => {
  const { storage } = await launchInLanguage(languageTag, {
    records: createCompletedRun(5, '2027-01-09'),
  });

  expect(readStoredData(storage, 'atomanac:streak')).toMatchObject({
    current: 5,
    lastCompletedDayKey: '2027-01-09',
  });
});

test('the atomic mass uses the language’s decimal sign', async () => {
  await launchInLanguage('de-DE');

  await pressElement(screen.getByTestId('step-card'));

  expect(screen.getByText('55,845')).toBeOnTheScreen();
});

test('a directional icon is mirrored in a right-to-left language', async () => {
  await launchInLanguage('ar-EG');

  const [, arrowIcon] = within(screen.getByTestId('step-card')).getAllByTestId('icon');

  expect(arrowIcon).toHaveStyle({ transform: [{ scaleX: -1 }] });
});
