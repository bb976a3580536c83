import {
  BufferTarget,
  EncodedAudioPacketSource,
  EncodedPacket,
  Mp4OutputFormat,
  Output,
  type Target,
} from 'mediabunny';
import { afterAll, expect, test, vi } from 'vitest';
import type { WritableFile } from '../context';
import { fileTarget } from './fileTarget';

// An MP4 holds the time at which it was made.
vi.setSystemTime(0);
afterAll(() => void vi.useRealTimers());

async function mux(target: Target) {
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const source = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(source);
  await output.start();
  const description = Uint8Array.of(0x11, 0x90);
  const decoderConfig = { codec: 'mp4a.40.2', sampleRate: 48_000, numberOfChannels: 2, description };
  for (let index = 1; index < 100; index++) {
    const packet = new EncodedPacket(new Uint8Array(index).fill(index), 'key', index / 10, 0.1);
    await source.add(packet, { decoderConfig });
  }
  await output.finalize();
}

const fileWith = (write: WritableFile['write']) => ({ write, appendFrom: vi.fn(), close: vi.fn() });

test.each([3, 64, 1000, 100_000])('writes what the muxer wrote, in chunks of %i bytes', async (chunkBytes) => {
  const reference = new BufferTarget();
  await mux(reference);
  const written: number[] = [];
  const file = fileWith(async (position, bytes) => {
    await new Promise((resolve) => setImmediate(resolve));
    expect(position).toBeLessThanOrEqual(written.length);
    written.splice(position, bytes.length, ...bytes);
  });
  await mux(fileTarget(file, chunkBytes));
  expect(written).toEqual([...new Uint8Array(reference.buffer!)]);
});

test.each([64, 100_000])('reports a failed write and makes no other, in chunks of %i bytes', async (chunkBytes) => {
  const write = vi.fn(() => Promise.reject(new Error('full')));
  await expect(mux(fileTarget(fileWith(write), chunkBytes))).rejects.toThrow('full');
  expect(write).toHaveBeenCalledOnce();
});
