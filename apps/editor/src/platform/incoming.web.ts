import { batchEntries } from '@video-stamp/model';
import type { Incoming } from './incoming.types';
import { holdPicked, takePicked } from './pickedFiles.web';

async function entriesOf(folder: FileSystemDirectoryEntry): Promise<FileSystemEntry[]> {
  const reader = folder.createReader();
  const entries: FileSystemEntry[] = [];
  // Chromium gives a hundred at a time.
  for (;;) {
    const more = await new Promise<FileSystemEntry[]>((resolve, reject) => reader.readEntries(resolve, reject));
    if (more.length === 0) return entries;
    entries.push(...more);
  }
}

async function filesIn(entry: FileSystemEntry): Promise<File[]> {
  if (entry.isFile)
    return [await new Promise((resolve, reject) => (entry as FileSystemFileEntry).file(resolve, reject))];
  return (await Promise.all(batchEntries(await entriesOf(entry as FileSystemDirectoryEntry)).map(filesIn))).flat();
}

/** The items can be asked only while the event lasts. */
async function droppedFiles({ items }: DataTransfer): Promise<File[]> {
  const lists = [...items].map(async (item) => {
    const [entry, file] = [item.webkitGetAsEntry(), item.getAsFile()];
    if (entry?.isDirectory) return filesIn(entry);
    return file ? [file] : [];
  });
  return (await Promise.all(lists)).flat();
}

export const incoming: Incoming = {
  listen({ onApproach, onFiles, onError }) {
    const stop = new AbortController();
    const { signal } = stop;
    // Each element that the pointer crosses is entered before the last is left.
    let depth = 0;

    function onFileDrag(
      type: 'dragenter' | 'dragover' | 'dragleave' | 'drop',
      handle: (data: DataTransfer) => void,
    ): void {
      const listener = (event: DragEvent): void => {
        if (!event.dataTransfer?.types.includes('Files')) return;
        // Or the browser would leave the app to show the file.
        event.preventDefault();
        handle(event.dataTransfer);
      };
      window.addEventListener(type, listener, { signal, capture: true });
    }

    // A preview that is dragged would come back as a file.
    window.addEventListener(
      'dragstart',
      (event) => event.target instanceof HTMLImageElement && event.preventDefault(),
      { signal },
    );
    onFileDrag('dragenter', () => {
      depth += 1;
      onApproach('hovering');
    });
    onFileDrag('dragover', (data) => (data.dropEffect = 'copy'));
    onFileDrag('dragleave', () => {
      depth = Math.max(0, depth - 1);
      if (depth === 0) onApproach(null);
    });
    onFileDrag('drop', (data) => {
      depth = 0;
      onApproach('receiving');
      // No modified time: what is dragged from a photo library, a mail or a page is a copy made at that moment.
      droppedFiles(data).then(
        (files) => onFiles(files.map((file) => ({ uri: holdPicked(file), name: file.name }))),
        onError,
      );
    });
    return () => stop.abort();
  },

  discard: async (files) => files.forEach(({ uri }) => takePicked(uri)),
};
