import type { Size } from '@video-stamp/model';
import { contentsOf } from './units';

/** Reads zeros past the end, so a header that is cut short gives nonsense rather than an error. */
class Bits {
  at = 0;

  constructor(private readonly bytes: Uint8Array) {}

  read(count: number): number {
    let value = 0;
    for (const end = this.at + count; this.at < end; this.at++) {
      value = value * 2 + (((this.bytes[this.at >> 3] ?? 0) >> (7 - (this.at & 7))) & 1);
    }
    return value;
  }

  /** An Exp-Golomb code. */
  code(): number {
    let zeros = 0;
    while (zeros < 32 && this.read(1) === 0) zeros++;
    return 2 ** zeros - 1 + this.read(zeros);
  }

  skipCodes(count: number): void {
    for (let i = 0; i < count; i++) this.code();
  }
}

/** As much of a sequence parameter set (H.264, 7.3.2.1.1) as is needed to tell a field from a frame, and to crop. */
export type Sequence = {
  interlaced: boolean;
  frameNumberBits: number;
  separatePlanes: boolean;
  coded: Size;
  /** After cropping, if the pictures are 4:2:0. */
  shown: Size;
  /** Where the cropping flag and its offsets are in the unit's contents. */
  cropBits: { start: number; end: number };
};

const PROFILES_WITH_CHROMA_FORMAT = [44, 83, 86, 100, 110, 118, 122, 128, 134, 135, 138, 139, 244];
const MAX_SPS_BYTES = 4096;
const MAX_SLICE_HEADER_BYTES = 24;

function skipScalingLists(bits: Bits, count: number): void {
  for (let list = 0; list < count; list++) {
    if (!bits.read(1)) continue;
    for (let left = list < 6 ? 16 : 64, scale = 8; left > 0 && scale !== 0; left--) {
      const code = bits.code();
      scale = (scale + (code % 2 ? (code + 1) / 2 : -code / 2)) & 255;
    }
  }
}

function skipPictureOrder(bits: Bits): void {
  const type = bits.code();
  if (type === 0) bits.code();
  if (type !== 1) return;
  bits.read(1);
  bits.skipCodes(2);
  bits.skipCodes(Math.min(bits.code(), 255));
}

export function parseSequence(unit: Uint8Array): Sequence {
  const bits = new Bits(contentsOf(unit, MAX_SPS_BYTES));
  const profile = bits.read(24) >> 16;
  bits.code(); // Its id.
  let separatePlanes = false;
  if (PROFILES_WITH_CHROMA_FORMAT.includes(profile)) {
    const is444 = bits.code() === 3;
    separatePlanes = is444 && bits.read(1) === 1;
    bits.skipCodes(2); // Bit depths.
    bits.read(1); // Lossless.
    if (bits.read(1)) skipScalingLists(bits, is444 ? 12 : 8);
  }
  const frameNumberBits = Math.min(bits.code(), 12) + 4;
  skipPictureOrder(bits);
  bits.code(); // Reference frames.
  bits.read(1); // Gaps in frame numbers.
  const [across, down, interlaced] = [bits.code() + 1, bits.code() + 1, bits.read(1) === 0];
  const fields = interlaced ? 2 : 1;
  const coded = { width: 16 * across, height: 16 * down * fields };
  bits.read(fields); // Adaptive fields, and direct inference.
  const start = bits.at;
  const [cutAcross, cutDown] = bits.read(1) ? [bits.code() + bits.code(), bits.code() + bits.code()] : [0, 0];
  const shown = { width: coded.width - 2 * cutAcross, height: coded.height - 2 * fields * cutDown };
  return { interlaced, frameNumberBits, separatePlanes, coded, shown, cropBits: { start, end: bits.at } };
}

export type Field = { frameNumber: number; isBottom: boolean };

/** The field that a slice of an interlaced sequence belongs to, or null if it codes a whole frame (7.3.3). */
export function fieldOfSlice(unit: Uint8Array, { frameNumberBits, separatePlanes }: Sequence): Field | null {
  const bits = new Bits(contentsOf(unit, MAX_SLICE_HEADER_BYTES));
  bits.skipCodes(3); // First macroblock, type and parameter set.
  if (separatePlanes) bits.read(2);
  const frameNumber = bits.read(frameNumberBits);
  return bits.read(1) ? { frameNumber, isBottom: bits.read(1) === 1 } : null;
}
