const { dirname } = require('node:path');

const ES_MODULES = ['react-native', '@react-native', '@react-navigation', 'expo', '@expo', 'mobx'];

const double = (name) => `<rootDir>/test/doubles/${name}`;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testPathIgnorePatterns: ['\\.slow\\.test\\.'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@video-stamp/engine/dist/(page|assets)\\.js$': double('engineBuild'),
    '^licence-notices$': double('licenceNotices'),
    // Its compiled build does not load under Jest, and phones are given the source too.
    '^react-native-draggable-flatlist$': 'react-native-draggable-flatlist/src/index.tsx',
    // React Native is given these as .mjs, which the preset does not compile.
    '^lucide-react-native/icons/(.*)$': `${dirname(require.resolve('lucide-react-native'))}/icons/$1.js`,
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000, maxWorkers: '100%' };
