import * as fs from 'node:fs';
import { Platform } from 'react-native';
import { disk, toPath } from './disk';

export async function readAsStringAsync(uri, { encoding = 'utf8', position, length }) {
  if (position === undefined) return fs.readFileSync(toPath(uri), encoding);
  // Kotlin narrows the number to an Int without complaint.
  const start = Platform.OS === 'android' ? Math.min(position, 2 ** 31 - 1) : position;
  const descriptor = fs.openSync(toPath(uri), 'r');
  const bytes = Buffer.alloc(length);
  const count = fs.readSync(descriptor, bytes, 0, length, start);
  fs.closeSync(descriptor);
  return bytes.toString(encoding, 0, count);
}

export async function writeAsStringAsync(uri, text, { encoding = 'utf8', append = false } = {}) {
  disk.claim(text.length);
  fs.writeFileSync(toPath(uri), Buffer.from(text, encoding), { flag: append ? 'a' : 'w' });
}

export const makeDirectoryAsync = async (uri, { intermediates }) =>
  void fs.mkdirSync(toPath(uri), { recursive: intermediates });

export const deleteAsync = async (uri, { idempotent }) =>
  fs.rmSync(toPath(uri), { recursive: true, force: idempotent });
