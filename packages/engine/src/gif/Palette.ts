import { distance, nearestAmong, type Nearest, type Shades } from './colours';
import { MAX_COLOURS, NO_INDEX } from './format';
import { coloursOf } from './raster';
import type { StandIns } from './standIns';

// Errors are squared distances between colours, summed over pixels.
/** A smaller error is not worth a free place, which makes the file larger. */
const SLIGHT_ERROR = 100;
/** An overlay's colour is plainly wrong if it is this far from any in the palette. */
const PLAINLY_WRONG = 3 * 20 ** 2;
const MOST_EVICTIONS = 16;

/** One frame's palette. It starts as the source's, and the places that the frame does not use take new colours. */
export class Palette {
  readonly colours: Int32Array;
  transparent = NO_INDEX;
  /** Places whose colour had to make way, though the frame uses it. */
  readonly evicted: number[] = [];
  /** 1 for each place that is not free. */
  private readonly taken: number[] = [];
  /** Places that were given out here, and never make way. */
  private readonly given: boolean[] = Array<boolean>(MAX_COLOURS).fill(false);
  /** The place with the colour nearest to each. */
  private readonly neighbours = new Int16Array(MAX_COLOURS).fill(NO_INDEX);
  private readonly sourceLength: number;
  /** What has been worked out since the places last changed. */
  private known: { used?: number[]; nearest?: Nearest } = {};

  /** `counts` are the pixels that use each of the source's indices. */
  constructor(
    source: Uint8Array,
    private readonly counts: Int32Array,
  ) {
    this.colours = coloursOf(source);
    this.sourceLength = source.length / 3;
    for (let index = 0; index < MAX_COLOURS; index++) this.taken.push(Math.min(1, counts[index]!));
  }

  /** The indices that stand for a colour. */
  get used(): number[] {
    if (this.known.used) return this.known.used;
    const { taken, transparent } = this;
    const used: number[] = [];
    for (let index = 0; index < taken.length; index++) if (taken[index] && index !== transparent) used.push(index);
    return (this.known.used = used);
  }

  /** False if there is no room. */
  reserveTransparent(preferred: number): boolean {
    this.transparent = preferred === NO_INDEX ? this.taken.indexOf(0) : preferred;
    if (this.transparent !== NO_INDEX) this.taken[this.transparent] = 1;
    this.known = {};
    return this.transparent !== NO_INDEX;
  }

  /** Gives each shade a place with its very colour. False if there is no room. */
  addExactly({ colours, indices }: Shades): boolean {
    // Those that the source has go first, so that they keep their places.
    return Array.from(colours, (colour) => this.claim(colour)).every((claimed, n) => {
      const index = claimed === NO_INDEX ? this.put(colours[n]!, this.taken.indexOf(0)) : claimed;
      indices[n] = index;
      return index !== NO_INDEX;
    });
  }

  /** Spends the free places on the shades that are worst served, and gives each shade its nearest colour. */
  addNearly(shades: Shades, mayEvict: boolean): void {
    const { colours, counts } = shades;
    if (colours.length === 0) return;
    if (this.used.length === 0) this.put(colours[counts.indexOf(Math.max(...counts))]!, this.taken.indexOf(0));
    const gaps = new Int32Array(colours.length).fill(-1);
    this.match(shades, gaps);
    const needy = needyOf(shades, gaps);
    for (;;) {
      const free = this.taken.indexOf(0);
      if (free === NO_INDEX && (!mayEvict || this.evicted.length === MOST_EVICTIONS)) break;
      const colour = worstServed(shades, gaps, needy, free === NO_INDEX ? PLAINLY_WRONG : 1);
      if (colour === undefined) break;
      let index = this.claim(colour);
      if (index === NO_INDEX) index = this.put(colour, free === NO_INDEX ? this.evict() : free);
      if (index === NO_INDEX) break;
      offer(shades, gaps, colour, index);
    }
    // For those whose nearest colour was evicted.
    if (this.evicted.length > 0) this.match(shades, gaps);
  }

  /** Finds the nearest colour for each shade that is further from its own than its gap says. */
  private match({ colours, indices }: Shades, gaps: Int32Array): void {
    const { colours: own, nearest } = this;
    for (let n = 0; n < colours.length; n++) {
      const colour = colours[n]!;
      if (distance(colour, own[indices[n]!]!) <= gaps[n]!) continue;
      indices[n] = nearest(colour);
      gaps[n] = distance(colour, own[indices[n]!]!);
    }
  }

  private get nearest(): Nearest {
    return (this.known.nearest ??= nearestAmong(this.colours, this.used));
  }

  standIns(source: Int32Array): StandIns {
    const pairs = this.evicted.map((index) => [index, this.nearest(source[index]!)] as const);
    return new Map(pairs.filter(([index, standIn]) => standIn !== index));
  }

  /** Frees the place whose pixels lose least by taking their nearest colour. */
  private evict(): number {
    const { colours, counts, used, neighbours } = this;
    const newest = this.evicted.at(-1) ?? NO_INDEX;
    let victim = NO_INDEX;
    let least = Infinity;
    for (const index of used) {
      if (this.given[index]) continue;
      const colour = colours[index]!;
      // Only the last victim's place has changed colour since the neighbours were found.
      if (neighbours[index] === newest) neighbours[index] = this.nearest(colour, index);
      else if (distance(colour, colours[newest]!) < distance(colour, colours[neighbours[index]!]!))
        neighbours[index] = newest;
      const loss = distance(colour, colours[neighbours[index]!]!) * counts[index]!;
      if (loss >= least) continue;
      victim = index;
      least = loss;
    }
    if (victim !== NO_INDEX) this.evicted.push(victim);
    return victim;
  }

  private claim(colour: number): number {
    let index = NO_INDEX;
    do index = this.colours.indexOf(colour, index + 1);
    while (index !== NO_INDEX && (index === this.transparent || (!this.taken[index] && index >= this.sourceLength)));
    return this.put(colour, index);
  }

  private put(colour: number, index: number): number {
    if (index === NO_INDEX) return index;
    this.colours[index] = colour;
    this.taken[index] = 1;
    this.given[index] = true;
    this.known = {};
    return index;
  }
}

/** Gives `index` to the shades that its colour serves better. */
function offer({ colours, indices }: Shades, gaps: Int32Array, colour: number, index: number): void {
  for (let n = 0; n < colours.length; n++) {
    const gap = distance(colours[n]!, colour);
    if (gap >= gaps[n]!) continue;
    gaps[n] = gap;
    indices[n] = index;
  }
}

/** The numbers of the shades whose error is worth a place. */
function needyOf({ counts }: Shades, gaps: Int32Array): number[] {
  const needy: number[] = [];
  for (let n = 0; n < counts.length; n++) if (gaps[n]! * counts[n]! > SLIGHT_ERROR) needy.push(n);
  return needy;
}

/** The colour of the `needy` shade with the largest error, of those at least `leastGap` from theirs. It drops any that are served by now. */
function worstServed(
  { colours, counts }: Shades,
  gaps: Int32Array,
  needy: number[],
  leastGap: number,
): number | undefined {
  let worst = -1;
  let most = 0;
  let kept = 0;
  for (let at = 0; at < needy.length; at++) {
    const n = needy[at]!;
    const error = gaps[n]! * counts[n]!;
    if (error <= SLIGHT_ERROR) continue;
    needy[kept++] = n;
    if (error <= most || gaps[n]! < leastGap) continue;
    worst = n;
    most = error;
  }
  needy.length = kept;
  return worst < 0 ? undefined : colours[worst];
}
