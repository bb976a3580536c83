import { flipRoots, type Coded, type Packed, type Run } from './codes';
import { BitWriter, putCodes, rootBitsFor, toBlock } from './lzwEncode';
import { putWidened } from './widen';
import type { StandIns } from './standIns';

/** The runs from number `first` up to `next`, which give the pixels from `from` up to `to`. */
export type Band = { first: number; next: number; from: number; to: number };

/** With roots of 8 bits, a clear code after any of these pixels adds 9 bits, so they can end at any place in a byte. */
const SPACER_PIXELS = 8;

/** Fewer are not worth the bytes that it takes to keep their place. */
const LEAST_BITS_LEFT_IN_PLACE = 8 * 4096;

/** Whether a frame's data has roots that the format allows. Players also read others. */
export const maySplice = (data: Uint8Array): boolean => data[0]! >= 2 && data[0]! <= 8;

/** The runs that are wanted, joined where they follow each other. */
export function bandsOf(runs: Run[], isWanted: (run: Run) => boolean): Band[] {
  const bands: Band[] = [];
  runs.forEach((run, n) => {
    if (!isWanted(run)) return;
    const { first, from } = bands.at(-1)?.next === n ? bands.pop()! : { first: n, from: run.from };
    bands.push({ first, next: n + 1, from, to: run.to });
  });
  return bands;
}

/** Codes `indices` and a clear code, which ends at the same place in a byte as `bit` if it can. */
function putAligned(writer: BitWriter, indices: Uint8Array, rootBits: number, bit: number): void {
  const [clear, bits] = [1 << rootBits, rootBits + 1];
  if (rootBits !== 8 || indices.length <= SPACER_PIXELS) return putCodes(writer, indices, rootBits, clear);
  putCodes(writer, indices.subarray(0, -SPACER_PIXELS), rootBits, clear);
  const extra = (bit - writer.bit - bits * (SPACER_PIXELS + 1)) & 7;
  for (let n = 0; n < SPACER_PIXELS; n++) {
    writer.put(indices[indices.length - SPACER_PIXELS + n]!, bits);
    if (n < extra) writer.put(clear, bits);
  }
  writer.put(clear, bits);
}

/** A frame's data in pieces: what is written to `writer`, between whole sub-blocks that are views of the source's. */
class Pieces {
  private readonly pieces: Uint8Array[];
  /** Where a sub-block starts in the source's data, and where its bytes do when unpacked. */
  private at = 1;
  private start = 0;
  private flip = 0;

  /** The codes at the bits `flipped` are to be as `packed` has them. */
  constructor(
    private readonly writer: BitWriter,
    private readonly packed: Packed,
    private readonly flipped: number[],
    rootBits: number,
  ) {
    this.pieces = [Uint8Array.of(rootBits)];
  }

  /** Adds the source's bits from `from` up to `to`, which come after any that were added before. */
  copy(from: number, to: number): void {
    const { writer, packed } = this;
    if (to - from < LEAST_BITS_LEFT_IN_PLACE || (writer.bit - from) & 7) return writer.copy(packed.view, from, to);
    while (8 * this.start < from) this.skipBlock();
    writer.copy(packed.view, from, 8 * this.start);
    this.pieces.push(toBlock(0, writer.take()).subarray(1, -1));
    this.keepBlocks(to >> 3);
    writer.copy(packed.view, 8 * this.start, to);
  }

  finish(): Uint8Array[] {
    this.pieces.push(toBlock(0, this.writer.take()).subarray(1));
    return this.pieces.filter(({ length }) => length > 0);
  }

  private skipBlock(): void {
    const length = this.packed.data[this.at]!;
    this.at += length + 1;
    this.start += length;
  }

  /** Adds the sub-blocks that end by byte `last`. In each, the bytes from the first flip to the last are replaced. */
  private keepBlocks(last: number): void {
    const { pieces, flipped } = this;
    const { data, view, rootBits } = this.packed;
    let done = this.at;
    for (let end; data[this.at] && (end = this.start + data[this.at]!) <= last; this.skipBlock()) {
      const { at, start } = this;
      while (this.flip < flipped.length && flipped[this.flip]! + rootBits <= 8 * start) this.flip++;
      let after = this.flip;
      while (after < flipped.length && flipped[after]! < 8 * end) after++;
      if (after === this.flip) continue;
      const from = Math.max(start, flipped[this.flip]! >> 3);
      const to = Math.min(end, (flipped[after - 1]! + rootBits + 7) >> 3);
      pieces.push(data.subarray(done, at + 1 + from - start), new Uint8Array(view.buffer, from, to - from));
      done = at + 1 + to - start;
    }
    pieces.push(data.subarray(done, this.at));
  }
}

function evictFrom({ packed, runs, mayUse }: Coded, bands: Band[], standIns: StandIns): number[] {
  const evicted = [...standIns.keys()];
  const isBanded = new Uint8Array(runs.length);
  for (const { first, next } of bands) isBanded.fill(1, first, next);
  const needed = runs.filter((_, n) => !isBanded[n] && evicted.some((index) => mayUse?.(n, index) ?? true));
  const spans = needed.map(({ span }) => span);
  return flipRoots(packed, spans, standIns);
}

/**
 * A frame's data in pieces, for indices that are all below `colours`. The `bands` are coded anew. The other runs keep
 * their strings, with `standIns` for their indices, and most keep their very bytes.
 */
export function spliceLzw(
  source: Coded,
  bands: (Band & { indices: Uint8Array })[],
  colours: number,
  standIns?: StandIns,
): Uint8Array[] {
  const { packed, runs } = source;
  const rootBits = Math.max(packed.rootBits, rootBitsFor(colours));
  const isWidened = rootBits > packed.rootBits;
  const lastAfter = (next: number): number => (1 << rootBits) + Number(next === runs.length);
  // No pixel takes more than one code, and no run more than one clear code.
  const writer = new BitWriter(2 * (runs.at(-1)!.to + runs.length) + 32 * bands.length + packed.data.length);
  const flipped = standIns && !isWidened ? evictFrom(source, bands, standIns) : [];
  const pieces = new Pieces(writer, packed, flipped, rootBits);

  function keep(first: number, next: number): void {
    if (first === next) return;
    if (isWidened) {
      for (let n = first; n < next; n++)
        putWidened(writer, packed, runs[n]!.span, rootBits, lastAfter(n + 1), standIns);
      return;
    }
    const { end, endBits } = runs[next - 1]!.span;
    pieces.copy(runs[first]!.span.start, end);
    writer.put(lastAfter(next), endBits);
  }

  writer.put(1 << rootBits, rootBits + 1);
  bands.forEach(({ first, next, indices }, n) => {
    keep(bands[n - 1]?.next ?? 0, first);
    const start = runs[next]?.span.start ?? Infinity;
    const end = runs[(bands[n + 1]?.first ?? runs.length) - 1]!.span.end;
    if (!isWidened && end - start >= LEAST_BITS_LEFT_IN_PLACE) putAligned(writer, indices, rootBits, start);
    else putCodes(writer, indices, rootBits, lastAfter(next));
  });
  keep(bands.at(-1)?.next ?? 0, runs.length);
  return pieces.finish();
}
