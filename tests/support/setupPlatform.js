import registerRequireContext from 'babel-plugin-require-context-hook/register';

registerRequireContext();

jest.mock('expo-haptics');
jest.mock('expo-splash-screen');
jest.mock('react-native-safe-area-context', () => {
  const { default: safeAreaMock } = jest.requireActual('react-native-safe-area-context/jest/mock');
  return safeAreaMock;
});

// A timer never fires unless a test advances the clock.
beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});
