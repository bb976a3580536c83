import type { Problem } from '@video-stamp/model';
import { makeZip } from 'client-zip';
import { openFile } from './opfsHandles.web';
import type { ZipNews, ZipOrder } from './zip.types';

/** Only workers have these, so the page's types lack them. */
type OpenFile = {
  read(into: Uint8Array, options: { at: number }): number;
  write(bytes: Uint8Array, options: { at: number }): number;
  truncate(size: number): void;
  flush(): void;
  close(): void;
};
type Handle = FileSystemFileHandle & { createSyncAccessHandle(): Promise<OpenFile> };

const SLICE_BYTES = 1024 * 1024;
const TELL_EVERY_MS = 100;

const PROBLEMS: Record<string, Problem['code']> = {
  QuotaExceededError: 'no-space',
  NotFoundError: 'source-missing',
  AbortError: 'cancelled',
};

const tell = (news: ZipNews): void => postMessage(news);

const job = new AbortController();
/** Each handle is held from before it is opened: Chromium never answers for one that is collected meanwhile. */
const opened = new Map<FileSystemFileHandle, OpenFile | null>();
/** A few buffers go round: `filled` from being read into until they are written, and then `spare`. */
const filled = new Set<ArrayBufferLike>();
const spare: ArrayBufferLike[] = [];

async function open(handle: FileSystemFileHandle): Promise<OpenFile> {
  opened.set(handle, null);
  const file = await (handle as Handle).createSyncAccessHandle();
  opened.set(handle, file);
  return file;
}

async function* slicesOf(handle: FileSystemFileHandle, size: number): AsyncGenerator<Uint8Array> {
  const file = await open(handle);
  for (let at = 0; at < size; at += SLICE_BYTES) {
    const slice = new Uint8Array(spare.pop() ?? new ArrayBuffer(SLICE_BYTES), 0, Math.min(SLICE_BYTES, size - at));
    if (file.read(slice, { at }) < slice.length) throw new Error(`${handle.name} could not be read whole`);
    filled.add(slice.buffer);
    yield slice;
  }
  file.close();
  opened.delete(handle);
}

/** Stored, since photos and clips do not shrink, and streamed from disk to disk. */
async function pack(paths: readonly string[], to: string): Promise<void> {
  const entries = [];
  for (const path of paths) {
    const handle = await openFile(path);
    const { name, size, lastModified } = await handle.getFile();
    entries.push({ name, size, lastModified, input: slicesOf(handle, size) });
  }
  const total = entries.reduce((sum, { size }) => sum + size, 0);
  const target = await open(await openFile(to, { create: true }));
  target.truncate(0);
  // A file that grows by writes has the browser check its quota time and again.
  target.truncate(total);
  const zip = makeZip(entries).getReader();
  let at = 0;
  let toldAtMs = 0;
  for (let next = await zip.read(); !next.done; next = await zip.read()) {
    const bytes = next.value;
    if (target.write(bytes, { at }) < bytes.length) throw new DOMException('A write fell short', 'QuotaExceededError');
    at += bytes.length;
    if (filled.delete(bytes.buffer)) spare.push(bytes.buffer);
    if (performance.now() - toldAtMs < TELL_EVERY_MS) continue;
    tell(Math.min(1, at / total));
    // A stop is heard only while the thread rests.
    await new Promise((resolve) => setTimeout(resolve));
    job.signal.throwIfAborted();
    toldAtMs = performance.now();
  }
  target.flush();
}

function problemOf({ name, message }: Error): Problem {
  const code = PROBLEMS[name];
  return code ? { code } : { code: 'unexpected', values: { detail: message } };
}

addEventListener('message', ({ data }: MessageEvent<ZipOrder>) => {
  if (data === 'stop') return job.abort();
  void pack(data.paths, data.to)
    .then(() => null, problemOf)
    .then((end) => {
      opened.forEach((file) => file?.close());
      tell({ end });
    });
});
