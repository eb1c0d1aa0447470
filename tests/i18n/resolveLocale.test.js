import { parseLanguageTag } from '../../dev/fakes/createFakeLocales';
import { resolveLocale } from '../../src/shared/i18n/resolveLocale';

const LANGUAGES = ['ar', 'de', 'en', 'fil', 'he', 'id', 'nb', 'zh-Hans', 'zh-Hant'];

function resolveTags(...languageTags) {
  return resolveLocale(languageTags.map(parseLanguageTag), LANGUAGES);
}

test('the first supported device language is used', () => {
  expect(resolveTags('rm-CH', 'de-CH', 'en-US').language).toBe('de');
});

test('an unsupported right-to-left language falls back to left-to-right English', () => {
  expect(resolveTags('ps-AF')).toMatchObject({ language: 'en', formatTag: 'en', direction: 'ltr' });
});

test.each([
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['no-NO', 'nb'],
  ['nn-NO', 'nb'],
  ['tl-PH', 'fil'],
  ['zh', 'zh-Hans'],
  ['zh-CN', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-HK', 'zh-Hant'],
  ['zh-MO', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-Hant-US', 'zh-Hant'],
])('%s resolves to %s', (languageTag, expectedLanguage) => {
  expect(resolveTags(languageTag).language).toBe(expectedLanguage);
});

test('the format tag keeps the device’s region', () => {
  expect(resolveTags('iw-IL').formatTag).toBe('he-IL');
});
