import type { Signature } from './signature';

// The limits are out of 255. They leave room for the coarsest quantiser, and for a canvas's colour management.
const MOST_DISTANCE = 24;
const SPOILT_CELLS = { distance: 80, mostShare: 0.04 };
const PLAIN_CONTRAST = 6;
const PLAIN_COLOUR = 16;
const PLAIN_CHANGE = 10;
const PLAIN_MISFIT = 2;
const MOST_SHIFT_BANDS = 16;

const mean = (values: number[]): number => values.reduce((sum, value) => sum + value, 0) / values.length;
const gaps = (a: number[], b: number[]): number[] => a.map((value, i) => Math.abs(value - b[i]!));
const spread = (values: number[]): number => {
  const middle = mean(values);
  return mean(values.map((value) => Math.abs(value - middle)));
};

export const distance = (a: Signature, b: Signature): number => mean(gaps(a.cells, b.cells));

const contrast = ({ cells }: Signature): number =>
  Math.max(...[0, 1, 2].map((channel) => spread(cells.filter((_, i) => i % 3 === channel))));

const colourfulness = ({ cells }: Signature): number =>
  mean(cells.map((value, i) => Math.abs(value - cells[i - (i % 3) + ((i + 1) % 3)]!)));

/** Whether the bands fit far better somewhere else than where they belong. */
function isShifted(wanted: number[], found: number[]): boolean {
  const reach = Math.min(MOST_SHIFT_BANDS, Math.floor(wanted.length / 8));
  const middle = wanted.slice(reach, wanted.length - reach);
  const misfits = Array.from({ length: 2 * reach + 1 }, (_, start) =>
    spread(middle.map((value, i) => value - found[start + i]!)),
  );
  return misfits[reach]! > PLAIN_MISFIT && Math.min(...misfits) < misfits[reach]! / 3;
}

/** What is wrong with `found` as a copy of `wanted`, if anything. */
export function pictureFault(wanted: Signature, found: Signature): string | null {
  const lost = (measure: typeof contrast, plain: number): boolean =>
    measure(wanted) > plain && measure(found) < measure(wanted) / 4;
  if (lost(contrast, PLAIN_CONTRAST)) return 'a blank picture';
  if (lost(colourfulness, PLAIN_COLOUR)) return 'a grey picture';
  if (wanted.bands.some((bands, axis) => isShifted(bands, found.bands[axis]!))) return 'a shifted picture';
  const spoilt = mean(gaps(wanted.cells, found.cells).map((gap) => Number(gap > SPOILT_CELLS.distance)));
  return distance(wanted, found) > MOST_DISTANCE || spoilt > SPOILT_CELLS.mostShare ? 'a wrong picture' : null;
}

/** Whether two pictures that should plainly differ somewhere came out the same. */
export function isFrozen(wanted: [Signature, Signature], found: [Signature, Signature]): boolean {
  const change = ([a, b]: [Signature, Signature]): number => Math.max(...gaps(a.cells, b.cells));
  return change(wanted) > PLAIN_CHANGE && change(found) < change(wanted) / 8;
}
