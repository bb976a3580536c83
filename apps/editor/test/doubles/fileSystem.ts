import * as fs from 'node:fs';
import { basename } from 'node:path';
import { disk, toPath } from './disk';
import { phone } from './phone';

const actual = jest.requireActual('expo-file-system');

export const { FileMode } = actual;

class Entry {
  uri: string;

  constructor(...parts) {
    this.uri = actual.Paths.join(...parts);
  }

  get path() {
    return toPath(this.uri);
  }

  get name() {
    return basename(this.path);
  }

  get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
}

export class Directory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }

  list() {
    return fs.readdirSync(this.path).map((name) => new Entry(this, name));
  }
}

export class File extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }

  get size() {
    return this.original ? this.original.contents.length : (this.stats?.size ?? null);
  }

  /** The user's own file, behind a `content:` URI. With `contents` of null, its provider refuses. */
  get original() {
    const index = /^content:.*\/(\d+)$/.exec(this.uri)?.[1];
    if (phone.choice[index]?.contents === null) throw new Error('Permission Denial');
    return phone.choice[index];
  }

  get lastModified() {
    return this.original ? (this.original.modifiedMs ?? 0) : this.stats.mtimeMs;
  }

  create = () => fs.writeFileSync(this.path, '', { flag: 'wx' });
  write = (bytes) => fs.writeFileSync(this.path, bytes);
  base64 = async () => fs.readFileSync(this.path, 'base64');
  delete = () => fs.unlinkSync(this.path);
  text = async () => fs.readFileSync(this.path, 'utf8');
  async copy(to) {
    disk.claim(this.size);
    fs.copyFileSync(this.path, to.path);
  }
  async move(to) {
    if (!this.original) return fs.renameSync(this.path, to.path);
    fs.writeFileSync(to.path, this.original.contents);
    this.original.deleted = true;
  }

  open(mode) {
    const descriptor = fs.openSync(this.path, { r: 'r', rw: 'r+' }[mode]);
    const handle = {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, handle.offset));
      },
      writeBytes: (bytes) => void fs.writeSync(descriptor, bytes, 0, bytes.length, handle.offset),
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

export const Paths = {
  join: actual.Paths.join,
  document: new Directory(disk.documents),
  cache: new Directory(disk.cache),
  get availableDiskSpace() {
    return disk.freeBytes;
  },
};
