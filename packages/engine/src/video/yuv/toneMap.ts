import { BT709, rgbToYuv, type Weights } from './colour';
import type { RawPlanes } from './fromPlanes';
import { planesOf, type YuvPicture } from './picture';
import { toneCurve, type HdrTransfer } from './toneCurve';

/** Grid lines along each colour axis: one at every eighth 10-bit value. */
const GRID = 129;
/** Brightness steps in a column: luma needs many, and colour changes slowly. */
const [LUMA_STEPS, CHROMA_STEPS] = [512, 128];

const weigh = ([r, g, b, base]: Weights, rgb: Float32Array): number =>
  255 * (r * rgb[0]! + g * rgb[1]! + b * rgb[2]!) + base;

/**
 * Turns HDR planes into 8-bit BT.709 by table. The table has a column of brightnesses for each colour, which is worked
 * out when a picture first has that colour: real footage has few of them.
 */
export class ToneMap {
  /** In sixteenths. */
  private readonly luma = new Uint16Array(GRID * GRID * LUMA_STEPS);
  /** Both colour values in quarters, 16 bits apart, so that one multiplication weighs the two. */
  private readonly chroma = new Int32Array(GRID * GRID * CHROMA_STEPS);
  private readonly hasColumn = new Uint8Array(GRID * GRID);
  private readonly hasCell = new Uint8Array(GRID * GRID);
  private readonly curve: (rgb: Float32Array) => void;

  constructor(
    transfer: HdrTransfer,
    private readonly fullRange: boolean,
  ) {
    this.curve = toneCurve(transfer);
  }

  /** Fills `target` from the top left of the planes. */
  fill(target: YuvPicture, { samples, bits, chroma: [across, down], y, u, v }: RawPlanes): void {
    const { width, height } = target;
    const data = new Uint8ClampedArray(target.data.buffer, target.data.byteOffset, target.data.length);
    const { u: outU, v: outV } = planesOf(target);
    const { luma, chroma, hasCell } = this;
    // `(sample << up) >> 6` has 10 bits, whatever the depth. The masks keep a damaged sample inside the table.
    const up = 16 - bits;
    const [lumaStride, chromaStep, outStep] = [y.stride, across * u.step, outU.step];
    for (let row = 0; row < height / 2; row++) {
      let atY = y.offset + 2 * row * lumaStride;
      let atU = u.offset + row * down * u.stride;
      let atV = v.offset + row * down * v.stride;
      let toY = 2 * row * width;
      let toU = outU.offset + row * outU.stride;
      let toV = outV.offset + row * outV.stride;
      for (let x = 0; x < width; x += 2) {
        const cb = ((samples[atU]! << up) >> 6) & 1023;
        const cr = ((samples[atV]! << up) >> 6) & 1023;
        const cell = (cb >> 3) * GRID + (cr >> 3);
        if (hasCell[cell] === 0) this.prepareCell(cell);

        const a = ((samples[atY]! << up) >> 7) & 511;
        const b = ((samples[atY + 1]! << up) >> 7) & 511;
        const c = ((samples[atY + lumaStride]! << up) >> 7) & 511;
        const d = ((samples[atY + lumaStride + 1]! << up) >> 7) & 511;
        const mean = (a + b + c + d) >> 2;
        const pastU = cb & 7;
        const pastV = cr & 7;

        // The four pixels share a colour, and so how far it takes them from the cell's first column.
        const column = cell * LUMA_STEPS;
        const corner = luma[column + mean]!;
        const towardsU = luma[column + GRID * LUMA_STEPS + mean]! - corner;
        const towardsV = luma[column + LUMA_STEPS + mean]! - corner;
        const twist = luma[column + (GRID + 1) * LUMA_STEPS + mean]! - corner - towardsU - towardsV;
        const lift = ((8 * (towardsU * pastU + towardsV * pastV) + twist * pastU * pastV) >> 6) + 8;
        data[toY] = (luma[column + a]! + lift) >> 4;
        data[toY + 1] = (luma[column + b]! + lift) >> 4;
        data[toY + width] = (luma[column + c]! + lift) >> 4;
        data[toY + width + 1] = (luma[column + d]! + lift) >> 4;

        const at = cell * CHROMA_STEPS + (mean >> 2);
        const far = at + GRID * CHROMA_STEPS;
        const low = chroma[at]! * (8 - pastV) + chroma[at + CHROMA_STEPS]! * pastV;
        const high = chroma[far]! * (8 - pastV) + chroma[far + CHROMA_STEPS]! * pastV;
        const both = (Math.imul(low, 8 - pastU) + Math.imul(high, pastU) + 0x800080) | 0;
        data[toU] = both >>> 24;
        data[toV] = (both >> 8) & 255;

        atY += 2;
        toY += 2;
        atU += chromaStep;
        atV += chromaStep;
        toU += outStep;
        toV += outStep;
      }
    }
  }

  private prepareCell(cell: number): void {
    for (const column of [cell, cell + 1, cell + GRID, cell + GRID + 1]) {
      if (this.hasColumn[column] === 0) this.prepareColumn(column);
    }
    this.hasCell[cell] = 1;
  }

  private prepareColumn(column: number): void {
    const [black, lumaRange, chromaRange] = this.fullRange ? [0, 1023, 1023] : [64, 876, 896];
    const cb = (Math.floor(column / GRID) * 8 - 512) / chromaRange;
    const cr = ((column % GRID) * 8 - 512) / chromaRange;
    const weights = rgbToYuv(BT709);
    const rgb = new Float32Array(3);
    for (let step = 0; step < LUMA_STEPS; step++) {
      const level = (2 * step - black) / lumaRange;
      // BT.2020's matrix.
      rgb[0] = level + 1.4746 * cr;
      rgb[1] = level - 0.16455 * cb - 0.57135 * cr;
      rgb[2] = level + 1.8814 * cb;
      this.curve(rgb);
      this.luma[column * LUMA_STEPS + step] = Math.round(16 * weigh(weights.y, rgb));
      if (step % 4 === 2) {
        const [u, v] = [Math.round(4 * weigh(weights.u, rgb)), Math.round(4 * weigh(weights.v, rgb))];
        this.chroma[column * CHROMA_STEPS + (step >> 2)] = (u << 16) | v;
      }
    }
    this.hasColumn[column] = 1;
  }
}
