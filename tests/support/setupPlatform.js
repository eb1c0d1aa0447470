import registerRequireContext from 'babel-plugin-require-context-hook/register';
import { resetAppState } from './appState';

registerRequireContext();

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.requireActual('react-native').View,
  DateTimePickerAndroid: { open: jest.fn() },
}));
// The library's scroll view needs a native node handle.
jest.mock('@gorhom/bottom-sheet', () => ({
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
jest.mock('expo-haptics');
jest.mock('expo-splash-screen');
jest.mock('expo-video', () => ({ useVideoPlayer: jest.fn(), VideoView: jest.fn() }));
jest.mock('react-native-safe-area-context', () => {
  const { default: safeAreaMock } = jest.requireActual('react-native-safe-area-context/jest/mock');
  const initialWindowMetrics = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, bottom: 34, left: 0, right: 0 },
  };
  return { ...safeAreaMock, initialWindowMetrics };
});

// A timer never fires unless a test advances the clock.
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  resetAppState();
});
