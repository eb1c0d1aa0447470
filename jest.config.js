// The date tests assume this zone; tests of other zones run in child processes.
process.env.TZ = 'America/New_York';

// These tests read JSON only, so they need no platform preset.
const DATA_TESTS = ['<rootDir>/tests/content/', '<rootDir>/tests/locales/'];

const UNCOMPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testPathIgnorePatterns: [...DATA_TESTS, `\\.${platform === 'ios' ? 'android' : 'ios'}\\.test`],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.js'],
    moduleNameMapper: {
      // Jest ignores the package's "react-native" entry point, which Metro uses.
      '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      '\\.svg$': '<rootDir>/tests/support/SvgStub.jsx',
      '\\.(css|otf)$': '<rootDir>/tests/support/assetStub.js',
    },
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    { displayName: 'data', roots: DATA_TESTS },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
