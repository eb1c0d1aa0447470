// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { FALLBACK_LANGUAGE } from './resolveLocale';

/** `resources` holds the active language first, then the fallback language. */
export function createI18n(resources) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: Object.keys(resources)[0],
    fallbackLng: FALLBACK_LANGUAGE,
    load: 'currentOnly',
    defaultNS: 'ui',
    initAsync: false,
    // React renders strings as text; HTML escaping would corrupt the share text.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
