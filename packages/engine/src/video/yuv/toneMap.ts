import { BT709, rgbToYuv, type Weights } from './colour';
import type { RawPlanes } from './fromPlanes';
import { planesOf, type YuvPicture } from './picture';
import { toneCurve, type HdrTransfer } from './toneCurve';

/** Grid lines along each colour axis: one at every eighth 10-bit value. */
const GRID = 129;
/** Brightness steps in a column: luma needs many, and colour changes slowly. */
const LUMA_STEPS = 512;
const CHROMA_STEPS = 128;

/** `(sample << up) >> 6` has 10 bits, whatever the depth. The mask keeps a damaged sample inside the table. */
const tenBits = (sample: number, up: number): number => ((sample << up) >> 6) & 1023;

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
  fill(target: YuvPicture, raw: RawPlanes): void {
    const data = new Uint8ClampedArray(target.data.buffer, target.data.byteOffset, target.data.length);
    const planes = planesOf(target);
    for (let row = 0; row < target.height / 2; row++) {
      for (let missing; (missing = this.fillRow(data, planes, raw, row)) >= 0;) this.prepareCell(missing);
    }
  }

  /**
   * Fills one row of 2x2 blocks and answers -1, or stops and answers with a cell that is not yet worked out. The loop
   * would take half as long again if it could call `prepareCell` itself.
   */
  private fillRow(
    data: Uint8ClampedArray,
    { y: { stride: width }, u: outU, v: outV }: ReturnType<typeof planesOf>,
    { samples, bits, chroma: sampling, y, u, v }: RawPlanes,
    row: number,
  ): number {
    const { luma, chroma, hasCell } = this;
    // `| 0` spares the loop from checking that these are whole.
    const up = (16 - bits) | 0;
    const lumaStride = y.stride | 0;
    const chromaStep = (sampling[0] * u.step) | 0;
    const outStep = outU.step | 0;
    let atY = (y.offset + 2 * row * lumaStride) | 0;
    let atU = (u.offset + row * sampling[1] * u.stride) | 0;
    let atV = (v.offset + row * sampling[1] * v.stride) | 0;
    let toY = (2 * row * width) | 0;
    let toU = (outU.offset + row * outU.stride) | 0;
    let toV = (outV.offset + row * outV.stride) | 0;
    for (let x = 0; x < width; x += 2) {
      const cb = tenBits(samples[atU]!, up);
      const cr = tenBits(samples[atV]!, up);
      const cell = (cb >> 3) * GRID + (cr >> 3);
      if (hasCell[cell] === 0) return cell;

      const a = tenBits(samples[atY]!, up) >> 1;
      const b = tenBits(samples[atY + 1]!, up) >> 1;
      const c = tenBits(samples[atY + lumaStride]!, up) >> 1;
      const d = tenBits(samples[atY + lumaStride + 1]!, up) >> 1;
      const mean = (a + b + c + d) >> 2;
      const pastU = cb & 7;
      const pastV = cr & 7;

      // The four pixels share a colour, and so how far it takes them from the cell's first column.
      const column = cell * LUMA_STEPS;
      const corner = luma[column + mean]!;
      const towardsU = luma[column + GRID * LUMA_STEPS + mean]! - corner;
      const towardsV = luma[column + LUMA_STEPS + mean]! - corner;
      const twist = luma[column + (GRID + 1) * LUMA_STEPS + mean]! - corner - towardsU - towardsV;
      const straight = Math.imul(towardsU, pastU) + Math.imul(towardsV, pastV);
      const lift = (((straight << 3) + Math.imul(twist, pastU * pastV)) >> 6) + 8;
      data[toY] = (luma[column + a]! + lift) >> 4;
      data[toY + 1] = (luma[column + b]! + lift) >> 4;
      data[toY + width] = (luma[column + c]! + lift) >> 4;
      data[toY + width + 1] = (luma[column + d]! + lift) >> 4;

      const at = cell * CHROMA_STEPS + (mean >> 2);
      const far = at + GRID * CHROMA_STEPS;
      const low = Math.imul(chroma[at]!, 8 - pastV) + Math.imul(chroma[at + CHROMA_STEPS]!, pastV);
      const high = Math.imul(chroma[far]!, 8 - pastV) + Math.imul(chroma[far + CHROMA_STEPS]!, pastV);
      const both = (Math.imul(low, 8 - pastU) + Math.imul(high, pastU) + 0x800080) | 0;
      data[toU] = (both >> 24) & 255;
      data[toV] = (both >> 8) & 255;

      atY += 2;
      toY += 2;
      atU += chromaStep;
      atV += chromaStep;
      toU += outStep;
      toV += outStep;
    }
    return -1;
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
