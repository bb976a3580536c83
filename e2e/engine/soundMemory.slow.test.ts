import { expect, test } from 'vitest';
import { CAN_MEASURE_MEMORY, memoryOfTree } from '../../bench/measure/memory';
import { setEditList } from '../support/boxes';
import { startEngine } from '../support/engine';
import { makeSoundClip, tone } from '../support/sound';
import { ffmpeg, scratch } from '../support/tools';

async function peakWhileDecoding(seconds: number) {
  // Repeating a piece is quicker than encoding minutes.
  const piece = makeSoundClip('piece.mp4', '-c:a aac -ac 2', { sound: tone('1'), seconds: 8, fps: 1 });
  const source = scratch('long.mp4');
  ffmpeg('-stream_loop', seconds / 8 - 1, '-i', piece, '-c', 'copy', source);
  setEditList(source, [
    [0, 1],
    [2, seconds],
  ]);
  const app = await startEngine({ host: 'webview-ios16' });
  let peak = 0;
  const sampler = setInterval(() => (peak = Math.max(peak, memoryOfTree(app.pid))), 100);
  try {
    await app.render({ sources: [source], output: scratch('out.mp4') });
  } finally {
    clearInterval(sampler);
    await app.close();
  }
  return peak / 1e6;
}

test.runIf(CAN_MEASURE_MEMORY)('decoding AAC on the page keeps memory flat', async () => {
  const [short, long] = [await peakWhileDecoding(120), await peakWhileDecoding(720)];
  console.info(`${Math.round(short)} MB for 2 minutes, ${Math.round(long)} MB for 12`);
  // The ten minutes between them are 230 MB of samples.
  expect(long - short).toBeLessThan(80);
});
