import { configure } from '@testing-library/react-native';
import { Platform } from 'react-native';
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
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-video', () => require('./doubles/players').video);
jest.mock('expo-audio', () => require('./doubles/players').audio);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('../src/platform/store', () => {
  require('react-native').NativeModules.WMDatabaseBridge = require('./doubles/sqlite').bridge;
  return jest.requireActual('../src/platform/store');
});

if (Platform.OS === 'android') Object.defineProperty(Platform, 'Version', { get: () => phone.androidApi });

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
