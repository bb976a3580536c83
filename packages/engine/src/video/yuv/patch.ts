/**
 * An overlay made ready for pictures of one shape. It lists only the words of four bytes that it changes, so that a
 * stamp costs next to nothing, and a grid over the whole frame is blended four bytes at a time.
 */
export type Patch = {
  /** Threes: the first word, the word after the last, and how far all their bytes are covered (of 255), or `MIXED`. */
  runs: Int32Array;
  /** For each word, how far each of its bytes is covered. */
  covers: Int32Array;
  /** For each word, its bytes' colour, already multiplied by their cover. */
  colours: Int32Array;
};

const MIXED = -1;

/** Takes the bytes of a patch in the order in which they lie. */
export class PatchBuilder {
  private readonly runs: number[] = [];
  private readonly covers: Int32Array;
  private readonly colours: Int32Array;
  private count = 0;
  private word = -1;

  constructor(mostWords: number) {
    this.covers = new Int32Array(mostWords);
    this.colours = new Int32Array(mostWords);
  }

  put(at: number, cover: number, colour: number): void {
    if (at >> 2 !== this.word) this.moveTo(at >> 2);
    this.covers[this.count]! |= cover << (8 * (at & 3));
    this.colours[this.count]! |= colour << (8 * (at & 3));
  }

  finish(): Patch {
    this.moveTo(-1);
    const { runs, covers, colours, count } = this;
    return { runs: Int32Array.from(runs), covers: covers.slice(0, count), colours: colours.slice(0, count) };
  }

  private moveTo(next: number): void {
    const { runs, word } = this;
    this.word = next;
    if (word === -1) return;
    const four = this.covers[this.count++]!;
    const cover = Math.imul(four & 255, 0x01010101) === four ? four & 255 : MIXED;
    const last = runs.length - 3;
    if (last >= 0 && runs[last + 1] === word && runs[last + 2] === cover) runs[last + 1] = word + 1;
    else runs.push(word, word + 1, cover);
  }
}

/** `value / 255`, rounded. */
const over255 = (value: number): number => (value + 128 + ((value + 128) >> 8)) >> 8;

const EVEN_BYTES = 0x00ff00ff;

export function applyPatch(data: Uint8Array, { runs, covers, colours }: Patch): void {
  const words = new Int32Array(data.buffer, data.byteOffset, data.length >> 2);
  const coverBytes = new Uint8Array(covers.buffer);
  const colourBytes = new Uint8Array(colours.buffer);
  for (let run = 0, i = 0; run < runs.length; run += 3) {
    const start = runs[run]!;
    const end = runs[run + 1]!;
    if (runs[run + 2] === MIXED) {
      for (let at = 4 * start, from = 4 * i, stop = Math.min(4 * end, data.length); at < stop; at++, from++) {
        data[at] = over255(data[at]! * (255 - coverBytes[from]!)) + colourBytes[from]!;
      }
      i += end - start;
      continue;
    }
    const keep = 255 - runs[run + 2]!;
    for (let at = start; at < end; at++, i++) {
      // `over255` on two bytes at once, each with a spare byte above it.
      const word = words[at]!;
      const even = (Math.imul(word & EVEN_BYTES, keep) + 0x00800080) | 0;
      const odd = (Math.imul((word >> 8) & EVEN_BYTES, keep) + 0x00800080) | 0;
      const kept =
        (((even + ((even >> 8) & EVEN_BYTES)) >> 8) & EVEN_BYTES) | ((odd + ((odd >> 8) & EVEN_BYTES)) & ~EVEN_BYTES);
      words[at] = kept + colours[i]!;
    }
  }
}

/** Lets `other` show wherever the patch covers, and as far as it does. The patch's own colours are not used. */
export function mixThrough(data: Uint8Array, other: Uint8Array, { runs, covers }: Patch): void {
  const coverBytes = new Uint8Array(covers.buffer);
  for (let run = 0, i = 0; run < runs.length; run += 3) {
    for (let at = 4 * runs[run]!, stop = Math.min(4 * runs[run + 1]!, data.length); at < stop; at++, i++) {
      data[at] = over255(data[at]! * (255 - coverBytes[i]!) + other[at]! * coverBytes[i]!);
    }
  }
}
