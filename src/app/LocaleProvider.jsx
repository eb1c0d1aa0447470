import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { loadResources, SUPPORTED_LANGUAGES } from '../content/localeResources';
import { createDateFormats } from '../shared/i18n/createDateFormats';
import { createI18n } from '../shared/i18n/createI18n';
import { LocaleContext } from '../shared/i18n/localeContext';
import { resolveLocale } from '../shared/i18n/resolveLocale';
import { useServices } from '../shared/lib/servicesContext';

export default function LocaleProvider({ children }) {
  const { useLocales } = useServices();
  const deviceLocales = useLocales();

  const locale = useMemo(() => {
    const resolvedLocale = resolveLocale(deviceLocales, SUPPORTED_LANGUAGES);
    return { ...resolvedLocale, dateFormats: createDateFormats(resolvedLocale.formatTag) };
  }, [deviceLocales]);
  const i18n = useMemo(() => createI18n(loadResources(locale.language)), [locale.language]);

  return (
    <LocaleContext value={locale}>
      <I18nextProvider i18n={i18n}>{children}</I18nextProvider>
    </LocaleContext>
  );
}
