const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// The engine's fonts and codecs travel as files, for its WebView to ask for.
config.resolver.assetExts.push('woff2', 'fillin');

module.exports = config;
