import { configure } from '@testing-library/react-native';
import { disk } from './doubles/disk';
import { phone } from './doubles/phone';
import { keychain } from './doubles/secureStore';

jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./doubles/legacyFileSystem'));
jest.mock('expo-image-picker', () => require('./doubles/imagePicker'));
jest.mock('expo-media-library', () => require('./doubles/mediaLibrary'));
jest.mock('expo-secure-store', () => require('./doubles/secureStore'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('expo-sharing', () => require('./doubles/sharing'));
jest.mock('expo-application', () => ({ getAndroidId: () => 'dd96dec43fb81c97' }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('@react-native-documents/picker', () => require('./doubles/documentPicker'));
jest.mock('@dr.pogodin/react-native-fs', () => ({ mkdir: jest.fn(async () => {}) }));
jest.mock('react-native-webview', () => require('./doubles/webView'));
jest.mock('@react-native-community/datetimepicker', () => () => null);
jest.mock('expo-video', () => ({ VideoView: () => null, useVideoPlayer: jest.fn() }));
jest.mock('expo-audio', () => ({ useAudioPlayer: jest.fn(), useAudioPlayerStatus: jest.fn() }));
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
// SQLite is a native module, so WatermelonDB runs on its web store, in memory.
jest.mock('../src/platform/store', () => ({
  store: { ...require('../src/platform/store.web').store, claim: async () => {} },
}));

require('@nozbe/watermelondb/utils/common/logger').default.silence();

// A screen's first render compiles its modules, which takes seconds on a cold cache.
configure({ asyncUtilTimeout: 20_000 });

beforeEach(async () => {
  jest.clearAllMocks();
  disk.reset();
  phone.reset();
  keychain.clear();
  await require('./doubles/user').bePro();
});

afterAll(() => disk.destroy());
