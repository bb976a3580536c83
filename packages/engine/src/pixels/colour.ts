import type { ColourMatrix } from '@video-stamp/model';

/** Whole numbers are quicker, and twelve bits of fraction are exact to well under a level. */
const BITS = 12;

const toByte = (sum: number): number => (sum < 0 ? 0 : sum >> BITS > 255 ? 255 : sum >> BITS);

/** Recolours RGBA pixels in place. */
export function applyColour({ buffer, byteOffset, length }: Uint8ClampedArray, matrix: ColourMatrix): void {
  const pixels = new Int32Array(buffer, byteOffset, length / 4);
  const cells = Int32Array.from(matrix.flat(), (value, i) =>
    Math.round((i % 4 === 3 ? value + 0.5 : value) * 2 ** BITS),
  );
  const [rr = 0, rg = 0, rb = 0, r0 = 0, gr = 0, gg = 0, gb = 0, g0 = 0, br = 0, bg = 0, bb = 0, b0 = 0] = cells;
  for (let i = 0; i < pixels.length; i++) {
    const pixel = pixels[i]!;
    const r = pixel & 255;
    const g = (pixel >> 8) & 255;
    const b = (pixel >> 16) & 255;
    pixels[i] =
      (pixel & ~0xffffff) |
      toByte(rr * r + rg * g + rb * b + r0) |
      (toByte(gr * r + gg * g + gb * b + g0) << 8) |
      (toByte(br * r + bg * g + bb * b + b0) << 16);
  }
}
