import { distance, nearestAmong, type Shade } from './colours';
import { MAX_COLOURS, NO_INDEX } from './format';
import { coloursOf } from './raster';

const ALL_INDICES = Array.from({ length: MAX_COLOURS }, (_, index) => index);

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
  private readonly taken: boolean[];
  /** Places that were given out here, and never make way. */
  private readonly given = new Set<number>();
  /** The place with the colour nearest to each. */
  private readonly neighbours = new Int16Array(MAX_COLOURS).fill(NO_INDEX);
  private readonly sourceLength: number;

  /** `counts` are the pixels that use each of the source's indices. */
  constructor(
    source: Uint8Array,
    private readonly counts: Int32Array,
  ) {
    this.colours = coloursOf(source);
    this.sourceLength = source.length / 3;
    this.taken = ALL_INDICES.map((index) => counts[index]! > 0);
  }

  /** The indices that stand for a colour. */
  get used(): number[] {
    return ALL_INDICES.filter((index) => this.taken[index] && index !== this.transparent);
  }

  /** False if there is no room. */
  reserveTransparent(preferred: number): boolean {
    this.transparent = preferred === NO_INDEX ? this.taken.indexOf(false) : preferred;
    if (this.transparent !== NO_INDEX) this.taken[this.transparent] = true;
    return this.transparent !== NO_INDEX;
  }

  /** Gives each shade a place with its very colour. False if there is no room. */
  addExactly(shades: Shade[]): boolean {
    if (shades.length > MAX_COLOURS) return false;
    // Those that the source has go first, so that they keep their places.
    const missing = shades.filter((shade) => (shade.index = this.claim(shade.colour)) === NO_INDEX);
    return missing.every((shade) => (shade.index = this.put(shade.colour, this.taken.indexOf(false))) !== NO_INDEX);
  }

  /** Spends the free places on the shades that are worst served, and gives each shade its nearest colour. */
  addNearly(shades: Shade[], mayEvict: boolean): void {
    if (shades.length === 0) return;
    if (this.used.length === 0) {
      const { colour } = shades.reduce((a, b) => (b.count > a.count ? b : a));
      this.put(colour, this.taken.indexOf(false));
    }
    const gaps = new Int32Array(shades.length);
    this.match(shades).forEach(({ colour, index }, i) => (gaps[i] = distance(colour, this.colours[index]!)));
    for (;;) {
      const free = this.taken.indexOf(false);
      if (free === NO_INDEX && (!mayEvict || this.evicted.length === MOST_EVICTIONS)) break;
      const worst = worstServed(shades, gaps, free === NO_INDEX ? PLAINLY_WRONG : 1);
      if (!worst) break;
      let index = this.claim(worst.colour);
      if (index === NO_INDEX) index = this.put(worst.colour, free === NO_INDEX ? this.evict() : free);
      if (index === NO_INDEX) break;
      offer(shades, gaps, worst.colour, index);
    }
    // Those whose nearest colour was evicted.
    this.match(shades.filter(({ colour, index }, i) => distance(colour, this.colours[index]!) > gaps[i]!));
  }

  private match(shades: Shade[]): Shade[] {
    const nearest = nearestAmong(this.colours, this.used);
    for (const shade of shades) shade.index = nearest(shade.colour);
    return shades;
  }

  /** For each of the `source`'s indices, the one that its pixels take: its own, unless it was evicted. */
  standIns(source: Int32Array): Uint8Array {
    const [standIns, nearest] = [Uint8Array.from(ALL_INDICES), nearestAmong(this.colours, this.used)];
    for (const index of this.evicted) standIns[index] = nearest(source[index]!);
    return standIns;
  }

  /** Frees the place whose pixels lose least by taking their nearest colour. */
  private evict(): number {
    const { colours, counts, used, neighbours } = this;
    const newest = this.evicted.at(-1) ?? NO_INDEX;
    let nearest: ReturnType<typeof nearestAmong> | undefined;
    let victim = NO_INDEX;
    let least = Infinity;
    for (const index of used) {
      if (this.given.has(index)) continue;
      const colour = colours[index]!;
      // Only the last victim's place has changed colour since the neighbours were found.
      if (neighbours[index] === newest) neighbours[index] = (nearest ??= nearestAmong(colours, used))(colour, index);
      else if (distance(colour, colours[newest]!) < distance(colour, colours[neighbours[index]!]!))
        neighbours[index] = newest;
      const loss = distance(colour, colours[neighbours[index]!]!) * counts[index]!;
      if (loss < least) [victim, least] = [index, loss];
    }
    if (victim !== NO_INDEX) this.evicted.push(victim);
    return victim;
  }

  private claim(colour: number): number {
    const isUsable = (index: number): boolean =>
      index !== this.transparent && (this.taken[index]! || index < this.sourceLength);
    return this.put(
      colour,
      this.colours.findIndex((known, index) => known === colour && isUsable(index)),
    );
  }

  private put(colour: number, index: number): number {
    if (index === NO_INDEX) return index;
    this.colours[index] = colour;
    this.taken[index] = true;
    this.given.add(index);
    return index;
  }
}

/** Gives `index` to the shades that its colour serves better. */
function offer(shades: Shade[], gaps: Int32Array, colour: number, index: number): void {
  for (let i = 0; i < shades.length; i++) {
    const gap = distance(shades[i]!.colour, colour);
    if (gap >= gaps[i]!) continue;
    gaps[i] = gap;
    shades[i]!.index = index;
  }
}

function worstServed(shades: Shade[], gaps: Int32Array, leastGap: number): Shade | undefined {
  let worst: Shade | undefined;
  let most = SLIGHT_ERROR;
  for (let i = 0; i < shades.length; i++) {
    const error = gaps[i]! * shades[i]!.count;
    if (gaps[i]! < leastGap || error <= most) continue;
    worst = shades[i];
    most = error;
  }
  return worst;
}
