import { createContext, useContext } from 'react';

export const LocaleContext = createContext(null);

/** Returns the result of `resolveLocale`, plus `dateFormats` from `createDateFormats`. */
export function useLocale() {
  return useContext(LocaleContext);
}
