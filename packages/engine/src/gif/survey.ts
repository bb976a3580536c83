import { MAX_CODES, spansOf, type Packed, type Run } from './codes';
import { MAX_COLOURS } from './format';

/** `uses` is above 0 for each index that the run has. */
type SurveyedRun = Run & { uses: Uint8ClampedArray };

/**
 * `counts` are 0 for just those indices that no pixel uses, since an index first appears as a root code. The others
 * are estimates: all of a string's pixels are put down to its first index.
 */
export type Survey = { runs: SurveyedRun[]; counts: Int32Array };

/** Of any run but the last. Shorter ones would take more memory to list than their codes do. */
const LEAST_CODES = 512;

/** For each code, its string's length and then 8 bits of its first index. */
const table = new Int32Array(MAX_CODES).map((_, code) => (1 << 8) | (code & 255));

/** Adds up the pixels that the codes give. False if one is not in the table. */
function countStrings(codes: Uint16Array, length: number, strings: Int32Array, counts: Int32Array): boolean {
  const first = MAX_COLOURS + 2;
  const adding = Math.min(length, MAX_CODES - first);
  let leastRoom = 0;
  for (let n = 0; n < adding; n++) {
    const code = codes[n]!;
    const string = strings[code]!;
    leastRoom |= first + n - code - 1;
    strings[first + n] = string + (1 << 8);
    counts[string & 255]! += string >> 8;
  }
  for (let n = adding; n < length; n++) counts[strings[codes[n]!]! & 255]! += strings[codes[n]!]! >> 8;
  return leastRoom >= 0;
}

/** Walks a frame's codes, whose roots are 8 bits, and makes no pixel. Null unless they are sound and give just `pixels`. */
export function surveyLzw(packed: Packed, pixels: number): Survey | null {
  const runs: SurveyedRun[] = [];
  const [counts, inRun] = [new Int32Array(MAX_COLOURS), new Int32Array(MAX_COLOURS)];
  let to = 0;
  for (const { span, codes } of spansOf(packed)) {
    const from = to;
    if (!countStrings(codes, span.length, table, inRun.fill(0))) return null;
    for (let index = 0; index < counts.length; index++) {
      counts[index]! += inRun[index]!;
      to += inRun[index]!;
    }
    if (to > pixels || (to < pixels && span.length < LEAST_CODES)) return null;
    runs.push({ span, from, to, uses: new Uint8ClampedArray(inRun) });
  }
  return to === pixels ? { runs, counts } : null;
}
