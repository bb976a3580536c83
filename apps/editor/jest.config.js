const ES_MODULES = ['react-native', '@react-native', '@react-navigation', 'expo', '@expo', 'lucide', 'mobx', 'birpc'];

const double = (name) => `<rootDir>/test/doubles/${name}`;

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  resolver: 'react-native-worklets/jest/resolver',
  transformIgnorePatterns: [
    `/node_modules/(?!${ES_MODULES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: {
    '^@video-stamp/engine/dist/(page|assets)\\.js$': double('engineBuild'),
    // The package gives React Native one file for each icon, which takes many seconds to compile.
    '^lucide-react-native$': require.resolve('lucide-react-native'),
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000 };
