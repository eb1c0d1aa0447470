import { screen } from '@testing-library/react-native';
import { createFakeLocales } from '../../dev/fakes/createFakeLocales';

const evaluatedLanguages = new Set();

// The app's module is loaded after require.context is wrapped, so that every evaluation is seen.
const createContext = global.__requireContext;
global.__requireContext = (...parameters) => {
  const requireFile = createContext(...parameters);
  function recordAndRequireFile(filePath) {
    evaluatedLanguages.add(filePath.split('/')[1]);
    return requireFile(filePath);
  }
  return Object.assign(recordAndRequireFile, { keys: requireFile.keys });
};
const { launchApp } = jest.requireActual('../support/launchApp');

test('a launch evaluates only the active language and English', async () => {
  await launchApp({ useLocales: createFakeLocales(['ja-JP']).useLocales });

  expect(screen.getByText('Fe · 鉄')).toBeOnTheScreen();
  expect([...evaluatedLanguages]).toEqual(['ja', 'en']);
});
