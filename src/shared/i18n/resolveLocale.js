import { getScriptTraits } from './scriptTraits';

export const FALLBACK_LANGUAGE = 'en';

const LANGUAGE_ALIASES = { iw: 'he', in: 'id', no: 'nb', nn: 'nb', tl: 'fil' };
const TRADITIONAL_CHINESE_REGIONS = ['TW', 'HK', 'MO'];

function getLanguage({ languageCode, languageScriptCode, languageRegionCode }) {
  if (languageCode !== 'zh') return LANGUAGE_ALIASES[languageCode] ?? languageCode;
  const regionScript = TRADITIONAL_CHINESE_REGIONS.includes(languageRegionCode) ? 'Hant' : 'Hans';
  return `zh-${languageScriptCode || regionScript}`;
}

/**
 * Selects the first supported entry of expo-localization's `deviceLocales`. `formatTag` adds that
 * entry's region, so that en-GB and en-US format dates differently.
 */
export function resolveLocale(deviceLocales, supportedLanguages) {
  const match = deviceLocales.find((locale) => supportedLanguages.includes(getLanguage(locale)));
  const language = match ? getLanguage(match) : FALLBACK_LANGUAGE;
  const region = match?.languageRegionCode;
  return {
    language,
    formatTag: region ? `${language}-${region}` : language,
    ...getScriptTraits(language),
  };
}
