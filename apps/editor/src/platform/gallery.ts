import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { isAvailableAsync, shareAsync } from 'expo-sharing';
import { toUri } from './appFolder';
import type { Gallery } from './gallery.types';

const WRITE_ONLY = true;

export const gallery: Gallery = {
  destination: 'gallery',

  async save({ path }) {
    // `Asset.create` never prompts: without the permission it throws.
    const { granted } = await requestPermissionsAsync(WRITE_ONLY, []);
    if (!granted) return 'denied';
    await Asset.create(toUri(path));
    return 'saved';
  },

  canShare: () => isAvailableAsync(),

  share: async ({ path, mimeType }) => shareAsync(toUri(path), { mimeType }),
};
