/**
 * An overlay made ready for pictures of one shape. It lists only the words of four bytes that it changes, so that a
 * stamp costs next to nothing. A byte's cover runs to 255, and its colour is already multiplied by that.
 */
export type Patch = {
  /** Threes: the first word of a stretch that is covered evenly, the word after its last, and that cover. */
  stretches: Int32Array;
  /** The colours of each word in those stretches. */
  colours: Int32Array;
  /** Threes for every other word: its place, its four covers and its four colours. */
  singles: Int32Array;
};

/** A shorter one costs more to start than it saves. */
const SHORTEST_STRETCH = 8;

const EACH_BYTE = 0x01010101;
const EVEN_BYTES = 0x00ff00ff;

/** Takes the bytes of a patch in the order in which they lie. */
export class PatchBuilder {
  private readonly words: Int32Array;
  private end = 0;

  constructor(mostWords: number) {
    this.words = new Int32Array(3 * mostWords);
  }

  put(at: number, cover: number, colour: number): void {
    const { words } = this;
    if (this.end === 0 || words[this.end - 3] !== at >> 2) words[(this.end += 3) - 3] = at >> 2;
    words[this.end - 2]! |= cover << (8 * (at & 3));
    words[this.end - 1]! |= colour << (8 * (at & 3));
  }

  finish(): Patch {
    const { words, end } = this;
    const stretches: number[] = [];
    const colours = new Int32Array(end / 3);
    let [colourCount, singlesEnd] = [0, 0];
    for (let from = 0, to = 3; from < end; from = to, to += 3) {
      const covers = words[from + 1]!;
      const isEven = Math.imul(covers & 255, EACH_BYTE) === covers;
      while (isEven && to < end && words[to] === words[to - 3]! + 1 && words[to + 1] === covers) to += 3;
      if (to - from >= 3 * SHORTEST_STRETCH) {
        stretches.push(words[from]!, words[to - 3]! + 1, covers & 255);
        for (let i = from; i < to; i += 3) colours[colourCount++] = words[i + 2]!;
      } else {
        for (let i = from; i < to; i++) words[singlesEnd++] = words[i]!;
      }
    }
    return {
      stretches: Int32Array.from(stretches),
      colours: colours.slice(0, colourCount),
      singles: words.slice(0, singlesEnd),
    };
  }
}

/** Divides four products by 255 and packs them. `even` holds those of bytes 0 and 2, and `odd` those of 1 and 3. */
function over255(even: number, odd: number): number {
  const low = (even + 0x00800080) | 0;
  const high = (odd + 0x00800080) | 0;
  return (((low + ((low >> 8) & EVEN_BYTES)) >> 8) & EVEN_BYTES) | ((high + ((high >> 8) & EVEN_BYTES)) & ~EVEN_BYTES);
}

/** Each byte of `word` times its own share. */
const scaleEach = (word: number, shares: number): number =>
  over255(
    Math.imul(word & 0xff, shares & 0xff) | Math.imul(word & 0xff0000, (shares >> 16) & 0xff),
    Math.imul((word >> 8) & 0xff, (shares >> 8) & 0xff) | Math.imul((word >> 8) & 0xff0000, shares >>> 24),
  );

/** A picture's buffer has room for its last word, even where the picture ends inside it. */
const wordsOf = ({ buffer, byteOffset, length }: Uint8Array): Int32Array =>
  new Int32Array(buffer, byteOffset, (length + 3) >> 2);

/**
 * A grid can cover every word of every frame, so this loop counts in 256ths, which need no division. A byte comes out
 * at most one level from the exact one, and never carries into the next.
 */
function applyStretch(words: Int32Array, at: number, end: number, colours: Int32Array, i: number, cover: number): void {
  const keep = Math.round(((255 - cover) * 256) / 255);
  for (; at < end; at++, i++) {
    const word = words[at]!;
    const even = ((Math.imul(word & EVEN_BYTES, keep) + 0x00800080) >> 8) & EVEN_BYTES;
    const odd = (Math.imul((word >> 8) & EVEN_BYTES, keep) + 0x00800080) & ~EVEN_BYTES;
    words[at] = ((even | odd) + colours[i]!) | 0;
  }
}

export function applyPatch(data: Uint8Array, { stretches, colours, singles }: Patch): void {
  const words = wordsOf(data);
  for (let next = 0, i = 0; next < stretches.length; next += 3) {
    applyStretch(words, stretches[next]!, stretches[next + 1]!, colours, i, stretches[next + 2]!);
    i += stretches[next + 1]! - stretches[next]!;
  }
  for (let i = 0; i < singles.length; i += 3) {
    const at = singles[i]!;
    words[at] = scaleEach(words[at]!, ~singles[i + 1]!) + singles[i + 2]!;
  }
}

/** Lets `other` show wherever the patch covers, and as far as it does. The patch's own colours are not used. */
export function mixThrough(data: Uint8Array, other: Uint8Array, { stretches, singles }: Patch): void {
  const [words, others] = [wordsOf(data), wordsOf(other)];
  const mix = (at: number, covers: number): void => {
    words[at] = scaleEach(words[at]!, ~covers) + scaleEach(others[at]!, covers);
  };
  for (let i = 0; i < stretches.length; i += 3) {
    for (let at = stretches[i]!; at < stretches[i + 1]!; at++) mix(at, Math.imul(stretches[i + 2]!, EACH_BYTE));
  }
  for (let i = 0; i < singles.length; i += 3) mix(singles[i]!, singles[i + 1]!);
}
