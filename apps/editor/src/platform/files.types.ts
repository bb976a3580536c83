import type { PickedFile } from './picker.types';

/**
 * The app's own folder. A path is relative to it (`projects/<id>/source.mov`), because iOS moves the folder at every
 * update. The engine takes the same paths as its URIs.
 */
export type Files = {
  /**
   * Takes a picked file in at `path`. The user's original is never touched. With `early`, a browser resolves as soon as
   * the path can be read, and goes on copying; until it has done, `list` does not name the file.
   */
  adopt(picked: PickedFile, path: string, options?: { early?: boolean }): Promise<void>;
  copy(from: string, to: string): Promise<void>;
  /** With `base64`, the file gets the bytes that `text` spells. */
  write(path: string, text: string, encoding: 'utf8' | 'base64'): Promise<void>;
  /** Reads UTF-8. Other bytes become U+FFFD, except on iOS, which rejects. */
  readText(path: string): Promise<string>;
  /** Null if the file is not there. */
  size(path: string): Promise<number | null>;
  exists(path: string): Promise<boolean>;
  /** The names in a folder; none if it is not there. */
  list(folder: string): Promise<string[]>;
  /** Removes a file or a whole folder, if it is there. */
  remove(path: string): Promise<void>;
  /** A URI that an image or a player can show, until `release` is called. Never store it. */
  lend(path: string): Promise<{ uri: string; release(): void }>;
  /** Whether so many bytes could be written now. */
  hasRoom(bytes: number): Promise<boolean>;
};
