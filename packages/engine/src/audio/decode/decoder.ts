import type { AudioSample, EncodedPacket } from 'mediabunny';
import { emptyBlock, framesIn, sliceBlock, type Block, type Pcm } from '../block';

/**
 * Decodes a run of packets into one stretch of sound for each, or rejects if any is damaged. A run owes nothing to
 * the one before, so its first packets only warm the decoder up.
 */
export type RunDecoder = { decode(packets: EncodedPacket[]): Promise<Pcm[]>; needsNoWarmUp?: true; close?(): unknown };

export const NO_SOUND: Pcm = { channels: [], sampleRate: 48000 };

/** Returns false where the platform cannot interleave, which the standard allows. */
function copyInterleaved(sample: AudioSample | AudioData, channels: Block): boolean {
  const all = new Float32Array(channels.length * sample.numberOfFrames);
  try {
    sample.copyTo(all, { planeIndex: 0, format: 'f32' });
  } catch {
    return false;
  }
  channels.forEach((channel, index) => {
    for (let i = 0, at = index; i < channel.length; i++, at += channels.length) channel[i] = all[at]!;
  });
  return true;
}

/** Copies a sample's sound, and closes it. */
export function takePcm(sample: AudioSample | AudioData): Pcm {
  const channels = emptyBlock(sample.numberOfChannels, sample.numberOfFrames);
  // WebKit can end the whole page when it is asked for one channel of several, so no trial can find that out.
  if (channels.length === 1 || !copyInterleaved(sample, channels)) {
    channels.forEach((channel, planeIndex) => sample.copyTo(channel, { planeIndex, format: 'f32-planar' }));
  }
  const { sampleRate } = sample;
  sample.close();
  return { channels, sampleRate };
}

/** Shares a run's sound among its packets, which are all of one length. */
export function splitEvenly({ channels, sampleRate }: Pcm, count: number): Pcm[] {
  const frames = framesIn(channels) / count;
  return Array.from({ length: count }, (_, i) => ({
    channels: sliceBlock(channels, i * frames, (i + 1) * frames),
    sampleRate,
  }));
}

/** A codec's set-up bytes, as a copy. */
export function descriptionOf({
  description = new ArrayBuffer(0),
}: Pick<AudioDecoderConfig, 'description'>): Uint8Array {
  return ArrayBuffer.isView(description)
    ? new Uint8Array(description.buffer, description.byteOffset, description.byteLength).slice()
    : new Uint8Array(description).slice();
}
