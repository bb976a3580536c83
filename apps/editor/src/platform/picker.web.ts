import type { MediaKind } from '@video-stamp/model';
import { holdPicked } from './pickedFiles.web';
import type { PickedFile, Picker, PickRequest } from './picker.types';

// Desktops know no media type for some camera formats, so those go by their extension.
const ACCEPTED: Record<MediaKind, string> = {
  image: 'image/*,.heic,.heif,.avif',
  video: 'video/*,.mov,.mkv,.mts,.m2ts,.ts,.3gp',
  gif: 'image/gif',
};

const describe = (file: File): PickedFile => ({
  uri: holdPicked(file),
  name: file.name,
  modifiedMs: file.lastModified,
});

function openDialog(accept: string, multiple: boolean): Promise<File[]> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = accept;
  input.multiple = multiple;
  input.hidden = true;
  // Safari sends no events to an input that is outside the page.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = (): void => {
      resolve([...(input.files ?? [])]);
      input.remove();
    };
    input.click();
  });
}

const choose = async ({ kinds, limit }: PickRequest): Promise<PickedFile[]> =>
  (await openDialog(kinds.map((kind) => ACCEPTED[kind]).join(','), limit > 1)).map(describe);

/** A browser has no photo library: its file dialog needs no permission, and so has no setting to open. */
export const picker: Picker = {
  requestAccess: async () => 'granted',
  fromLibrary: choose,
  fromFiles: choose,
  async document(checkSize) {
    const [file] = await openDialog('.json,application/json', false);
    if (!file) return null;
    checkSize(file.size);
    return describe(file);
  },
  async sound() {
    const [file] = await openDialog('audio/*,.m4a,.aac,.flac,.ogg,.opus', false);
    return file ? describe(file) : null;
  },
  openSettings: async () => {},
  libraryHidesDetails: false,
};
