import { FALLBACK_LANGUAGE } from '../shared/i18n/resolveLocale';

const NAMESPACES = ['ui', 'elements', 'quizzes', 'equations'];

// Metro bundles every matching file and evaluates one only when it is required.
const requireLocaleFile = require.context('./locales', true, /\.json$/);

export const SUPPORTED_LANGUAGES = requireLocaleFile
  .keys()
  .filter((filePath) => filePath.endsWith('/ui.json'))
  .map((filePath) => filePath.split('/')[1]);

export function loadLanguage(language) {
  return Object.fromEntries(
    NAMESPACES.map((name) => [name, requireLocaleFile(`./${language}/${name}.json`)]),
  );
}

/** Returns the i18next resources of `language` and of the fallback language. */
export function loadResources(language) {
  return {
    [language]: loadLanguage(language),
    [FALLBACK_LANGUAGE]: loadLanguage(FALLBACK_LANGUAGE),
  };
}
