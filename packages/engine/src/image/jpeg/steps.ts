import type { Bytes } from '../../context';
import { MARKER, type Frame, type Segment } from './segments';

/** The 8-bit quantisation tables, by number. */
export function stepTables(segments: Segment[]): Map<number, Bytes> {
  const tables = new Map<number, Bytes>();
  for (const { body } of segments.filter(({ marker }) => marker === MARKER.quantisationTables)) {
    for (let at = 0; at < body.length; at += 65) {
      const steps = body.slice(at + 1, at + 65);
      if (body[at]! > 3 || steps.length < 64 || steps.includes(0)) return new Map();
      tables.set(body[at]!, steps);
    }
  }
  return tables;
}

// prettier-ignore
const USUAL_STEPS = {
  luma: [
    16, 11, 12, 14, 12, 10, 16, 14, 13, 14, 18, 17, 16, 19, 24, 40, 26, 24, 22, 22, 24, 49, 35, 37, 29, 40, 58, 51, 61, 60,
    57, 51, 56, 55, 64, 72, 92, 78, 64, 68, 87, 69, 55, 56, 80, 109, 81, 87, 95, 98, 103, 104, 103, 62, 77, 113, 121, 112,
    100, 120, 92, 101, 103, 99,
  ],
  chroma: [17, 18, 18, 24, 21, 24, 47, 26, 26, 47, 99, 66, 56, 66, ...Array<number>(50).fill(99)],
};

/** The standard's table, scaled as libjpeg does it. `quality` runs from 0.5 to 1. */
export const stepsAt = (quality: number, kind: keyof typeof USUAL_STEPS): Bytes =>
  Uint8Array.from(USUAL_STEPS[kind], (step) => Math.max(1, Math.round((step * Math.round(200 - 200 * quality)) / 100)));

export const meanStep = (steps: Bytes): number => steps.reduce((sum, step) => sum + step) / 64;

export function lumaStep({ components }: Frame, segments: Segment[]): number | undefined {
  const steps = stepTables(segments).get(components[0]!.table);
  return steps && meanStep(steps);
}
