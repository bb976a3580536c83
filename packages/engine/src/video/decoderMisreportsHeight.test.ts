import { expect, onTestFinished, test, vi } from 'vitest';
import { decoderMisreportsHeight } from './decoderMisreportsHeight';

test('a trial that never ends is given up, and its decoder is closed', async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers().unstubAllGlobals());
  const close = vi.fn();
  class StalledDecoder {
    configure() {}
    decode() {}
    flush = () => new Promise(() => {});
    close = close;
  }
  vi.stubGlobal('VideoDecoder', StalledDecoder).stubGlobal('EncodedVideoChunk', Object);
  const answer = decoderMisreportsHeight();
  await vi.advanceTimersByTimeAsync(21_000);
  expect(close).toHaveBeenCalledOnce();
  expect(await answer).toBe(false);
});
