const { join } = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { writeNotices } = require('./scripts/licences/notices.cjs');

const config = getDefaultConfig(__dirname);
// The engine's fonts and codecs travel as files, for its WebView to ask for.
config.resolver.assetExts.push('woff2', 'fillin');
// The address is compiled in, and Metro would otherwise reuse a file that was compiled with another.
config.cacheVersion += process.env.EXPO_PUBLIC_PAYMENTS_URL ?? '';
// A module runs when it is first used, so start-up does not wait for the editors and their libraries.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

// Every kind of build loads this file, so each gets the licences of the very packages that it bundles.
const notices = join(__dirname, '.expo/licence-notices');
writeNotices(notices);
config.resolver.extraNodeModules = { ...config.resolver.extraNodeModules, 'licence-notices': notices };

module.exports = config;
