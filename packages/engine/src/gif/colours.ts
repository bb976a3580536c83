import { MAX_COLOURS, NO_INDEX } from './format';
import { OPAQUE, RGB } from './raster';

/**
 * Groups of colours that are alike. Each has its commonest colour, if one has a majority, the count of its pixels and
 * its place in a palette.
 */
export type Shades = { colours: Int32Array; counts: Int32Array; indices: Uint8Array };

/** The pixels that have `alpha` in these `bits`. */
export type Kind = { bits: number; alpha: number };

/** From every colour by itself to 4,096 groups. */
const GROUPINGS = [0xffffff, 0xfcfefc, 0xfcfcfc, 0xf8fcf8, 0xf8f8f8, 0xf0f0f0];
const MOST_SHADES = 8192;
const SLOTS_A_SHADE = 4;

export function distance(a: number, b: number): number {
  const red = (a & 255) - (b & 255);
  const green = ((a >> 8) & 255) - ((b >> 8) & 255);
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255);
  return (Math.imul(red, red) + Math.imul(green, green) + Math.imul(blue, blue)) | 0;
}

/** For each hash of a group, its shade's number counted from 1. */
const table = new Uint16Array(SLOTS_A_SHADE * MOST_SHADES);
const found = {
  colours: new Int32Array(MOST_SHADES),
  counts: new Int32Array(MOST_SHADES),
  leads: new Int32Array(MOST_SHADES),
};

/** Answers with how many shades it has `found`, or with -1 if there are more than `most`. */
function groupBy(pixels: Int32Array, kind: Kind, mask: number, most: number, members: Int32Array): number {
  const slots = table.fill(0, 0, SLOTS_A_SHADE * most);
  const shift = Math.clz32(SLOTS_A_SHADE * most - 1);
  const { colours, counts, leads } = found;
  const { bits, alpha } = kind;
  let length = 0;
  for (let at = 0; at < pixels.length; at++) {
    if ((pixels[at]! & bits) !== alpha) continue;
    const colour = pixels[at]! | OPAQUE;
    let slot = Math.imul(colour & mask, 0x9e3779b1) >>> shift;
    while (slots[slot] !== 0 && (colours[slots[slot]! - 1]! ^ colour) & mask) slot = (slot + 1) & (-1 >>> shift);
    if (slots[slot] === 0) {
      if (length === most) return -1;
      counts[length] = leads[length] = 0;
      slots[slot] = ++length;
    }
    const shade = (members[at] = slots[slot]! - 1);
    counts[shade]!++;
    // A vote for the majority, with no branch to guess wrong. One that has lost its lead gives way.
    const lead = leads[shade]!;
    const leader = colours[shade]! ^ ((colours[shade]! ^ colour) & ((lead - 1) >> 31));
    colours[shade] = leader;
    leads[shade] = lead + ((-(leader ^ colour) >> 31) | 1);
  }
  return length;
}

const shadesFound = (length: number): Shades => ({
  colours: found.colours.slice(0, length),
  counts: found.counts.slice(0, length),
  indices: new Uint8Array(length),
});

/** Groups the pixels of one kind as finely as can be worked with, and notes in `members` the shade of each. */
export function shadesOf(pixels: Int32Array, kind: Kind, members: Int32Array, fineness: number = 0): Shades {
  const length = groupBy(pixels, kind, GROUPINGS[fineness]!, MOST_SHADES, members);
  return length < 0 ? shadesOf(pixels, kind, members, fineness + 1) : shadesFound(length);
}

/** The same with each colour by itself, or null if they are too many for a palette. */
export function exactShadesOf(pixels: Int32Array, kind: Kind, members: Int32Array): Shades | null {
  const length = groupBy(pixels, kind, RGB, MAX_COLOURS, members);
  return length < 0 ? null : shadesFound(length);
}

const lightOf = (colour: number): number => (colour & 255) + ((colour >> 8) & 255) + ((colour >> 16) & 255);

/** The first place in `sorted` whose value is at least `value`. */
export function placeIn(sorted: Int32Array, value: number): number {
  let low = 0;
  // It halves what is left with no branch to guess wrong.
  for (let left = sorted.length; left > 0; left >>= 1) {
    const half = left >> 1;
    low += (left - half) & ((sorted[low + half]! - value) >> 31);
  }
  return low;
}

/** The index with the nearest colour, other than `except`. */
export type Nearest = (colour: number, except?: number) => number;

/** Searches `indices` outward by lightness, and stops where none can be nearer. */
export function nearestAmong(colours: Int32Array, indices: number[]): Nearest {
  const sorted = new Int32Array(indices.length);
  for (let at = 0; at < sorted.length; at++) sorted[at] = (lightOf(colours[indices[at]!]!) << 8) | indices[at]!;
  sorted.sort();
  return (colour, except = NO_INDEX) => nearestIn(sorted, colours, colour, except);
}

function nearestIn(sorted: Int32Array, colours: Int32Array, colour: number, except: number): number {
  const light = lightOf(colour);
  const middle = placeIn(sorted, light << 8);
  // A distance and then 8 bits of index, so that the least is kept with no branch to guess wrong.
  let best = 1 << 28;
  for (let way = -1; way <= 1; way += 2) {
    for (let at = way < 0 ? middle - 1 : middle; at >= 0 && at < sorted.length; at += way) {
      const index = sorted[at]! & 255;
      const gap = (sorted[at]! >> 8) - light;
      // Colours are nearest for a gap in lightness when their three channels share it equally.
      if (Math.imul(gap, gap) > 3 * (best >> 8)) break;
      if (index === except) continue;
      const gain = ((distance(colour, colours[index]!) << 8) | index) - best;
      best += gain & (gain >> 31);
    }
  }
  return best & 255;
}
