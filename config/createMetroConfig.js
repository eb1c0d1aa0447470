const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** Creates the Metro configuration for `projectRoot`: the repository root or dev/. */
module.exports = function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot);
  config.watchFolders = [REPOSITORY_ROOT];
  config.transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  config.resolver.assetExts = config.resolver.assetExts.filter((extension) => extension !== 'svg');
  config.resolver.sourceExts.push('svg');

  return withNativeWind(config, {
    input: path.join(REPOSITORY_ROOT, 'src/shared/styles/global.css'),
    configPath: path.join(projectRoot, 'tailwind.config.js'),
    disableTypeScriptGeneration: true,
    inlineRem: 16,
  });
};
