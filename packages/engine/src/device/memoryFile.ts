import { BufferTarget, Mp4OutputFormat, Output } from 'mediabunny';
import type { Bytes, ReadableFile } from '../context';
import { abandon } from './abandon';

export const memoryFile = (bytes: Bytes): ReadableFile => ({
  size: bytes.length,
  read: (start, end) => Promise.resolve(bytes.slice(start, end)),
});

/** A short MP4 that is never saved. `write` adds its tracks, starts it, fills it and finalizes it. */
export async function memoryMp4(write: (output: Output) => Promise<void>): Promise<ReadableFile> {
  const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
  try {
    await write(output);
  } catch (error) {
    await abandon(output, error);
    throw error;
  }
  return memoryFile(new Uint8Array(output.target.buffer!));
}
