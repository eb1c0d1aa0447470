import { Platform } from 'react-native';

export const isBrowser = Platform.OS === 'web';

/** The query parameters of the browser preview; docs/development.md lists them. */
export const launchOptions = isBrowser
  ? Object.fromEntries(new URLSearchParams(window.location.search))
  : {};
