const {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} = require('expo/config-plugins');

function createColorMod(value) {
  return (modConfig) => {
    AndroidConfig.Colors.assignColorValue(modConfig.modResults, { name: 'colorAccent', value });
    return modConfig;
  };
}

/** Colors the buttons of system dialogs, such as the time picker. */
module.exports = function withAndroidAccentColor(config, { light, dark }) {
  const lightConfig = withAndroidColors(config, createColorMod(light));
  const darkConfig = withAndroidColorsNight(lightConfig, createColorMod(dark));
  return withAndroidStyles(darkConfig, (modConfig) => {
    AndroidConfig.Styles.assignStylesValue(modConfig.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: '@color/colorAccent',
    });
    return modConfig;
  });
};
