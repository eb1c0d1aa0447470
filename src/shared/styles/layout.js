import { useSafeAreaFrame } from 'react-native-safe-area-context';

const SCREEN_MARGIN = 20;
export const MIN_TOUCH_SIZE = 44;
const SHORT_SCREEN_HEIGHT = 700;
const TILE_RADIUS_RATIO = 0.3;

/** Keeps chemical notation in order in right-to-left languages. */
export const LEFT_TO_RIGHT = { direction: 'ltr' };

export function createTileStyle(size) {
  return { width: size, height: size, borderRadius: size * TILE_RADIUS_RATIO };
}

export function useIsShortScreen() {
  return useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
}

export function useContentWidth() {
  return useSafeAreaFrame().width - 2 * SCREEN_MARGIN;
}
