import { ProblemError } from '@video-stamp/model';

// Not object URLs: each one that is fetched keeps a buffer of up to a megabyte, which a batch turns into hundreds.
const waiting = new Map<string, File>();
let count = 0;

/** A URI for a file that the user gave us. */
export function holdPicked(file: File): string {
  const uri = `picked:${++count}`;
  waiting.set(uri, file);
  return uri;
}

/** Once for each URI. */
export function takePicked(uri: string): File {
  const file = waiting.get(uri);
  if (!file) throw new ProblemError('source-missing');
  waiting.delete(uri);
  return file;
}
