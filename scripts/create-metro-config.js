const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const rootDirectory = path.resolve(__dirname, '..');

/** Returns the Metro configuration of the Expo project in `projectDirectory`. */
function createMetroConfig(projectDirectory) {
  const config = getDefaultConfig(projectDirectory);
  config.watchFolders = [rootDirectory];
  config.resolver.blockList = [/[\\/]\.venv[\\/]/, ...[config.resolver.blockList].flat()];
  return withNativeWind(config, {
    input: path.join(rootDirectory, 'src/theme/global.css'),
    // The default of 14 would make every size 12.5% smaller than its Tailwind value.
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });
}

module.exports = { createMetroConfig };
