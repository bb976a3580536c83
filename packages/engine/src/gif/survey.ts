import { bitsAt, isStop, MAX_CODES, spansOf, type Coded, type Packed, type Run, type Take } from './codes';
import { MAX_COLOURS } from './format';

/**
 * `counts` are 0 for just those indices that no pixel uses, since an index first appears as a root code. The others
 * are estimates: all of a string's pixels are put down to its first index.
 */
export type Survey = Omit<Coded, 'packed'> & { counts: Int32Array };

/** Of any run but the last. Shorter ones would take more memory to list than their codes do. */
const LEAST_CODES = 512;

/** For each code, its string's length and then 8 bits of its first index. */
const table = new Int32Array(MAX_CODES);
const inRun = new Int32Array(MAX_COLOURS);

/** Adds up the pixels that the codes give. It also stops at a code that is not in the table. */
function countStrings(view: DataView, bit: number, bits: number, from: number, to: number, clear: number): number {
  const strings = table;
  const counts = inRun;
  const first = clear + 2;
  for (; from < to; from++, bit += bits) {
    const code = bitsAt(view, bit, bits);
    const next = first + from;
    if (isStop(code, clear) || code >= next) break;
    const string = strings[code]!;
    if (next < strings.length) strings[next] = string + (1 << 8);
    counts[string & 255]! += string >> 8;
  }
  return from;
}

/** Moves the counts of a run to the frame's, and sets `mark` on each index that it has. Answers with their sum. */
function tally(counts: Int32Array, marks: Int32Array, mark: number): number {
  const found = inRun;
  let pixels = 0;
  for (let index = 0; index < found.length; index++) {
    const count = found[index]!;
    counts[index]! += count;
    marks[index]! |= mark & (-count >> 31);
    pixels += count;
  }
  found.fill(0);
  return pixels;
}

/** Walks a frame's codes, whose roots are at most 8 bits, and makes no pixel. Null unless they give just `pixels`. */
export function surveyLzw(packed: Packed, pixels: number): Survey | null {
  const clear = 1 << packed.rootBits;
  for (let code = 0; code < clear; code++) table[code] = (1 << 8) | code;
  const take: Take = (bit, bits, from, to) => countStrings(packed.view, bit, bits, from, to, clear);
  const runs: Run[] = [];
  const [counts, marks] = [new Int32Array(MAX_COLOURS), new Int32Array(MAX_COLOURS)];
  let to = 0;
  for (const span of spansOf(packed, 0, take)) {
    // Runs that are 32 apart share a mark.
    runs.push({ span, from: to, to: (to += tally(counts, marks, 1 << runs.length)) });
    if (to > pixels || (to < pixels && span.length < LEAST_CODES)) return null;
  }
  return to === pixels ? { runs, counts, mayUse: (run, index) => (marks[index]! & (1 << run)) !== 0 } : null;
}
