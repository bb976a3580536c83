import type { Packed, Run } from './codes';
import { BitWriter, putCodes, toBlock } from './lzwEncode';

/** A clear code between any two of these pixels adds 9 bits, so they can end at any place in a byte. */
const SPACER_PIXELS = 8;

/** Where a sub-block starts in a frame's data, and where its bytes lie when unpacked. */
type SubBlock = { at: number; start: number; end: number };

function subBlocksOf(data: Uint8Array): SubBlock[] {
  const blocks: SubBlock[] = [];
  for (let at = 1, start = 0; data[at]; start += data[at]!, at += data[at]! + 1)
    blocks.push({ at, start, end: start + data[at]! });
  return blocks;
}

/** Codes `indices` and a clear code, which ends at the same place in a byte as `bit`. */
function putAligned(writer: BitWriter, indices: Uint8Array, bit: number): void {
  const [clear, bits] = [256, 9];
  putCodes(writer, indices.subarray(0, -SPACER_PIXELS), bits - 1, clear);
  const extra = (bit - writer.bit - bits * (SPACER_PIXELS + 1)) & 7;
  indices.subarray(-SPACER_PIXELS).forEach((index, n) => {
    writer.put(index, bits);
    if (n < extra) writer.put(clear, bits);
  });
  writer.put(clear, bits);
}

/** New `indices` for the runs from `first` up to `next`, or to the end. */
export type Band = { indices: Uint8Array; first: Run; next?: Run };

/**
 * A frame's `data`, whose roots are 8 bits, with a band coded anew and the codes at the bits `flipped` as `packed` has
 * them. The codes after the band keep their places in their bytes, so most pieces are views of `data` itself.
 */
export function spliceLzw(data: Uint8Array, packed: Packed, flipped: number[], band: Band): Uint8Array[] {
  const { indices, first, next } = band;
  const blocks = subBlocksOf(data);
  const opening = blocks.find(({ end }) => 8 * end > first.span.start)!;
  const closing = next ? blocks.find(({ end }) => 8 * end > next.span.start)! : blocks.at(-1)!;

  const writer = new BitWriter(2 * indices.length + 1024);
  writer.copy(packed.view, 8 * opening.start, first.span.start);
  if (next) {
    putAligned(writer, indices, next.span.start);
    writer.copy(packed.view, next.span.start, 8 * closing.end);
  } else putCodes(writer, indices, packed.rootBits, (1 << packed.rootBits) + 1);

  const pieces: Uint8Array[] = [];
  let [done, flip] = [0, 0];
  function replace(from: SubBlock, to: SubBlock, bytes: Uint8Array): void {
    if (done < from.at) pieces.push(data.subarray(done, from.at));
    pieces.push(toBlock(0, bytes).subarray(1, -1));
    done = to.at + 1 + to.end - to.start;
  }
  for (const block of blocks) {
    const { at, start, end } = block;
    while (flip < flipped.length && flipped[flip]! + packed.rootBits <= 8 * start) flip++;
    if (block === opening) replace(opening, closing, writer.bytes);
    else if (at >= done && flip < flipped.length && flipped[flip]! < 8 * end)
      replace(block, block, new Uint8Array(packed.view.buffer, start, end - start));
  }
  return [...pieces, data.subarray(done)];
}
