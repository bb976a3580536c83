import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Share from 'react-native-share';
import { toUri } from './appFolder';
import type { Gallery } from './gallery.types';

const WRITE_ONLY = true;

/** From Android 11 an app adds to the gallery freely, though the module would still ask for all of storage. */
const savesFreely = (): boolean => Platform.OS === 'android' && Platform.Version >= 30;

export const gallery: Gallery = {
  destination: 'gallery',

  maySave: async () => savesFreely() || (await requestPermissionsAsync(WRITE_ONLY, [])).granted,

  async save({ path }) {
    // `Asset.create` never prompts: without the permission it throws.
    if (!(await gallery.maySave())) return 'denied';
    await Asset.create(toUri(path));
    return 'saved';
  },

  canShare: () => isAvailableAsync(),

  share: async ({ path, mimeType }) => shareAsync(toUri(path), { mimeType }),

  together: {
    by: 'share',
    // expo-sharing takes one file.
    share: async (paths) => void (await Share.open({ urls: paths.map(toUri), failOnCancel: false })),
  },
};
