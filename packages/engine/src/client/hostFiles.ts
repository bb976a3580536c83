import type { ByteRange } from '../context';

/** Each piece is a range of a file, or a count of the next bytes of `base64`. */
export type Batch = { pieces: (ByteRange | number)[]; base64: string };

/** The files that the app lends to the engine's page. Bytes cross as base64, which the platform makes and reads. */
export type HostFiles = {
  /** Null if there is no such file. */
  size(uri: string): Promise<number | null>;
  read(uri: string, position: number, length: number): Promise<string>;
  /** Makes an empty file, and its folder. */
  create(uri: string): Promise<void>;
  append(uri: string, base64: string): Promise<void>;
  /** Adds a batch whose ranges are those of `source`, a few megabytes in all. */
  appendFrom(uri: string, source: string, batch: Batch): Promise<void>;
  /** Overwrites a few bytes inside the file. */
  patch(uri: string, position: number, base64: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(uri: string): Promise<void>;
  /** The whole of one file from the engine's `dist/assets/`. */
  asset(name: string): Promise<string>;
};
