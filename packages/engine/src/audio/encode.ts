import { aacBitrate, describeError, ProblemError, type SourceMs } from '@video-stamp/model';
import {
  AdtsOutputFormat,
  AudioSample,
  AudioSampleSource,
  EncodedAudioPacketSource,
  NullTarget,
  Output,
  Quality,
  type EncodedPacket,
} from 'mediabunny';
import { toSourceMs } from '../clip/openClip';
import type { Io } from '../context';
import { DeviceFault } from '../device/fault';
import { watch, watchEach } from '../device/watchdog';
import { loadFillIn } from '../loadFillIn';
import { framesIn, toFrames, type Block, type Blocks, type SoundFormat } from './block';
import { platformEncodesAac } from './platformEncoder';
import type { Sound } from './sound';
import { SoundCheck } from './SoundCheck';

/** Floating-point sources can hold anything, and an encoder stops at a value that is not a number. */
function toPlanes(block: Block): Float32Array {
  const planes = new Float32Array(block.length * framesIn(block));
  block.forEach((channel, index) => planes.set(channel, index * channel.length));
  for (let i = 0; i < planes.length; i++) planes[i] = Math.max(-1, Math.min(1, planes[i]! || 0));
  return planes;
}

const guard = (work: Promise<void>): Promise<void> =>
  watch('sound', work).catch((error: unknown) => {
    if (error instanceof ProblemError) throw error;
    throw new DeviceFault('sound', 'sound-encoder-failed', { detail: describeError(error) });
  });

/** The encoding end: `frames` of sound in, and AAC of just that length out. */
export async function encodeSound(
  blocks: Blocks,
  frames: number,
  format: SoundFormat,
  io: Io,
): Promise<Required<Pick<Sound, 'source' | 'writing' | 'check'>>> {
  const bitrate = aacBitrate(format.numberOfChannels);
  const quality = new Quality({ bitrate });
  if (!(await watch('sound', platformEncodesAac(format, bitrate)).catch(() => false)))
    await loadFillIn('aacEncoder', io);
  const source = new EncodedAudioPacketSource('aac');
  const check = new SoundCheck(frames, format);
  const encoded: [EncodedPacket, EncodedAudioChunkMetadata | undefined][] = [];

  async function passOn(): Promise<void> {
    for (const [packet, meta] of encoded.splice(0)) {
      const left = (frames - toFrames(packet.timestamp, format)) / format.sampleRate;
      if (left > 0) await source.add(packet.clone({ duration: Math.min(packet.duration, left) }), meta);
    }
  }

  async function* write(): AsyncGenerator<SourceMs, void> {
    // Mediabunny's encoder writes its padding straight to its output, so it gets one that keeps nothing.
    const encoder = new AudioSampleSource({
      codec: 'aac',
      quality,
      onEncodedPacket: (packet, meta) => encoded.push([packet, meta]),
    });
    const nowhere = new Output({ format: new AdtsOutputFormat(), target: new NullTarget() });
    nowhere.addAudioTrack(encoder);
    try {
      await nowhere.start();
      let added = 0;
      for await (const block of watchEach('sound', blocks)) {
        check.hear(block);
        const timestamp = added / format.sampleRate;
        using sample = new AudioSample({ ...format, format: 'f32-planar', data: toPlanes(block), timestamp });
        await guard(encoder.add(sample));
        await passOn();
        added += framesIn(block);
        yield toSourceMs(added / format.sampleRate);
      }
      await guard(nowhere.finalize());
      await passOn();
    } finally {
      // Not awaited, since a stalled encoder may never close.
      if (nowhere.state === 'started') void nowhere.cancel().catch(() => undefined);
    }
  }
  return { source, writing: write(), check };
}
