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

export const meanStep = (steps: Bytes): number => steps.reduce((sum, step) => sum + step) / 64;

export function lumaStep({ components }: Frame, segments: Segment[]): number | undefined {
  const steps = stepTables(segments).get(components[0]!.table);
  return steps && meanStep(steps);
}
