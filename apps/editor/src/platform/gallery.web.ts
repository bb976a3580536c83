import { makeZip } from 'client-zip';
import { files, put } from './files.web';
import type { ExportedFile, Gallery } from './gallery.types';
import { isDomError, readFile } from './opfs.web';
import { nameOf } from './pathParts';

// A page is not told when a download has taken hold of its URL.
const DOWNLOAD_START_MS = 60_000;

const toShareData = async ({ path, mimeType }: ExportedFile): Promise<ShareData> => ({
  files: [new File([await readFile(path)], nameOf(path), { type: mimeType })],
});

const SLICE_BYTES = 1024 * 1024;

/** Not `file.stream()`: each of those keeps a buffer long after its end, which hundreds of files make large. */
async function* slicesOf(file: File): AsyncGenerator<Uint8Array> {
  for (let at = 0; at < file.size; at += SLICE_BYTES)
    yield new Uint8Array(await file.slice(at, at + SLICE_BYTES).arrayBuffer());
}

const toEntry = (file: File): { name: string; lastModified: number; input: AsyncIterable<Uint8Array> } => ({
  name: file.name,
  lastModified: file.lastModified,
  input: slicesOf(file),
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

  together: {
    by: 'zip',
    // Stored, since photos and clips do not shrink, and streamed from disk to disk.
    async pack(paths, to, { signal, onProgress }) {
      const entries = await Promise.all(paths.map(readFile));
      const total = entries.reduce((sum, { size }) => sum + size, 0);
      let written = 0;
      const counting = new TransformStream<Uint8Array, Uint8Array>({
        transform(bytes, output) {
          onProgress(Math.min(1, (written += bytes.length) / total));
          output.enqueue(bytes);
        },
      });
      await put(to, makeZip(entries.map(toEntry)).pipeThrough(counting, { signal }));
    },
  },
};
