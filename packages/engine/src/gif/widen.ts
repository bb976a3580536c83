import { bitsAt, MAX_BITS, MAX_CODES, walkSpan, type Packed, type Span } from './codes';
import type { BitWriter } from './lzwEncode';
import type { StandIns } from './standIns';

/** The span's first codes, and the index that each starts with. String `n` is code `n` and the start of the next. */
const spanCodes = new Uint16Array(MAX_CODES);
const spanStarts = new Uint8Array(MAX_CODES);

/**
 * Writes a span's strings with roots of `rootBits`, which is more than they had, and ends with the code `last`. An
 * optimiser picks its pixels to suit its strings, so finding strings anew could double the size of a frame.
 */
export function putWidened(
  writer: BitWriter,
  packed: Packed,
  span: Span,
  rootBits: number,
  last: number,
  standIns?: StandIns,
): void {
  const [codes, starts] = [spanCodes, spanStarts];
  const first = (1 << packed.rootBits) + 2;
  const shift = (1 << rootBits) + 2 - first;
  let [width, next] = [rootBits + 1, first + shift];

  function put(code: number): void {
    // The table is full sooner than it was, and its last strings have no code.
    if (code + shift >= MAX_CODES) {
      put(codes[code - first]!);
      return put(starts[code - first + 1]!);
    }
    writer.put(code < first ? (standIns?.get(code) ?? code) : code + shift, width);
    if (next++ === 1 << width && width < MAX_BITS) width++;
  }

  walkSpan(packed, span.start, (bit, bits, from, to) => {
    const end = Math.min(to, span.length);
    for (let n = from; n < end; n++, bit += bits) {
      const code = bitsAt(packed.view, bit, bits);
      if (n < MAX_CODES) {
        codes[n] = code;
        starts[n] = code < first ? code : starts[code - first]!;
      }
      put(code);
    }
    return end;
  });
  writer.put(last, width);
}
