import { create } from 'zustand';

/** Converts a BCP 47 tag to the fields of expo-localization's Locale that the app reads. */
export function parseLanguageTag(languageTag) {
  const [languageCode, ...subtags] = languageTag.split('-');
  return {
    languageCode,
    languageScriptCode: subtags.find((subtag) => subtag.length === 4) ?? null,
    languageRegionCode: subtags.find((subtag) => subtag.length < 4) ?? null,
  };
}

export function createFakeLocales(languageTags) {
  const useLocales = create(() => languageTags.map(parseLanguageTag));

  function setLanguageTags(nextLanguageTags) {
    useLocales.setState(nextLanguageTags.map(parseLanguageTag), true);
  }

  return { useLocales, setLanguageTags };
}
