import type { Bytes } from '../../context';

/** What an ADTS header says of a stream. For HE-AAC that is its core; decoders find the rest in the packets. */
export type AdtsFormat = { rateIndex: number; channelLayout: number };

export const AAC_RATES = [96000, 88200, 64000, 48000, 44100, 32000, 24000, 22050, 16000, 12000, 11025, 8000, 7350];

/** Packets with no bands in them, for mono and for stereo. */
export const SILENT_PACKETS: Record<number, Bytes> = {
  1: Uint8Array.of(0x01, 0x40, 0x20, 0x07),
  2: Uint8Array.of(0x21, 0x10, 0x04, 0x60, 0x8c, 0x1c),
};

const HEADER_BYTES = 7;
const [LC, HE, HE_V2] = [2, 5, 29];

/** From an AudioSpecificConfig. Null if ADTS cannot carry such a stream. */
export function formatOfConfig([first = 0, second = 0]: Uint8Array): AdtsFormat | null {
  const [type, rateIndex, channelLayout] = [first >> 3, ((first & 7) << 1) | (second >> 7), (second >> 3) & 15];
  const fits = [LC, HE, HE_V2].includes(type) && rateIndex < AAC_RATES.length && channelLayout < 8;
  return fits ? { rateIndex, channelLayout } : null;
}

export const formatOfHeader = ([, , third = 0, fourth = 0]: Uint8Array): AdtsFormat => ({
  rateIndex: (third >> 2) & 15,
  channelLayout: ((third & 1) << 2) | (fourth >> 6),
});

export function adtsHeader({ rateIndex, channelLayout }: AdtsFormat, packetBytes: number): Bytes {
  const size = HEADER_BYTES + packetBytes;
  const format = [((LC - 1) << 6) | (rateIndex << 2) | (channelLayout >> 2), (channelLayout << 6) | (size >> 11)];
  return Uint8Array.of(0xff, 0xf1, ...format, size >> 3, (size << 5) | 0x1f, 0xfc);
}
