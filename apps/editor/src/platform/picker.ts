import { requestMediaLibraryPermissionsAsync } from 'expo-image-picker';
import { Linking, Platform } from 'react-native';
import { fromFiles, pickDocument, pickSound } from './documents';
import { fromLibrary } from './photoLibrary';
import type { Picker } from './picker.types';

export const picker: Picker = {
  // From Android 13 the module asks for nothing and answers `granted`, as it does for limited access on iOS.
  requestAccess: async () => ((await requestMediaLibraryPermissionsAsync()).granted ? 'granted' : 'denied'),
  fromLibrary,
  fromFiles,
  document: pickDocument,
  sound: pickSound,
  openSettings: () => Linking.openSettings(),
  libraryHidesDetails: Platform.OS === 'android',
};
