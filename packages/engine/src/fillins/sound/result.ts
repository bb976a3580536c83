import type { Block, Pcm } from '../../audio/block';

type Result = { channelData: Float32Array[]; sampleRate: number; errors: { message: string }[] };

/** For each count of channels, where Vorbis and Opus keep each of WAV's. */
const VORBIS_ORDER: Record<number, number[]> = {
  3: [0, 2, 1],
  5: [0, 2, 1, 3, 4],
  6: [0, 2, 1, 5, 3, 4],
  7: [0, 2, 1, 6, 5, 3, 4],
  8: [0, 2, 1, 7, 5, 6, 3, 4],
};

export const fromVorbisOrder = (block: Block): Block =>
  VORBIS_ORDER[block.length]?.map((index) => block[index]!) ?? block;

/** The WebAssembly decoders list their errors and carry on. */
export function toPcm({ channelData, sampleRate, errors }: Result): Pcm {
  if (errors[0]) throw new Error(errors[0].message);
  return { channels: channelData, sampleRate };
}
