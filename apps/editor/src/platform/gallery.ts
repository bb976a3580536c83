import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import Share from 'react-native-share';
import { toUri } from './appFolder';
import type { Gallery } from './gallery.types';

const WRITE_ONLY = true;

export const gallery: Gallery = {
  destination: 'gallery',

  maySave: async () => (await requestPermissionsAsync(WRITE_ONLY, [])).granted,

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
