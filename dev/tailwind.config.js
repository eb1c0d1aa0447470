const path = require('node:path');
const productionConfig = require('../tailwind.config');

module.exports = {
  ...productionConfig,
  // With the default 'media', NativeWind throws when the dev server injects the browser's styles.
  // The app has no dark: variants, so its theme still follows the system.
  darkMode: 'class',
  content: [...productionConfig.content, path.join(__dirname, '**/*.jsx')],
};
