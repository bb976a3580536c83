import type { ReadableFile } from '../context';
import { memoryFile } from '../device/memoryFile';

/** Holds a phone's 48-megapixel JPEG. A larger file is read each time. */
const MOST_KEPT_BYTES = 24e6;

/** A photo can take a second to cross a phone's bridge. Previews show only the app's own copies, which never change. */
let last: { uri: string; file: ReadableFile } | undefined;

/** The file, from memory if it is the photo that was last previewed. */
export const asShown = (uri: string, file: ReadableFile): ReadableFile =>
  last?.uri === uri && last.file.size === file.size ? last.file : file;

/** Reads a photo for a preview, and keeps it for its next turn, crop or export. */
export async function keepShown(uri: string, file: ReadableFile): Promise<ReadableFile> {
  if (asShown(uri, file) === file && file.size <= MOST_KEPT_BYTES) {
    last = { uri, file: memoryFile(await file.read(0, file.size)) };
  }
  return asShown(uri, file);
}
