const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's fonts and codecs travel as files, for its WebView to ask for.
config.resolver.assetExts.push('woff2', 'fillin');
// The address is compiled in, and Metro would otherwise reuse a file that was compiled with another.
config.cacheVersion += process.env.EXPO_PUBLIC_PAYMENTS_URL ?? '';

module.exports = config;
