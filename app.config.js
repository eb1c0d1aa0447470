const path = require('node:path');
const blockedPermissions = require('./config/blockedAndroidPermissions');
const languages = require('./config/languages');
const { version } = require('./package.json');
const withAndroidAccentColor = require('./plugins/withAndroidAccentColor');
const withoutPushEntitlement = require('./plugins/withoutPushEntitlement');
const { light, dark } = require('./src/shared/styles/palettes.json');

const APPLICATION_ID = 'com.atomanac.app';

function getAssetPath(fileName) {
  return path.join(__dirname, 'assets', fileName);
}

function getThemedColor(name) {
  return { light: light[name], dark: dark[name] };
}

module.exports = {
  name: 'Atomanac',
  slug: 'atomanac',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: getAssetPath('icon.png'),
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A backup would upload records that must stay on the device.
    allowBackup: false,
    blockedPermissions,
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon-monochrome.png'),
      backgroundColor: light.accent,
    },
  },
  plugins: [
    // Mods run in reverse order, so this one runs after expo-notifications adds the entitlement.
    withoutPushEntitlement,
    ['expo-notifications', { icon: getAssetPath('notification-icon.png'), color: light.accent }],
    [withAndroidAccentColor, getThemedColor('accent')],
    ['expo-localization', { supportedLocales: languages }],
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash.png'),
        imageWidth: 180,
        backgroundColor: light.background,
        dark: { image: getAssetPath('splash.png'), backgroundColor: dark.background },
      },
    ],
    [
      '@react-native-community/datetimepicker',
      {
        android: {
          timePicker: {
            background: getThemedColor('surface'),
            headerBackground: getThemedColor('accent'),
            numbersBackgroundColor: getThemedColor('surface-muted'),
            numbersSelectorColor: getThemedColor('accent'),
            numbersTextColor: getThemedColor('foreground'),
          },
        },
      },
    ],
  ],
};
