import { files } from './files.web';
import type { ExportedFile, Gallery } from './gallery.types';
import { isDomError, readFile } from './opfs.web';
import { nameOf } from './pathParts';
import { packZip } from './zip.web';

// A page is not told when a download has taken hold of its URL.
const DOWNLOAD_START_MS = 60_000;

const toShareData = async ({ path, mimeType }: ExportedFile): Promise<ShareData> => ({
  files: [new File([await readFile(path)], nameOf(path), { type: mimeType })],
});

export const gallery: Gallery = {
  destination: 'downloads',

  maySave: async () => true,

  async save({ path }) {
    const { uri, release } = await files.lend(path);
    Object.assign(document.createElement('a'), { href: uri, download: nameOf(path) }).click();
    setTimeout(release, DOWNLOAD_START_MS);
    return 'saved';
  },

  canShare: async (file) => 'canShare' in navigator && navigator.canShare(await toShareData(file)),

  async share(file) {
    try {
      await navigator.share(await toShareData(file));
    } catch (error) {
      // Closing the share sheet is no failure.
      if (!isDomError(error, 'AbortError')) throw error;
    }
  },

  together: { by: 'zip', pack: packZip },
};
