// The date tests assume this zone; tests of other zones run in child processes.
process.env.TZ = 'America/New_York';

// These tests read JSON only, so they need no platform preset.
const DATA_TESTS = ['<rootDir>/tests/content/', '<rootDir>/tests/locales/'];

function createPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/tests'],
    testPathIgnorePatterns: DATA_TESTS,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPlatform.js'],
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/tests/support/SvgStub.jsx',
      '\\.css$': '<rootDir>/tests/support/styleSheetStub.js',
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
