const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('node:path');

// The server cannot address a lazily imported module outside dev/, so it bundles them up front.
process.env.EXPO_NO_METRO_LAZY = '1';

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// NativeWind resolves `input` from the working directory, which is the repository root.
module.exports = withNativeWind(config, { input: './global.css', inlineRem: 16 });
