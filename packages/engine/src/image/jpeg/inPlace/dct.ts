/** For each coefficient in the order in which a JPEG stores them, its place in the rows of a block. */
export const ZIGZAG = Uint8Array.from({ length: 64 }, (_, i) => i).sort((a, b) => {
  const diagonal = (place: number): number => (place >> 3) + (place & 7);
  return diagonal(a) - diagonal(b) || (diagonal(a) % 2 ? a - b : b - a);
});

/** Where each coefficient goes when rows become columns. */
export const TRANSPOSED = ZIGZAG.map((place) => ZIGZAG.indexOf(((place & 7) << 3) | (place >> 3)));

export const wave = (frequency: number, x: number): number =>
  Math.cos(((2 * x + 1) * frequency * Math.PI) / 16) / (frequency === 0 ? Math.sqrt(8) : 2);

const FORWARD = Float64Array.from({ length: 64 }, (_, i) => wave(i >> 3, i & 7));
const INVERSE = Float64Array.from({ length: 64 }, (_, i) => wave(i & 7, i >> 3));
const between = new Float64Array(64);

/** Transforms each row, and writes it as a column. */
function pass(from: Float64Array, to: Float64Array, m: Float64Array): void {
  for (let row = 0; row < 8; row++) {
    const at = 8 * row;
    const a = from[at]!,
      b = from[at + 1]!,
      c = from[at + 2]!,
      d = from[at + 3]!;
    const e = from[at + 4]!,
      f = from[at + 5]!,
      g = from[at + 6]!,
      h = from[at + 7]!;
    for (let i = 0; i < 64; i += 8) {
      const left = a * m[i]! + b * m[i + 1]! + c * m[i + 2]! + d * m[i + 3]!;
      to[i + row] = left + e * m[i + 4]! + f * m[i + 5]! + g * m[i + 6]! + h * m[i + 7]!;
    }
  }
}

function transform(block: Float64Array, matrix: Float64Array): void {
  pass(block, between, matrix);
  pass(between, block, matrix);
}

/** Samples run from -128 to 127. `steps` is the quantisation table. */
export function toSamples(coefficients: Int32Array, steps: Uint8Array, samples: Float64Array): void {
  for (let i = 0; i < 64; i++) samples[ZIGZAG[i]!] = coefficients[i]! * steps[i]!;
  transform(samples, INVERSE);
}

/** The most that the codes of an 8-bit JPEG can hold. */
export const LARGEST_COEFFICIENT = 1023;

/** What turns coefficients of one quantisation table into those of another, times 65,536. */
export const scalesOf = (from: Uint8Array, to: Uint8Array): Int32Array =>
  Int32Array.from(from, (step, i) => (step << 16) / to[i]!);

/** For a coefficient without its sign. A half is rounded down, which is as near and takes fewer bits. */
export const scaled = (height: number, scale: number): number =>
  Math.min(LARGEST_COEFFICIENT, (Math.imul(height, scale) + 0x7fff) >>> 16);

export const scaledDc = (dc: number, scales: Int32Array | null): number =>
  scales === null ? dc : dc < 0 ? 0 - scaled(-dc, scales[0]!) : scaled(dc, scales[0]!);

/** Uses up `samples`. */
export function toCoefficients(samples: Float64Array, steps: Uint8Array, coefficients: Int32Array): void {
  transform(samples, FORWARD);
  quantise(samples, steps, coefficients);
}

/** `waves` are in the rows of a block. */
export function quantise(waves: Float64Array, steps: Uint8Array, coefficients: Int32Array): void {
  for (let i = 0; i < 64; i++) {
    const rounded = Math.floor(waves[ZIGZAG[i]!]! / steps[i]! + 0.5);
    coefficients[i] = Math.max(-LARGEST_COEFFICIENT, Math.min(LARGEST_COEFFICIENT, rounded));
  }
}
