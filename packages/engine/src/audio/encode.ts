import { aacBitrate, type SourceMs } from '@video-stamp/model';
import { AudioSample, AudioSampleSource, canEncodeAudio, Quality } from 'mediabunny';
import { toSourceMs } from '../clip/openClip';
import type { Io } from '../context';
import { loadFillIn } from '../loadFillIn';
import { framesIn, type Block, type Blocks, type SoundFormat } from './block';
import type { Sound } from './sound';

/** Floating-point sources can hold anything, and an encoder stops at a value that is not a number. */
function toPlanes(block: Block): Float32Array {
  const planes = new Float32Array(block.length * framesIn(block));
  block.forEach((channel, index) => planes.set(channel, index * channel.length));
  for (let i = 0; i < planes.length; i++) planes[i] = Math.max(-1, Math.min(1, planes[i]! || 0));
  return planes;
}

/** The encoding end: blocks in, AAC out. */
export async function encodeSound(
  blocks: Blocks,
  format: SoundFormat,
  io: Io,
): Promise<Pick<Sound, 'source' | 'writing'>> {
  const quality = new Quality({ bitrate: aacBitrate(format.numberOfChannels) });
  if (!(await canEncodeAudio('aac', { ...format, quality }))) await loadFillIn('aacEncoder', io);
  const source = new AudioSampleSource({ codec: 'aac', quality });

  async function* write(): AsyncGenerator<SourceMs, void> {
    let frames = 0;
    for await (const block of blocks) {
      const timestamp = frames / format.sampleRate;
      using sample = new AudioSample({ ...format, format: 'f32-planar', data: toPlanes(block), timestamp });
      await source.add(sample);
      frames += framesIn(block);
      yield toSourceMs(frames / format.sampleRate);
    }
  }
  return { source, writing: write() };
}
