import type { PickedFile } from './picker.types';

export type IncomingListener = {
  /** Files are being held over the page, or are being copied. `onFiles` or `onError` ends either, as null does. */
  onApproach(stage: 'hovering' | 'receiving' | null): void;
  /** Empty if there was nothing to take. None has a modified time: it could be that of a copy made for the handover. */
  onFiles(files: PickedFile[]): void;
  onError(error: unknown): void;
};

/** Files that come from outside: shared from another app, or dropped on the page. */
export type Incoming = {
  /** Also delivers a share that opened the app. Returns how to stop. */
  listen(listener: IncomingListener): () => void;
  /** Lets go of files that will not be imported. */
  discard(files: readonly PickedFile[]): Promise<void>;
};
