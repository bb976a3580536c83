import type { MediaKind } from '@video-stamp/model';

/** A file that the user chose. It stays valid only until `files.adopt` takes it. */
export type PickedFile = {
  uri: string;
  name: string;
  /** The original's modified time. Left out where only the picker's copy could be asked. */
  modifiedMs?: number;
  /** The date that the photo library holds for it. */
  libraryMs?: number;
};

export type PickRequest = { kinds: readonly MediaKind[]; limit: number };

export type Picker = {
  /** Asks for the photo library where the system has such a permission. Limited access counts as granted. */
  requestAccess(): Promise<'granted' | 'denied'>;
  /** Empty if the user cancelled. */
  fromLibrary(request: PickRequest): Promise<PickedFile[]>;
  fromFiles(request: PickRequest): Promise<PickedFile[]>;
  /** One JSON file, or null if the user cancelled. `checkSize` may throw to refuse it before it is copied. */
  document(checkSize: (bytes: number) => void): Promise<PickedFile | null>;
  /** One file for its sound, from the document picker, or null if the user cancelled. */
  sound(): Promise<PickedFile | null>;
  openSettings(): Promise<void>;
  /** Whether `fromLibrary` hides names and locations that `fromFiles` would give. */
  libraryHidesDetails: boolean;
};
