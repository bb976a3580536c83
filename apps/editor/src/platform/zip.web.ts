import type { CallOptions } from '@video-stamp/engine/client';
import { ProblemError } from '@video-stamp/model';
import { files } from './files.web';
import type { ZipNews, ZipOrder } from './zip.types';

/** A page can reach files only through blobs, and each read or write of one holds memory until a full collection. */
export async function packZip(
  paths: readonly string[],
  to: string,
  { signal, onProgress }: Required<CallOptions>,
): Promise<void> {
  signal.throwIfAborted();
  const worker = new Worker(new URL('./zipWorker.web', window.location.href));
  const order = (message: ZipOrder): void => worker.postMessage(message);
  const stop = (): void => order('stop');
  signal.addEventListener('abort', stop);
  try {
    await new Promise<void>((resolve, reject) => {
      worker.onerror = () => reject(new ProblemError('engine-stopped'));
      worker.onmessage = ({ data }: MessageEvent<ZipNews>) => {
        if (typeof data === 'number') onProgress(data);
        else if (data.end) reject(new ProblemError(data.end.code, data.end.values));
        else resolve();
      };
      order({ paths, to });
    });
    signal.throwIfAborted();
  } catch (error) {
    await files.remove(to);
    throw error;
  } finally {
    signal.removeEventListener('abort', stop);
    worker.terminate();
  }
}
