import type { IHasher } from 'hash-wasm';
import { CHUNK_BYTES } from './client/protocol';
import type { Context } from './context';
import { loadFillIn } from './loadFillIn';

/** Each is a WebAssembly instance, which only a full collection frees. */
const idle: IHasher[] = [];

/** Web Crypto hashes only what is in memory whole, and a clip may be gigabytes. */
export async function sha256({ uri }: { uri: string }, { io, signal, onProgress }: Context): Promise<string> {
  const { createSHA256 } = await loadFillIn('sha256', io);
  const [file, hash] = await Promise.all([io.open(uri), idle.pop()?.init() ?? createSHA256()]);
  for (let start = 0; start < file.size; start += CHUNK_BYTES) {
    signal.throwIfAborted();
    const end = Math.min(start + CHUNK_BYTES, file.size);
    hash.update(await file.read(start, end));
    onProgress(end / file.size);
  }
  idle.push(hash);
  return hash.digest('hex');
}
